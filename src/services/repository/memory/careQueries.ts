import type {RowsOf} from './rows';
import type {CareQueries} from '../careQueries';

export function memoryCareQueries(rowsOf: RowsOf): CareQueries {
  return {
    async latestCompletions(batchId, limit) {
      const tasks = rowsOf('careTasks').filter(task => task.batchId === batchId);
      return rowsOf('taskCompletions')
        .filter(({taskId}) => tasks.some(task => task.id === taskId))
        .sort((a, b) => b.doneAt - a.doneAt)
        .slice(0, limit);
    },
  };
}
