import type {Batch} from './batchTables';
import {InputError} from '../../utils/errors';
import type {Database} from '../database/types';

export async function existingBatch(db: Database, id: string): Promise<Batch> {
  const batch = await db.batches.one({id});
  if (!batch) throw new InputError('That batch no longer exists.');
  return batch;
}
