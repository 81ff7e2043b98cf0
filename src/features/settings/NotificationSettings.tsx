import type {ReactElement} from 'react';

import {useAppSelector} from '../../app/hooks';
import {Button} from '../../components/Button';
import {Section} from '../../components/Section';
import {ValueRow} from '../../components/ValueRow';
import {selectReminderReport} from '../reminders/remindersSlice';
import {useReminderFix} from '../reminders/useReminderFix';

const STATES = {granted: 'Allowed', denied: 'Denied', unasked: 'Not asked yet'};

export function NotificationSettings(): ReactElement {
  const fix = useReminderFix();
  const {permission} = useAppSelector(selectReminderReport);
  const unasked = permission === 'unasked';
  return (
    <Section title="Notifications">
      <ValueRow label="Permission" value={STATES[permission]} />
      <Button mode="outlined" onPress={() => fix(unasked ? 'ask' : 'notifications')}>
        {unasked ? 'Allow notifications' : 'Open system settings'}
      </Button>
    </Section>
  );
}
