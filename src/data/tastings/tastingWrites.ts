import type {Tasting, TastingPhoto} from './tastingTables';
import {discardFiles} from '../../services/files/discardFiles';
import {dateOf} from '../../utils/dates';
import {InputError} from '../../utils/errors';
import {existingBatch} from '../batches/batchReads';
import {agingSince} from '../batches/batchRules';
import type {Database} from '../database/types';
import {MAX_TASTING_PHOTOS} from '../schema/ranges';
import type {Services} from '../services';
import {stopTimer} from '../timers/timerWrites';

export type TastingFields = Omit<Tasting, 'batchId' | 'tastedAt'>;
export type TaggedPhoto = Pick<TastingPhoto, 'path' | 'kind'>;

/** Resolves to the files that no row names any more. */
async function replacePhotos(
  db: Database,
  batchId: string,
  photos: TastingPhoto[],
): Promise<string[]> {
  const before = await db.tastingPhotos.find({batchId});
  await db.tastingPhotos.remove({batchId});
  await db.tastingPhotos.putAll(photos);
  return before.map(({path}) => path).filter(path => !photos.some(photo => photo.path === path));
}

/** The first save completes the batch and stops its timer. Later ones leave its dates alone. */
export async function saveTasting(
  services: Services,
  batchId: string,
  fields: TastingFields,
  photos: TaggedPhoto[],
): Promise<void> {
  if (photos.length > MAX_TASTING_PHOTOS) {
    throw new InputError(`A tasting holds at most ${MAX_TASTING_PHOTOS} photos.`);
  }
  const now = services.now();
  const dropped = await services.repository.transact(async db => {
    const batch = await existingBatch(db, batchId);
    const tastedAt = (await db.tastings.one({batchId}))?.tastedAt ?? now;
    await db.tastings.put({...fields, batchId, tastedAt});
    // After travelling west, today can lie before the batch's own dates.
    const [today, begun] = [dateOf(now), agingSince(batch)];
    const completedDate = batch.completedDate ?? (today < begun ? begun : today);
    await db.batches.put({...batch, status: 'complete', completedDate, updatedAt: now});
    await stopTimer(db, batchId);
    const rows = photos.map((photo, position) => ({
      ...photo,
      id: services.newId(),
      batchId,
      position,
    }));
    return replacePhotos(db, batchId, rows);
  });
  await discardFiles(services.files, dropped);
}

/** Returns the batch to aging. */
export async function deleteTasting(services: Services, batchId: string): Promise<void> {
  const dropped = await services.repository.transact(async db => {
    const batch = await existingBatch(db, batchId);
    await db.tastings.remove({batchId});
    await db.batches.put({
      ...batch,
      status: 'aging',
      completedDate: null,
      updatedAt: services.now(),
    });
    return replacePhotos(db, batchId, []);
  });
  await discardFiles(services.files, dropped);
}
