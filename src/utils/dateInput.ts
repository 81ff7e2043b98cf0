import {isExists} from 'date-fns/isExists';

import {formatDate} from './dateFormat';
import {calendarDate, plusDays, type LocalDate, type LocalTime} from './dates';
import {InputError} from './errors';

const MONTH_NAMES = [
  /^(jan|jän|ene|gen)/,
  /^(feb|f[eé]v)/,
  /^(mar|mär|mrz|maa|mrt)/,
  /^(apr|avr|abr)/,
  /^(ma[iyg]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ao[uû]|ago)/,
  /^se[pt]/,
  /^(o[ckt]t|out)/,
  /^nov/,
  /^d[eéi][cz]/,
];

/** 1 to 12 for a month's name or abbreviation in a western European language, otherwise 0. */
function monthFromName(word: string): number {
  const lower = word.toLowerCase();
  return MONTH_NAMES.findIndex(name => name.test(lower)) + 1;
}

/** That day, or null if the calendar has none such. A two-digit year is in this century. */
function dateFromParts(year: number, month: number, day: number): LocalDate | null {
  const fullYear = year < 100 ? 2000 + year : year;
  if (fullYear < 1900 || fullYear > 2999 || !isExists(fullYear, month - 1, day)) return null;
  return calendarDate(new Date(fullYear, month - 1, day, 12));
}

/** The ways to read a date in lower case: one, or day first and then month first. Null is no real day. */
export function readingsOf(text: string): (LocalDate | null)[] {
  const digits = /^\d{8}$/.test(text)
    ? [text.slice(0, 4), text.slice(4, 6), text.slice(6)]
    : (text.match(/\d+/g) ?? []);
  const [a = 0, b = 0, c = 0] = digits.map(Number);
  const yearFirst = digits[0]?.length === 4;
  const words = text.replace(/(\d)(st|nd|rd|th)\b/g, '$1').match(/[a-zà-ÿ]+/g) ?? [];
  if (words.length === 1 && digits.length === 2) {
    const month = monthFromName(words.join());
    return [yearFirst ? dateFromParts(a, month, b) : dateFromParts(b, month, a)];
  }
  if (words.length > 0 || digits.length !== 3) return [];
  if (yearFirst) return [dateFromParts(a, b, c)];
  if (digits[2]?.length === 1) return [];
  return [dateFromParts(c, b, a), dateFromParts(c, a, b)];
}

/** Reads a typed date. Where day and month could be swapped it asks rather than guesses. */
export function parseDate(typed: string, today: LocalDate): LocalDate {
  const text = typed.trim().toLowerCase();
  if (text === 'today') return today;
  if (text === 'yesterday') return plusDays(today, -1);
  if (text === 'tomorrow') return plusDays(today, 1);
  // People who type dots put the day first; slashes and dashes go both ways.
  const readings = readingsOf(text).slice(0, text.includes('.') ? 1 : 2);
  const [first, second] = new Set(readings.filter(date => date !== null));
  if (!first) throw new InputError(`Enter a real date, such as ${today}.`);
  if (second) {
    throw new InputError(
      `Is that ${formatDate(first)} or ${formatDate(second)}? Type ${first} or ${second}.`,
    );
  }
  return first;
}

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Reads `14:30`, `14.30`, `1430`, `14h30`, `2:30 pm` or `2pm`. */
export function parseTime(typed: string): LocalTime {
  const match = /^(\d{1,2})(?:[:.,h ]?(\d\d)(?::[0-5]\d)?)?\s*(?:([ap])\.?\s?m?\.?)?$/i.exec(
    typed.trim(),
  );
  const hour = Number(match?.[1]);
  const minute = Number(match?.[2] ?? 0);
  const half = match?.[3]?.toLowerCase();
  const hourFits = half ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!hourFits || minute > 59) throw new InputError('Enter a time, such as 14:30 or 2:30 pm.');
  const hour24 = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${twoDigits(hour24)}:${twoDigits(minute)}`;
}
