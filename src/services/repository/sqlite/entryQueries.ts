import type {SqlConnection} from './connection';
import type {EntryQueries} from '../entryQueries';

export function sqlEntryQueries(sql: SqlConnection): EntryQueries {
  return {
    entryAverages: batchIds =>
      sql.getAllAsync(
        `SELECT batchId, avg(tempC) AS tempC, avg(humidityPct) AS humidityPct FROM agingEntries
         WHERE batchId IN (SELECT value FROM json_each(?)) GROUP BY batchId ORDER BY batchId`,
        [JSON.stringify(batchIds)],
      ),
  };
}
