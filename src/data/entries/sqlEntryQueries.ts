import type {EntryQueries, Weighing} from './entryQueries';
import {ENTRY_TABLES} from './entryTables';
import type {SqlConnection} from '../../services/sqlite/connection';

export function sqlEntryQueries(sql: SqlConnection): EntryQueries {
  const weighing = (batchId: string, order: 'ASC' | 'DESC'): Promise<Weighing[]> =>
    sql.getAllAsync(
      `SELECT id, takenAt, weightG FROM agingEntries INDEXED BY entriesWithWeight
       WHERE batchId = ? AND weightG IS NOT NULL ORDER BY takenAt ${order}, id ${order} LIMIT 1`,
      [batchId],
    );

  return {
    entryPage: async ({batchId, after, limit, onlyPhotos}) =>
      ENTRY_TABLES.agingEntries.fromSql(
        await sql.getAllAsync(
          `SELECT ${ENTRY_TABLES.agingEntries.columns.join()} FROM agingEntries
         INDEXED BY ${onlyPhotos ? 'entriesWithPhoto' : 'entriesByTime'}
         WHERE batchId = ? AND (takenAt, id) < (?, ?) ${onlyPhotos ? 'AND photoPath IS NOT NULL' : ''}
         ORDER BY takenAt DESC, id DESC LIMIT ?`,
          [batchId, after?.takenAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? '', limit],
        ),
      ),

    entryPhotos: batchId =>
      sql.getAllAsync(
        `SELECT id, takenAt, photoPath FROM agingEntries INDEXED BY entriesWithPhoto
         WHERE batchId = ? AND photoPath IS NOT NULL ORDER BY takenAt DESC, id DESC`,
        [batchId],
      ),

    async weighings(batchId) {
      const [first] = await weighing(batchId, 'ASC');
      const [last] = first ? await weighing(batchId, 'DESC') : [];
      return first && last ? {first, last} : null;
    },
  };
}
