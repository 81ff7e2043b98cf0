import {tidy} from './csvRows';
import {unitIn} from './headers';
import type {TemperatureUnit} from '../../../utils/units';

const NOTHING = /^(-*|[–—]|#?n\/?a|nan|null|none)$/i;
const NUMBER = /^([-+]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[-+]?\d+)?)\s*(.*)$/i;
const PERCENT = /^(%\s?(rh)?)?$/i;
const DEGREES = /^[°o\uFFFD]?\s?[cf]?$/i;

/** Null for an empty cell, and NaN for anything but a number, which may have its own unit beside it. */
export function parseValue(cell: string, unit: TemperatureUnit | '%'): number | null {
  const text = tidy(cell).replace(/^[−–](?=\d)/, '-');
  if (NOTHING.test(text)) return null;
  const [, digits, sign = ''] = NUMBER.exec(text) ?? [];
  const signFits =
    unit === '%' ? PERCENT.test(sign) : DEGREES.test(sign) && (unitIn(sign) ?? unit) === unit;
  return digits && signFits ? Number(digits.replace(',', '.')) : NaN;
}
