import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {AlertAdvice} from './AlertAdvice';
import {AlertStatus} from './AlertStatus';
import {Flocculation} from './Flocculation';
import {MoveStartDialog} from './MoveStartDialog';
import {TimerFace} from './TimerFace';
import {ButtonRow, VatButton} from './VatButton';
import {endedAgo} from './timerWords';
import {useClock} from './useClock';
import type {TimerControls} from './useTimerControls';
import {Button} from '../../components/Button';
import {Footer, Scroll} from '../../components/Screen';
import type {MakeLog} from '../../data/makeLogs/makeLogTables';
import {actualMinutes, type Phase, type Timer} from '../../data/timers/timerRules';

const EXTRA_MINUTES = [2, 5];

function DueOffer({timer}: {timer: Timer}): ReactElement {
  const text = useClock(
    now =>
      `${endedAgo(timer, now)}. Cut now to store ${actualMinutes(timer, now)} min in the make log.`,
  );
  return (
    <Text variant="titleMedium" style={styles.offer}>
      {text}
    </Text>
  );
}

interface Props {
  timer: Timer;
  phase: Phase;
  log: MakeLog;
  controls: TimerControls;
}

/** Running, paused or due. */
export function ActiveTimer({timer, phase, log, controls}: Props): ReactElement {
  const {press} = controls;
  const [movingStart, setMovingStart] = useState(false);
  return (
    <>
      <Scroll>
        <TimerFace timer={timer} phase={phase} />
        {phase === 'due' ? (
          <DueOffer timer={timer} />
        ) : (
          <AlertStatus batchId={timer.batchId} timer={timer} />
        )}
        <ButtonRow>
          {EXTRA_MINUTES.map(minutes => (
            <VatButton key={minutes} onPress={press({type: 'extend', minutes})}>
              {`+${minutes} min`}
            </VatButton>
          ))}
        </ButtonRow>
        <Flocculation timer={timer} log={log} controls={controls} />
        <ButtonRow>
          <Button icon="history" onPress={() => setMovingStart(true)}>
            Move start
          </Button>
          <Button icon="restore" onPress={press({type: 'reset'})}>
            Reset
          </Button>
        </ButtonRow>
        <AlertAdvice />
      </Scroll>
      <Footer>
        <ButtonRow>
          {phase === 'running' && <VatButton onPress={press({type: 'pause'})}>Pause</VatButton>}
          {phase === 'paused' && <VatButton onPress={press({type: 'resume'})}>Resume</VatButton>}
          <VatButton mode="contained" onPress={press({type: 'cut'})}>
            Cut now
          </VatButton>
        </ButtonRow>
      </Footer>
      {movingStart && (
        <MoveStartDialog timer={timer} controls={controls} onClose={() => setMovingStart(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({offer: {textAlign: 'center'}});
