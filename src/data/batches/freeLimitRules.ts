export const FREE_BATCHES = 3;

/** Batches of every status count. A restore may bring in more, and they all stay editable. */
export function mayAddBatch(batchCount: number, proOwned: boolean): boolean {
  return proOwned || batchCount < FREE_BATCHES;
}
