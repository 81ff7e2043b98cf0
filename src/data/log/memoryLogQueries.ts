import type {Total, LogQueries, FieldTotals} from './logQueries';
import type {Log, ClimateField} from './logRules';
import {sumOf, typedIn, hoursIn} from './memorySources';
import type {RowsOf} from '../schema/memoryRows';

const totalOf = (values: number[]): Total => ({count: values.length, sum: sumOf(values)});

export function memoryLogQueries(rowsOf: RowsOf): LogQueries {
  const totals = (log: Log, field: ClimateField): FieldTotals => ({
    typed: totalOf(typedIn(rowsOf, log).flatMap(row => row[field] ?? [])),
    hours: totalOf(hoursIn(rowsOf, log, field).map(hour => hour.mean)),
  });
  return {
    logTotals: async logs =>
      logs.map(log => ({tempC: totals(log, 'tempC'), humidityPct: totals(log, 'humidityPct')})),
  };
}
