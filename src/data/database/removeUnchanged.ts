import type {Table} from './types';

/** For an Undo. Removes the rows that are still as they were written, and resolves to those. */
export async function removeUnchanged<Row>(
  table: Table<Row>,
  written: readonly Row[],
): Promise<Row[]> {
  const removed: Row[] = [];
  for (const row of written) {
    if (!(await table.one(row))) continue;
    await table.remove(row);
    removed.push(row);
  }
  return removed;
}
