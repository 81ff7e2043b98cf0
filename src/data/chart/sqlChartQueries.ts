import type {ChartQueries, OutsideEntries} from './chartQueries';
import {readEntryColumns} from './sqlEntryColumns';
import {readSensorColumns} from './sqlSensorColumns';
import type {SqlConnection} from '../../services/sqlite/connection';
import {ENTRY_TABLES} from '../entries/entryTables';
import type {AnyRow} from '../schema/defineTable';

const IN_PERIOD = 'batchId = ? AND takenAt BETWEEN ? AND ?';

export function sqlChartQueries(sql: SqlConnection): ChartQueries {
  return {
    entryColumns: (batchId, grid) => readEntryColumns(sql, batchId, grid),

    sensorColumns: (batchId, grid, targets) => readSensorColumns(sql, batchId, grid, targets),

    async photoColumns(batchId, {from, to, step}) {
      const rows = await sql.getAllAsync<{at: number}>(
        `SELECT min(takenAt) AS at FROM agingEntries WHERE ${IN_PERIOD} AND photoPath IS NOT NULL
         GROUP BY CAST((takenAt - ?) / ? AS INTEGER) ORDER BY at`,
        [batchId, from, to, from, step],
      );
      return rows.map(row => row.at);
    },

    async entriesOutside(batchId, {from, to}) {
      const [row] = await sql.getAllAsync<OutsideEntries>(
        `WITH entries AS (
           SELECT count(*) AS before, min(takenAt) AS at FROM agingEntries
           WHERE batchId = ? AND takenAt < ?
         ), imports AS (
           SELECT count(*) AS importsBefore, min(firstAt) AS at FROM sensorImports
           WHERE batchId = ? AND firstAt < ?
         )
         SELECT before, importsBefore,
           coalesce(min(entries.at, imports.at), entries.at, imports.at) AS earliest,
           (SELECT count(*) FROM agingEntries WHERE batchId = ? AND takenAt > ?) AS after
         FROM entries, imports`,
        [batchId, from, batchId, from, batchId, to],
      );
      return row!;
    },

    async hasAgingData(batchId) {
      const rows = await sql.getAllAsync(
        `SELECT 1 FROM agingEntries WHERE batchId = ?
         UNION ALL SELECT 1 FROM sensorImports WHERE batchId = ? LIMIT 1`,
        [batchId, batchId],
      );
      return rows.length > 0;
    },

    async pickEntry(batchId, {from, to}, wish) {
      const [order, params] =
        wish === 'photo'
          ? ['photoPath IS NULL', []]
          : [`abs(${wish.field} - ?) NULLS LAST`, [wish.value]];
      const rows = await sql.getAllAsync<AnyRow>(
        `SELECT * FROM agingEntries WHERE ${IN_PERIOD}
         ORDER BY ${order}, takenAt DESC, id DESC LIMIT 1`,
        [batchId, from, to, ...params],
      );
      return ENTRY_TABLES.agingEntries.fromSql(rows)[0] ?? null;
    },
  };
}
