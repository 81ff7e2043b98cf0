import {taskReminderId} from './careRules';
import type {CareTask} from './careTables';
import {dateOf, plusDays, type LocalDate} from '../../utils/dates';
import {InputError} from '../../utils/errors';
import {MINUTE} from '../../utils/zone';
import type {Services} from '../services';

export type TaskFields = Pick<CareTask, 'type' | 'label' | 'intervalDays' | 'nextDue' | 'paused'>;

function labelled(task: CareTask): CareTask {
  if (task.type !== 'custom') return {...task, label: null};
  if (!task.label) throw new InputError('Enter a label for this task.', 'label');
  return task;
}

export async function addTask(
  services: Services,
  batchId: string,
  fields: TaskFields,
): Promise<void> {
  const id = services.newId();
  const task = labelled({...fields, id, batchId, notificationId: taskReminderId(id)});
  await services.repository.transact(db => db.careTasks.put(task));
}

export function updateTask(
  services: Services,
  id: string,
  changes: Partial<TaskFields>,
): Promise<void> {
  return services.repository.transact(async db => {
    const task = await db.careTasks.one({id});
    if (!task) throw new InputError('That task no longer exists.');
    await db.careTasks.put(labelled({...task, ...changes}));
  });
}

export function deleteTask(services: Services, id: string): Promise<void> {
  return services.repository.transact(db => db.careTasks.remove({id}));
}

/**
 * `due` is the date that the button or notification showed. If the task has moved on since, or
 * this is the second half of a double tap, nothing more is logged and the result is false.
 */
export function completeTask(services: Services, id: string, due: LocalDate): Promise<boolean> {
  const doneAt = services.now();
  return services.repository.transact(async db => {
    const task = await db.careTasks.one({id, nextDue: due});
    if (!task) return false;
    const nextDue = plusDays(dateOf(doneAt), task.intervalDays);
    if (nextDue === due) {
      const history = await db.taskCompletions.find({taskId: id});
      if (history.some(done => Math.abs(doneAt - done.doneAt) < MINUTE)) return false;
    }
    await db.taskCompletions.put({id: services.newId(), taskId: id, doneAt});
    await db.careTasks.put({...task, nextDue});
    return true;
  });
}
