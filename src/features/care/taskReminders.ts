import {isActive, soonestFirst, taskName} from './careRules';
import type {Batch, CareTask} from '../../model/entities';
import {formatDate} from '../../utils/dateFormat';
import {dateOf, instantAt, plusDays, type Instant} from '../../utils/dates';
import type {PlannedAlert, ReminderPlan} from '../reminders/reminderPlan';

const REMINDER_TIME = '09:00';

export const taskReminderId = (taskId: string): string => `task:${taskId}`;

/** A task from a backup has no stored id. */
export const reminderIdOf = (task: CareTask): string =>
  task.notificationId ?? taskReminderId(task.id);

/** Reminders for the soonest `room` active tasks: at 09:00 on the due date, or else at the next 09:00. */
export function planTasks(
  tasks: CareTask[],
  batches: Map<string, Batch>,
  room: number,
  now: Instant,
): ReminderPlan {
  const today = dateOf(now);
  const earliest = instantAt(today, REMINDER_TIME) > now ? today : plusDays(today, 1);
  const active = tasks.sort(soonestFirst).flatMap(task => {
    const batch = batches.get(task.batchId);
    return batch && isActive(task, batch) ? {task, batch} : [];
  });
  const alerts = active.slice(0, Math.max(0, room)).map(({task, batch}): PlannedAlert => {
    const late = task.nextDue < earliest;
    return {
      id: reminderIdOf(task),
      fireAt: instantAt(late ? earliest : task.nextDue, REMINDER_TIME),
      title: `${taskName(task)}: ${batch.name}`,
      body: late ? `Due since ${formatDate(task.nextDue)}.` : 'Due today.',
      subject: {kind: 'task', batchId: batch.id, taskId: task.id, due: task.nextDue},
    };
  });
  const stillDue = active.filter(({task}) => task.nextDue <= today);
  return {alerts, keepShown: stillDue.map(({task}) => reminderIdOf(task))};
}
