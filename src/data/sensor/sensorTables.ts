import * as z from 'zod';

import {defineTable, OF_BATCH} from '../schema/defineTable';
import {LENGTHS} from '../schema/ranges';
import {id, text, instant, count, tempC, humidityPct} from '../schema/values';

/** One hygrometer file brought into one batch. */
const sensorImportSchema = z.object({
  id,
  batchId: id,
  fileName: text(LENGTHS.line),
  importedAt: instant,
  firstAt: instant,
  lastAt: instant,
  rowCount: count,
});
export type SensorImport = z.infer<typeof sensorImportSchema>;

/** What one import measured in the hour that starts at `hourAt`. */
const sensorHourSchema = z.object({
  importId: id,
  hourAt: instant,
  rowCount: count,
  tempMinC: tempC,
  tempMeanC: tempC,
  tempMaxC: tempC,
  humidityMinPct: humidityPct,
  humidityMeanPct: humidityPct,
  humidityMaxPct: humidityPct,
});
export type SensorHour = z.infer<typeof sensorHourSchema>;

export const SENSOR_TABLES = {
  sensorImports: defineTable(sensorImportSchema, {key: ['id'], links: [OF_BATCH]}),
  sensorHours: defineTable(sensorHourSchema, {
    key: ['importId', 'hourAt'],
    links: [{column: 'importId', table: 'sensorImports', onDelete: 'cascade'}],
  }),
};
