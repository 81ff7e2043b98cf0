import type {Day} from './day';
import type {Database} from '../database/types';
import {readMakeLog} from '../makeLogs/makeLogReads';
import {asSteps, isCoagulation, withCoagulation} from '../makeLogs/stepRules';
import type {Step, VatNote} from '../makeLogs/stepTables';
import {asTimer} from '../timers/timerRules';

async function readSteps(db: Database, batchId: string): Promise<Step[]> {
  const rows = (await db.makeSteps.find({batchId})).sort((a, b) => a.position - b.position);
  return rows.some(isCoagulation) ? rows : [...asSteps(batchId, withCoagulation([])), ...rows];
}

export async function readDay(db: Database, batchId: string): Promise<Day> {
  return {
    log: await readMakeLog(db, batchId),
    steps: await readSteps(db, batchId),
    timer: asTimer(await db.timerStates.one({batchId})),
  };
}

/** Oldest first. */
export async function readVatNotes(db: Database, batchId: string): Promise<VatNote[]> {
  return (await db.vatNotes.find({batchId})).sort((a, b) => a.takenAt - b.takenAt);
}
