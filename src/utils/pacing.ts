import {pause} from './pause';

/** A pause costs a frame on a phone, so work goes on for this long between two. */
const STRETCH_MS = 50;

/** How long work is stopped and followed. */
export interface Watch {
  signal?: AbortSignal;
  /** `share` runs from 0 to 1. */
  onProgress?(share: number): void;
}

/** Await it between pieces of work, with the share that is done. */
export type Pace = (share: number) => Promise<void>;

export class Cancelled extends Error {
  constructor() {
    super('Cancelled.');
  }
}

/** Now and then it reports and lets the screen draw. It throws `Cancelled` once the signal aborts. */
export function createPace({signal, onProgress}: Watch = {}): Pace {
  let resumedAt = performance.now();
  return async share => {
    if (performance.now() - resumedAt >= STRETCH_MS) {
      onProgress?.(Math.min(share, 1));
      await pause();
      resumedAt = performance.now();
    }
    // React Native's signal has neither `throwIfAborted` nor `reason`.
    if (signal?.aborted) throw new Cancelled();
  };
}

/** The pace of one stage, which fills the whole's progress from `from` to `to`. */
export function stageOf(pace: Pace, from: number, to: number): Pace {
  return share => pace(from + share * (to - from));
}
