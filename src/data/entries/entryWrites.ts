import {checkNotEmpty, checkNotFuture, hasClimate, type EntryFields} from './entryRules';
import {discardFiles} from '../../services/files/discardFiles';
import {InputError} from '../../utils/errors';
import {existingBatch} from '../batches/batchReads';
import type {Services} from '../services';

/**
 * Adds an entry, and copies its time, temperature and humidity to the `alsoFor` batches: all or
 * nothing. Returns the number of copies.
 */
export async function addEntry(
  services: Services,
  batchId: string,
  fields: EntryFields,
  alsoFor: readonly string[] = [],
): Promise<number> {
  checkNotEmpty(fields);
  checkNotFuture(fields.takenAt, services.now());
  const climate = {...fields, weightG: null, photoPath: null, memo: null};
  const copies = hasClimate(fields) ? alsoFor.map(other => ({...climate, batchId: other})) : [];
  const entries = [{...fields, batchId}, ...copies].map(entry => ({
    ...entry,
    id: services.newId(),
    cut: false,
  }));
  await services.repository.transact(async db => {
    for (const entry of entries) await existingBatch(db, entry.batchId);
    await db.agingEntries.putAll(entries);
  });
  return copies.length;
}

/** A photo that was replaced or removed is deleted once the row no longer names it. */
export async function updateEntry(
  services: Services,
  id: string,
  fields: EntryFields,
): Promise<void> {
  checkNotEmpty(fields);
  const {photoPath} = await services.repository.transact(async db => {
    const before = await db.agingEntries.one({id});
    if (!before) throw new InputError('That entry no longer exists.');
    // An entry from a phone whose clock ran ahead can still be edited.
    if (fields.takenAt !== before.takenAt) checkNotFuture(fields.takenAt, services.now());
    await db.agingEntries.put({...before, ...fields});
    return before;
  });
  if (photoPath && photoPath !== fields.photoPath) await discardFiles(services.files, [photoPath]);
}

export async function deleteEntry(services: Services, id: string): Promise<void> {
  const entry = await services.repository.transact(async db => {
    const before = await db.agingEntries.one({id});
    await db.agingEntries.remove({id});
    return before;
  });
  if (entry?.photoPath) await discardFiles(services.files, [entry.photoPath]);
}
