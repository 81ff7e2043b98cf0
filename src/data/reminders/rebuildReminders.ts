import {Mutex} from 'async-mutex';

import {planReminders} from './planReminders';
import type {PlannedAlert} from './reminderPlan';
import type {
  Obstacle,
  PermissionState,
  Reminders,
  ScheduleResult,
} from '../../services/reminders/types';
import type {Instant} from '../../utils/dates';
import {describeError} from '../../utils/errors';
import type {Services} from '../services';

export interface Outcome {
  result: ScheduleResult | 'failed';
  fireAt: Instant;
  cause?: string;
}

export interface ReminderReport {
  permission: PermissionState;
  obstacles: Obstacle[];
  /** By notification id. */
  outcomes: Record<string, Outcome>;
}

// Two rebuilds at once could leave the older plan standing.
const rebuilding = new Mutex();

async function schedule(reminders: Reminders, alert: PlannedAlert): Promise<[string, Outcome]> {
  const {id, fireAt, title, body, subject} = alert;
  try {
    return [id, {fireAt, result: await reminders.schedule(id, fireAt, title, body, subject)}];
  } catch (error) {
    return [id, {fireAt, result: 'failed', cause: describeError(error)}];
  }
}

/**
 * Makes the notifications match the database. Each is set afresh under its stable id, since the
 * system may list an alarm that it has dropped. No failure in tidying up keeps an alert from being set.
 */
export function rebuildReminders({repository, reminders, now}: Services): Promise<ReminderReport> {
  return rebuilding.runExclusive(async () => {
    const pending = await reminders.pending().catch(() => []);
    const shown = await reminders.shown().catch(() => []);
    const plan = await repository.read(db => planReminders(db, pending, now));

    const wanted = new Set([...plan.keepPending, ...plan.alerts.map(({id}) => id)]);
    const visible = new Set([...plan.keepShown, ...plan.countdowns.map(({id}) => id)]);
    await Promise.allSettled([
      ...pending.filter(({id}) => !wanted.has(id)).map(({id}) => reminders.cancel(id)),
      ...shown.filter(id => !visible.has(id)).map(id => reminders.dismiss(id)),
    ]);

    const outcomes = await Promise.all(plan.alerts.map(alert => schedule(reminders, alert)));
    await Promise.allSettled(
      plan.countdowns.map(({id, title, body, subject}) =>
        reminders.showCountdown(id, title, body, subject),
      ),
    );
    return {
      outcomes: Object.fromEntries(outcomes),
      permission: await reminders.permissionState().catch(() => 'unasked' as const),
      obstacles: await reminders.obstacles().catch(() => []),
    };
  });
}
