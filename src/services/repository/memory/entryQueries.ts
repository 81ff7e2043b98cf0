import {meanOf, type RowsOf} from './rows';
import type {EntryQueries} from '../entryQueries';

export function memoryEntryQueries(rowsOf: RowsOf): EntryQueries {
  return {
    entryAverages: async batchIds =>
      [...batchIds].sort().flatMap(batchId => {
        const entries = rowsOf('agingEntries').filter(entry => entry.batchId === batchId);
        if (entries.length === 0) return [];
        return {
          batchId,
          tempC: meanOf(entries.map(entry => entry.tempC)),
          humidityPct: meanOf(entries.map(entry => entry.humidityPct)),
        };
      }),
  };
}
