import type {Bounds, Grid, SensorColumn} from './chartQueries';
import type {SqlConnection} from '../../services/sqlite/connection';
import type {ClimateField} from '../log/logRules';
import {WITH_SOURCE, sourceHours, sourcesParam} from '../log/sqlSources';

const statementFor = (field: ClimateField): string => `${WITH_SOURCE}
  SELECT min(middle) AS at, max(middle) AS lastAt, count(*) AS count, total(mean) AS sum,
    min(coalesce(low, mean)) AS min, max(coalesce(high, mean)) AS max,
    sum(mean BETWEEN coalesce(?, mean) AND coalesce(?, mean)) AS hoursInTarget
  FROM (SELECT value ->> 0 AS middle, value ->> 1 AS mean, value ->> 2 AS low, value ->> 3 AS high
    FROM source, json_each((SELECT json_group_array(json_array(at, mean, low, high)) FROM ${sourceHours(field)})))
  GROUP BY CAST((middle - ?) / ? AS INTEGER) ORDER BY at`;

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
    sql.getAllAsync(statement, [
      sourcesParam([{ownerId: batchId, from, to, yieldsTo: null}]),
      min,
      max,
      from,
      step,
    ]);
  return {
    tempC: await read(statementFor('tempC'), targets.tempC),
    humidityPct: await read(statementFor('humidityPct'), targets.humidityPct),
  };
}
