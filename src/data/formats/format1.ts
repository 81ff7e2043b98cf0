/** Dates are local `YYYY-MM-DD` text, and instants are milliseconds since 1970. */
export const FORMAT_1 = `
CREATE TABLE recipes (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  cheeseType TEXT NOT NULL,
  defaults TEXT NOT NULL CHECK (json_valid(defaults)),
  notes TEXT
) STRICT;

CREATE TABLE batches (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  cheeseType TEXT NOT NULL,
  recipeId TEXT REFERENCES recipes (id) ON DELETE SET NULL,
  makeDate TEXT NOT NULL,
  milkLitres REAL CHECK (milkLitres > 0),
  status TEXT NOT NULL CHECK (status IN ('making', 'aging', 'complete')),
  agingStartDate TEXT,
  completedDate TEXT,
  targetTempMinC REAL CHECK (targetTempMinC BETWEEN -10 AND 60),
  targetTempMaxC REAL CHECK (targetTempMaxC BETWEEN -10 AND 60),
  targetHumidityMinPct REAL CHECK (targetHumidityMinPct BETWEEN 0 AND 100),
  targetHumidityMaxPct REAL CHECK (targetHumidityMaxPct BETWEEN 0 AND 100),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
CREATE INDEX batchesByRecipe ON batches (recipeId);

CREATE TABLE makeLogs (
  batchId TEXT PRIMARY KEY REFERENCES batches (id) ON DELETE CASCADE,
  culture TEXT,
  rennetAmount REAL CHECK (rennetAmount >= 0),
  rennetUnit TEXT NOT NULL CHECK (rennetUnit IN ('ml', 'drops', 'g')),
  coagTempC REAL CHECK (coagTempC BETWEEN -10 AND 60),
  coagMinutes INTEGER CHECK (coagMinutes BETWEEN 1 AND 600),
  flocMultiplier REAL CHECK (flocMultiplier >= 1),
  cuttingNotes TEXT,
  pressWeightKg REAL CHECK (pressWeightKg >= 0),
  pressHours REAL CHECK (pressHours >= 0),
  memo TEXT,
  flocSeconds INTEGER CHECK (flocSeconds > 0)
) STRICT;

CREATE TABLE agingEntries (
  id TEXT PRIMARY KEY,
  batchId TEXT NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
  takenAt INTEGER NOT NULL,
  tempC REAL CHECK (tempC BETWEEN -10 AND 60),
  humidityPct REAL CHECK (humidityPct BETWEEN 0 AND 100),
  weightG REAL CHECK (weightG > 0),
  photoPath TEXT,
  memo TEXT
) STRICT;
CREATE INDEX entriesByTime ON agingEntries (batchId, takenAt, id, tempC, humidityPct, weightG);
CREATE INDEX entriesWithPhoto ON agingEntries (batchId, takenAt, id, photoPath)
  WHERE photoPath IS NOT NULL;
CREATE INDEX entriesWithWeight ON agingEntries (batchId, takenAt, id, weightG)
  WHERE weightG IS NOT NULL;

CREATE TABLE careTasks (
  id TEXT PRIMARY KEY,
  batchId TEXT NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('flip', 'wash', 'wax', 'custom')),
  label TEXT,
  intervalDays INTEGER NOT NULL CHECK (intervalDays BETWEEN 1 AND 365),
  nextDue TEXT NOT NULL,
  paused INTEGER NOT NULL CHECK (paused IN (0, 1)),
  notificationId TEXT
) STRICT;
CREATE INDEX tasksByBatch ON careTasks (batchId);

CREATE TABLE taskCompletions (
  id TEXT PRIMARY KEY,
  taskId TEXT NOT NULL REFERENCES careTasks (id) ON DELETE CASCADE,
  doneAt INTEGER NOT NULL
) STRICT;
CREATE INDEX completionsByTask ON taskCompletions (taskId, doneAt);

CREATE TABLE tastings (
  batchId TEXT PRIMARY KEY REFERENCES batches (id) ON DELETE CASCADE,
  salt INTEGER NOT NULL CHECK (salt BETWEEN 1 AND 5),
  acidity INTEGER NOT NULL CHECK (acidity BETWEEN 1 AND 5),
  flavor INTEGER NOT NULL CHECK (flavor BETWEEN 1 AND 5),
  texture INTEGER NOT NULL CHECK (texture BETWEEN 1 AND 5),
  overall INTEGER NOT NULL CHECK (overall BETWEEN 1 AND 10),
  notes TEXT,
  tastedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE tastingPhotos (
  id TEXT PRIMARY KEY,
  batchId TEXT NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
  path TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('appearance', 'crossSection')),
  position INTEGER NOT NULL
) STRICT;
CREATE INDEX tastingPhotosByBatch ON tastingPhotos (batchId);

CREATE TABLE cardPrefs (
  kind TEXT PRIMARY KEY CHECK (kind IN ('new', 'aging', 'complete')),
  size TEXT NOT NULL CHECK (size IN ('square', 'portrait', 'story', 'landscape')),
  details TEXT NOT NULL CHECK (json_array_length(details) <= 6)
) STRICT;

CREATE TABLE timerStates (
  batchId TEXT PRIMARY KEY REFERENCES batches (id) ON DELETE CASCADE,
  endsAt INTEGER,
  remainingSec INTEGER NOT NULL CHECK (remainingSec >= 0),
  running INTEGER NOT NULL CHECK (running IN (0, 1)),
  startedAt INTEGER,
  plannedMinutes INTEGER CHECK (plannedMinutes BETWEEN 1 AND 600),
  cutAt INTEGER,
  flocSeconds INTEGER CHECK (flocSeconds > 0),
  flocMultiplier REAL CHECK (flocMultiplier >= 1),
  preFlocEndsAt INTEGER
) STRICT;

CREATE TABLE sensorImports (
  id TEXT PRIMARY KEY,
  batchId TEXT NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
  fileName TEXT NOT NULL,
  importedAt INTEGER NOT NULL,
  firstAt INTEGER NOT NULL,
  lastAt INTEGER NOT NULL,
  rowCount INTEGER NOT NULL
) STRICT;
CREATE INDEX sensorImportsByBatch ON sensorImports (batchId);

CREATE TABLE sensorHours (
  importId TEXT NOT NULL REFERENCES sensorImports (id) ON DELETE CASCADE,
  hourAt INTEGER NOT NULL,
  rowCount INTEGER NOT NULL,
  tempMinC REAL CHECK (tempMinC BETWEEN -10 AND 60),
  tempMeanC REAL CHECK (tempMeanC BETWEEN -10 AND 60),
  tempMaxC REAL CHECK (tempMaxC BETWEEN -10 AND 60),
  humidityMinPct REAL CHECK (humidityMinPct BETWEEN 0 AND 100),
  humidityMeanPct REAL CHECK (humidityMeanPct BETWEEN 0 AND 100),
  humidityMaxPct REAL CHECK (humidityMaxPct BETWEEN 0 AND 100),
  PRIMARY KEY (importId, hourAt)
) STRICT, WITHOUT ROWID`;
