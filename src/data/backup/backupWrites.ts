import {recordsShare, rowCountOf, slicesOf, type Rows} from './backupRules';
import type {VerifiedBackup} from './verifyBackup';
import {unpack} from './zip/zipReader';
import {createPace, stageOf, type Pace, type Watch} from '../../utils/pacing';
import {TABLE_NAMES} from '../database/tables';
import type {Database, Table} from '../database/types';
import {discardUnowned} from '../photos/photoWrites';
import type {Services} from '../services';

const ALMOST_DONE = 0.99;

/** Timers and notification ids belong to the phone that they were set on. */
const forThisPhone = (rows: Rows): Rows => ({
  ...rows,
  timerStates: [],
  careTasks: rows.careTasks.map(task => ({...task, notificationId: null})),
});

async function replaceRows(db: Database, rows: Rows, pace: Pace): Promise<void> {
  for (const table of [...TABLE_NAMES].reverse()) await db[table].clear();
  for (const [table, slice, share] of slicesOf(rows)) {
    await pace(share);
    await (db[table] as Table).putAll(slice);
  }
}

/** A restored task can have the id of the one it replaced, and would keep its notification. */
async function dismissShown({reminders}: Services): Promise<void> {
  const shown = await reminders.shown().catch(() => []);
  await Promise.allSettled(shown.map(id => reminders.dismiss(id)));
}

/**
 * Replaces the whole log, or nothing. The one transaction is the only step that changes what the
 * maker has: on either side of it there are just files that no row names, and if the app ends
 * there, the next launch sweeps them. Progress reaches 1 when it is too late to cancel.
 */
export async function restoreBackup(
  services: Services,
  {file, rows, photos}: VerifiedBackup,
  watch?: Watch,
): Promise<void> {
  const pace = createPace(watch);
  const photosEnd = ALMOST_DONE * (1 - recordsShare(rowCountOf(rows), file.size));
  const written: string[] = [];
  let replaced: string[];
  try {
    for (const [path, entry] of photos) {
      const share = (written.length / photos.size) * photosEnd;
      // Its checksum was verified on this same open file, and a second look would double the wait.
      const bytes = await unpack(file, entry, () => pace(share));
      written.push(path);
      await services.files.write(path, bytes);
    }
    replaced = await services.repository.transact(async db => {
      const before = await db.photoPaths();
      await replaceRows(db, forThisPhone(rows), stageOf(pace, photosEnd, ALMOST_DONE));
      await pace(ALMOST_DONE);
      watch?.onProgress?.(1);
      return before;
    });
  } catch (error) {
    await discardUnowned(services, written);
    throw error;
  }
  await dismissShown(services);
  await discardUnowned(services, replaced);
}
