export interface EntryAverages {
  batchId: string;
  tempC: number | null;
  humidityPct: number | null;
}

/** Questions about typed aging entries, which are never loaded whole. */
export interface EntryQueries {
  /** The plain mean of each field's non-empty entries. A batch with no entries has no row. */
  entryAverages(batchIds: readonly string[]): Promise<EntryAverages[]>;
}
