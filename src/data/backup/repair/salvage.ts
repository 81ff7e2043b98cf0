import {unlessDamaged} from './damage';
import {readableRows} from './readableRows';
import {addStandIns, dropOrphans} from './standIns';
import type {SqlConnection, SqlValue} from '../../../services/sqlite/connection';
import {InputError} from '../../../utils/errors';
import type {Pace} from '../../../utils/pacing';
import {FORMAT} from '../../database/migrations';
import {ROWS_AT_ONCE, orUpdate, placesFor} from '../../database/sqlRows';
import {
  formatOf,
  storedTables,
  type StoredColumn,
  type StoredTable,
} from '../../database/storedSchema';
import {TABLES} from '../../database/tables';
import type {AnyRow} from '../../schema/defineTable';
import type {Services} from '../../services';
import {checkStored} from '../checkRecords';
import {fits, insertValues} from '../loadTable';
import {bringToFormat, eachPage} from '../scratch';

export interface Damage {
  /** The tables of which some records, or parts of them, could not be read. */
  incomplete: string[];
  /** Whether any lost parent was replaced by one named "Recovered". */
  hasStandIns: boolean;
}

async function countOf(sql: SqlConnection, table: string): Promise<number | undefined> {
  const [row] = await sql.getAllAsync<{n: number}>(
    `SELECT count(*) AS n FROM ${table} NOT INDEXED`,
    [],
  );
  return row?.n;
}

/** Stores those that SQLite would accept. */
async function keep(
  scratch: SqlConnection,
  {name, key}: StoredTable,
  columns: StoredColumn[],
  rows: AnyRow[],
): Promise<void> {
  const names = columns.map(column => column.name);
  const fitting = rows.filter(row => columns.every(column => fits(column, row[column.name])));
  const values = fitting.map(row => names.map(column => row[column] as SqlValue));
  await insertValues(
    scratch,
    name,
    columns,
    values,
    `${orUpdate(key, names)} ON CONFLICT DO NOTHING`,
  );
}

/** An index may still hold most of a lost row, such as an entry's time, readings and photo. */
async function copyFromIndexes(
  log: SqlConnection,
  scratch: SqlConnection,
  table: StoredTable,
  pace: Pace,
): Promise<void> {
  const indexes = await scratch.getAllAsync<{name: string; sql: string; held: string}>(
    `SELECT name, sql, (SELECT group_concat(name) FROM pragma_index_info(s.name)) AS held
     FROM sqlite_schema AS s WHERE type = 'index' AND tbl_name = ? AND sql NOT NULL`,
    [table.name],
  );
  for (const {name, sql, held} of indexes) {
    const isHeld = (column: StoredColumn): boolean => held.split(',').includes(column.name);
    if (!table.columns.every(column => isHeld(column) || fits(column, null))) continue;
    const filter = /\bWHERE\b[^]*/.exec(sql)?.[0] ?? '';
    for (let offset = 0, full = true; full; offset += ROWS_AT_ONCE) {
      await pace(0);
      const query = `SELECT ${held} FROM ${table.name} INDEXED BY ${name} ${filter} LIMIT ${ROWS_AT_ONCE} OFFSET ${offset}`;
      const rows = (await unlessDamaged(log.getAllAsync<AnyRow>(query, []))) ?? [];
      await keep(scratch, table, table.columns.filter(isHeld), rows);
      full = rows.length === ROWS_AT_ONCE;
    }
  }
}

/** Returns the tables that were not read whole. */
async function copyReadable(
  log: SqlConnection,
  scratch: SqlConnection,
  pace: Pace,
): Promise<string[]> {
  const format = await unlessDamaged(formatOf(log));
  if (!format || format > FORMAT) {
    throw new InputError(
      'No record can be read from the damaged file. Restore a backup, or start afresh.',
    );
  }
  await bringToFormat(scratch, format);
  const incomplete: string[] = [];
  for (const table of await storedTables(scratch)) {
    await readableRows(log, table, async rows => {
      await pace(0);
      await keep(scratch, table, table.columns, rows);
    });
    const held = await unlessDamaged(countOf(log, table.name));
    if (held === (await countOf(scratch, table.name))) continue;
    incomplete.push(table.name);
    await copyFromIndexes(log, scratch, table, pace);
  }
  return incomplete;
}

/** Deletes the rows that import would refuse. Returns their tables. */
async function dropInvalid(scratch: SqlConnection, pace: Pace): Promise<string[]> {
  const tables = new Set<string>();
  await eachPage(scratch, pace, async (table, rows) => {
    const {key} = TABLES[table];
    for (const row of rows) {
      try {
        checkStored(table, row);
      } catch {
        tables.add(table);
        await scratch.runAsync(
          `DELETE FROM ${table} WHERE (${key.join()}) = ${placesFor(key.length)}`,
          key.map(column => row[column] as SqlValue),
        );
      }
    }
  });
  return [...tables];
}

/** Fills `scratch` with all that can be read of a damaged log, as a log that import accepts. */
export async function salvage(
  services: Services,
  scratch: SqlConnection,
  pace: Pace,
): Promise<Damage> {
  const now = services.now();
  const unread = await services.repository.alone(async () => {
    const log = await services.databases.open();
    // Otherwise SQLite reads nothing from a file that was cut short. Nothing is written.
    await log.execAsync('PRAGMA writable_schema = ON');
    try {
      return await copyReadable(log, scratch, pace);
    } finally {
      await log.execAsync('PRAGMA writable_schema = RESET');
    }
  });
  // A migration accepts no dangling link, and only after it can a row be judged.
  const replaced = await addStandIns(scratch, now);
  await bringToFormat(scratch);
  const dropped = await dropInvalid(scratch, pace);
  if (dropped.length > 0) {
    replaced.push(...(await addStandIns(scratch, now)));
    dropped.push(...(await dropInvalid(scratch, pace)), ...(await dropOrphans(scratch)));
  }
  return {
    incomplete: [...new Set([...unread, ...replaced, ...dropped])],
    hasStandIns: replaced.length > 0,
  };
}
