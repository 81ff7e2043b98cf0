import type {SqlConnection} from './connection';
import type {CareQueries} from '../careQueries';

export function sqlCareQueries(sql: SqlConnection): CareQueries {
  return {
    latestCompletions: (batchId, limit) =>
      sql.getAllAsync(
        `SELECT id, taskId, doneAt FROM taskCompletions
         WHERE taskId IN (SELECT id FROM careTasks WHERE batchId = ?)
         ORDER BY doneAt DESC, id LIMIT ?`,
        [batchId, limit],
      ),
  };
}
