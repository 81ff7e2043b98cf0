import {queries} from './queries';
import type {AppThunk} from './store';
import {loadBatches} from '../features/batches/batchesSlice';
import {loadTasks} from '../features/care/careSlice';
import {loadRecipes} from '../features/recipes/recipesSlice';
import {loadTimers} from '../features/timer/timerSlice';
import type {TableName} from '../model/tables';

/** What is held whole in the store, and the tables whose changes outdate it. */
const VIEWS: [load: () => AppThunk<Promise<void>>, tables: TableName[]][] = [
  [loadBatches, ['batches']],
  [loadTimers, ['timerStates']],
  [loadTasks, ['careTasks']],
  [loadRecipes, ['recipes']],
];

export const reloadViews =
  (changed: TableName[]): AppThunk<Promise<void>> =>
  async dispatch => {
    const outdated = VIEWS.filter(([, tables]) => tables.some(table => changed.includes(table)));
    const loads = outdated.map(([load]) => dispatch(load()));
    dispatch(queries.util.invalidateTags(changed));
    await Promise.all([...loads, ...dispatch(queries.util.getRunningQueriesThunk())]);
  };
