import {shallowEqual} from 'react-redux';

import {TABLES, type AnyRow, type Row, type TableName} from '../data/database/tables';
import type {Changes, Repository, Table} from '../data/database/types';

/**
 * A whole table after `changes`. Where they only wrote rows, those are merged into the ones `held`
 * and nothing is read. An unchanged row keeps its identity, so that it is not drawn again.
 */
export async function currentRows<Name extends TableName>(
  repository: Repository,
  table: Name,
  changes: Changes | undefined,
  held: () => readonly Row<Name>[],
): Promise<Row<Name>[]> {
  const written = changes?.get(table);
  const fresh = written ?? (await repository.read(db => (db[table] as Table).find()));
  const keyOf = (row: AnyRow): unknown => row[TABLES[table].key.join()];
  const before = new Map<unknown, AnyRow>(held().map(row => [keyOf(row), row]));
  const after = new Map(written ? before : []);
  for (const row of fresh) {
    const old = before.get(keyOf(row));
    after.set(keyOf(row), old && shallowEqual(old, row) ? old : row);
  }
  return [...after.values()] as Row<Name>[];
}
