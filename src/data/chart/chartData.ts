import type {
  Bounds,
  ChartField,
  EntryColumn,
  Grid,
  OutsideEntries,
  SensorColumn,
} from './chartQueries';
import {periodOf, type BatchDates, type ChartRange} from './rangeRules';
import type {Instant} from '../../utils/dates';
import type {Batch} from '../batches/batchTables';
import {targetsAt} from '../caves/stayRules';
import type {Database} from '../database/types';

/** A column is as wide as the line that is drawn through it, in points. */
const COLUMN_WIDTH = 2;
/** The least that the value labels and margins take from the width. */
const AXIS_WIDTH = 32;

export interface ChartRequest {
  batch: BatchDates & Pick<Batch, 'id'>;
  range: ChartRange;
  now: Instant;
  /** The chart's width in points, divided by its `scale`. */
  width: number;
}

export interface Summary {
  count: number;
  min: number;
  mean: number;
  max: number;
}

/** One panel's worth of data, in the units that are stored. */
export interface Series {
  field: ChartField;
  target: Bounds;
  entries: EntryColumn[];
  entrySummary: Summary | null;
  sensor: SensorColumn[];
  sensorSummary: Summary | null;
}

export interface ChartData {
  grid: Grid;
  /** Temperature and humidity, then weight if there is any. */
  series: Series[];
  photos: Instant[];
  /** `blank`: this range has no value to draw. `unused`: nothing was ever logged. */
  state: 'drawn' | 'blank' | 'unused';
  /** What All leaves out. Null for other ranges, and when it leaves out nothing. */
  outside: OutsideEntries | null;
}

function summarize(columns: (EntryColumn | SensorColumn)[]): Summary | null {
  if (columns.length === 0) return null;
  let count = 0;
  let sum = 0;
  let min = Infinity;
  let max = -Infinity;
  for (const column of columns) {
    count += column.count;
    sum += column.sum;
    if (column.min !== null && column.min < min) min = column.min;
    if (column.max !== null && column.max > max) max = column.max;
  }
  return {count, min, mean: sum / count, max};
}

function seriesOf(
  field: ChartField,
  target: Bounds,
  entries: EntryColumn[],
  sensor: SensorColumn[],
): Series {
  const [entrySummary, sensorSummary] = [summarize(entries), summarize(sensor)];
  return {field, target, entries, entrySummary, sensor, sensorSummary};
}

export const hasValues = (series: Series): boolean =>
  series.entrySummary !== null || series.sensorSummary !== null;

export async function loadChart(db: Database, request: ChartRequest): Promise<ChartData> {
  const {batch, range, now, width} = request;
  const {from, to} = periodOf(batch, range, now);
  const columns = Math.max(1, Math.floor((width - AXIS_WIDTH) / COLUMN_WIDTH));
  const grid = {from, to, step: Math.ceil((to - from + 1) / columns)};
  const stay = targetsAt(await db.stays.find({batchId: batch.id}), to);
  const targets = {
    tempC: {min: stay.targetTempMinC, max: stay.targetTempMaxC},
    humidityPct: {min: stay.targetHumidityMinPct, max: stay.targetHumidityMaxPct},
  };

  const entries = await db.entryColumns(batch.id, grid);
  const sensor = await db.sensorColumns(batch.id, grid, targets);
  const series = [
    seriesOf('tempC', targets.tempC, entries.tempC, sensor.tempC),
    seriesOf('humidityPct', targets.humidityPct, entries.humidityPct, sensor.humidityPct),
  ];
  if (entries.weightG.length > 0) {
    series.push(seriesOf('weightG', {min: null, max: null}, entries.weightG, []));
  }

  const drawn = series.some(hasValues);
  const outside = range === 'All' ? await db.entriesOutside(batch.id, grid) : null;
  return {
    grid,
    series,
    photos: await db.photoColumns(batch.id, grid),
    state: drawn ? 'drawn' : (await db.hasAgingData(batch.id)) ? 'blank' : 'unused',
    outside: outside && (outside.earliest !== null || outside.after > 0) ? outside : null,
  };
}
