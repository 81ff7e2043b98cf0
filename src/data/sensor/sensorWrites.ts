import type {Span} from './reader/quarters';
import {hoursOf, portionFor} from './sensorRules';
import {InputError} from '../../utils/errors';
import type {Pace} from '../../utils/pacing';
import {existingBatch} from '../batches/batchReads';
import {LENGTHS} from '../schema/ranges';
import type {Services} from '../services';

const HOURS_PER_STEP = 1000;

/**
 * Gives each batch the rows within its own dates as an import of its own: all or nothing, also when
 * it is cancelled. Returns how many batches got any.
 */
export async function importReadings(
  services: Services,
  batchIds: readonly string[],
  name: string,
  quarters: Span[],
  pace: Pace,
): Promise<number> {
  const fileName = [...name].slice(0, LENGTHS.line).join('');
  const importedAt = services.now();
  return services.repository.transact(async db => {
    let served = 0;
    for (const [done, batchId] of batchIds.entries()) {
      const portion = portionFor(await existingBatch(db, batchId), quarters);
      const {firstAt, lastAt, rowCount} = portion.total;
      if (rowCount === 0) continue;
      const id = services.newId();
      await db.sensorImports.put({
        id,
        batchId,
        caveId: null,
        fileName,
        importedAt,
        firstAt,
        lastAt,
        rowCount,
      });
      const hours = hoursOf(batchId, id, portion.quarters);
      for (let start = 0; start < hours.length; start += HOURS_PER_STEP) {
        await pace((done + start / hours.length) / batchIds.length);
        await db.sensorHours.putAll(hours.slice(start, start + HOURS_PER_STEP));
      }
      served++;
    }
    if (served === 0) throw new InputError('No row falls within the batch’s dates.');
    return served;
  });
}

export function removeImport(services: Services, id: string): Promise<void> {
  return services.repository.transact(db => db.sensorImports.remove({id}));
}
