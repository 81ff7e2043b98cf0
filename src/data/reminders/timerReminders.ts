import type {PendingReminder, ReminderPlan} from './reminderPlan';
import type {TimerSubject} from '../../services/reminders/types';
import {formatTime} from '../../utils/dateFormat';
import type {Instant} from '../../utils/dates';
import {SECOND} from '../../utils/zone';
import type {Batch} from '../batches/batchTables';
import type {TimerState} from '../timers/timerTables';

export const timerAlertId = (batchId: string): string => `timer:${batchId}`;

/** What one batch's timer needs from the notification system. */
export function planTimer(
  batch: Batch,
  {running, endsAt}: TimerState,
  pending: PendingReminder[],
  now: Instant,
): ReminderPlan {
  if (!running || endsAt === null) return {};
  const id = timerAlertId(batch.id);
  const subject: TimerSubject = {kind: 'timer', batchId: batch.id, endsAt};
  const alert = {
    id,
    title: `Time to cut: ${batch.name}`,
    body: 'Check for a clean break.',
    subject,
  };
  if (endsAt > now) {
    const body = `Cut at ${formatTime(endsAt)}`;
    return {
      alerts: [{...alert, fireAt: endsAt}],
      countdowns: [{id: `countdown:${batch.id}`, title: batch.name, body, subject}],
    };
  }
  // A correction can move the end into the past. The alert set for the old end then rings at once.
  const waiting = pending.find(reminder => reminder.id === id)?.subject;
  if (waiting?.kind === 'timer' && waiting.endsAt !== endsAt) {
    return {alerts: [{...alert, fireAt: now + 2 * SECOND}]};
  }
  // Otherwise it is late or still ringing, and stays as it is.
  return {keepPending: [id], keepShown: [id]};
}
