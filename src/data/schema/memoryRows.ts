import type {Row, TableName} from '../database/tables';

/** A table's current rows, in key order. */
export type RowsOf = <Name extends TableName>(table: Name) => Row<Name>[];

export function meanOf(values: (number | null)[]): number | null {
  const present = values.filter(value => value !== null);
  return present.length ? present.reduce((sum, value) => sum + value) / present.length : null;
}
