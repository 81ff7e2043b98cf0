import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {newestFirst} from './batchRules';
import {useAppSelector} from '../../app/hooks';
import {keepUnchanged} from '../../app/keepUnchanged';
import type {RootState} from '../../app/rootReducer';
import type {AppThunk} from '../../app/store';
import type {Batch} from '../../model/entities';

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

export const loadBatches = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  const stored = await services.repository.read(db => db.batches.find());
  const batches = keepUnchanged(selectBatches(getState()), stored, batch => batch.id);
  dispatch(batchesSlice.actions.batchesLoaded(batches.sort(newestFirst)));
};
