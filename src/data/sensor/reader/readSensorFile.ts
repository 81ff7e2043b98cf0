import {findDateOrder, type DateDoubt} from './dateOrder';
import {findLayout, type Layout} from './layout';
import {readRows, type Readings} from './readRows';
import type {DateOrder} from './timeParts';
import type {IncomingFile} from '../../../services/documents/types';
import type {Instant} from '../../../utils/dates';
import {InputError} from '../../../utils/errors';
import type {Pace} from '../../../utils/pacing';
import type {TemperatureUnit} from '../../../utils/units';
import {CLOCK_GRACE} from '../../entries/entryRules';

const LARGEST_FILE_MB = 100;

/** What the maker says where the file does not. */
export interface Answers {
  unit?: TemperatureUnit;
  order?: DateOrder;
}

export interface SensorFile {
  name: string;
  layout: Layout;
  /** The temperatures' unit, from the file or from the maker. */
  unit: TemperatureUnit | null;
  asksUnit: boolean;
  dateDoubt: DateDoubt | null;
  /** Null until every question has its answer. */
  readings: Readings | null;
}

/** Reads a hygrometer's CSV file and changes nothing. */
export async function readSensorFile(
  file: IncomingFile,
  answers: Answers,
  now: Instant,
  pace: Pace,
): Promise<SensorFile> {
  if (file.size > LARGEST_FILE_MB * 1e6) {
    throw new InputError(
      `This file is larger than ${LARGEST_FILE_MB} MB. Export shorter periods and import them one by one.`,
    );
  }
  const layout = await findLayout(file);
  const found = await findDateOrder(file, layout, pace);
  const [order, dateDoubt] =
    found && typeof found === 'object' ? [answers.order, found] : [found, null];
  const asksUnit = layout.temperature !== undefined && layout.unit === null;
  const unit = (asksUnit ? answers.unit : layout.unit) ?? null;
  const known = {name: file.name, layout, unit, asksUnit, dateDoubt};
  if (order === undefined || (asksUnit && !unit)) return {...known, readings: null};

  const settings = {order, unit: unit ?? 'C', latest: now + CLOCK_GRACE};
  const readings = await readRows(file, layout, settings, pace);
  if (readings.quarters.length + Object.keys(readings.faults).length === 0) {
    throw new InputError('This file has headers but no readings. Export a period that has some.');
  }
  return {...known, readings};
}
