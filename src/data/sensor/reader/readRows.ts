import {eachPiece, isBlank, type Cells} from './csvRows';
import {timeCell, type Layout} from './layout';
import {memoize} from './memoize';
import {createQuarters, type Span} from './quarters';
import type {DateOrder} from './timeParts';
import {createTimeReader} from './timeReader';
import {parseValue} from './values';
import type {IncomingFile} from '../../../services/documents/types';
import type {Instant} from '../../../utils/dates';
import {inRange} from '../../../utils/numbers';
import type {Pace} from '../../../utils/pacing';
import {toCelsius, type TemperatureUnit} from '../../../utils/units';
import {RANGES} from '../../schema/ranges';

export type Fault =
  | 'extraCells'
  | 'badTime'
  | 'notNumber'
  | 'tempRange'
  | 'humidityRange'
  | 'noValue'
  | 'future'
  | 'repeated';

export interface FaultyRows {
  count: number;
  /** The first of them: its number in the file, and its text. */
  row: number;
  text: string;
}

export interface Readings {
  quarters: Span[];
  faults: Partial<Record<Fault, FaultyRows>>;
}

interface Settings {
  order: DateOrder | null;
  unit: TemperatureUnit;
  /** Rows after this are in the future. */
  latest: Instant;
}

/** A value in its stored unit, null for none, NaN for no number, and Infinity outside its range. */
function valueReader(unit: TemperatureUnit | '%'): (cell: string) => number | null {
  const range = unit === '%' ? RANGES.humidityPct : RANGES.tempC;
  return memoize(cell => {
    const value = parseValue(cell, unit);
    if (value === null || Number.isNaN(value)) return value;
    const stored = unit === '%' ? value : toCelsius(value, unit);
    return inRange(stored, range) ? stored : Infinity;
  });
}

/** One pass over the file. A row with any fault is left out whole, since a failing sensor spoils both values. */
export async function readRows(
  file: IncomingFile,
  layout: Layout,
  {order, unit, latest}: Settings,
  pace: Pace,
): Promise<Readings> {
  const {temperature, humidity, delimiter, skip} = layout;
  const width = layout.header.length;
  const readTime = createTimeReader(order, layout.offset);
  const [readTemperature, readHumidity] = [valueReader(unit), valueReader('%')];
  const {add, all} = createQuarters();
  const faults: Readings['faults'] = {};

  function take(row: Cells): Fault | null {
    // Unquoted decimal commas between commas shift every later column.
    if (row.length > width && !isBlank(row.slice(width))) return 'extraCells';
    const at = readTime(timeCell(row, layout));
    if (Number.isNaN(at)) return 'badTime';
    const tempC = temperature === undefined ? null : readTemperature(row[temperature] ?? '');
    const humidityPct = humidity === undefined ? null : readHumidity(row[humidity] ?? '');
    if (tempC === null && humidityPct === null) return 'noValue';
    if (tempC === Infinity) return 'tempRange';
    if (humidityPct === Infinity) return 'humidityRange';
    if (Number.isNaN((tempC ?? 0) + (humidityPct ?? 0))) return 'notNumber';
    if (at > latest) return 'future';
    return add(at, tempC, humidityPct) ? null : 'repeated';
  }

  await eachPiece(file, delimiter, async (rows, before, share) => {
    for (let index = Math.max(0, skip - before); index < rows.length; index++) {
      const row = rows[index]!;
      const fault = take(row);
      if (fault === null || isBlank(row)) continue;
      (faults[fault] ??= {count: 0, row: before + index + 1, text: row.join(delimiter)}).count++;
    }
    await pace(share);
    return true;
  });
  return {quarters: all(), faults};
}
