import type {PlannedAlert, ReminderPlan} from './reminderPlan';
import {formatDate} from '../../utils/dateFormat';
import {dateOf, instantAt, plusDays, type Instant} from '../../utils/dates';
import type {DueTask} from '../care/careQueries';
import {taskName, taskReminderId} from '../care/careRules';
import type {CareTask} from '../care/careTables';

const REMINDER_TIME = '09:00';

/** A task from a backup has no stored id. */
export const reminderIdOf = (task: Pick<CareTask, 'id' | 'notificationId'>): string =>
  task.notificationId ?? taskReminderId(task.id);

/** Each reminder is at 09:00 on the due date, or else at the next 09:00. */
export function planTasks(tasks: DueTask[], now: Instant): ReminderPlan {
  const today = dateOf(now);
  const earliest = instantAt(today, REMINDER_TIME) > now ? today : plusDays(today, 1);
  const alerts = tasks.map((task): PlannedAlert => {
    const late = task.nextDue < earliest;
    return {
      id: reminderIdOf(task),
      fireAt: instantAt(late ? earliest : task.nextDue, REMINDER_TIME),
      title: `${taskName(task)}: ${task.batchName}`,
      body: late ? `Due since ${formatDate(task.nextDue)}.` : 'Due today.',
      subject: {kind: 'task', batchId: task.batchId, taskId: task.id, due: task.nextDue},
    };
  });
  return {alerts, keepShown: tasks.filter(task => task.nextDue <= today).map(reminderIdOf)};
}
