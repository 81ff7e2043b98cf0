import {randomUUID} from 'node:crypto';

import {NOW} from './fixtures';
import {taskName} from '../data/care/careRules';
import {checkRow} from '../data/database/tables';

export const aCompletion = (task, fields = {}) =>
  checkRow('taskCompletions', {
    id: randomUUID(),
    taskId: task.id,
    doneAt: NOW,
    name: taskName(task),
    ...fields,
  });
