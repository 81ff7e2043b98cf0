import {createRepository, type Storage} from './createRepository';
import {migrate} from './migrations';
import {sqlQueries} from './sqlQueries';
import {TABLE_NAMES, TABLES, type TableName} from './tables';
import type {Repository} from './types';
import {inTransaction, type SqlConnection, type SqlValue} from '../../services/sqlite/connection';
import type {AnyRow} from '../schema/defineTable';

// Table and column names in these statements come from `TABLES`; every value is bound.
const ROWS_PER_INSERT = 200;

/** UTF-8 cannot hold half an emoji. It may read back as three characters, past a length limit. */
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

function toSql(value: unknown): SqlValue {
  if (typeof value === 'string') return value.replace(LONE_SURROGATE, '\ufffd');
  if (typeof value === 'boolean') return value ? 1 : 0;
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

function where(match: AnyRow): [clause: string, params: SqlValue[]] {
  const tests = Object.keys(match).map(column => `${column} IS ?`);
  return [tests.length ? `WHERE ${tests.join(' AND ')}` : '', Object.values(match).map(toSql)];
}

function upsertStatement(table: TableName, rowCount: number): string {
  const {key, columns} = TABLES[table];
  const values = Array(rowCount).fill(`(${columns.map(() => '?').join()})`);
  const updates = columns.filter(c => !key.includes(c)).map(c => `${c} = excluded.${c}`);
  // INSERT OR REPLACE would delete the old row, and its children with it.
  return `INSERT INTO ${table} (${columns.join()}) VALUES ${values.join()}
          ON CONFLICT (${key.join()}) DO ${updates.length ? `UPDATE SET ${updates.join()}` : 'NOTHING'}`;
}

async function photoPaths(sql: SqlConnection, batchId?: string): Promise<string[]> {
  const [filter, params] = batchId ? ['AND batchId = ?', [batchId]] : ['', []];
  const selects = TABLE_NAMES.flatMap(table => {
    const {photo} = TABLES[table];
    return photo
      ? `SELECT ${photo} AS path FROM ${table} WHERE ${photo} IS NOT NULL ${filter}`
      : [];
  });
  const rows = await sql.getAllAsync<{path: string}>(
    selects.join(' UNION ALL '),
    selects.flatMap(() => params),
  );
  return rows.map(row => row.path);
}

function sqlStorage(sql: SqlConnection): Storage {
  return {
    async find(table, match) {
      const {key, columns, fromSql} = TABLES[table];
      const [clause, params] = where(match);
      const rows = await sql.getAllAsync<AnyRow>(
        `SELECT ${columns.join()} FROM ${table} ${clause} ORDER BY ${key.join()}`,
        params,
      );
      return fromSql(rows);
    },

    async count(table, match) {
      const [clause, params] = where(match);
      const statement = `SELECT count(*) AS count FROM ${table} ${clause}`;
      const [row] = await sql.getAllAsync<{count: number}>(statement, params);
      return row?.count ?? 0;
    },

    async upsert(table, rows) {
      const {columns} = TABLES[table];
      for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
        const chunk = rows.slice(start, start + ROWS_PER_INSERT);
        const params: SqlValue[] = [];
        for (const row of chunk) for (const column of columns) params.push(toSql(row[column]));
        await sql.runAsync(upsertStatement(table, chunk.length), params);
      }
    },

    async remove(table, match) {
      const [clause, params] = where(match);
      await sql.runAsync(`DELETE FROM ${table} ${clause}`, params);
    },

    atomically: work => inTransaction(sql, work),

    queries: {
      photoPaths: batchId => photoPaths(sql, batchId),
      ...sqlQueries(sql),
    },
  };
}

/** A database that fails to open or migrate is left as it is, and every use of it fails. */
export function createSqliteRepository(connect: () => Promise<SqlConnection>): Repository {
  return createRepository(async () => {
    const sql = await connect();
    await sql.execAsync(`
      PRAGMA busy_timeout = 5000;
      PRAGMA foreign_keys = ON;
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
    `);
    await migrate(sql);
    return sqlStorage(sql);
  });
}
