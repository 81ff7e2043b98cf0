import {memoryChartQueries} from '../chart/memoryChartQueries';
import {memoryEntryQueries} from '../entries/memoryEntryQueries';
import type {RowsOf} from '../schema/memoryRows';
import {TABLE_NAMES, TABLES, childrenOf, type AnyRow, type TableName} from './tables';
import {createRepository, type Storage} from './createRepository';
import type {Repository} from './types';
import {memoryCareQueries} from '../care/memoryCareQueries';

function compareKeys(table: TableName, a: AnyRow, b: AnyRow): number {
  const column = TABLES[table].key.find(key => a[key] !== b[key]);
  if (column === undefined) return 0;
  return (a[column] as string) < (b[column] as string) ? -1 : 1;
}

function memoryStorage(): Storage {
  // Tables are replaced, never changed in place, so a shallow copy is a snapshot.
  let tables: Partial<Record<TableName, AnyRow[]>> = {};

  const matching = (table: TableName, match: AnyRow = {}): AnyRow[] =>
    (tables[table] ?? []).filter(row => Object.keys(match).every(key => row[key] === match[key]));

  function upsert(table: TableName, rows: AnyRow[]): void {
    const {key, link} = TABLES[table];
    const dangles = (row: AnyRow): boolean =>
      !!link && row[link.column] !== null && !matching(link.table, {id: row[link.column]}).length;
    if (rows.some(dangles)) throw new Error('FOREIGN KEY constraint failed');
    const byKey = new Map(
      [...matching(table), ...rows].map(row => [key.map(column => row[column]).join(), row]),
    );
    tables[table] = [...byKey.values()].sort((a, b) => compareKeys(table, a, b));
  }

  function remove(table: TableName, match: AnyRow): void {
    const doomed = new Set(matching(table, match));
    tables[table] = matching(table).filter(row => !doomed.has(row));
    for (const child of childrenOf(table)) {
      const {column = '', optional} = TABLES[child].link ?? {};
      for (const {id} of doomed) {
        const unlinked = matching(child, {[column]: id}).map(row => ({...row, [column]: null}));
        if (optional) upsert(child, unlinked);
        else remove(child, {[column]: id});
      }
    }
  }

  const rowsOf = ((table: TableName) => structuredClone(matching(table))) as RowsOf;

  return {
    find: async (table, match) => structuredClone(matching(table, match)),
    count: async (table, match) => matching(table, match).length,
    upsert: async (table, rows) => upsert(table, rows),
    remove: async (table, match) => remove(table, match),
    async atomically(work) {
      const snapshot = {...tables};
      try {
        return await work();
      } catch (error) {
        tables = snapshot;
        throw error;
      }
    },
    queries: {
      photoPaths: async batchId =>
        TABLE_NAMES.flatMap(table => {
          const {photo} = TABLES[table];
          if (!photo) return [];
          return matching(table, batchId ? {batchId} : {}).flatMap(
            row => (row[photo] as string | null) ?? [],
          );
        }),
      ...memoryEntryQueries(rowsOf),
      ...memoryChartQueries(rowsOf),
      ...memoryCareQueries(rowsOf),
    },
  };
}

/** The stand-in for tests. It passes the same contract suite as the SQLite repository. */
export function createMemoryRepository(): Repository {
  return createRepository(async () => memoryStorage());
}
