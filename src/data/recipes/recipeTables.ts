import * as z from 'zod';

import {makeFieldsSchema} from '../makeLogs/makeLogTables';
import {plannedStepSchema} from '../makeLogs/stepTables';
import {defineTable} from '../schema/defineTable';
import {LENGTHS} from '../schema/ranges';
import {id, name, text, notes} from '../schema/values';

const recipeSchema = z.object({
  id,
  name,
  cheeseType: text(LENGTHS.name),
  defaults: makeFieldsSchema,
  notes,
  steps: z.array(plannedStepSchema).default([]),
});
export type Recipe = z.infer<typeof recipeSchema>;

export const RECIPE_TABLES = {
  recipes: defineTable(recipeSchema, {key: ['id']}),
};
