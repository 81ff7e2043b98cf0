import type {Batch} from '../../data/batches/batchTables';
import {RANGES} from '../../data/schema/ranges';
import {quoted} from '../../data/sensor/reader/csvRows';
import type {Span, Tally} from '../../data/sensor/reader/quarters';
import type {Fault, Readings} from '../../data/sensor/reader/readRows';
import {figuresOf, type Portion} from '../../data/sensor/sensorRules';
import {formatDate} from '../../utils/dateFormat';
import {dateOf} from '../../utils/dates';
import {countOf, formatNumber} from '../../utils/numbers';
import {formatTemperature, type TemperatureUnit} from '../../utils/units';

function reasonsIn(unit: TemperatureUnit): Record<Fault, string> {
  const [low, high] = [RANGES.tempC.min, RANGES.tempC.max].map(c => formatTemperature(c, unit));
  return {
    extraCells: 'with more cells than there are headers',
    badTime: 'without a readable date and time',
    notNumber: 'with a value that is not a number',
    tempRange: `with a temperature outside ${low} to ${high}`,
    humidityRange: `with a humidity outside ${RANGES.humidityPct.min} to ${RANGES.humidityPct.max} %`,
    noValue: 'with neither temperature nor humidity',
    future: 'in the future',
    repeated: 'with the same time as an earlier row',
  };
}

/** One sentence for each reason, with the first row that it applies to. */
export function describeLeftOut(
  {makeDate, completedDate}: Batch,
  {before, after}: Portion,
  faults: Readings['faults'],
  unit: TemperatureUnit,
): string[] {
  const reasons = reasonsIn(unit);
  const outside = (count: number, words: string, date: string | null): string[] =>
    count > 0 && date ? [`${countOf(count, 'row')} ${words}, ${formatDate(date)}.`] : [];
  return [
    ...outside(before, 'from before the make date', makeDate),
    ...outside(after, 'from after the completion date', completedDate),
    ...Object.entries(faults).map(
      ([fault, {count, row, text}]) =>
        `${countOf(count, 'row')} ${reasons[fault as Fault]}. Row ${row} reads ${quoted(text)}.`,
    ),
  ];
}

/** "11.2 / 12.05 / 13 °C", or null without values. */
export function describeFigures(
  tally: Tally,
  sign: string,
  convert = (value: number): number => value,
): string | null {
  const figures = figuresOf(tally)?.map(value => formatNumber(convert(value), 3));
  return figures ? `${figures.join(' / ')} ${sign}` : null;
}

export function describeNoRows({quarters}: Readings): string {
  if (quarters.length === 0) return 'No row of this file can be imported. The reasons are below.';
  const edge = (pick: (a: Span, b: Span) => Span): string =>
    formatDate(dateOf(quarters.reduce(pick).firstAt));
  const first = edge((a, b) => (a.firstAt < b.firstAt ? a : b));
  const last = edge((a, b) => (a.firstAt > b.firstAt ? a : b));
  const days = first === last ? `is from ${first}` : `runs from ${first} to ${last}`;
  return `This file ${days}, so no row falls within this batch’s dates. Choose another file, or correct the batch’s dates.`;
}
