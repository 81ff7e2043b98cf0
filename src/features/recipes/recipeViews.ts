import {liveQuery, queries} from '../../app/queries';
import type {Batch} from '../../data/batches/batchTables';
import type {Database} from '../../data/database/types';
import {readAverages} from '../../data/log/logReads';
import {LOG_TABLES} from '../../data/log/logRules';
import type {Tasting} from '../../data/tastings/tastingTables';

export interface ComparedBatch {
  batch: Batch;
  tasting: Tasting | undefined;
  averageTempC: number | null;
}

/** Three queries, however many batches there are. */
async function readComparison(db: Database, batches: Batch[]): Promise<ComparedBatch[]> {
  const tastings = new Map((await db.tastings.find()).map(tasting => [tasting.batchId, tasting]));
  const averages = await readAverages(db, batches);
  return batches.map((batch, index) => ({
    batch,
    tasting: tastings.get(batch.id),
    averageTempC: averages[index]!.tempC,
  }));
}

export const {useComparisonQuery} = queries.injectEndpoints({
  endpoints: build => ({
    comparison: build.query(liveQuery(['tastings', ...LOG_TABLES], readComparison)),
  }),
});
