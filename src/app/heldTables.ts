import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {newestFirst} from '../data/batches/batchRules';
import {currentRows} from './holdTable';
import {useAppSelector} from './hooks';
import type {RootState} from './rootReducer';
import type {AppThunk} from './store';
import type {Batch} from '../model/entities';
import type {Changes} from '../data/database/types';

const batchesSlice = createSlice({
  name: 'batches',
  initialState: [] as Batch[],
  reducers: {batchesLoaded: (_batches, {payload}: PayloadAction<Batch[]>) => payload},
});

export const batchesReducer = batchesSlice.reducer;

/** Newest make first. */
export const selectBatches = (state: RootState): Batch[] => state.batches;

export function useBatch(id: string | undefined): Batch | undefined {
  return useAppSelector(state => selectBatches(state).find(batch => batch.id === id));
}

export const loadBatches =
  (changes?: Changes): AppThunk<Promise<void>> =>
  async (dispatch, getState, {repository}) => {
    const batches = await currentRows(repository, 'batches', changes, () =>
      selectBatches(getState()),
    );
    dispatch(batchesSlice.actions.batchesLoaded(batches.sort(newestFirst)));
  };
