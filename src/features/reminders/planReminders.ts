import {TEST_ALERT_ID, type PendingReminder, type ReminderPlan} from './reminderPlan';
import type {TableName} from '../../model/tables';
import {MAX_PENDING} from '../../services/reminders/types';
import type {Database} from '../../services/repository/types';
import type {Instant} from '../../utils/dates';
import {planTasks} from '../care/taskReminders';
import {planTimer} from '../timer/timerReminders';

/** The tables that the plan depends on. */
export const REMINDER_TABLES: TableName[] = ['batches', 'timerStates', 'careTasks'];

/** Every notification that the database calls for: timers first, then the soonest tasks that fit. */
export async function planReminders(
  db: Database,
  pending: PendingReminder[],
  clock: () => Instant,
): Promise<Required<ReminderPlan>> {
  const batches = new Map((await db.batches.find()).map(batch => [batch.id, batch]));
  const timers = await db.timerStates.find({running: true});
  const tasks = await db.careTasks.find({paused: false});
  const now = clock();
  const timerPlans = timers.flatMap(timer => {
    const batch = batches.get(timer.batchId);
    return batch ? planTimer(batch, timer, pending, now) : [];
  });
  const plans = [...timerPlans, planTasks(tasks, batches, MAX_PENDING - timers.length, now)];
  return {
    alerts: plans.flatMap(plan => plan.alerts ?? []),
    countdowns: plans.flatMap(plan => plan.countdowns ?? []),
    keepPending: [TEST_ALERT_ID, ...plans.flatMap(plan => plan.keepPending ?? [])],
    keepShown: [TEST_ALERT_ID, ...plans.flatMap(plan => plan.keepShown ?? [])],
  };
}
