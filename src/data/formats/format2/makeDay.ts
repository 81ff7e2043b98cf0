const STEPS = `
ALTER TABLE recipes ADD COLUMN steps TEXT NOT NULL DEFAULT '[]';

CREATE TABLE makeSteps (
  batchId TEXT NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  minutes INTEGER,
  prompt TEXT,
  promptMinutes INTEGER,
  skipped INTEGER NOT NULL,
  position INTEGER NOT NULL,
  startedAt INTEGER,
  endedAt INTEGER,
  PRIMARY KEY (batchId, id)
) STRICT;

CREATE TABLE vatNotes (
  id TEXT PRIMARY KEY,
  batchId TEXT NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
  takenAt INTEGER NOT NULL,
  tempC REAL,
  ph REAL,
  remark TEXT
) STRICT;
CREATE INDEX vatNotesByBatch ON vatNotes (batchId)`;

/**
 * Each timer becomes a run of its batch's coagulation, which has written that step's times and, where
 * the make log agrees with it, the flocculation. The table is made anew to shed its range checks.
 */
const TIMERS = `
ALTER TABLE timerStates RENAME TO oldTimers;
CREATE TABLE timerStates (
  batchId TEXT PRIMARY KEY REFERENCES batches (id) ON DELETE CASCADE,
  endsAt INTEGER,
  remainingSec INTEGER NOT NULL,
  running INTEGER NOT NULL,
  startedAt INTEGER,
  plannedMinutes INTEGER,
  cutAt INTEGER,
  flocSeconds INTEGER,
  flocMultiplier REAL,
  preFlocEndsAt INTEGER,
  alertAt INTEGER,
  stepId TEXT NOT NULL,
  name TEXT NOT NULL,
  prompt TEXT,
  promptMinutes INTEGER,
  replaced TEXT NOT NULL
) STRICT;

INSERT INTO timerStates
SELECT batchId, endsAt, remainingSec, running, startedAt, plannedMinutes, cutAt,
  timer.flocSeconds, timer.flocMultiplier, preFlocEndsAt, NULL, 'coagulation', 'Coagulation', NULL, NULL,
  json_object(
    'log', json(iif(log.flocSeconds = timer.flocSeconds, '{"flocSeconds":null}', '{}')),
    'step', json('{"minutes":null,"startedAt":null,"endedAt":null}')
  )
FROM oldTimers AS timer LEFT JOIN makeLogs AS log USING (batchId);

INSERT INTO makeSteps (batchId, id, name, minutes, skipped, position, startedAt, endedAt)
SELECT batchId, stepId, name, plannedMinutes, 0, 0, startedAt, cutAt
FROM timerStates WHERE startedAt IS NOT NULL;

DROP TABLE oldTimers`;

export const MAKE_DAY = [STEPS, TIMERS].join(';\n');
