import {combineReducers} from '@reduxjs/toolkit';

import {queries} from './queries';
import {todayReducer} from './todaySlice';
import {batchesReducer} from '../features/batches/batchesSlice';
import {settingsReducer} from '../features/settings/settingsSlice';

export const rootReducer = combineReducers({
  today: todayReducer,
  batches: batchesReducer,
  settings: settingsReducer,
  queries: queries.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
