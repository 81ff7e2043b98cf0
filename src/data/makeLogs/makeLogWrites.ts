import type {MakeLog} from '../../model/entities';
import {checkRow} from '../database/tables';
import type {Database} from '../database/types';
import type {Services} from '../services';

/** A batch that has no make log yet reads as an empty one. */
export async function readMakeLog(db: Database, batchId: string): Promise<MakeLog> {
  return (await db.makeLogs.one({batchId})) ?? checkRow('makeLogs', {batchId});
}

export async function changeMakeLog(
  db: Database,
  batchId: string,
  changes: Partial<MakeLog>,
): Promise<void> {
  await db.makeLogs.put({...(await readMakeLog(db, batchId)), ...changes});
}

export function saveMakeLog(
  services: Services,
  batchId: string,
  changes: Partial<MakeLog>,
): Promise<void> {
  return services.repository.transact(db => changeMakeLog(db, batchId, changes));
}
