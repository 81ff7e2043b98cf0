import type {Database, Repository} from '../database/types';
import {weightToCompare} from '../entries/weightRules';
import {readLatest, readLog, type Latest} from '../log/logReads';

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

async function readCave(db: Database, caveId: string): Promise<Latest | undefined> {
  const log = await readLog(db, {caveId});
  return log ? readLatest(db, log) : undefined;
}

async function readWheel(db: Database, batchId: string): Promise<WheelFacts | undefined> {
  const log = await readLog(db, {batchId});
  if (!log) return undefined;
  const [photo] = await db.entryPage({batchId, after: null, limit: 1, onlyPhotos: true});
  return {
    latest: await readLatest(db, log),
    photoPath: photo?.photoPath ?? null,
    lastG: weightToCompare(await db.weighings(batchId)),
  };
}

/** One turn at the database for each cave and wheel, so that no write waits for them all. */
export async function readRoundFacts({read}: Pick<Repository, 'read'>): Promise<RoundFacts> {
  const facts: RoundFacts = {caves: {}, wheels: {}};
  for (const {id} of await read(db => db.caves.find({retired: false}))) {
    facts.caves[id] = await read(db => readCave(db, id));
  }
  for (const status of ['making', 'aging'] as const) {
    for (const {id} of await read(db => db.batches.find({status}))) {
      facts.wheels[id] = await read(db => readWheel(db, id));
    }
  }
  return facts;
}
