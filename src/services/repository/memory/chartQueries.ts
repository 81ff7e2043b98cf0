import type {RowsOf} from './rows';
import type {ChartQueries} from '../chartQueries';

export function memoryChartQueries(rowsOf: RowsOf): ChartQueries {
  return {
    entriesBetween: async (batchId, from, to) =>
      rowsOf('agingEntries').filter(
        entry => entry.batchId === batchId && entry.takenAt >= from && entry.takenAt <= to,
      ).length,
  };
}
