import {TEST_ALERT_ID, type PendingReminder, type ReminderPlan} from './reminderPlan';
import {planTasks} from './taskReminders';
import {planTimer} from './timerReminders';
import {MAX_PENDING} from '../../services/reminders/types';
import type {Instant} from '../../utils/dates';
import {existingBatch} from '../batches/batchReads';
import type {TableName} from '../database/tables';
import type {Database} from '../database/types';

/** The tables that the plan depends on. */
export const REMINDER_TABLES: TableName[] = ['batches', 'timerStates', 'careTasks'];

/** Every notification that the database calls for: timers first, then the soonest tasks that fit. */
export async function planReminders(
  db: Database,
  pending: PendingReminder[],
  clock: () => Instant,
): Promise<Required<ReminderPlan>> {
  const plans: ReminderPlan[] = [];
  for (const timer of await db.timerStates.find({running: true})) {
    plans.push(planTimer(await existingBatch(db, timer.batchId), timer, pending, clock()));
  }
  plans.push(planTasks(await db.soonestTasks(Math.max(0, MAX_PENDING - plans.length)), clock()));
  return {
    alerts: plans.flatMap(plan => plan.alerts ?? []),
    countdowns: plans.flatMap(plan => plan.countdowns ?? []),
    keepPending: [TEST_ALERT_ID, ...plans.flatMap(plan => plan.keepPending ?? [])],
    keepShown: [TEST_ALERT_ID, ...plans.flatMap(plan => plan.keepShown ?? [])],
  };
}
