import {denies, hasBrackets, isExtreme, isInDegrees, isUnit, names} from './headers';
import {scaleIn, SCALES, type Measure} from './scales';
import type {Column, Table} from './table';
import {datePart} from './timeParts';
import {amountIn, storedValue} from './values';

// Which columns could be what, by their headers, units and values.

const MIDNIGHT = /[ T](0?0:00(:00)?|12:00(:00)? AM)\s*$/i;
const CLOCK = /^\d\d?:\d\d/;
const HALF_DAY = /^[ap]\.?\s?m\.?$/i;
const SENSOR_NUMBER =
  /^(sensor|device|probe|channel|logger|serial)[\s_]?(id|no|number|name|#)\W*$/i;
const FEW_SENSORS = 12;

/** The first group that has any. */
const firstOf = (...groups: Column[][]): Column[] => groups.find(group => group.length > 0) ?? [];

/** Spreadsheets add midnight to a bare date. */
export const hasClock = ({cells}: Column): boolean =>
  cells.some(cell => cell.includes(':') && !MIDNIGHT.test(cell));

/** A bare date beside a full time of that day, or a copy of a column, is no rival. */
function repeats(column: Column, other: Column): boolean {
  if (column.cells.join() === other.cells.join()) return other.index < column.index;
  const dayOf = ({cells}: Column): string => datePart(cells[0]!);
  return !hasClock(column) && hasClock(other) && dayOf(column) === dayOf(other);
}

export function timeCandidates(columns: Column[]): Column[] {
  const dated = columns.filter(({holds}) => holds === 'dates');
  const written = dated.filter(({cells}) => !amountIn(cells[0]));
  const named = (group: Column[]): Column[] => group.filter(({title}) => names(title, 'time'));
  const found = firstOf(named(written), named(dated), written, dated, named(columns));
  return found.filter(column => !found.some(other => other !== column && repeats(column, other)));
}

export function clockCandidates(columns: Column[]): Column[] {
  const undated = columns.filter(({holds}) => holds === 'text' || holds === 'numbers');
  const clocks = undated.filter(({cells}) => CLOCK.test(cells[0]!));
  return firstOf(
    clocks.filter(({title}) => names(title, 'time')),
    undated.filter(({title}) => names(title, 'clock')),
    clocks,
  );
}

export const halfDayCandidates = (columns: Column[]): Column[] =>
  columns.filter(({holds, cells}) => holds === 'text' && cells.every(cell => HALF_DAY.test(cell)));

const inDegrees = ({title, sign}: Column): boolean => isInDegrees(`${title} ${sign}`);
const inPercent = ({title, sign}: Column): boolean => `${title}${sign}`.includes('%');

/** Some apps put the dew point under the humidity's header. */
export const isDewPoint = (column: Column): boolean =>
  names(column.title, 'humidityPct') && !names(column.title, 'tempC') && inDegrees(column);

function isTitledOther({title}: Column): boolean {
  const kinds = ['other', 'time', 'tempC', 'humidityPct', 'weightG', 'memo', 'sensor'] as const;
  return kinds.some(kind => names(title, kind));
}

function hasUnitOf(measure: Measure, column: Column): boolean {
  const {title, sign} = column;
  if (denies(title, measure) || names(title, 'other')) return false;
  if (measure === 'tempC') return inDegrees(column) && !names(title, 'humidityPct');
  if (measure === 'humidityPct') return inPercent(column) && !names(title, 'weightG');
  return scaleIn(measure, /[([](\w+)[)\]]/.exec(title)?.[1] ?? sign) !== null;
}

/** Those that the measure's name or unit stands over. A minimum or maximum only if nothing else does. */
export function measureCandidates(measure: Measure, columns: Column[]): Column[] {
  const found = columns.filter(column => {
    if (column.holds === 'nothing') return false;
    if (measure === 'humidityPct' && inDegrees(column)) return false;
    if (measure === 'tempC' && inPercent(column) && names(column.title, 'humidityPct'))
      return false;
    return (
      names(column.title, measure) || (column.holds === 'numbers' && hasUnitOf(measure, column))
    );
  });
  return firstOf(
    found.filter(({title}) => !isExtreme(title)),
    found,
  );
}

/** Whether most of its values are possible in some scale of the measure. */
export function suits(measure: Measure, {cells, holds, title}: Column): boolean {
  if (measure === 'tempC' && title.includes('%')) return false;
  const some = cells.slice(0, 20).map(amountIn);
  const fitting = (scale: string): number =>
    some.filter(amount => amount && storedValue(measure, scale, amount.number) !== null).length;
  return holds !== 'text' && Object.keys(SCALES[measure]).some(s => fitting(s) >= some.length / 2);
}

/** Numbers under a header that says nothing that we know. */
export const unknownNumbers = (columns: Column[]): Column[] =>
  columns.filter(
    column =>
      column.holds === 'numbers' &&
      column.sign === '' &&
      !isTitledOther(column) &&
      !denies(column.title, 'tempC') &&
      !denies(column.title, 'humidityPct') &&
      !hasBrackets(column.title),
  );

/** Whether the readings jump from row to row, but run smoothly among the rows with one number. */
function sortsReadings({sample}: Table, {index}: Column, reading: Column): boolean {
  const latest = new Map<string | undefined, number>();
  let [previous, jumps, steps] = [NaN, 0, 0];
  for (const row of sample) {
    const value = amountIn(row[reading.index])?.number;
    if (value === undefined) continue;
    jumps += Math.abs(value - previous) || 0;
    steps += Math.abs(value - (latest.get(row[index]) ?? value));
    latest.set(row[index], (previous = value));
  }
  return jumps >= sample.length / 2 && jumps > 3 * steps;
}

/** Columns that may say which sensor a row is from: every row has one of a few names or numbers. */
export function sensorCandidates(table: Table, free: Column[], reading?: Column): Column[] {
  return free.filter(column => {
    const {title, cells, holds} = column;
    const kinds = new Set(cells).size;
    const recurs = kinds <= Math.max(1, cells.length / 2);
    if (holds === 'nothing' || cells.length < table.sample.length * 0.7) return false;
    if (holds === 'text') {
      const isOther = /week|^day$/i.test(title) || names(title, 'zone') || names(title, 'memo');
      // Beside a bare value, a unit may be all that tells the sensors apart.
      if (reading && isTitledOther(reading) && cells.every(isUnit)) return false;
      // In a short sheet, one name that comes again is all that shows.
      const comesAgain = kinds < cells.length && kinds <= FEW_SENSORS;
      return !isOther && (recurs || comesAgain || names(title, 'sensor') || names(title, 'owner'));
    }
    if (
      SENSOR_NUMBER.test(title) ||
      (recurs && /^(id|sensor|device|probe|channel|location)$/i.test(title))
    )
      return true;
    if (!cells.every(cell => /^\d[\w-]*$/.test(cell))) return false;
    const isFew = recurs && kinds > 1 && kinds <= FEW_SENSORS;
    return isFew && !!reading && !isTitledOther(column) && sortsReadings(table, column, reading);
  });
}
