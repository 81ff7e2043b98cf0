import {taskReminderId} from './careRules';
import type {CareTask} from './careTables';
import {logDone, type DoneReceipt} from './completionWrites';
import type {LocalDate} from '../../utils/dates';
import {InputError} from '../../utils/errors';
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

/** Null if nothing was written: see `logDone`. */
export function completeTask(
  {repository, now, newId}: Services,
  taskId: string,
  due: LocalDate,
): Promise<DoneReceipt | null> {
  const done = {id: newId(), taskId, due, doneAt: now()};
  return repository.transact(db => logDone(db, done));
}
