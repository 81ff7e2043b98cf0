import {combineReducers} from '@reduxjs/toolkit';

import {queries} from './queries';
import {todayReducer} from './todaySlice';
import {batchesReducer} from './heldTables';
import {tasksReducer} from '../features/care/careViews';
import {proReducer} from '../features/pro/proSlice';
import {recipesReducer} from '../features/recipes/recipeViews';
import {remindersReducer} from '../features/reminders/remindersSlice';
import {settingsReducer} from './settingsSlice';
import {timersReducer} from '../features/timer/timerSlice';

export const rootReducer = combineReducers({
  today: todayReducer,
  batches: batchesReducer,
  timers: timersReducer,
  tasks: tasksReducer,
  recipes: recipesReducer,
  reminders: remindersReducer,
  pro: proReducer,
  settings: settingsReducer,
  queries: queries.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
