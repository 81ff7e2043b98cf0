import {readMakeLog} from './makeLogReads';
import type {MakeLog} from './makeLogTables';
import type {Database} from '../database/types';
import type {Recipe} from '../recipes/recipeTables';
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

/** Copies a recipe's defaults into a new batch, once. */
export async function prefillMake(db: Database, batchId: string, recipe: Recipe): Promise<void> {
  await db.makeLogs.put({...recipe.defaults, batchId, flocSeconds: null});
}
