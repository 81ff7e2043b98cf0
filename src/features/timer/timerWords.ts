import {
  flocculationCut,
  phaseOf,
  secondsElapsed,
  secondsLeft,
  type Phase,
  type Timer,
} from '../../data/timers/timerRules';
import type {Instant} from '../../utils/dates';
import {formatDuration} from '../../utils/duration';
import {countOf, formatNumber} from '../../utils/numbers';

export const PHASE_LABELS: Record<Phase, string> = {
  idle: 'Ready',
  running: 'Running',
  paused: 'Paused',
  due: 'Time to cut',
  cut: 'Cut',
};

/** The time left, or past zero the time over, or once cut the time that it took. */
export function digitsOf(timer: Timer, now: Instant): string {
  const phase = phaseOf(timer, now);
  if (phase === 'cut') return formatDuration(secondsElapsed(timer, now));
  const left = secondsLeft(timer, now);
  return phase === 'due' ? `+${formatDuration(Math.abs(left))}` : formatDuration(left);
}

export function endedAgo(timer: Timer, now: Instant): string {
  const minutes = Math.floor(-secondsLeft(timer, now) / 60);
  return minutes < 1 ? 'Ended just now' : `Ended ${countOf(minutes, 'minute')} ago`;
}

export const timesText = (multiplier: number): string => `× ${formatNumber(multiplier, 2)}`;

/** "14:00 × 3 = cut at 42:00". */
export function flocculationSum(timer: Timer): string {
  const time = formatDuration(timer.flocSeconds ?? 0);
  const cut = flocculationCut(timer);
  if (cut === null || timer.flocMultiplier === null) return `Flocculated at ${time}`;
  return `${time} ${timesText(timer.flocMultiplier)} = cut at ${formatDuration(cut)}`;
}
