import type {CareQueries} from './careQueries';
import type {TaskCompletion} from './careTables';
import type {SqlConnection} from '../../services/sqlite/connection';

export function sqlCareQueries(sql: SqlConnection): CareQueries {
  return {
    activeTasks: () =>
      sql.getAllAsync(
        `SELECT task.id, batchId, type, label, nextDue, notificationId, name AS batchName
         FROM careTasks task JOIN batches ON batches.id = batchId
         WHERE NOT paused AND status <> 'complete' ORDER BY nextDue, task.id`,
        [],
      ),
    async lastCompletion(taskId, until) {
      const [last] = await sql.getAllAsync<TaskCompletion>(
        'SELECT * FROM taskCompletions WHERE taskId = ? AND doneAt <= ? ORDER BY doneAt DESC, id LIMIT 1',
        [taskId, until],
      );
      return last ?? null;
    },
    latestCompletions: (batchId, limit) =>
      sql.getAllAsync(
        `SELECT * FROM taskCompletions
         WHERE taskId IN (SELECT id FROM careTasks WHERE batchId = ?)
         ORDER BY doneAt DESC, id LIMIT ?`,
        [batchId, limit],
      ),
  };
}
