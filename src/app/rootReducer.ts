import {combineReducers} from '@reduxjs/toolkit';

import {queries} from './queries';
import {todayReducer} from './todaySlice';
import {batchesReducer} from '../features/batches/batchesSlice';
import {tasksReducer} from '../features/care/careSlice';
import {proReducer} from '../features/pro/proSlice';
import {recipesReducer} from '../features/recipes/recipesSlice';
import {remindersReducer} from '../features/reminders/remindersSlice';
import {settingsReducer} from '../features/settings/settingsSlice';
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
