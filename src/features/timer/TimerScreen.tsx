import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';

import {ActiveTimer} from './ActiveTimer';
import {CutTimer} from './CutTimer';
import {IdleTimer} from './IdleTimer';
import {useTimer} from './timerViews';
import {PHASE_LABELS} from './timerWords';
import {useClock} from './useClock';
import {useTimerControls} from './useTimerControls';
import {useBatch} from '../../app/heldSelectors';
import {useMakeLogQuery} from '../../app/makeLogView';
import type {ScreenProps} from '../../app/routes';
import {BatchGone} from '../../components/BatchGone';
import {KeepAwake} from '../../components/KeepAwake';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {warningFeedback} from '../../components/haptics';
import {phaseOf, type Phase} from '../../data/timers/timerRules';

/** A screen reader hears each change of phase, and never the seconds. */
function useAnnouncedPhase(phase: Phase): void {
  const announced = useRef(phase);
  useEffect(() => {
    if (announced.current === phase) return;
    announced.current = phase;
    AccessibilityInfo.announceForAccessibility(PHASE_LABELS[phase]);
    if (phase === 'due') warningFeedback();
  }, [phase]);
}

export function TimerScreen({route}: ScreenProps<'Timer'>): ReactElement {
  const {batchId} = route.params;
  const batch = useBatch(batchId);
  const timer = useTimer(batchId);
  const phase = useClock(now => phaseOf(timer, now));
  const controls = useTimerControls(batchId);
  const logQuery = useMakeLogQuery(batchId);
  const focused = useIsFocused();
  useAnnouncedPhase(phase);
  if (!batch) return <BatchGone />;
  return (
    <Screen title={`Timer: ${batch.name}`}>
      {focused && <KeepAwake />}
      <Loaded query={logQuery}>
        {log => {
          if (!timer) return <IdleTimer log={log} controls={controls} />;
          if (phase === 'cut') return <CutTimer timer={timer} controls={controls} />;
          return <ActiveTimer timer={timer} phase={phase} log={log} controls={controls} />;
        }}
      </Loaded>
    </Screen>
  );
}
