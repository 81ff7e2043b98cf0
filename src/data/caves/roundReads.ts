import {staysByWheel} from './caveRules';
import type {Stay} from './caveTables';
import type {Batch} from '../batches/batchTables';
import type {Database, Repository} from '../database/types';
import {weightToCompare} from '../entries/weightRules';
import {readLatest, type Latest} from '../log/logReads';
import {caveLog, wheelLog} from '../log/logRules';

/** What the round shows of a wheel's log. */
export interface WheelFacts {
  latest: Latest;
  photoPath: string | null;
  /** What a new weight should be near. */
  lastG: number | null;
}

/** By id. */
export interface RoundFacts {
  caves: Record<string, Latest | undefined>;
  wheels: Record<string, WheelFacts | undefined>;
}

async function readWheel(db: Database, batch: Batch, stays: Stay[]): Promise<WheelFacts> {
  const [photo] = await db.entryPage({batchId: batch.id, after: null, limit: 1, onlyPhotos: true});
  return {
    latest: await readLatest(db, wheelLog(batch, stays)),
    photoPath: photo?.photoPath ?? null,
    lastG: weightToCompare(await db.weighings(batch.id)),
  };
}

/** One turn at the database for each cave and wheel, so that no write waits for them all. */
export async function readRoundFacts({read}: Pick<Repository, 'read'>): Promise<RoundFacts> {
  const facts: RoundFacts = {caves: {}, wheels: {}};
  for (const cave of await read(db => db.caves.find({retired: false}))) {
    facts.caves[cave.id] = await read(db => readLatest(db, caveLog(cave)));
  }
  const staysOf = staysByWheel(await read(db => db.stays.find()));
  for (const status of ['making', 'aging'] as const) {
    for (const batch of await read(db => db.batches.find({status}))) {
      facts.wheels[batch.id] = await read(db => readWheel(db, batch, staysOf(batch.id)));
    }
  }
  return facts;
}
