import {CHART_FIELDS, type ChartField, type EntryColumn, type Grid} from './chartQueries';
import type {SqlConnection} from '../../services/sqlite/connection';
import {CLIMATE_FIELDS} from '../log/logRules';

type Values = (number | null)[];
/** A column's first entry, its last, and its totals. Each ends with the fields in order. */
type Parts = [first: Values, last: Values, totals: Values];

// Asking the index once for each column visits every entry once, where grouping by a column
// number would sort them all first. One JSON text is also the cheapest thing to hand over.
function statementFor(fields: readonly ChartField[]): string {
  const select = (values: string, rest = ''): string =>
    `(SELECT json_array(${values}) FROM agingEntries WHERE batchId = grid.batch
      AND takenAt BETWEEN start.value AND min(start.value + step - 1, stop) ${rest})`;
  const first = select(`takenAt, ${fields.join()}`, 'ORDER BY takenAt, id LIMIT 1');
  const last = select(fields.join(), 'ORDER BY takenAt DESC, id DESC LIMIT 1');
  const totals = select(
    `count(*), ${fields.map(f => `count(${f}), total(${f}), min(${f}), max(${f})`).join()}`,
  );
  const parts = `'[' || ${first} || ',' || ${last} || ',' || ${totals} || ']'`;
  return `SELECT group_concat(${parts} ORDER BY start.rowid) AS columns
    FROM (SELECT ? AS batch, ? AS step, ? AS stop) AS grid, json_each(?) AS start`;
}

function columnsOf(rows: Parts[], field: ChartField): EntryColumn[] {
  const index = CHART_FIELDS.indexOf(field);
  const offset = 1 + 4 * index;
  if (!rows.some(parts => parts[2][offset])) return [];
  return rows.map(parts => {
    const totals = parts[2];
    return {
      at: parts[0][0],
      entries: totals[0],
      count: totals[offset],
      sum: totals[offset + 1],
      min: totals[offset + 2],
      max: totals[offset + 3],
      first: parts[0][1 + index],
      last: parts[1][index],
    } as EntryColumn;
  });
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
  const [found] = await sql.getAllAsync<{columns: string | null}>(
    statementFor(weighed.length > 0 ? CHART_FIELDS : CLIMATE_FIELDS),
    [batchId, step, to, JSON.stringify(starts)],
  );
  const rows = JSON.parse(`[${found?.columns ?? ''}]`) as Parts[];
  return {
    tempC: columnsOf(rows, 'tempC'),
    humidityPct: columnsOf(rows, 'humidityPct'),
    weightG: columnsOf(rows, 'weightG'),
  };
}
