import type {LocalDate} from '../../utils/dates';
import {existingBatch} from '../batches/batchReads';
import {changeBatch} from '../batches/batchWrites';
import type {Services} from '../services';
import {stopTimer} from '../timers/timerWrites';

/** Also stops the batch's timer. */
export function beginAging(
  services: Services,
  id: string,
  agingStartDate: LocalDate,
): Promise<void> {
  return services.repository.transact(async db => {
    if ((await existingBatch(db, id)).status !== 'making') return;
    await changeBatch(db, id, {status: 'aging', agingStartDate}, services.now());
    await stopTimer(db, id);
  });
}
