import type {ReactElement} from 'react';

import {useAppSelector} from '../../app/hooks';
import {Notice} from '../../components/Notice';
import type {CareTask} from '../../data/care/careTables';
import {reminderIdOf} from '../../data/reminders/taskReminders';
import {selectReminderReport} from '../reminders/remindersSlice';
import {useReminderFix, type ReminderFix} from '../reminders/useReminderFix';

/** Explains why these tasks will bring no reminders, if they will not. */
export function ReminderBanner({tasks}: {tasks: CareTask[]}): ReactElement | null {
  const fix = useReminderFix();
  const {permission, obstacles, outcomes} = useAppSelector(selectReminderReport);
  const results = tasks.map(task => outcomes[reminderIdOf(task)]?.result);
  const banner = (cause: string, action: string, remedy: ReminderFix): ReactElement => (
    <Notice
      text={`${cause}, so no reminders will appear. Tasks still work here.`}
      action={action}
      onAction={() => fix(remedy)}
    />
  );
  if (permission === 'denied')
    return banner('Notifications are off', 'Open settings', 'notifications');
  if (results.includes('denied'))
    return banner('Notifications are not allowed yet', 'Allow notifications', 'ask');
  if (obstacles.includes('taskChannel'))
    return banner('Task notifications are blocked', 'Open settings', 'taskChannel');
  if (results.includes('failed')) return banner('Scheduling failed', 'Try again', 'retry');
  return null;
}
