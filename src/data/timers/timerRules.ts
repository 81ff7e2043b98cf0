import type {TimerState} from './timerTables';
import type {Instant} from '../../utils/dates';
import {InputError} from '../../utils/errors';
import {inRange} from '../../utils/numbers';
import {MINUTE, SECOND} from '../../utils/zone';
import {RANGES} from '../schema/ranges';

export type Phase = 'idle' | 'running' | 'paused' | 'due' | 'cut';

/** A timer that was started. An idle one is null. */
export type Timer = TimerState & {startedAt: Instant};

export type TimerAction =
  | {type: 'start'; minutes: number}
  | {type: 'pause' | 'resume' | 'cut' | 'reset' | 'unflocculate'}
  | {type: 'extend'; minutes: number}
  | {type: 'moveStart'; secondsAgo: number}
  | {type: 'flocculate'; multiplier: number | null}
  | {type: 'correctFloc'; seconds: number; multiplier: number | null}
  | {type: 'restore'; timer: Timer};

export function asTimer(state: TimerState | null): Timer | null {
  return state && state.startedAt !== null ? (state as Timer) : null;
}

/** Every time in a timer is a whole second, so that pausing and resuming never drifts. */
const wholeSecond = (instant: Instant): Instant => Math.floor(instant / SECOND) * SECOND;

export function phaseOf(timer: Timer | null, now: Instant): Phase {
  if (!timer) return 'idle';
  if (timer.cutAt !== null) return 'cut';
  if (!timer.running) return 'paused';
  return secondsLeft(timer, now) > 0 ? 'running' : 'due';
}

/** Negative past zero. */
export function secondsLeft(timer: Timer, now: Instant): number {
  return timer.endsAt === null ? timer.remainingSec : Math.ceil((timer.endsAt - now) / SECOND) + 0;
}

/** Clock time since the rennet, up to the cut. Pauses count, since milk does not pause. */
export function secondsElapsed(timer: Timer, now: Instant): number {
  return Math.max(0, Math.floor(((timer.cutAt ?? now) - timer.startedAt) / SECOND));
}

export function actualMinutes(timer: Timer, now: Instant): number {
  return Math.round(secondsElapsed(timer, now) / 60);
}

/** Seconds from rennet to cut by the flocculation method, where both factors are known. */
export function flocculationCut({flocSeconds, flocMultiplier}: TimerState): number | null {
  return flocSeconds && flocMultiplier ? Math.round(flocSeconds * flocMultiplier) : null;
}

const endOf = (timer: Timer, now: Instant): Instant => now + secondsLeft(timer, now) * SECOND;

function withEnd(timer: Timer, endsAt: Instant, now: Instant): Timer {
  const remainingSec = Math.max(0, (endsAt - now) / SECOND);
  return {...timer, remainingSec, endsAt: timer.running ? endsAt : null};
}

function withFloc(
  timer: Timer,
  flocSeconds: number,
  flocMultiplier: number | null,
  now: Instant,
): Timer {
  if (!inRange(flocSeconds, RANGES.flocSeconds)) {
    throw new InputError(
      'Flocculation must come after the rennet, and within ten hours of it.',
      'seconds',
    );
  }
  const preFlocEndsAt = timer.preFlocEndsAt ?? endOf(timer, now);
  const next = {...timer, flocSeconds, flocMultiplier, preFlocEndsAt};
  const cut = flocculationCut(next);
  return withEnd(next, cut === null ? preFlocEndsAt : next.startedAt + cut * SECOND, now);
}

function withStart(timer: Timer, startedAt: Instant, now: Instant): Timer {
  const shift = startedAt - timer.startedAt;
  const {flocSeconds, flocMultiplier, preFlocEndsAt} = timer;
  if (flocSeconds === null || preFlocEndsAt === null) {
    return withEnd({...timer, startedAt}, endOf(timer, now) + shift, now);
  }
  // The moment of flocculation stays where it was, so an earlier start lengthens its time.
  const moved = {...timer, startedAt, preFlocEndsAt: preFlocEndsAt + shift};
  return withFloc(moved, flocSeconds - shift / SECOND, flocMultiplier, now);
}

const NOT_FLOCCULATED = {flocSeconds: null, flocMultiplier: null, preFlocEndsAt: null};

function started(batchId: string, minutes: number, now: Instant): Timer {
  return {
    batchId,
    running: true,
    startedAt: now,
    endsAt: now + minutes * MINUTE,
    remainingSec: minutes * 60,
    plannedMinutes: minutes,
    cutAt: null,
    ...NOT_FLOCCULATED,
  };
}

/** The whole state machine. An action that makes no sense in this phase returns `timer` itself. */
export function nextTimer(
  batchId: string,
  timer: Timer | null,
  action: TimerAction,
  clock: Instant,
): Timer | null {
  const now = wholeSecond(clock);
  const phase = phaseOf(timer, now);
  if (action.type === 'reset') return null;
  if (!timer || phase === 'cut') {
    if (action.type === 'restore') return action.timer;
    return action.type === 'start' && !timer ? started(batchId, action.minutes, now) : timer;
  }
  const end = endOf(timer, now);
  switch (action.type) {
    case 'pause':
      return phase === 'running' ? withEnd({...timer, running: false}, end, now) : timer;
    case 'resume':
      return phase === 'paused' ? withEnd({...timer, running: true}, end, now) : timer;
    case 'cut':
      return withEnd({...timer, running: false, cutAt: now}, end, now);
    case 'extend':
      return withEnd(timer, Math.max(end, now) + action.minutes * MINUTE, now);
    case 'moveStart':
      return withStart(timer, now - action.secondsAgo * SECOND, now);
    case 'flocculate':
      if (!timer.running || timer.flocSeconds !== null) return timer;
      return withFloc(timer, Math.max(1, secondsElapsed(timer, now)), action.multiplier, now);
    case 'correctFloc':
      if (timer.flocSeconds === null) return timer;
      if (action.seconds > Math.max(1, secondsElapsed(timer, now))) {
        throw new InputError('That is longer than the timer has run.', 'seconds');
      }
      return withFloc(timer, action.seconds, action.multiplier, now);
    case 'unflocculate':
      if (timer.preFlocEndsAt === null) return timer;
      return withEnd({...timer, ...NOT_FLOCCULATED}, timer.preFlocEndsAt, now);
    default:
      return timer;
  }
}
