import {
  DATA_FILE,
  checkLimits,
  photoPathsOf,
  recordsShare,
  rowCountOf,
  sum,
  type Rows,
} from './backupRules';
import {encodeData, encodeTables} from './writeData';
import {createZipWriter} from './zip/zipWriter';
import type {OutgoingFile} from '../../services/documents/types';
import {dateOf} from '../../utils/dates';
import {createPace, stageOf, type Watch} from '../../utils/pacing';
import {TABLE_NAMES} from '../database/tables';
import type {Database} from '../database/types';
import type {Services} from '../services';

export interface Exported {
  /** Complete, and waiting to be shared or discarded. */
  file: OutgoingFile;
  missingPhotos: string[];
}

async function readRows(db: Database): Promise<Rows> {
  const rows = {} as Rows;
  for (const table of TABLE_NAMES) rows[table] = await db[table].find();
  return rows;
}

const lengthOf = (pieces: Uint8Array[]): number => sum(pieces.map(piece => piece.length));

/** Writes the log as it stands at the call. A save that arrives meanwhile is left to the next backup. */
export async function exportBackup(services: Services, watch?: Watch): Promise<Exported> {
  const {files} = services;
  const pace = createPace(watch);
  const now = services.now();
  const rows = await services.repository.read(readRows);

  const owned = photoPathsOf(rows);
  checkLimits(0, Array<number>(owned.length).fill(0));
  const sizes: number[] = [];
  for (const path of owned) {
    await pace(0);
    sizes.push((await files.size(path)) ?? 0);
  }
  checkLimits(0, sizes);
  const records = recordsShare(rowCountOf(rows), sum(sizes));
  const [photosFrom, photosTo] = [records * 0.8, 1 - records * 0.2];
  const tables = await encodeTables(rows, stageOf(pace, 0, photosFrom));
  checkLimits(lengthOf(tables), sizes);

  const file = await services.documents.create(`cheese-log-backup-${dateOf(now)}`, 'zip');
  try {
    const zip = createZipWriter(file, now);
    const paths = [...new Set(owned)];
    const photoPace = stageOf(pace, photosFrom, photosTo);
    const missingPhotos: string[] = [];
    for (const [index, path] of paths.entries()) {
      // One photo that is gone or unreadable must not cost the maker every backup from now on.
      const bytes = await files.read(path).catch(() => null);
      if (bytes) await zip.add(path, [bytes], () => photoPace(index / paths.length));
      else missingPhotos.push(path);
    }
    // The records come last, since only now is it known which photos are missing.
    const data = encodeData(tables, now, missingPhotos);
    checkLimits(lengthOf(data), sizes);
    await zip.add(DATA_FILE, data, stageOf(pace, photosTo, 1));
    await zip.finish();
    return {file, missingPhotos};
  } catch (error) {
    await file.discard().catch(() => undefined);
    throw error;
  }
}
