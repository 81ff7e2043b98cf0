import type {AgingEntry} from './entryTables';
import {formatDate} from '../../utils/dateFormat';
import {dateOf, daysBetween, type Instant} from '../../utils/dates';
import {InputError} from '../../utils/errors';
import {formatNumber} from '../../utils/numbers';
import {toCelsius} from '../../utils/units';
import {MINUTE} from '../../utils/zone';
import type {Batch} from '../batches/batchTables';

export type EntryFields = Omit<AgingEntry, 'id' | 'batchId' | 'cut'>;

export const CLOCK_GRACE = 5 * MINUTE;
const WARMEST_CAVE_C = 30;

export function checkNotEmpty({tempC, humidityPct, weightG, photoPath, memo}: EntryFields): void {
  if ([tempC, humidityPct, weightG, photoPath, memo].every(value => value === null)) {
    throw new InputError('Enter a temperature, humidity, weight, photo or memo.', 'tempC');
  }
}

export function checkNotFuture(takenAt: Instant, now: Instant): void {
  if (takenAt <= now + CLOCK_GRACE) return;
  const field = dateOf(takenAt) > dateOf(now) ? 'date' : 'time';
  throw new InputError(`The ${field} cannot be in the future.`, field);
}

export const hasClimate = ({tempC, humidityPct}: EntryFields): boolean =>
  tempC !== null || humidityPct !== null;

/** "Day 12", or null before the make date. */
export function dayLabel({makeDate}: Pick<Batch, 'makeDate'>, takenAt: Instant): string | null {
  const day = daysBetween(makeDate, dateOf(takenAt));
  return day < 0 ? null : `Day ${day}`;
}

export const dayOrDate = (batch: Pick<Batch, 'makeDate'>, takenAt: Instant): string =>
  dayLabel(batch, takenAt) ?? formatDate(dateOf(takenAt));

/** The batch's dates moved back to take in an entry from before the make, or null if it is not. */
export function datesMovedBack(
  batch: Batch,
  takenAt: Instant,
): Pick<Batch, 'makeDate' | 'agingStartDate'> | null {
  const date = dateOf(takenAt);
  if (date >= batch.makeDate) return null;
  return {makeDate: date, agingStartDate: batch.agingStartDate && date};
}

/** Whether these degrees are too warm for a cave in °C, but would suit one in °F. */
export const looksLikeFahrenheit = (degrees: number): boolean =>
  degrees > WARMEST_CAVE_C && toCelsius(degrees, 'F') <= WARMEST_CAVE_C;

/** "5.3 % lost". Wax and washing can add weight. */
export function weightChange(firstG: number, weightG: number): string {
  const lost = ((firstG - weightG) / firstG) * 100;
  return `${formatNumber(Math.abs(lost))} % ${lost <= -0.05 ? 'gained' : 'lost'}`;
}
