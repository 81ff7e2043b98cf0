import type {Instant} from '../../utils/dates';

/** Questions that the aging chart asks. */
export interface ChartQueries {
  /** How many entries lie from `from` to `to`, both included. */
  entriesBetween(batchId: string, from: Instant, to: Instant): Promise<number>;
}
