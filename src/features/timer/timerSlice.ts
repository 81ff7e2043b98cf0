import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {asTimer, type Timer} from './timerRules';
import {useAppSelector} from '../../app/hooks';
import {keepUnchanged} from '../../app/keepUnchanged';
import type {RootState} from '../../app/rootReducer';
import type {AppThunk} from '../../app/store';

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

export const loadTimers = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  const stored = await services.repository.read(db => db.timerStates.find());
  const started = stored.flatMap(state => asTimer(state) ?? []);
  const timers = keepUnchanged(selectTimers(getState()), started, timer => timer.batchId);
  dispatch(timerSlice.actions.timersLoaded(timers));
};
