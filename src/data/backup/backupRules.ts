import {InputError} from '../../utils/errors';
import {TABLE_NAMES, TABLES, type TableName} from '../database/tables';
import type {AnyRow} from '../schema/defineTable';

export const SCHEMA_VERSION = 1;
export const DATA_FILE = 'data.json';

/** Rows are encoded, checked and stored this many at a time, between looks at the screen. */
const ROWS_AT_ONCE = 200;

const MB = 1_000_000;

/** Unpacked sizes in bytes. With its headers, the total stays inside a ZIP without ZIP64. */
export const LIMITS = {files: 65_535, total: 4000 * MB, data: 128 * MB, photo: 32 * MB};

export type Rows = Record<TableName, AnyRow[]>;

export const damaged = (cause: string): InputError =>
  new InputError(`This backup is damaged: ${cause}. Try another copy.`);

export const notABackup = (cause: string): InputError =>
  new InputError(`This is not a backup from this app: ${cause}.`);

const tooLarge = (limit: string): InputError => new InputError(`A backup holds at most ${limit}.`);

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export function checkFileCount(count: number): void {
  if (count > LIMITS.files) throw tooLarge('65,535 files');
}

/** Export and import both pass through this, so that whatever is written can be read. */
export function checkLimits(dataSize: number, photoSizes: number[]): void {
  checkFileCount(1 + photoSizes.length);
  if (dataSize > LIMITS.data) throw tooLarge(`${LIMITS.data / MB} MB of records`);
  if (photoSizes.some(size => size > LIMITS.photo)) {
    throw tooLarge(`${LIMITS.photo / MB} MB in one photo`);
  }
  if (dataSize + sum(photoSizes) > LIMITS.total) throw tooLarge(`${LIMITS.total / MB / 1000} GB`);
}

export const rowCountOf = (rows: Rows): number => sum(TABLE_NAMES.map(table => rows[table].length));

/** One path for each record that has a photo. */
export function photoPathsOf(rows: Rows): string[] {
  return TABLE_NAMES.flatMap(table => {
    const {photo} = TABLES[table];
    return photo ? rows[table].flatMap(row => (row[photo] as string | null) ?? []) : [];
  });
}

/** The share of the work that the records take. A row costs about as much as 4 KB of photo. */
export function recordsShare(rowCount: number, photoBytes: number): number {
  const weight = 1 + rowCount * 4000;
  return weight / (weight + photoBytes);
}

/** Every table's rows in slices, parents first, each with the share of rows that came before it. */
export function* slicesOf(rows: Rows): Generator<[TableName, AnyRow[], number]> {
  const total = rowCountOf(rows);
  let done = 0;
  for (const table of TABLE_NAMES) {
    for (let start = 0; start < rows[table].length; start += ROWS_AT_ONCE) {
      const slice = rows[table].slice(start, start + ROWS_AT_ONCE);
      yield [table, slice, done / total];
      done += slice.length;
    }
  }
}
