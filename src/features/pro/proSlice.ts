import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {mayAddBatch} from '../../data/batches/freeLimitRules';
import type {RootState} from '../../app/rootReducer';
import type {AppThunk} from '../../app/store';
import type {StoreAnswer} from '../../services/billing/types';
import {selectBatches} from '../../app/heldTables';

export type ProStatus = 'free' | 'pending' | 'owned';

const proSlice = createSlice({
  name: 'pro',
  initialState: 'free' as ProStatus,
  reducers: {
    storeAnswered(status, {payload}: PayloadAction<StoreAnswer>): ProStatus {
      if (status === 'owned' || payload === 'owned') return 'owned';
      if (payload === 'pending') return 'pending';
      return payload === 'none' ? 'free' : status;
    },
  },
});

export const {storeAnswered} = proSlice.actions;

export const proReducer = proSlice.reducer;

export const selectProStatus = (state: RootState): ProStatus => state.pro;
export const selectProOwned = (state: RootState): boolean => state.pro === 'owned';
export const selectMayAddBatch = (state: RootState): boolean =>
  mayAddBatch(selectBatches(state).length, selectProOwned(state));

/** Reads the cache, and asks the store without waiting for it. */
export const refreshPro =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {billing}) => {
    if ((await billing.cachedEntitlement()).proOwned) dispatch(storeAnswered('owned'));
    (async () => dispatch(storeAnswered(await billing.catchUp())))();
  };
