import {queries} from './queries';
import type {AppThunk} from './store';
import {loadBatches} from './heldTables';
import {loadTasks} from '../features/care/careViews';
import {loadRecipes} from '../features/recipes/recipeViews';
import {loadTimers} from '../features/timer/timerSlice';
import {TABLE_NAMES, type TableName} from '../data/database/tables';
import type {Changes} from '../data/database/types';

/** The tables that the store holds whole. */
const HELD: Partial<Record<TableName, (changes?: Changes) => AppThunk<Promise<void>>>> = {
  batches: loadBatches,
  timerStates: loadTimers,
  careTasks: loadTasks,
  recipes: loadRecipes,
};

/** Brings up to date what those changes touch, or with none given everything. */
export const reloadViews =
  (changes?: Changes): AppThunk<Promise<void>> =>
  async dispatch => {
    const tables = changes ? [...changes.keys()] : TABLE_NAMES;
    const loads = tables.flatMap(table => HELD[table] ?? []).map(load => dispatch(load(changes)));
    dispatch(queries.util.invalidateTags(tables));
    await Promise.all([...loads, ...dispatch(queries.util.getRunningQueriesThunk())]);
  };
