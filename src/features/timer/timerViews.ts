import {useAppSelector} from '../../app/hooks';
import type {RootState} from '../../app/rootReducer';
import type {Timer} from '../../data/timers/timerRules';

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
