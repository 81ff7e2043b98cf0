import type {Recipe} from './recipeTables';
import type {Batch} from '../batches/batchTables';
import {stepOf, type Day} from '../makeDay/day';
import {makeFieldsSchema} from '../makeLogs/makeLogTables';
import {isCoagulation} from '../makeLogs/stepRules';
import {COAGULATION, plannedStepSchema} from '../makeLogs/stepTables';

export type RecipeDraft = Omit<Recipe, 'id'>;

export const BLANK_RECIPE: RecipeDraft = {
  name: '',
  cheeseType: '',
  notes: null,
  defaults: makeFieldsSchema.parse({}),
  steps: [],
};

/** A batch as it was planned, without the steps that it skipped. */
export function recipeFrom({name, cheeseType}: Batch, day: Day): RecipeDraft {
  const coagMinutes = stepOf(day, COAGULATION)?.minutes ?? day.log.coagMinutes;
  const steps = day.steps
    .filter(step => !step.skipped || isCoagulation(step))
    .map(step => plannedStepSchema.parse(isCoagulation(step) ? {...step, minutes: null} : step));
  const defaults = makeFieldsSchema.parse({...day.log, coagMinutes});
  return {name, cheeseType, notes: null, defaults, steps};
}
