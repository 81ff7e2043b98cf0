import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {FlocculationDialog} from './FlocculationDialog';
import {ButtonRow, VatButton} from './VatButton';
import {flocculationSum, timesText} from './timerWords';
import type {TimerControls} from './useTimerControls';
import {useBatch} from '../../app/heldSelectors';
import {Button} from '../../components/Button';
import {Note} from '../../components/Typography';
import {SPACE, useColors} from '../../components/theme';
import {familyOf} from '../../data/batches/cheeseFamilies';
import type {MakeLog} from '../../data/makeLogs/makeLogTables';
import type {Timer} from '../../data/timers/timerRules';

/** The commonest, for a cheese type that we do not know. */
const USUAL_MULTIPLIER = 3;

function nextMultiplier(log: MakeLog, cheeseType: string): [value: number | null, note: string] {
  if (log.flocMultiplier) {
    return [log.flocMultiplier, `Multiplier ${timesText(log.flocMultiplier)}, from the make log`];
  }
  const family = familyOf(cheeseType);
  const value = family ? family.flocMultiplier : USUAL_MULTIPLIER;
  if (value === null) return [null, `No multiplier is usual for ${cheeseType}`];
  return [
    value,
    `Multiplier ${timesText(value)}, ${family ? `suggested for ${cheeseType}` : 'a common one'}`,
  ];
}

interface Props {
  timer: Timer;
  log: MakeLog;
  controls: TimerControls;
}

export function Flocculation({timer, log, controls}: Props): ReactElement {
  const backgroundColor = useColors().surfaceVariant;
  const [editing, setEditing] = useState(false);
  const [suggested, note] = nextMultiplier(log, useBatch(timer.batchId)?.cheeseType ?? '');
  const flocculated = timer.flocSeconds !== null;
  return (
    <View style={flocculated && [styles.result, {backgroundColor}]}>
      {flocculated ? (
        <>
          <Text role="status" variant="titleMedium" style={styles.sum}>
            {flocculationSum(timer)}
          </Text>
          <ButtonRow>
            <Button accessibilityLabel="Correct flocculation" onPress={() => setEditing(true)}>
              Correct
            </Button>
            <Button
              accessibilityLabel="Undo flocculation"
              onPress={controls.press({type: 'unflocculate'})}>
              Undo
            </Button>
          </ButtonRow>
        </>
      ) : (
        <>
          <ButtonRow>
            <VatButton
              disabled={!timer.running}
              onPress={controls.press({type: 'flocculate', multiplier: suggested})}>
              Flocculated
            </VatButton>
          </ButtonRow>
          <View style={styles.multiplier}>
            <Note style={styles.note}>{note}</Note>
            <Button accessibilityLabel="Change multiplier" onPress={() => setEditing(true)}>
              Change
            </Button>
          </View>
        </>
      )}
      {editing && (
        <FlocculationDialog
          timer={timer}
          multiplier={flocculated ? timer.flocMultiplier : suggested}
          controls={controls}
          onClose={() => setEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: {borderRadius: 12, paddingTop: SPACE.m, paddingHorizontal: SPACE.s},
  sum: {textAlign: 'center', fontSize: 20, lineHeight: 28},
  multiplier: {flexDirection: 'row', alignItems: 'center'},
  note: {flex: 1},
});
