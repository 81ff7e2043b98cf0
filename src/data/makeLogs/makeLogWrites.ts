import type {MakeLog} from './makeLogTables';
import {asSteps} from './stepRules';
import type {Database} from '../database/types';
import {changeDay} from '../makeDay/dayWrites';
import {afterLogEdit} from '../makeDay/editRules';
import type {Recipe} from '../recipes/recipeTables';
import type {Services} from '../services';

export async function saveMakeLog(
  services: Services,
  batchId: string,
  changes: Partial<MakeLog>,
): Promise<void> {
  await changeDay(services, batchId, (day, now) => afterLogEdit(day, changes, now));
}

/** Copies a recipe's defaults and steps into a new batch, once. */
export async function prefillMake(db: Database, batchId: string, recipe: Recipe): Promise<void> {
  await db.makeLogs.put({...recipe.defaults, batchId, flocSeconds: null});
  await db.makeSteps.putAll(asSteps(batchId, recipe.steps));
}
