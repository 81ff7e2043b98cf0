import type {SqlConnection} from './connection';
import {
  CHART_FIELDS,
  CLIMATE_FIELDS,
  type ChartField,
  type EntryColumn,
  type Grid,
} from '../chartQueries';

type Row = Record<string, number | null>;

// Joining a list of column starts to the index visits each entry once, already grouped.
// Grouping by a computed column number would sort every entry first.
function statementFor(fields: readonly ChartField[]): string {
  const edge = (field: string, at: string, order: string): string =>
    `CASE WHEN entries = 1 THEN ${field}Min ELSE (SELECT ${field} FROM agingEntries
       WHERE batchId = (SELECT batchId FROM given) AND takenAt = ${at} ORDER BY id ${order} LIMIT 1) END`;
  const totals = fields.map(
    f =>
      `count(${f}) AS ${f}Count, total(${f}) AS ${f}Sum, min(${f}) AS ${f}Min, max(${f}) AS ${f}Max`,
  );
  const edges = fields.map(
    f => `${edge(f, 'at', 'ASC')} AS ${f}First, ${edge(f, 'lastAt', 'DESC')} AS ${f}Last`,
  );
  return `WITH given AS (SELECT ? AS batchId)
    SELECT *, ${edges.join()} FROM (
      SELECT min(takenAt) AS at, max(takenAt) AS lastAt, count(*) AS entries, ${totals.join()}
      FROM json_each(?) AS start CROSS JOIN agingEntries
      WHERE batchId = ? AND takenAt BETWEEN start.value AND min(start.value + ? - 1, ?)
      GROUP BY start.rowid
    ) ORDER BY at`;
}

function columnsOf(rows: Row[], field: ChartField): EntryColumn[] {
  const [count, sum, min, max, first, last] = ['Count', 'Sum', 'Min', 'Max', 'First', 'Last'].map(
    part => field + part,
  ) as [string, string, string, string, string, string];
  if (!rows.some(row => row[count])) return [];
  return rows.map(row => ({
    at: row.at,
    entries: row.entries,
    count: row[count],
    sum: row[sum],
    min: row[min],
    max: row[max],
    first: row[first],
    last: row[last],
  })) as EntryColumn[];
}

export async function readEntryColumns(
  sql: SqlConnection,
  batchId: string,
  {from, to, step}: Grid,
): Promise<Record<ChartField, EntryColumn[]>> {
  const weighed = await sql.getAllAsync(
    `SELECT 1 FROM agingEntries
     WHERE batchId = ? AND takenAt BETWEEN ? AND ? AND weightG IS NOT NULL LIMIT 1`,
    [batchId, from, to],
  );
  const starts = [];
  for (let start = from; start <= to; start += step) starts.push(start);
  const rows = await sql.getAllAsync<Row>(
    statementFor(weighed.length > 0 ? CHART_FIELDS : CLIMATE_FIELDS),
    [batchId, JSON.stringify(starts), batchId, step, to],
  );
  return {
    tempC: columnsOf(rows, 'tempC'),
    humidityPct: columnsOf(rows, 'humidityPct'),
    weightG: columnsOf(rows, 'weightG'),
  };
}
