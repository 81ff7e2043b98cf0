import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {Divider} from 'react-native-paper';

import {useAppDispatch, useAppSelector} from '../../app/hooks';
import {Button} from '../../components/Button';
import {Note} from '../../components/Typography';
import {showStatus} from '../../components/messages';
import {useAction} from '../../components/useAction';
import {selectReminderReport, sendTestAlert} from '../reminders/remindersSlice';
import {useReminderFix} from '../reminders/useReminderFix';

const LIMITS = Platform.select({
  web: 'In a browser, alerts come only while this tab is open. The app cannot override silent mode or Do Not Disturb.',
  default: 'The app cannot override silent mode or Do Not Disturb.',
});

/** What the alert cannot promise, and a way to try it. */
export function AlertAdvice(): ReactElement {
  const dispatch = useAppDispatch();
  const fix = useReminderFix();
  const {obstacles} = useAppSelector(selectReminderReport);
  const test = useAction('No test alert', async () => showStatus(await dispatch(sendTestAlert())));
  return (
    <>
      <Divider />
      <Note>{LIMITS}</Note>
      <Button mode="outlined" icon="bell-outline" onPress={() => test()}>
        Test alert
      </Button>
      {obstacles.includes('batterySaver') && (
        <>
          <Note>
            On some phones, battery saving holds alerts back. If the test is late, exempt this app.
          </Note>
          <Button mode="outlined" onPress={() => fix('batterySaver')}>
            Battery settings
          </Button>
        </>
      )}
    </>
  );
}
