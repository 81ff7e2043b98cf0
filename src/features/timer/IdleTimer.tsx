import type {ReactElement} from 'react';

import {AlertAdvice} from './AlertAdvice';
import {AlertStatus} from './AlertStatus';
import {ButtonRow, VatButton} from './VatButton';
import type {TimerControls} from './useTimerControls';
import {useAppDispatch} from '../../app/hooks';
import {useConfirm} from '../../components/ConfirmProvider';
import {Notice} from '../../components/Notice';
import {Scroll} from '../../components/Screen';
import {Field} from '../../components/form/Field';
import {numberCodec} from '../../components/form/codecs';
import {useEditor} from '../../components/form/useEditor';
import {reportFailure} from '../../components/messages';
import type {MakeLog} from '../../data/makeLogs/makeLogTables';
import {RANGES} from '../../data/schema/ranges';
import {askForNotifications} from '../reminders/remindersSlice';
import {useReminderFix} from '../reminders/useReminderFix';

const EXACT_ALARMS = {
  title: 'Allow exact alarms?',
  text: 'The timer is running. Without exact alarms, Android may hold its alert back for an hour or more.',
  yes: 'Open settings',
  no: 'Not now',
};

interface Props {
  log: MakeLog;
  controls: TimerControls;
}

export function IdleTimer({log, controls}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const fix = useReminderFix();
  const editor = useEditor({
    codecs: {minutes: numberCodec(RANGES.coagMinutes)},
    initial: {minutes: log.coagMinutes},
    required: {minutes: 'Enter the minutes from rennet to cut.'},
  });

  async function askForAlerts(): Promise<void> {
    const {permission, obstacles} = await dispatch(askForNotifications());
    const late = permission === 'granted' && obstacles.includes('exactAlarms');
    if (late && (await confirm(EXACT_ALARMS))) await fix('exactAlarms');
  }

  const start = editor.submit(async ({minutes}) => {
    // The timer starts first, so that the system's questions cost no time.
    await controls.act({type: 'start', minutes: minutes ?? 0});
    askForAlerts().catch(reportFailure('Could not ask for notifications'));
  });

  return (
    <Scroll>
      {controls.undo && (
        <Notice text="The timer was reset." action="Undo" onAction={controls.undo} />
      )}
      <Field
        editor={editor}
        name="minutes"
        label="Coagulation minutes"
        hint="Press Start as the rennet goes in."
        autoFocus={log.coagMinutes === null}
      />
      {/* Not in a footer, where the second half of a double tap would land on Pause. */}
      <ButtonRow>
        <VatButton mode="contained" onPress={start}>
          Start
        </VatButton>
      </ButtonRow>
      <AlertStatus batchId={log.batchId} timer={null} />
      <AlertAdvice />
    </Scroll>
  );
}
