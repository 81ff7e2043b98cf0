/** Of the imports that hold a measure for an hour, the one with the most rows wins, then the newest. */
const keepWinners = (name: string, unit: string): string => {
  const [low, mean, high] = ['Min', 'Mean', 'Max'].map(figure => `${name}${figure}${unit}`);
  return `
INSERT INTO sensorHours (ownerId, hourAt, importId, ${name}Count, ${low}, ${mean}, ${high})
SELECT batchId, hourAt, importId, max(1, taken), coalesce(${low}, ${mean}), ${mean}, coalesce(${high}, ${mean})
FROM (
  SELECT batchId, hourAt, importId, hour.rowCount AS taken, ${low}, ${mean}, ${high}, row_number() OVER (
    PARTITION BY batchId, hourAt ORDER BY hour.rowCount DESC, importedAt DESC, importId DESC
  ) AS place
  FROM oldHours AS hour JOIN oldImports ON oldImports.id = importId WHERE ${mean} IS NOT NULL
) WHERE place = 1
ON CONFLICT DO UPDATE SET ${name}Count = excluded.${name}Count,
  ${low} = excluded.${low}, ${mean} = excluded.${mean}, ${high} = excluded.${high}`;
};

/** Each hour and measure is kept once, as a whole hour. An import is left with what it won, or goes. */
export const SENSOR = `
CREATE TABLE oldImports AS SELECT * FROM sensorImports;
ALTER TABLE sensorHours RENAME TO oldHours;
DROP TABLE sensorImports;

CREATE TABLE sensorImports (
  id TEXT PRIMARY KEY,
  batchId TEXT REFERENCES batches (id) ON DELETE CASCADE,
  caveId TEXT REFERENCES caves (id) ON DELETE CASCADE,
  fileName TEXT NOT NULL,
  importedAt INTEGER NOT NULL,
  firstAt INTEGER NOT NULL,
  lastAt INTEGER NOT NULL,
  rowCount INTEGER NOT NULL
) STRICT;
CREATE INDEX sensorImportsByBatch ON sensorImports (batchId);

CREATE TABLE sensorHours (
  ownerId TEXT NOT NULL,
  hourAt INTEGER NOT NULL,
  importId TEXT NOT NULL REFERENCES sensorImports (id) ON DELETE CASCADE,
  tempCount INTEGER NOT NULL DEFAULT 0,
  tempFirstSec INTEGER NOT NULL DEFAULT 0,
  tempLastSec INTEGER NOT NULL DEFAULT 3599,
  tempMinC REAL,
  tempMeanC REAL,
  tempMaxC REAL,
  humidityCount INTEGER NOT NULL DEFAULT 0,
  humidityFirstSec INTEGER NOT NULL DEFAULT 0,
  humidityLastSec INTEGER NOT NULL DEFAULT 3599,
  humidityMinPct REAL,
  humidityMeanPct REAL,
  humidityMaxPct REAL,
  PRIMARY KEY (ownerId, hourAt, importId)
) STRICT, WITHOUT ROWID;
${keepWinners('temp', 'C')};
${keepWinners('humidity', 'Pct')};

INSERT INTO sensorImports
SELECT id, batchId, NULL, fileName, importedAt,
  max(firstAt, firstHour), min(lastAt, lastHour + 3599999), taken
FROM oldImports JOIN (
  SELECT importId, min(hourAt) AS firstHour, max(hourAt) AS lastHour,
    sum(max(tempCount, humidityCount)) AS taken
  FROM sensorHours GROUP BY importId
) ON importId = id;

DROP TABLE oldHours;
DROP TABLE oldImports`;
