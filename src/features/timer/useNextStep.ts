import {useBatch} from '../../app/heldSelectors';
import type {Day} from '../../data/makeDay/day';
import {mayRun, nextStep} from '../../data/makeLogs/stepRules';
import type {Step} from '../../data/makeLogs/stepTables';

/** The step to offer: `chosen`, or else the next in order. None that the batch is past. */
export function useNextStep({log, steps, timer}: Day, chosen?: Step): Step | null {
  const status = useBatch(log.batchId)?.status;
  const step = chosen ?? nextStep(steps, timer?.stepId);
  return step && status && mayRun(step, status) ? step : null;
}
