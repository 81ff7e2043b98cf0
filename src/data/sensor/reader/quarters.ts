import type {Instant} from '../../../utils/dates';
import {InputError} from '../../../utils/errors';
import {DAY, MINUTE, SECOND} from '../../../utils/zone';

/** Midnight falls on a quarter of an hour in every zone, so a batch's dates never cut through one. */
const QUARTER = 15 * MINUTE;
const MOST_YEARS = 5;

export interface Tally {
  count: number;
  sum: number;
  min: number;
  max: number;
}

/** What some rows measured. */
export interface Span {
  firstAt: Instant;
  lastAt: Instant;
  rowCount: number;
  tempC: Tally;
  humidityPct: Tally;
}

interface Quarter extends Span {
  start: Instant;
  /** The seconds past `start` that have a row. */
  taken: number[];
}

const emptyTally = (): Tally => ({count: 0, sum: 0, min: Infinity, max: -Infinity});

export const emptySpan = (): Span => ({
  firstAt: Infinity,
  lastAt: -Infinity,
  rowCount: 0,
  tempC: emptyTally(),
  humidityPct: emptyTally(),
});

function count(tally: Tally, value: number): void {
  tally.count++;
  tally.sum += value;
  if (value < tally.min) tally.min = value;
  if (value > tally.max) tally.max = value;
}

function addTally(total: Tally, part: Tally): void {
  total.count += part.count;
  total.sum += part.sum;
  if (part.min < total.min) total.min = part.min;
  if (part.max > total.max) total.max = part.max;
}

export function addSpan(total: Span, part: Span): void {
  if (part.firstAt < total.firstAt) total.firstAt = part.firstAt;
  if (part.lastAt > total.lastAt) total.lastAt = part.lastAt;
  total.rowCount += part.rowCount;
  addTally(total.tempC, part.tempC);
  addTally(total.humidityPct, part.humidityPct);
}

interface Quarters {
  /** False, and nothing is added, if a row with that time came before. */
  add(at: Instant, tempC: number | null, humidityPct: number | null): boolean;
  all(): Span[];
}

/** Sums rows up by quarter of an hour as they come, in any order. */
export function createQuarters(): Quarters {
  const quarters = new Map<number, Quarter>();
  let current: Quarter | undefined;

  function quarterAt(at: Instant): Quarter {
    const index = Math.floor(at / QUARTER);
    const known = quarters.get(index);
    if (known) return known;
    if (quarters.size * QUARTER >= MOST_YEARS * 366 * DAY) {
      throw new InputError(
        `This file holds more than ${MOST_YEARS} years of readings. Export a shorter period.`,
      );
    }
    const quarter = Object.assign(emptySpan(), {start: index * QUARTER, taken: []});
    quarters.set(index, quarter);
    return quarter;
  }

  return {
    add(at, tempC, humidityPct) {
      const quarter =
        current && at >= current.start && at < current.start + QUARTER
          ? current
          : (current = quarterAt(at));
      const second = (at - quarter.start) / SECOND;
      if (at >= quarter.firstAt && at <= quarter.lastAt && quarter.taken.includes(second)) {
        return false;
      }
      quarter.taken[quarter.rowCount++] = second;
      if (at < quarter.firstAt) quarter.firstAt = at;
      if (at > quarter.lastAt) quarter.lastAt = at;
      if (tempC !== null) count(quarter.tempC, tempC);
      if (humidityPct !== null) count(quarter.humidityPct, humidityPct);
      return true;
    },
    all: () => [...quarters.values()],
  };
}
