import * as z from 'zod';

import {defineTable, OF_BATCH} from '../schema/defineTable';
import {RANGES} from '../schema/ranges';
import {id, maybe, instant, count, ranged} from '../schema/values';

const timerStateSchema = z.object({
  batchId: id,
  endsAt: maybe(instant),
  /** Counts only while paused; a running timer's time left comes from `endsAt`. */
  remainingSec: count,
  running: z.boolean(),
  /** When the rennet went in. Null while idle. */
  startedAt: maybe(instant),
  plannedMinutes: maybe(ranged(RANGES.coagMinutes)),
  cutAt: maybe(instant),
  flocSeconds: maybe(ranged(RANGES.flocSeconds)),
  flocMultiplier: maybe(ranged(RANGES.flocMultiplier)),
  /** The end that undoing "Flocculated" returns to. */
  preFlocEndsAt: maybe(instant),
});
export type TimerState = z.infer<typeof timerStateSchema>;

export const TIMER_TABLES = {
  timerStates: defineTable(timerStateSchema, {key: ['batchId'], links: [OF_BATCH]}),
};
