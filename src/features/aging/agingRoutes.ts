export type AgingRoutes = {
  /** Without an `entryId`, a new entry. */
  EntryForm: {batchId: string; entryId?: string};
};
