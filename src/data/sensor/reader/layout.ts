import {isBlank, parseRows, quoted, textOf, tidy, type Cells} from './csvRows';
import {columnsNamed, unitIn} from './headers';
import {datePart, meaningsOf, parseOffset} from './timeParts';
import type {IncomingFile} from '../../../services/documents/types';
import {InputError} from '../../../utils/errors';
import type {TemperatureUnit} from '../../../utils/units';

const DELIMITERS = ['\t', ';', ',', '|'];
/** How far down the header may stand. */
const TOP_ROWS = 100;
const MIDNIGHT = /[ T](0?0:00(:00)?|12:00(:00)? AM)\s*$/i;
const CLOCK = /^\d\d?[:.h]\d\d(?!\.\d+\.|\.\d{4})/;

/** Where a file keeps what. Columns are counted from 0. */
export interface Layout {
  delimiter: string;
  header: Cells;
  /** How many rows stand above the readings. */
  skip: number;
  time: number;
  /** The time of day, where it has a column of its own. */
  clock: number | undefined;
  temperature: number | undefined;
  humidity: number | undefined;
  unit: TemperatureUnit | null;
  /** The zone that the time's header names, in ms ahead of UTC. */
  offset: number | null;
}

export function timeCell(row: Cells, {time, clock}: Layout): string {
  const cell = row[time] ?? '';
  if (clock === undefined) return cell;
  // The lone colon keeps a row without its time of day from passing as midnight.
  return `${cell.includes(':') ? datePart(cell) : cell} ${row[clock] || ':'}`;
}

const holdsDate = (cell = ''): boolean => Object.values(meaningsOf(datePart(cell))).some(Boolean);

/** The layout that follows if row `index` is the header, and how many rows down its first date is. */
function layoutAt(rows: Cells[], index: number, delimiter: string): [Layout, number][] {
  const header = rows[index]!.map(tidy);
  const named = columnsNamed(header, 'time');
  const measure = (kind: 'temperature' | 'humidity', taken?: number): number | undefined =>
    columnsNamed(header, kind).find(column => column !== taken && column !== named[0]);
  const temperature = measure('temperature');
  const humidity = measure('humidity', temperature);
  const times = named.filter(column => column !== temperature && column !== humidity);
  if (times.length === 0 || (temperature ?? humidity) === undefined) return [];

  const below = rows.slice(index + 1);
  const distance = below.findIndex(row => times.some(column => holdsDate(row[column])));
  const sample = below[distance] ?? [];
  const dated = times.filter(column => holdsDate(sample[column]));
  // Spreadsheets add midnight to a bare date.
  const full = dated.find(column => /:/.test(sample[column]!) && !MIDNIGHT.test(sample[column]!));
  const time = full ?? dated[0] ?? times[0]!;
  const clocks = times.filter(
    column => !dated.includes(column) && CLOCK.test(tidy(sample[column])),
  );
  const clock = full === undefined ? clocks[0] : undefined;

  const hasUnitsRow = distance > 0 && !/\d/.test(below[0]![temperature ?? humidity!] ?? '');
  const titleOf = (column: number): string =>
    `${header[column]} ${hasUnitsRow ? tidy(below[0]![column]) : ''}`;
  const degrees = below.map(row => row[temperature ?? -1] ?? '').find(cell => /\d/.test(cell));
  const unit =
    temperature === undefined ? null : (unitIn(titleOf(temperature)) ?? unitIn(degrees ?? ''));
  const zone = /(?<![a-z])(utc|gmt)(\s?[-+][\d:]+)?/i.exec(titleOf(clock ?? time))?.[0];
  const offset = parseOffset(zone ?? '');
  const skip = index + (hasUnitsRow ? 2 : 1);
  const layout = {delimiter, header, skip, time, clock, temperature, humidity, unit, offset};
  return [[layout, distance < 0 ? TOP_ROWS : distance]];
}

function noHeader(tables: Cells[][]): InputError {
  const rows = tables.flat().filter(row => !isBlank(row));
  const has = (kind: 'temperature' | 'humidity'): boolean =>
    rows.some(row => row.length > 1 && columnsNamed(row, kind).length > 0);
  const missing =
    has('temperature') || has('humidity') ? 'date and time' : 'temperature or humidity';
  return new InputError(
    `No ${missing} column was found. The file begins ${quoted(rows[0]?.join(' ') ?? '')}. Above its readings it needs a row of headers, such as “Time, Temperature (°C), Humidity (%)”.`,
  );
}

/** Finds the header among title rows, and the separator with it: the one that stands closest above dates. */
export async function findLayout(file: IncomingFile): Promise<Layout> {
  const {text, share} = await textOf(file)();
  if (text.includes('\0')) {
    throw new InputError(
      'This file is not UTF-8 text: it may be a spreadsheet workbook, a ZIP or UTF-16 text. Open it in a spreadsheet and save it as “CSV UTF-8”.',
    );
  }
  if (text.trim() === '') throw new InputError('This file is empty. Export it again.');
  const tables = DELIMITERS.map(mark => parseRows(text, mark, share < 1).data.slice(0, TOP_ROWS));
  const [best] = tables
    .flatMap((rows, table) => rows.flatMap((_, index) => layoutAt(rows, index, DELIMITERS[table]!)))
    .sort((a, b) => a[1] - b[1]);
  if (!best) throw noHeader(tables);
  return best[0];
}
