import type {Bounds, ClimateField, Grid, SensorColumn} from './chartQueries';
import type {SqlConnection} from '../../services/sqlite/connection';
import {HOUR} from '../../utils/zone';

const TO_MIDDLE = HOUR / 2;

const statementFor = (name: string, unit: string): string => `
  WITH hours AS (
    SELECT hourAt + ${TO_MIDDLE} AS middle, ${name}Mean${unit} AS mean,
      ${name}Min${unit} AS low, ${name}Max${unit} AS high
    FROM sensorImports AS source JOIN sensorHours AS hour ON hour.importId = source.id
    WHERE source.batchId = ? AND hourAt BETWEEN ? AND ? AND mean IS NOT NULL AND NOT EXISTS (
      SELECT 1 FROM sensorImports AS other JOIN sensorHours AS rival ON rival.importId = other.id
      WHERE other.batchId = source.batchId AND other.id != source.id
        AND rival.hourAt = hour.hourAt AND rival.${name}Mean${unit} IS NOT NULL
        AND (rival.rowCount, other.importedAt, other.id) > (hour.rowCount, source.importedAt, source.id)
    )
  )
  SELECT min(middle) AS at, max(middle) AS lastAt, count(*) AS count, total(mean) AS sum,
    min(coalesce(low, mean)) AS min, max(coalesce(high, mean)) AS max,
    sum(mean BETWEEN coalesce(?, mean) AND coalesce(?, mean)) AS hoursInTarget
  FROM hours GROUP BY CAST((middle - ?) / ? AS INTEGER) ORDER BY at`;

export async function readSensorColumns(
  sql: SqlConnection,
  batchId: string,
  {from, to, step}: Grid,
  targets: Record<ClimateField, Bounds>,
): Promise<Record<ClimateField, SensorColumn[]>> {
  // Most batches have no sensor, and this is far cheaper to prepare than what follows.
  const imports = await sql.getAllAsync('SELECT 1 FROM sensorImports WHERE batchId = ?', [batchId]);
  if (imports.length === 0) return {tempC: [], humidityPct: []};
  const read = (statement: string, {min, max}: Bounds): Promise<SensorColumn[]> =>
    sql.getAllAsync(statement, [batchId, from - TO_MIDDLE, to - TO_MIDDLE, min, max, from, step]);
  return {
    tempC: await read(statementFor('temp', 'C'), targets.tempC),
    humidityPct: await read(statementFor('humidity', 'Pct'), targets.humidityPct),
  };
}
