import {liveQuery, queries} from '../../app/queries';
import type {Batch} from '../../data/batches/batchTables';
import type {Database} from '../../data/database/types';
import type {Tasting} from '../../data/tastings/tastingTables';

export interface ComparedBatch {
  batch: Batch;
  tasting: Tasting | undefined;
  averageTempC: number | null;
}

/** Two queries, however many batches there are. */
async function readComparison(db: Database, batches: Batch[]): Promise<ComparedBatch[]> {
  const tastings = new Map((await db.tastings.find()).map(tasting => [tasting.batchId, tasting]));
  const averages = await db.entryAverages(batches.map(batch => batch.id));
  const temperatures = new Map(averages.map(({batchId, tempC}) => [batchId, tempC]));
  return batches.map(batch => ({
    batch,
    tasting: tastings.get(batch.id),
    averageTempC: temperatures.get(batch.id) ?? null,
  }));
}

export const {useComparisonQuery} = queries.injectEndpoints({
  endpoints: build => ({
    comparison: build.query(liveQuery(['tastings', 'agingEntries'], readComparison)),
  }),
});
