import {strToU8} from 'fflate';

import {SCHEMA_VERSION, slicesOf, type Rows} from './backupRules';
import type {Instant} from '../../utils/dates';
import {InputError, describeError} from '../../utils/errors';
import type {Pace} from '../../utils/pacing';
import {TABLE_NAMES, TABLES, checkRow, type TableName} from '../database/tables';
import type {AnyRow} from '../schema/defineTable';

const isoText = (instant: Instant): string => new Date(instant).toISOString();

function lineOf(table: TableName, stored: AnyRow): string {
  let row: AnyRow;
  try {
    row = checkRow(table, stored);
  } catch (error) {
    const label = stored.name ?? TABLES[table].key.map(column => stored[column]).join(' ');
    const field = (error as InputError).field;
    throw new InputError(`Edit ${field} of “${label}” in ${table} first. ${describeError(error)}`);
  }
  for (const column of TABLES[table].instants) {
    if (row[column] !== null) row[column] = isoText(row[column] as Instant);
  }
  return `\n${JSON.stringify(row)}`;
}

/** The arrays of data.json in pieces, a record to a line. A record that import would refuse stops it. */
export async function encodeTables(rows: Rows, pace: Pace): Promise<Uint8Array[]> {
  const lines = new Map(TABLE_NAMES.map(table => [table, [] as Uint8Array[]]));
  for (const [table, slice, share] of slicesOf(rows)) {
    await pace(share);
    const pieces = lines.get(table) ?? [];
    const text = slice.map(row => lineOf(table, row)).join();
    pieces.push(strToU8(pieces.length > 0 ? `,${text}` : text));
  }
  return [...lines].flatMap(([table, pieces]) => [
    strToU8(`,\n"${table}":[`),
    ...pieces,
    strToU8('\n]'),
  ]);
}

/** The whole of data.json in pieces. */
export function encodeData(
  tables: Uint8Array[],
  exportedAt: Instant,
  missingPhotos: string[],
): Uint8Array[] {
  const head = {schemaVersion: SCHEMA_VERSION, exportedAt: isoText(exportedAt), missingPhotos};
  return [strToU8(JSON.stringify(head).slice(0, -1)), ...tables, strToU8('}\n')];
}
