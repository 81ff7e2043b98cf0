import {asTimer, nextTimer, type Timer, type TimerAction} from './timerRules';
import {SNOOZE_MINUTES, type TimerSubject} from '../../services/reminders/types';
import type {Instant} from '../../utils/dates';
import {existingBatch} from '../batches/batchReads';
import type {Database} from '../database/types';
import {readMakeLog} from '../makeLogs/makeLogReads';
import type {MakeLog} from '../makeLogs/makeLogTables';
import {changeMakeLog} from '../makeLogs/makeLogWrites';
import type {Services} from '../services';

/** What the make log learns from a change of the timer. */
function logChanges(before: Timer | null, after: Timer, action: TimerAction): Partial<MakeLog> {
  if (action.type === 'start') return {coagMinutes: action.minutes};
  const {flocSeconds, flocMultiplier} = after;
  if (!before || (flocSeconds === before.flocSeconds && flocMultiplier === before.flocMultiplier)) {
    return {};
  }
  // Undoing the tap keeps the multiplier, for the next one.
  return flocSeconds === null ? {flocSeconds} : {flocSeconds, flocMultiplier};
}

async function apply(
  db: Database,
  batchId: string,
  action: TimerAction,
  now: Instant,
): Promise<Timer | null> {
  await existingBatch(db, batchId);
  const before = asTimer(await db.timerStates.one({batchId}));
  const after = nextTimer(batchId, before, action, now);
  if (after === before) return before;
  if (!after) {
    await db.timerStates.remove({batchId});
    return before;
  }
  await db.timerStates.put(after);
  const changes = logChanges(before, after, action);
  if (Object.keys(changes).length > 0) await changeMakeLog(db, batchId, changes);
  return before;
}

/** Resolves to the timer as it was before, which "restore" can bring back. */
export function actOnTimer(
  services: Services,
  batchId: string,
  action: TimerAction,
): Promise<Timer | null> {
  // Read at the tap, so that waiting for the database costs no time.
  const now = services.now();
  return services.repository.transact(db => apply(db, batchId, action, now));
}

/** The alert's own button. It does nothing if the timer has changed since that alert was set. */
export function snoozeTimer(services: Services, {batchId, endsAt}: TimerSubject): Promise<boolean> {
  const now = services.now();
  return services.repository.transact(async db => {
    if (!(await db.timerStates.count({batchId, endsAt}))) return false;
    await apply(db, batchId, {type: 'extend', minutes: SNOOZE_MINUTES}, now);
    return true;
  });
}

/** Ends a cut timer, and stores its minutes as the coagulation time or as a line of the memo. */
export function storeActualMinutes(
  services: Services,
  batchId: string,
  minutes: number,
  where: 'coagMinutes' | 'memo',
): Promise<void> {
  return services.repository.transact(async db => {
    if (!(await db.timerStates.count({batchId}))) return;
    const lines = [(await readMakeLog(db, batchId)).memo, `Cut after ${minutes} min.`];
    const changes =
      where === 'memo' ? {memo: lines.filter(Boolean).join('\n')} : {coagMinutes: minutes};
    await changeMakeLog(db, batchId, changes);
    await db.timerStates.remove({batchId});
  });
}

/** For a batch that leaves the vat. */
export async function stopTimer(db: Database, batchId: string): Promise<void> {
  await db.timerStates.remove({batchId});
}
