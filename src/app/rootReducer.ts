import {combineSlices} from '@reduxjs/toolkit';

import {heldReducers} from './heldTables';
import {queries, backgroundQueries} from './queries';
import {settingsReducer} from './settingsSlice';
import {todayReducer} from './todaySlice';

/** A feature declares its slice here and adds it with `injectInto`, so the store imports none. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface FeatureSlices {}

export const rootReducer = combineSlices(queries, backgroundQueries, {
  ...heldReducers,
  today: todayReducer,
  settings: settingsReducer,
}).withLazyLoadedSlices<FeatureSlices>();

export type RootState = ReturnType<typeof rootReducer>;
