import type {SqlConnection} from './connection';
import type {ChartQueries} from '../chartQueries';

export function sqlChartQueries(sql: SqlConnection): ChartQueries {
  return {
    async entriesBetween(batchId, from, to) {
      const [row] = await sql.getAllAsync<{count: number}>(
        'SELECT count(*) AS count FROM agingEntries WHERE batchId = ? AND takenAt BETWEEN ? AND ?',
        [batchId, from, to],
      );
      return row?.count ?? 0;
    },
  };
}
