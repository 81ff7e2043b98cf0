import type {Instant, Period} from '../../utils/dates';
import type {AgingEntry} from '../entries/entryTables';
import {CLIMATE_FIELDS, type ClimateField} from '../log/logRules';

export const CHART_FIELDS = [...CLIMATE_FIELDS, 'weightG'] as const;
export type ChartField = (typeof CHART_FIELDS)[number];

/** A period cut into columns of `step` whole milliseconds, from its start. */
export interface Grid extends Period {
  step: number;
}

/** A null side is open. */
export interface Bounds {
  min: number | null;
  max: number | null;
}

/** What the entries in one column say about one field. */
export interface EntryColumn {
  /** The time of its first entry. */
  at: Instant;
  entries: number;
  /** How many of the entries have a value. */
  count: number;
  sum: number;
  min: number | null;
  max: number | null;
  first: number | null;
  last: number | null;
}

/** What the sensor hours in one column say about one field. An hour is placed at its middle. */
export interface SensorColumn {
  at: Instant;
  lastAt: Instant;
  /** How many hours have a mean. */
  count: number;
  /** Of the hourly means. */
  sum: number;
  min: number;
  max: number;
  hoursInTarget: number;
}

export interface OutsideEntries {
  before: number;
  after: number;
  /** How many sensor imports begin before the period. */
  importsBefore: number;
  /** The time of the earliest entry or sensor reading before the period. */
  earliest: Instant | null;
}

/** Of a period's entries: the one nearest to a value, or one with a photo. Ties go to the latest. */
export type EntryWish = {field: ChartField; value: number} | 'photo';

/** Questions that the aging chart asks. No answer grows with the readings, and columns come in time order. */
export interface ChartQueries {
  /** Each column that holds an entry. A field with no value in the whole period has no columns. */
  entryColumns(batchId: string, grid: Grid): Promise<Record<ChartField, EntryColumn[]>>;
  /** The time of each column's first photo. */
  photoColumns(batchId: string, grid: Grid): Promise<Instant[]>;
  /** Where imports overlap, an hour comes from the one with the most rows in it, then from the newest. */
  sensorColumns(
    batchId: string,
    grid: Grid,
    targets: Record<ClimateField, Bounds>,
  ): Promise<Record<ClimateField, SensorColumn[]>>;
  entriesOutside(batchId: string, period: Period): Promise<OutsideEntries>;
  /** Whether the batch has any entry or sensor import. */
  hasAgingData(batchId: string): Promise<boolean>;
  pickEntry(batchId: string, period: Period, wish: EntryWish): Promise<AgingEntry | null>;
}
