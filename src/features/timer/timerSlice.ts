import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {asTimer, type Timer} from '../../data/timers/timerRules';
import {currentRows} from '../../app/holdTable';
import {useAppSelector} from '../../app/hooks';
import type {RootState} from '../../app/rootReducer';
import type {AppThunk} from '../../app/store';
import type {Changes} from '../../data/database/types';

const timerSlice = createSlice({
  name: 'timers',
  initialState: [] as Timer[],
  reducers: {timersLoaded: (_timers, {payload}: PayloadAction<Timer[]>) => payload},
});

export const timersReducer = timerSlice.reducer;

const selectTimers = (state: RootState): Timer[] => state.timers;

export function useTimer(batchId: string): Timer | null {
  return useAppSelector(
    state => selectTimers(state).find(timer => timer.batchId === batchId) ?? null,
  );
}

/** Whether the batch has a timer that has not been cut. */
export function useTimerActive(batchId: string): boolean {
  return useTimer(batchId)?.cutAt === null;
}

export const loadTimers =
  (changes?: Changes): AppThunk<Promise<void>> =>
  async (dispatch, getState, {repository}) => {
    const states = await currentRows(repository, 'timerStates', changes, () =>
      selectTimers(getState()),
    );
    dispatch(timerSlice.actions.timersLoaded(states.flatMap(state => asTimer(state) ?? [])));
  };
