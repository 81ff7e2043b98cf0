import {addSpan, emptySpan, type Span, type Tally} from './reader/quarters';
import type {SensorHour} from './sensorTables';
import {endOfDate, instantAt} from '../../utils/dates';
import {HOUR} from '../../utils/zone';
import type {Batch} from '../batches/batchTables';

/** The part of a file that falls within one batch's dates. */
export interface Portion {
  quarters: Span[];
  total: Span;
  /** How many rows are from before the make date, and from after the completion date. */
  before: number;
  after: number;
}

export function portionFor(
  {makeDate, completedDate}: Pick<Batch, 'makeDate' | 'completedDate'>,
  quarters: Span[],
): Portion {
  const [from, to] = [instantAt(makeDate), completedDate ? endOfDate(completedDate) : Infinity];
  const portion: Portion = {quarters: [], total: emptySpan(), before: 0, after: 0};
  for (const quarter of quarters) {
    if (quarter.firstAt < from) portion.before += quarter.rowCount;
    else if (quarter.lastAt > to) portion.after += quarter.rowCount;
    else {
      portion.quarters.push(quarter);
      addSpan(portion.total, quarter);
    }
  }
  return portion;
}

/** Minimum, mean and maximum. Rounding in a long sum must not carry the mean past either end. */
export function figuresOf({count, sum, min, max}: Tally): [number, number, number] | null {
  return count === 0 ? null : [min, Math.min(max, Math.max(min, sum / count)), max];
}

const NO_FIGURES = [null, null, null] as const;

export function hoursOf(ownerId: string, importId: string, quarters: Span[]): SensorHour[] {
  const hours = new Map<number, Span>();
  for (const quarter of quarters) {
    const index = Math.floor(quarter.firstAt / HOUR);
    if (!hours.has(index)) hours.set(index, emptySpan());
    addSpan(hours.get(index)!, quarter);
  }
  return Array.from(hours, ([index, {tempC, humidityPct}]) => {
    const [tempMinC, tempMeanC, tempMaxC] = figuresOf(tempC) ?? NO_FIGURES;
    const [humidityMinPct, humidityMeanPct, humidityMaxPct] = figuresOf(humidityPct) ?? NO_FIGURES;
    return {
      importId,
      hourAt: index * HOUR,
      ownerId,
      tempCount: tempC.count,
      tempFirstSec: 0,
      tempLastSec: 3599,
      humidityCount: humidityPct.count,
      humidityFirstSec: 0,
      humidityLastSec: 3599,
      tempMinC,
      tempMeanC,
      tempMaxC,
      humidityMinPct,
      humidityMeanPct,
      humidityMaxPct,
    };
  });
}
