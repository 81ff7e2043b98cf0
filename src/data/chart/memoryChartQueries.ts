import type {
  Bounds,
  ChartField,
  ChartQueries,
  EntryColumn,
  Grid,
  SensorColumn,
} from './chartQueries';
import type {Period} from '../../utils/dates';
import type {AgingEntry} from '../entries/entryTables';
import type {ClimateField} from '../log/logRules';
import {hoursIn} from '../log/memorySources';
import type {RowsOf} from '../schema/memoryRows';

const total = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

function inPeriod<T extends {takenAt: number}>(rows: T[], {from, to}: Period): T[] {
  return rows.filter(({takenAt}) => takenAt >= from && takenAt <= to);
}

function inColumns<T extends {takenAt: number}>(rows: T[], grid: Grid): T[][] {
  const columns: T[][] = [];
  for (const row of inPeriod(rows, grid).sort((a, b) => a.takenAt - b.takenAt)) {
    (columns[Math.floor((row.takenAt - grid.from) / grid.step)] ??= []).push(row);
  }
  return columns.filter(Boolean);
}

function entryColumnsOf(columns: AgingEntry[][], field: ChartField): EntryColumn[] {
  if (columns.flat().every(entry => entry[field] === null)) return [];
  return columns.map(entries => {
    const values = entries.flatMap(entry => entry[field] ?? []);
    return {
      at: entries[0]!.takenAt,
      entries: entries.length,
      count: values.length,
      sum: total(values),
      min: values.length ? Math.min(...values) : null,
      max: values.length ? Math.max(...values) : null,
      first: entries[0]![field],
      last: entries.at(-1)![field],
    };
  });
}

export function memoryChartQueries(rowsOf: RowsOf): ChartQueries {
  const entriesOf = (batchId: string): AgingEntry[] =>
    rowsOf('agingEntries')
      .filter(entry => entry.batchId === batchId)
      .sort((a, b) => a.takenAt - b.takenAt);

  function sensorColumnsOf(
    batchId: string,
    grid: Grid,
    field: ClimateField,
    {min, max}: Bounds,
  ): SensorColumn[] {
    const placed = hoursIn(rowsOf, {batchId, caves: [], targets: []}, field).map(hour => ({
      ...hour,
      takenAt: hour.at,
    }));
    return inColumns(placed, grid).map(hours => {
      const means = hours.map(hour => hour.mean);
      return {
        at: hours[0]!.takenAt,
        lastAt: hours.at(-1)!.takenAt,
        count: hours.length,
        sum: total(means),
        min: Math.min(...hours.map(hour => hour.low)),
        max: Math.max(...hours.map(hour => hour.high)),
        hoursInTarget: means.filter(v => v >= (min ?? v) && v <= (max ?? v)).length,
      };
    });
  }

  return {
    async entryColumns(batchId, grid) {
      const columns = inColumns(entriesOf(batchId), grid);
      return {
        tempC: entryColumnsOf(columns, 'tempC'),
        humidityPct: entryColumnsOf(columns, 'humidityPct'),
        weightG: entryColumnsOf(columns, 'weightG'),
      };
    },

    async photoColumns(batchId, grid) {
      const withPhoto = entriesOf(batchId).filter(entry => entry.photoPath);
      return inColumns(withPhoto, grid).map(entries => entries[0]!.takenAt);
    },

    sensorColumns: async (batchId, grid, targets) => ({
      tempC: sensorColumnsOf(batchId, grid, 'tempC', targets.tempC),
      humidityPct: sensorColumnsOf(batchId, grid, 'humidityPct', targets.humidityPct),
    }),

    async entriesOutside(batchId, {from, to}) {
      const times = entriesOf(batchId).map(entry => entry.takenAt);
      const before = times.filter(at => at < from);
      const after = times.filter(at => at > to);
      const imports = rowsOf('sensorImports').filter(
        row => row.batchId === batchId && row.firstAt < from,
      );
      const [earliest = null] = [...before, ...imports.map(row => row.firstAt)].sort(
        (a, b) => a - b,
      );
      return {before: before.length, after: after.length, importsBefore: imports.length, earliest};
    },

    hasAgingData: async batchId =>
      [...rowsOf('agingEntries'), ...rowsOf('sensorImports')].some(row => row.batchId === batchId),

    async pickEntry(batchId, period, wish) {
      const distance = (entry: AgingEntry): number => {
        if (wish === 'photo') return entry.photoPath ? 0 : 1;
        return Math.abs((entry[wish.field] ?? Number.MAX_VALUE) - wish.value);
      };
      const latestFirst = inPeriod(entriesOf(batchId), period).reverse();
      return latestFirst.sort((a, b) => distance(a) - distance(b))[0] ?? null;
    },
  };
}
