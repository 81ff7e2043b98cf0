import type {Bounds, Grid, SensorColumn} from './chartQueries';
import {columnStarts, joinSensorColumns, overlapOf} from './columnRules';
import type {SqlConnection} from '../../services/sqlite/connection';
import type {Period} from '../../utils/dates';
import {CLIMATE_FIELDS, TO_MIDDLE, type ClimateField, type Source} from '../log/logRules';
import {WITH_SOURCE, sourceHours, sourcesParam} from '../log/sqlSources';
import {HOUR_COLUMNS} from '../sensor/sensorTables';

// Joining an hour's parts takes three times as long as adding up rows. So it is done only where
// imports overlap, which is mostly the one hour in which two files meet. Elsewhere a row is an hour.

/** For each measure: at, lastAt, count, sum, min, max and hoursInTarget. */
type Figures = (number | null)[];
const FIGURES = 7;

const TARGET = `(SELECT ${CLIMATE_FIELDS.map(f => `? AS ${f}Low, ? AS ${f}High`).join()})`;

const inTarget = (field: ClimateField, mean: string): string =>
  `count(*) FILTER (WHERE ${mean} BETWEEN ${field}Low AND ${field}High)`;

const ROWS = `FROM sensorHours WHERE ownerId = owner
  AND hourAt BETWEEN (piece.value ->> 0) - ${TO_MIDDLE} AND (piece.value ->> 1) - ${TO_MIDDLE}`;

function rowFigures(field: ClimateField): string {
  const {min, mean, max} = HOUR_COLUMNS[field];
  const end = (order: string): string => `iif(count(${mean}), (SELECT hourAt + ${TO_MIDDLE} ${ROWS}
    AND ${mean} IS NOT NULL ORDER BY hourAt ${order} LIMIT 1), NULL)`;
  return `${end('ASC')}, ${end('DESC')}, count(${mean}), total(${mean}),
    min(coalesce(${min}, ${mean})), max(coalesce(${max}, ${mean})), ${inTarget(field, mean)}`;
}

const BY_ROWS = `SELECT group_concat((SELECT json_array(${CLIMATE_FIELDS.map(rowFigures).join()}) ${ROWS}))
  AS figures FROM (SELECT ? AS owner), json_each(?) AS piece, ${TARGET}`;

const hourFigures = (field: ClimateField): string => `(SELECT json_array(
  min(at), max(at), count(*), total(mean), min(low), max(high), ${inTarget(field, 'mean')}
  ) FROM ${sourceHours(field)})`;

const BY_HOURS = `${WITH_SOURCE} SELECT
  group_concat('[' || ${CLIMATE_FIELDS.map(hourFigures).join(" || ',' || ")} || ']') AS figures
  FROM source, ${TARGET}`;

/** Where an hour of that source may have several parts, or yield to another. In order, and apart. */
async function overlapsIn(sql: SqlConnection, source: Source): Promise<Period[]> {
  const {ownerId, yieldsTo, from, to} = source;
  const [found] = await sql.getAllAsync<{spans: string}>(
    `SELECT json_group_array(json_array(firstAt - ${TO_MIDDLE} + 1, lastAt + ${TO_MIDDLE}) ORDER BY firstAt)
       AS spans
     FROM sensorImports WHERE coalesce(batchId, caveId) IN (?, ?) AND lastAt >= ? AND firstAt <= ?`,
    [ownerId, yieldsTo, from - TO_MIDDLE, to + TO_MIDDLE],
  );
  const overlaps: Period[] = [];
  const covered = {from, to: -Infinity};
  for (const span of JSON.parse(found!.spans) as [number, number][]) {
    const overlap = overlapOf(covered, {from: span[0], to: span[1]});
    if (overlap) {
      overlaps.push(overlap);
      covered.from = overlap.to + 1;
    }
    covered.to = Math.min(to, Math.max(covered.to, span[1]));
  }
  return overlaps;
}

/** Each period's share of each column that it touches. */
function piecesOf(periods: Period[], grid: Grid): [from: number, to: number][] {
  return periods.flatMap(period =>
    columnStarts(grid, period).map((start): [number, number] => [
      Math.max(start, period.from),
      Math.min(start + grid.step - 1, period.to),
    ]),
  );
}

function columnsOf(rows: Figures[], offset: number): SensorColumn[] {
  return rows
    .filter(row => row[offset + 2])
    .map(
      row =>
        ({
          at: row[offset],
          lastAt: row[offset + 1],
          count: row[offset + 2],
          sum: row[offset + 3],
          min: row[offset + 4],
          max: row[offset + 5],
          hoursInTarget: row[offset + 6],
        }) as SensorColumn,
    );
}

export async function readSensorColumns(
  sql: SqlConnection,
  source: Source,
  grid: Grid,
  targets: Record<ClimateField, Bounds>,
): Promise<Record<ClimateField, SensorColumn[]>> {
  const bounds = CLIMATE_FIELDS.flatMap(field => [
    targets[field].min ?? -Number.MAX_VALUE,
    targets[field].max ?? Number.MAX_VALUE,
  ]);
  async function read<Row>(statement: string, ...params: string[]): Promise<Row[]> {
    const [found] = await sql.getAllAsync<{figures: string | null}>(statement, [
      ...params,
      ...bounds,
    ]);
    return JSON.parse(`[${found?.figures ?? ''}]`) as Row[];
  }

  const overlaps = await overlapsIn(sql, source);
  const between = [...overlaps, {from: source.to + 1}]
    .map(({from}, index) => ({
      from: (overlaps[index - 1]?.to ?? source.from - 1) + 1,
      to: from - 1,
    }))
    .filter(({from, to}) => from <= to);
  const rows = await read<Figures>(
    BY_ROWS,
    source.ownerId,
    JSON.stringify(piecesOf(between, grid)),
  );
  if (overlaps.length > 0) {
    const pieces = piecesOf(overlaps, grid).map(([from, to]) => ({...source, from, to}));
    for (const row of await read<Figures[]>(BY_HOURS, sourcesParam(pieces))) rows.push(row.flat());
  }
  return {
    tempC: joinSensorColumns([columnsOf(rows, 0)], grid),
    humidityPct: joinSensorColumns([columnsOf(rows, FIGURES)], grid),
  };
}
