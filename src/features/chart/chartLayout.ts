import {scaleLinear, type ScaleLinear} from 'd3-scale';

import {timeTicks, valueTicks} from './axisRules';
import {measureOf, type Measure} from './measures';
import {hasValues, type ChartData, type Series} from '../../data/chart/chartData';
import {formatNumber} from '../../utils/numbers';
import type {TemperatureUnit} from '../../utils/units';

/** In points, at a scale of 1. */
export const SIZES = {
  text: 12,
  textLine: 16,
  digit: 7.5,
  /** A panel's title, with the space down to its plot. */
  title: 28,
  plot: 92,
  panelGap: 14,
  photoLane: 18,
  timeAxis: 22,
  timeLabel: 56,
  /** Keeps a dot at either end of the period whole. */
  margin: 6,
};

const shareOf = (series: Series): number =>
  hasValues(series) ? (series.field === 'weightG' ? 0.7 : 1) : 0;

export interface Plot {
  top: number;
  bottom: number;
  /** From stored values. */
  y: ScaleLinear<number, number>;
  ticks: {y: number; label: string}[];
}

export interface Panel {
  series: Series;
  measure: Measure;
  titleTop: number;
  /** Null with no value in the period. */
  plot: Plot | null;
}

export interface ChartLayout {
  left: number;
  right: number;
  x: ScaleLinear<number, number>;
  panels: Panel[];
  /** Where the panels end and the photo marks begin. */
  panelsBottom: number;
  timeTop: number;
  timeTicks: {x: number; label: string}[];
}

export interface ChartFrame {
  data: ChartData;
  width: number;
  height: number;
  unit: TemperatureUnit;
  /** Enlarges text, lines and dots together. */
  scale: number;
}

function fixedHeight({series, photos}: ChartData): number {
  const gaps = (series.length - 1) * SIZES.panelGap;
  return (
    series.length * SIZES.title + gaps + (photos.length ? SIZES.photoLane : 0) + SIZES.timeAxis
  );
}

const totalShare = (data: ChartData): number =>
  data.series.reduce((sum, series) => sum + shareOf(series), 0);

/** The height at which the chart reads best. */
export function naturalHeight(data: ChartData, scale: number): number {
  return Math.round((fixedHeight(data) + totalShare(data) * SIZES.plot) * scale);
}

function plotOf(
  series: Series,
  measure: Measure,
  top: number,
  height: number,
  scale: number,
): Plot {
  const room = Math.min(6, Math.max(3, Math.floor(height / (SIZES.textLine * 1.1 * scale)) + 1));
  const values = valueTicks(series, measure, room);
  const bottom = top + height;
  const shownY = scaleLinear([values[0]!, values.at(-1)!], [bottom, top]);
  return {
    top,
    bottom,
    y: scaleLinear([shownY(measure.shown(0)), shownY(measure.shown(1))]),
    ticks: values.map(value => ({y: shownY(value), label: formatNumber(value)})),
  };
}

export function layOut({data, width, height, unit, scale}: ChartFrame): ChartLayout {
  const fullPlot = Math.max(1, height - fixedHeight(data) * scale) / (totalShare(data) || 1);
  let top = 0;
  const panels = data.series.map((series): Panel => {
    const measure = measureOf(series.field, unit);
    const [titleTop, plotTop] = [top, top + SIZES.title * scale];
    const plotHeight = fullPlot * shareOf(series);
    top = plotTop + plotHeight + SIZES.panelGap * scale;
    const plot = plotHeight > 0 ? plotOf(series, measure, plotTop, plotHeight, scale) : null;
    return {series, measure, titleTop, plot};
  });

  const digits = panels.flatMap(({plot}) => plot?.ticks.map(({label}) => label.length) ?? []);
  const left = (Math.max(2, ...digits) * SIZES.digit + 2 * SIZES.margin) * scale;
  const right = width - SIZES.margin * scale;
  const x = scaleLinear([data.grid.from, data.grid.to], [left, right]);
  const room = Math.max(1, Math.floor((right - left) / (SIZES.timeLabel * scale)));
  return {
    left,
    right,
    x,
    panels,
    panelsBottom: top - SIZES.panelGap * scale,
    timeTop: height - SIZES.textLine * scale,
    timeTicks: timeTicks(data.grid, room).map(({at, label}) => ({x: x(at), label})),
  };
}
