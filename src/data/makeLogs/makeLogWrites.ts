import {readMakeLog} from './makeLogReads';
import type {MakeLog} from './makeLogTables';
import type {Database} from '../database/types';
import type {Services} from '../services';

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
