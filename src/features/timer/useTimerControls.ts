import {useState} from 'react';

import {useServices} from '../../app/hooks';
import {tapFeedback} from '../../components/haptics';
import {reportFailure} from '../../components/messages';
import type {Timer, TimerAction} from '../../data/timers/timerRules';
import {actOnTimer} from '../../data/timers/timerWrites';

export interface TimerControls {
  /** For a form, which shows the failure itself. */
  act(action: TimerAction): Promise<void>;
  /** For a button. */
  press(action: TimerAction): () => void;
  /** Takes back a Reset or "Cut now", until something else is done. */
  undo: (() => void) | null;
}

export function useTimerControls(batchId: string): TimerControls {
  const services = useServices();
  const [undone, setUndone] = useState<Timer | null>(null);

  async function act(action: TimerAction): Promise<void> {
    tapFeedback();
    const before = await actOnTimer(services, batchId, action);
    const ends = action.type === 'reset' || action.type === 'cut';
    // A doubled tap finds the timer ended already, and must not replace what Undo returns to.
    if (ends && before?.cutAt === null) setUndone(before);
    else if (!ends) setUndone(null);
  }

  const press = (action: TimerAction) => () => {
    act(action).catch(reportFailure('The timer did not change'));
  };

  return {act, press, undo: undone && press({type: 'restore', timer: undone})};
}
