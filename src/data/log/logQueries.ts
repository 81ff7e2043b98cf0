import type {Log, ClimateField} from './logRules';

export interface Total {
  count: number;
  sum: number;
}

export interface FieldTotals {
  typed: Total;
  /** Of the hourly means. */
  hours: Total;
}

export interface LogQueries {
  /** One answer for each log, in their order. */
  logTotals(logs: readonly Log[]): Promise<Record<ClimateField, FieldTotals>[]>;
}
