export const ENTRIES = `
ALTER TABLE agingEntries ADD COLUMN cut INTEGER NOT NULL DEFAULT 0;
CREATE INDEX entriesWithCut ON agingEntries (batchId, takenAt, id) WHERE cut`;
