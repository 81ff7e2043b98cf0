import type {ChartLayout} from './chartLayout';
import {middleOf} from './traceRules';
import type {ChartData} from '../../data/chart/chartData';
import type {EntryWish, Grid} from '../../data/chart/chartQueries';
import type {Period, Instant} from '../../utils/dates';

/** Over sensor data, a typed reading wins when the finger is within this many points of it. */
const ENTRY_REACH = 8;
/** Time decides what is touched. Height counts just enough for a finger to catch a narrow spike. */
const HEIGHT_WEIGHT = 0.15;

/** `period` is the touched column. */
export type EntryTouch = {period: Period; wish: EntryWish};
export type SensorTouch = {period: Period; wish: 'sensor'};
export type Touch = EntryTouch | SensorTouch;

function columnAround({from, to, step}: Grid, at: Instant): Period {
  const start = from + Math.floor((at - from) / step) * step;
  return {from: start, to: Math.min(to, start + step - 1)};
}

function nearest<T>(items: T[], distance: (item: T) => number): T | undefined {
  return items.reduce<T | undefined>(
    (best, item) => (best === undefined || distance(item) < distance(best) ? item : best),
    undefined,
  );
}

/** What a finger at that point means. Within a column, its height picks the reading. */
export function touchAt(data: ChartData, layout: ChartLayout, x: number, y: number): Touch | null {
  const away = (at: Instant): number => Math.abs(layout.x(at) - x);
  const photoAt = y > layout.panelsBottom ? nearest(data.photos, away) : undefined;
  if (photoAt !== undefined) return {period: columnAround(data.grid, photoAt), wish: 'photo'};

  const panel = nearest(
    layout.panels.filter(({plot}) => plot),
    ({plot, titleTop}) => Math.max(0, titleTop - y, y - plot!.bottom),
  );
  if (!panel?.plot) return null;
  const {plot, series} = panel;
  const entryAt = nearest(
    series.entries.filter(column => column.count > 0),
    ({at, min, max}) => away(at) + HEIGHT_WEIGHT * Math.max(0, plot.y(max!) - y, y - plot.y(min!)),
  )?.at;
  const sensorAt = nearest(series.sensor.map(middleOf), away);
  if (sensorAt !== undefined) {
    const entryWins = entryAt !== undefined && away(entryAt) <= away(sensorAt) + ENTRY_REACH;
    if (!entryWins) return {period: columnAround(data.grid, sensorAt), wish: 'sensor'};
  }
  if (entryAt === undefined) return null;
  const wish = {field: series.field, value: plot.y.invert(y)};
  return {period: columnAround(data.grid, entryAt), wish};
}
