import type {Series, Summary} from '../../data/chart/chartData';
import type {Bounds, ChartField} from '../../data/chart/chartQueries';
import {countOf, formatNumber} from '../../utils/numbers';
import {degreeSign, fromCelsius, type TemperatureUnit} from '../../utils/units';

/** How a field is named and shown. */
export interface Measure {
  name: string;
  color: 'temperature' | 'humidity' | 'weight';
  unit: string;
  decimals: number;
  /** From the stored unit to the shown one. */
  shown(stored: number): number;
}

const asStored = (value: number): number => value;

export function measureOf(field: ChartField, unit: TemperatureUnit): Measure {
  switch (field) {
    case 'tempC': {
      const shown = (celsius: number): number => fromCelsius(celsius, unit);
      return {
        name: 'Temperature',
        color: 'temperature',
        unit: degreeSign(unit),
        decimals: 1,
        shown,
      };
    }
    case 'humidityPct':
      return {name: 'Humidity', color: 'humidity', unit: '%', decimals: 1, shown: asStored};
    case 'weightG':
      return {name: 'Weight', color: 'weight', unit: 'g', decimals: 0, shown: asStored};
  }
}

export function numberIn({shown, decimals}: Measure, stored: number): string {
  return formatNumber(shown(stored), decimals);
}

export function valueIn(measure: Measure, stored: number): string {
  return `${numberIn(measure, stored)} ${measure.unit}`;
}

export function describeTarget(measure: Measure, {min, max}: Bounds): string | null {
  if (min === null) return max === null ? null : `Target up to ${numberIn(measure, max)}`;
  if (max === null) return `Target from ${numberIn(measure, min)}`;
  return `Target ${numberIn(measure, min)}${measure.shown(min) < 0 ? ' to ' : '–'}${numberIn(measure, max)}`;
}

/** Null without a sensor or a target. The share never rounds to all or none unless it is so. */
export function describeHoursInTarget({sensor, sensorSummary, target}: Series): string | null {
  if (!sensorSummary || (target.min === null && target.max === null)) return null;
  const good = sensor.reduce((sum, column) => sum + column.hoursInTarget, 0);
  const share = (100 * good) / sensorSummary.count;
  const percent = Number.isInteger(share) ? share : Math.min(99, Math.max(1, Math.round(share)));
  return `${percent} % of ${countOf(sensorSummary.count, 'hour')} within target`;
}

function describeSummary(measure: Measure, {min, mean, max}: Summary): string {
  const [low, middle, high] = [min, mean, max].map(value => valueIn(measure, value));
  return min === max ? `${low}` : `minimum ${low}, mean ${middle}, maximum ${high}`;
}

/** What a screen reader hears in place of a panel. */
export function describeSeries(series: Series, unit: TemperatureUnit): string {
  const measure = measureOf(series.field, unit);
  const {entrySummary: typed, sensorSummary: sensed} = series;
  const share = describeHoursInTarget(series);
  const sentences = [
    typed &&
      `${measure.name}, ${countOf(typed.count, 'reading')}: ${describeSummary(measure, typed)}.`,
    sensed &&
      `${measure.name} by sensor: ${describeSummary(measure, sensed)}${share ? `, ${share}` : ''}.`,
  ];
  return sentences.filter(Boolean).join(' ') || `${measure.name}: no readings.`;
}
