import * as z from 'zod';

import {LENGTHS, MAX_CARD_DETAILS, RANGES} from '../data/schema/ranges';
import {count, date, id, instant, maybe, name, photoPath, text, within} from '../data/schema/values';

const line = maybe(text(LENGTHS.line));
const notes = maybe(text(LENGTHS.notes));
const tempC = maybe(within(RANGES.tempC));
const humidityPct = maybe(within(RANGES.humidityPct));
const rating = within(RANGES.rating);

export const batchSchema = z.object({
  id,
  name,
  cheeseType: text(LENGTHS.name),
  recipeId: maybe(id),
  makeDate: date,
  milkLitres: maybe(within(RANGES.milkLitres)),
  status: z.enum(['making', 'aging', 'complete']),
  agingStartDate: maybe(date),
  completedDate: maybe(date),
  targetTempMinC: tempC,
  targetTempMaxC: tempC,
  targetHumidityMinPct: humidityPct,
  targetHumidityMaxPct: humidityPct,
  createdAt: instant,
  updatedAt: instant,
});
export type Batch = z.infer<typeof batchSchema>;

export const RENNET_UNITS = ['ml', 'drops', 'g'] as const;

/** The part of a make log that a recipe can hold as defaults. */
export const makeFieldsSchema = z.object({
  culture: line,
  rennetAmount: maybe(within(RANGES.rennetAmount)),
  rennetUnit: z.enum(RENNET_UNITS).default('ml'),
  coagTempC: tempC,
  coagMinutes: maybe(within(RANGES.coagMinutes)),
  flocMultiplier: maybe(within(RANGES.flocMultiplier)),
  cuttingNotes: notes,
  pressWeightKg: maybe(within(RANGES.pressWeightKg)),
  pressHours: maybe(within(RANGES.pressHours)),
  memo: notes,
});
export type MakeFields = z.infer<typeof makeFieldsSchema>;

export const makeLogSchema = z.object({
  batchId: id,
  ...makeFieldsSchema.shape,
  flocSeconds: maybe(within(RANGES.flocSeconds)),
});
export type MakeLog = z.infer<typeof makeLogSchema>;

export const agingEntrySchema = z.object({
  id,
  batchId: id,
  takenAt: instant,
  tempC,
  humidityPct,
  weightG: maybe(within(RANGES.weightG)),
  photoPath: maybe(photoPath),
  memo: notes,
});
export type AgingEntry = z.infer<typeof agingEntrySchema>;

export const careTaskSchema = z.object({
  id,
  batchId: id,
  type: z.enum(['flip', 'wash', 'wax', 'custom']),
  label: maybe(text(LENGTHS.name)),
  intervalDays: within(RANGES.intervalDays),
  nextDue: date,
  paused: z.boolean(),
  notificationId: line,
});
export type CareTask = z.infer<typeof careTaskSchema>;

export const taskCompletionSchema = z.object({id, taskId: id, doneAt: instant});
export type TaskCompletion = z.infer<typeof taskCompletionSchema>;

export const tastingSchema = z.object({
  batchId: id,
  salt: rating,
  acidity: rating,
  flavor: rating,
  texture: rating,
  overall: within(RANGES.overall),
  notes,
  tastedAt: instant,
});
export type Tasting = z.infer<typeof tastingSchema>;

export const tastingPhotoSchema = z.object({
  id,
  batchId: id,
  path: photoPath,
  kind: z.enum(['appearance', 'crossSection']),
  position: count.default(0),
});
export type TastingPhoto = z.infer<typeof tastingPhotoSchema>;

export const recipeSchema = z.object({
  id,
  name,
  cheeseType: text(LENGTHS.name),
  defaults: makeFieldsSchema,
  notes,
});
export type Recipe = z.infer<typeof recipeSchema>;

export const cardPrefsSchema = z.object({
  kind: z.enum(['new', 'aging', 'complete']),
  size: z.enum(['square', 'portrait', 'story', 'landscape']),
  details: z.array(text(LENGTHS.name)).max(MAX_CARD_DETAILS),
});
export type CardPrefs = z.infer<typeof cardPrefsSchema>;

export const timerStateSchema = z.object({
  batchId: id,
  endsAt: maybe(instant),
  /** Counts only while paused; a running timer's time left comes from `endsAt`. */
  remainingSec: count,
  running: z.boolean(),
  /** When the rennet went in. Null while idle. */
  startedAt: maybe(instant),
  plannedMinutes: maybe(within(RANGES.coagMinutes)),
  cutAt: maybe(instant),
  flocSeconds: maybe(within(RANGES.flocSeconds)),
  flocMultiplier: maybe(within(RANGES.flocMultiplier)),
  /** The end that undoing "Flocculated" returns to. */
  preFlocEndsAt: maybe(instant),
});
export type TimerState = z.infer<typeof timerStateSchema>;

/** One hygrometer file brought into one batch. */
export const sensorImportSchema = z.object({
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
export const sensorHourSchema = z.object({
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
