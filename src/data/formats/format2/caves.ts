/** A batch's targets become one stay, in no cave and with no beginning. */
export const CAVES = `
CREATE TABLE caves (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  targetTempMinC REAL,
  targetTempMaxC REAL,
  targetHumidityMinPct REAL,
  targetHumidityMaxPct REAL,
  retired INTEGER NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE stays (
  batchId TEXT NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
  since INTEGER NOT NULL,
  caveId TEXT REFERENCES caves (id) ON DELETE SET NULL,
  targetTempMinC REAL,
  targetTempMaxC REAL,
  targetHumidityMinPct REAL,
  targetHumidityMaxPct REAL,
  PRIMARY KEY (batchId, since)
) STRICT, WITHOUT ROWID;

CREATE TABLE caveReadings (
  id TEXT PRIMARY KEY,
  caveId TEXT NOT NULL REFERENCES caves (id) ON DELETE CASCADE,
  takenAt INTEGER NOT NULL,
  tempC REAL,
  humidityPct REAL
) STRICT;
CREATE INDEX caveReadingsByTime ON caveReadings (caveId, takenAt, id, tempC, humidityPct);

INSERT INTO stays
SELECT id, ${Date.UTC(1899, 11, 31)}, NULL,
  targetTempMinC, targetTempMaxC, targetHumidityMinPct, targetHumidityMaxPct
FROM batches
WHERE coalesce(targetTempMinC, targetTempMaxC, targetHumidityMinPct, targetHumidityMaxPct) IS NOT NULL;

ALTER TABLE batches DROP COLUMN targetTempMinC;
ALTER TABLE batches DROP COLUMN targetTempMaxC;
ALTER TABLE batches DROP COLUMN targetHumidityMinPct;
ALTER TABLE batches DROP COLUMN targetHumidityMaxPct`;
