import * as z from 'zod';

import {DATA_FILE, SCHEMA_VERSION, damaged, notABackup, slicesOf, type Rows} from './backupRules';
import {PHOTO_FOLDER} from '../../services/files/types';
import type {Instant} from '../../utils/dates';
import {InputError} from '../../utils/errors';
import type {Pace} from '../../utils/pacing';
import {TABLE_NAMES, TABLES, checkRow, linksFrom, type TableName} from '../database/tables';
import type {AnyRow} from '../schema/defineTable';

/** Every other table must be there: a lost array would otherwise erase its records. */
const MAY_BE_ABSENT: TableName[] = ['timerStates', 'sensorImports', 'sensorHours'];

const dateTime = z.iso.datetime({offset: true});

export interface BackupData {
  exportedAt: Instant | null;
  /** Valid and ready to store. Each photo has a fresh name of its own. */
  rows: Rows;
  /** From each fresh name to the path that the backup gave. */
  sources: Map<string, string>;
  missingPhotos: Set<unknown>;
}

const isRecord = (value: unknown): value is AnyRow =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const emptyTables = <T>(make: () => T): Record<TableName, T> =>
  Object.fromEntries(TABLE_NAMES.map(table => [table, make()])) as Record<TableName, T>;

function parse(bytes: Uint8Array): AnyRow {
  let data: unknown;
  try {
    data = JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(bytes));
  } catch {
    throw damaged(`${DATA_FILE} is not JSON in UTF-8`);
  }
  const version = isRecord(data) ? data.schemaVersion : undefined;
  if (typeof version === 'number' && version > SCHEMA_VERSION) {
    throw new InputError('This backup was made by a newer version. Update the app to open it.');
  }
  if (version !== SCHEMA_VERSION) throw notABackup(`${DATA_FILE} has no known schemaVersion`);
  return data as AnyRow;
}

function listsOf(data: AnyRow): Rows {
  const lists = {} as Rows;
  for (const table of TABLE_NAMES) {
    const list = data[table] ?? (MAY_BE_ABSENT.includes(table) ? [] : null);
    if (!Array.isArray(list)) throw notABackup(`${DATA_FILE} has no list of ${table}`);
    lists[table] = list;
  }
  return lists;
}

/** Other programs may put a space for the T, and no colon in the offset. */
function instantOf(value: unknown): Instant | null {
  if (typeof value !== 'string') return null;
  const text = value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  return dateTime.safeParse(text).success ? Date.parse(text) : null;
}

function isInsidePhotos(path: unknown): path is string {
  const [folder, ...rest] = typeof path === 'string' ? path.split(/[/\\]/) : [];
  return folder === PHOTO_FOLDER && rest.length > 0 && rest.every(part => !/^\.{0,2}$/.test(part));
}

/** Null and absent mean the same, also for a field that has a default. */
function withoutNulls(record: AnyRow): AnyRow {
  for (const key in record) if (record[key] === null) record[key] = undefined;
  return record;
}

function rowOf(table: TableName, record: unknown, rename: (path: string) => string): AnyRow {
  if (!isRecord(record)) throw new InputError('Not a record.');
  const {instants, json, photo} = TABLES[table];
  const row = withoutNulls(record);
  for (const column of json) if (isRecord(row[column])) withoutNulls(row[column]);
  for (const column of instants) {
    if (row[column] === undefined) continue;
    row[column] = instantOf(row[column]);
    if (row[column] === null) throw new InputError('Not an ISO date and time with a zone.', column);
  }
  if (photo && row[photo] !== undefined) {
    const path = row[photo];
    if (!isInsidePhotos(path)) throw new InputError(`Not a path inside ${PHOTO_FOLDER}/.`, photo);
    row[photo] = rename(path);
  }
  return checkRow(table, row);
}

function checkKeys(table: TableName, row: AnyRow, keys: Record<TableName, Set<unknown>>): void {
  const {key} = TABLES[table];
  const own = key.map(column => row[column]).join();
  if (keys[table].has(own)) throw new InputError('An earlier record has the same.', key.join());
  keys[table].add(own);
  for (const link of linksFrom(table)) {
    if (row[link.column] !== null && !keys[link.table].has(row[link.column])) {
      throw new InputError(`Not among the ${link.table}.`, link.column);
    }
  }
}

/** Checks shapes, ranges and links, and nothing that depends on the day or on Pro. */
export async function readData(
  bytes: Uint8Array,
  newId: () => string,
  pace: Pace,
): Promise<BackupData> {
  const data = parse(bytes);
  const sources = new Map<string, string>();
  function rename(path: string): string {
    const fresh = `${PHOTO_FOLDER}/${newId()}.jpg`;
    sources.set(fresh, path);
    return fresh;
  }

  const rows = emptyTables<AnyRow[]>(() => []);
  const keys = emptyTables(() => new Set());
  for (const [table, slice, share] of slicesOf(listsOf(data))) {
    await pace(share);
    try {
      for (const record of slice) {
        const row = rowOf(table, record, rename);
        checkKeys(table, row, keys);
        rows[table].push(row);
      }
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      const place = [`${table} record ${rows[table].length + 1}`, error.field].filter(Boolean);
      throw new InputError(`This backup has a fault in ${place.join(', ')}: ${error.message}`);
    }
  }
  const missingPhotos = new Set(Array.isArray(data.missingPhotos) ? data.missingPhotos : []);
  return {exportedAt: instantOf(data.exportedAt), rows, sources, missingPhotos};
}
