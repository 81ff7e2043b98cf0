import type {EntryColumn, SensorColumn} from '../../data/chart/chartQueries';
import type {Instant} from '../../utils/dates';
import {HOUR} from '../../utils/zone';

export type Point = [at: Instant, value: number];

/**
 * The unbroken stretches of a line through the entries. Each column gives its lowest and highest
 * value, so no spike is lost, and an entry without a value ends the stretch.
 */
export function entryRuns(columns: EntryColumn[], step: number): Point[][] {
  // A line to a distant column must meet the true first or last value. To the next one it cannot be seen.
  const distant = (index: number, at: Instant): boolean => {
    const other = columns[index];
    return other !== undefined && Math.abs(other.at - at) > 2 * step;
  };
  const runs: Point[][] = [];
  let run: Point[] | null = null;
  for (let index = 0; index < columns.length; index++) {
    const {at, entries, count, min, max, first, last} = columns[index]!;
    if (first === null) run = null;
    if (min === null || max === null) continue;
    if (!run) runs.push((run = []));
    if (min === max) {
      run.push([at, min]);
    } else {
      const rising = (first ?? min) <= (last ?? max);
      const near = rising ? min : max;
      const far = rising ? max : min;
      if (first !== null && first !== near && distant(index - 1, at)) run.push([at, first]);
      run.push([at, near], [at, far]);
      if (last !== null && last !== far && distant(index + 1, at)) run.push([at, last]);
    }
    if (last === null) run = null;
    else if (first !== null && count < entries) runs.push((run = [[at, last]]));
  }
  return runs;
}

/** The unbroken stretches of sensor data. A missing hour between two columns ends one. */
export function sensorRuns(columns: SensorColumn[]): SensorColumn[][] {
  const runs: SensorColumn[][] = [];
  columns.forEach((column, index) => {
    if (columns[index - 1]?.lastAt === column.at - HOUR) runs.at(-1)!.push(column);
    else runs.push([column]);
  });
  return runs;
}

export const middleOf = ({at, lastAt}: SensorColumn): Instant => (at + lastAt) / 2;
