import {middleOf} from './traceRules';
import type {ChartData} from '../../data/chart/chartData';
import type {ChartField} from '../../data/chart/chartQueries';
import type {AgingEntry} from '../../data/entries/entryTables';
import type {Period, Instant} from '../../utils/dates';
import {HOUR} from '../../utils/zone';

/** What the cursor stands on: an entry, or the sensor's means over some hours. */
export type ChartPoint = {
  at: Instant;
  values: Partial<Record<ChartField, number | null>>;
} & ({entry: AgingEntry} | {entry: null; hours: number; since: Instant});

export function entryPoint(entry: AgingEntry): ChartPoint {
  return {at: entry.takenAt, values: entry, entry};
}

export function sensorPoint(data: ChartData, {from, to}: Period): ChartPoint | null {
  const found = data.series.flatMap(({field, sensor}) =>
    sensor.filter(({at}) => at >= from && at <= to).map(column => ({field, column})),
  );
  const column = found[0]?.column;
  if (!column) return null;
  return {
    at: middleOf(column),
    values: Object.fromEntries(found.map(({field, column: {sum, count}}) => [field, sum / count])),
    entry: null,
    hours: column.count,
    since: column.at - HOUR / 2,
  };
}
