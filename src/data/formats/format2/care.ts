/** A completion takes its task's present name. Format 1 did not keep the dates that it moved. */
export const CARE = `
ALTER TABLE taskCompletions ADD COLUMN name TEXT NOT NULL DEFAULT '';
ALTER TABLE taskCompletions ADD COLUMN due TEXT;
ALTER TABLE taskCompletions ADD COLUMN nextDue TEXT;
UPDATE taskCompletions SET name = (
  SELECT CASE WHEN type = 'custom' AND label <> '' THEN label
    ELSE upper(substr(type, 1, 1)) || substr(type, 2) END
  FROM careTasks WHERE careTasks.id = taskId
)`;
