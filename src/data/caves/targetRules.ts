import type {Stay} from './caveTables';
import {InputError} from '../../utils/errors';
import {formatNumber} from '../../utils/numbers';
import {degreeSign, fromCelsius, type TemperatureUnit} from '../../utils/units';
import {familyOf} from '../batches/cheeseFamilies';

const TEMPERATURE = ['targetTempMinC', 'targetTempMaxC'] as const;
const HUMIDITY = ['targetHumidityMinPct', 'targetHumidityMaxPct'] as const;

export const TARGET_FIELDS = [...TEMPERATURE, ...HUMIDITY];

export type Targets = Pick<Stay, (typeof TARGET_FIELDS)[number]>;

export const NO_TARGETS: Targets = {
  targetTempMinC: null,
  targetTempMaxC: null,
  targetHumidityMinPct: null,
  targetHumidityMaxPct: null,
};

/** The targets alone, of a stay or a cave. */
export function targetsOf(holder: Targets): Targets {
  return Object.fromEntries(TARGET_FIELDS.map(field => [field, holder[field]])) as Targets;
}

export const sameTargets = (a: Targets, b: Targets): boolean =>
  TARGET_FIELDS.every(field => a[field] === b[field]);

export const hasTargets = (targets: Targets): boolean => !sameTargets(targets, NO_TARGETS);

export function suggestedTargets(cheeseType: string): Targets | null {
  const family = familyOf(cheeseType);
  if (!family) return null;
  return {
    targetTempMinC: family.tempC[0],
    targetTempMaxC: family.tempC[1],
    targetHumidityMinPct: family.humidityPct?.[0] ?? null,
    targetHumidityMaxPct: family.humidityPct?.[1] ?? null,
  };
}

/** A target has both ends, in order, or neither. */
export function checkTargets(targets: Targets): void {
  for (const [lowField, highField] of [TEMPERATURE, HUMIDITY]) {
    const [low, high] = [targets[lowField], targets[highField]];
    if ((low === null) !== (high === null)) {
      throw new InputError('Enter both ends, or clear both.', low === null ? lowField : highField);
    }
    if (low !== null && high !== null && low > high) {
      throw new InputError('The highest cannot be below the lowest.', highField);
    }
  }
}

type Span = [low: number, high: number];

function spanOf(low: number | null, high: number | null): Span | null {
  return low === null || high === null ? null : [low, high];
}

function temperatureSpan(targets: Targets, unit: TemperatureUnit): Span | null {
  const span = spanOf(targets.targetTempMinC, targets.targetTempMaxC);
  return span && [fromCelsius(span[0], unit), fromCelsius(span[1], unit)];
}

const humiditySpan = (targets: Targets): Span | null =>
  spanOf(targets.targetHumidityMinPct, targets.targetHumidityMaxPct);

/** "10–13 °C, 80–90 %", or empty with no targets. */
export function describeTargets(targets: Targets, unit: TemperatureUnit): string {
  const words = (span: Span | null, sign: string): string | null =>
    span && `${span.map(end => formatNumber(end)).join(span[0] < 0 ? ' to ' : '–')} ${sign}`;
  return [
    words(temperatureSpan(targets, unit), degreeSign(unit)),
    words(humiditySpan(targets), '%'),
  ]
    .filter(Boolean)
    .join(', ');
}

export interface Standing {
  onTarget: boolean;
  words: string;
}

/** Judged to the tenth that is shown, so that 50 °F is never "0 °F too cold" for 10 °C. */
function standing(
  value: number,
  [low, high]: Span,
  miss: (by: number, above: boolean) => string,
): Standing {
  const by = Math.round(Math.max(low - value, value - high) * 10) / 10;
  return by > 0
    ? {onTarget: false, words: miss(by, value > high)}
    : {onTarget: true, words: 'On target'};
}

export function temperatureStanding(
  tempC: number,
  targets: Targets,
  unit: TemperatureUnit,
): Standing | null {
  const span = temperatureSpan(targets, unit);
  const miss = (by: number, above: boolean): string =>
    `${formatNumber(by)} ${degreeSign(unit)} too ${above ? 'warm' : 'cold'}`;
  return span && standing(fromCelsius(tempC, unit), span, miss);
}

export function humidityStanding(humidityPct: number, targets: Targets): Standing | null {
  const span = humiditySpan(targets);
  const miss = (by: number, above: boolean): string =>
    `${formatNumber(by)} ${by === 1 ? 'point' : 'points'} too ${above ? 'humid' : 'dry'}`;
  return span && standing(humidityPct, span, miss);
}
