import {createZipWriter} from './zip/zipWriter';
import type {OutgoingFile} from '../../services/documents/types';
import {PHOTO_FOLDER, type FileStore} from '../../services/files/types';
import type {SqlConnection} from '../../services/sqlite/connection';
import {dateOf} from '../../utils/dates';
import {createPace, type Watch} from '../../utils/pacing';
import type {Services} from '../services';

/** Holds the photos of a log that was lost. No sweep or restore looks here. */
const FOUND_FOLDER = 'found';

/**
 * No row of a new database names a photo, so the sweep would take them all. They move before its
 * first table is made: if the app ends halfway, the next launch still sees a new database.
 */
export async function keepFoundPhotos(
  sql: SqlConnection,
  files: FileStore,
): Promise<SqlConnection> {
  const tables = await sql.getAllAsync('SELECT name FROM sqlite_schema LIMIT 1', []);
  if (tables.length > 0) return sql;
  for (const path of await files.list()) {
    await files.move(path, path.replace(PHOTO_FOLDER, FOUND_FOLDER));
  }
  return sql;
}

export const foundPhotos = ({files}: Services): Promise<string[]> => files.list(FOUND_FOLDER);

export async function zipFoundPhotos(services: Services, watch?: Watch): Promise<OutgoingFile> {
  const pace = createPace(watch);
  const now = services.now();
  const paths = await foundPhotos(services);
  const file = await services.documents.create(`cheese-log-found-photos-${dateOf(now)}`, 'zip');
  try {
    const zip = createZipWriter(file, now);
    for (const [index, path] of paths.entries()) {
      await zip.add(path, [await services.files.read(path)], () => pace(index / paths.length));
    }
    await zip.finish();
    return file;
  } catch (error) {
    await file.discard().catch(() => undefined);
    throw error;
  }
}

export async function deleteFoundPhotos(services: Services): Promise<void> {
  for (const path of await foundPhotos(services)) await services.files.remove(path);
}
