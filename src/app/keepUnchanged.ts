import {shallowEqual} from 'react-redux';

/** Reloaded rows, with each unchanged one keeping its identity so that it is not drawn again. */
export function keepUnchanged<T extends object>(
  before: readonly T[],
  after: readonly T[],
  keyOf: (row: T) => string,
): T[] {
  const known = new Map(before.map(row => [keyOf(row), row]));
  return after.map(row => {
    const old = known.get(keyOf(row));
    return old && shallowEqual(old, row) ? old : row;
  });
}
