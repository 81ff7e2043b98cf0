import {DATA_FILE, checkLimits, damaged, notABackup, recordsShare, type Rows} from './backupRules';
import {readData} from './readData';
import {readDirectory, type ZipEntry} from './zip/zipDirectory';
import {unpackChecked} from './zip/zipReader';
import type {IncomingFile} from '../../services/documents/types';
import type {Instant} from '../../utils/dates';
import {createPace, stageOf, type Watch} from '../../utils/pacing';
import type {Services} from '../services';

const TYPICAL_ROW_BYTES = 250;

/** A backup that has passed every check. Its file must stay open until it is restored. */
export interface VerifiedBackup {
  file: IncomingFile;
  exportedAt: Instant | null;
  rows: Rows;
  /** Each photo's entry, by the fresh name that its record now holds. */
  photos: Map<string, ZipEntry>;
  /** How many records name a photo that was already missing at export. */
  missingCount: number;
}

/** Windows tools may write backslashes, and macOS takes accented letters apart. */
const plain = (path: string): string => path.replace(/\\/g, '/').normalize();

/** The entries by their path from the folder that holds data.json. */
function contentsOf(entries: ZipEntry[]): Map<string, ZipEntry> {
  const names = entries.map(entry => plain(entry.name));
  const folders = names.includes(DATA_FILE)
    ? ['']
    : names.filter(name => name.endsWith(`/${DATA_FILE}`)).map(n => n.slice(0, -DATA_FILE.length));
  if (folders.length > 1) throw notABackup(`it holds more than one ${DATA_FILE}`);
  const [folder = ''] = folders;
  const contents = new Map<string, ZipEntry>();
  for (const [index, name] of names.entries()) {
    if (!name.startsWith(folder) || name.endsWith('/')) continue;
    const path = name.slice(folder.length);
    if (contents.has(path)) throw damaged(`it holds ${path} twice`);
    contents.set(path, entries[index]!);
  }
  return contents;
}

/** Reads and checks everything that a restore would use, one photo at a time. It writes nothing. */
export async function verifyBackup(
  {newId}: Pick<Services, 'newId'>,
  file: IncomingFile,
  watch?: Watch,
): Promise<VerifiedBackup> {
  const pace = createPace(watch);
  const contents = contentsOf(await readDirectory(file));
  const data = contents.get(DATA_FILE);
  if (!data) throw notABackup(`it holds no ${DATA_FILE}`);
  checkLimits(data.size, []);

  const records = recordsShare(data.size / TYPICAL_ROW_BYTES, file.size);
  const {exportedAt, rows, sources, missingPhotos} = await readData(
    await unpackChecked(file, data, stageOf(pace, 0, records / 4)),
    newId,
    stageOf(pace, records / 4, records),
  );

  const photos = new Map<string, ZipEntry>();
  const sizes: number[] = [];
  for (const [fresh, path] of sources) {
    const entry = contents.get(plain(path));
    if (entry) photos.set(fresh, entry);
    else if (!missingPhotos.has(path)) throw damaged(`${path} is not in it`);
    sizes.push(entry?.size ?? 0);
  }
  checkLimits(data.size, sizes);

  const entries = [...new Set(photos.values())];
  const photoPace = stageOf(pace, records, 1);
  for (const [index, entry] of entries.entries()) {
    await unpackChecked(file, entry, () => photoPace(index / entries.length));
  }
  return {file, exportedAt, rows, photos, missingCount: sources.size - photos.size};
}
