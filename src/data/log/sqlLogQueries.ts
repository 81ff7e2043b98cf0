import type {FieldTotals, LogQueries} from './logQueries';
import {CLIMATE_FIELDS, sourcesOf, type ClimateField} from './logRules';
import {WITH_SOURCE, SOURCE_TYPED, sourceHours, sourcesParam} from './sqlSources';
import type {SqlConnection} from '../../services/sqlite/connection';

const TOTALS = `${WITH_SOURCE} SELECT ${CLIMATE_FIELDS.map(
  field => `json_object(
    'typed', json((SELECT json_object('count', count(${field}), 'sum', total(${field})) FROM ${SOURCE_TYPED})),
    'hours', json((SELECT json_object('count', count(*), 'sum', total(mean)) FROM ${sourceHours(field)}))
  ) AS ${field}`,
).join()} FROM source ORDER BY place`;

function added(rows: Record<ClimateField, string>[], field: ClimateField): FieldTotals {
  const totals = {typed: {count: 0, sum: 0}, hours: {count: 0, sum: 0}};
  for (const row of rows) {
    const part = JSON.parse(row[field]) as FieldTotals;
    for (const kind of ['typed', 'hours'] as const) {
      totals[kind].count += part[kind].count;
      totals[kind].sum += part[kind].sum;
    }
  }
  return totals;
}

export function sqlLogQueries(sql: SqlConnection): LogQueries {
  return {
    async logTotals(logs) {
      const sources = logs.map(log => sourcesOf(log));
      const rows = await sql.getAllAsync<Record<ClimateField, string>>(TOTALS, [
        sourcesParam(sources.flat()),
      ]);
      return sources.map(({length}) => {
        const own = rows.splice(0, length);
        return {tempC: added(own, 'tempC'), humidityPct: added(own, 'humidityPct')};
      });
    },
  };
}
