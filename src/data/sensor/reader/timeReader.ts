import {quoted} from './csvRows';
import {memoize} from './memoize';
import {dateAndHour, meaningsOf, pastTheHour, withColon, type DateOrder} from './timeParts';
import type {Instant} from '../../../utils/dates';
import {InputError} from '../../../utils/errors';
import {DAY, HOUR, toWall} from '../../../utils/zone';

const offsetAt = (instant: Instant): number => toWall(instant) - instant;

/**
 * Places the wall times of successive rows in the phone's zone. When clocks go back, an hour comes
 * twice, and the row before tells which one is meant.
 */
function createZoneReader(): (wall: number) => Instant {
  let [dayStart, before, after, previous] = [NaN, 0, 0, NaN];
  let newestFirst = false;
  return wall => {
    if (!(wall >= dayStart && wall < dayStart + DAY)) {
      dayStart = Math.floor(wall / DAY) * DAY;
      before = offsetAt(dayStart - DAY);
      after = offsetAt(dayStart + 2 * DAY);
    }
    const first = wall - before;
    const second = wall - after;
    if (first === second || toWall(second) !== wall) {
      newestFirst = first < previous;
      previous = first;
    } else if (toWall(first) !== wall) {
      newestFirst = second < previous;
      previous = second;
    } else {
      previous = (newestFirst ? second < previous : first <= previous) ? second : first;
    }
    return previous;
  };
}

/**
 * Reads the times of successive rows, or gives NaN. `fileOffset` is the zone that the header names.
 * The date and the hour are parsed only when they change.
 */
export function createTimeReader(
  order: DateOrder | null,
  fileOffset: number | null,
): (cell: string) => Instant {
  const inZone = createZoneReader();
  const readTail = memoize(pastTheHour);
  const readDate = memoize(date => {
    const meanings = meaningsOf(date);
    const days = [...new Set(Object.values(meanings).filter(Boolean))];
    if (days.length === 0) return NaN;
    const day = order ? meanings[order] : days.length === 1 && days[0];
    if (day) return Date.parse(`${day}T00:00:00Z`);
    throw new InputError(
      `The date ${quoted(date)} is written another way than the dates before it, so day and month are in doubt. Write all dates alike, such as 2026-01-31.`,
    );
  });
  let [head, midnight, hour] = ['', NaN, 0];

  return cell => {
    const text = cell.includes(':') ? cell : withColon(cell);
    const colon = text.indexOf(':');
    const start = text.slice(0, colon);
    if (start !== head) {
      const parts = dateAndHour((head = start));
      midnight = parts ? readDate(parts.date) : NaN;
      hour = parts?.hour ?? 0;
    }
    const tail = readTail(text.slice(colon));
    if (!tail || Number.isNaN(midnight) || hour > (tail.afternoon === null ? 23 : 12)) return NaN;
    const hours = tail.afternoon === null ? hour : (hour % 12) + (tail.afternoon ? 12 : 0);
    const wall = midnight + hours * HOUR + tail.elapsed;
    const offset = tail.offset ?? fileOffset;
    return offset === null ? inZone(wall) : wall - offset;
  };
}
