import {useMemo} from 'react';

import {liveQuery, queries} from '../../app/queries';
import type {Database} from '../../data/database/types';
import type {EntryKey, EntryPage, Weighing} from '../../data/entries/entryQueries';
import {hasClimate} from '../../data/entries/entryRules';
import type {AgingEntry} from '../../data/entries/entryTables';

const PAGE_SIZE = 30;

type Log = Pick<EntryPage, 'batchId' | 'onlyPhotos'>;

export interface Latest {
  /** The newest entry with a temperature or a humidity. */
  reading: AgingEntry | null;
  /** Each field's newest value. */
  tempC: number | null;
  humidityPct: number | null;
  weighings: {first: Weighing; last: Weighing} | null;
}

/** Looks for readings in the newest page only: an older one says little about the cave today. */
async function readLatest(db: Database, batchId: string): Promise<Latest> {
  const recent = await db.entryPage({batchId, after: null, limit: PAGE_SIZE});
  return {
    reading: recent.find(hasClimate) ?? null,
    tempC: recent.find(entry => entry.tempC !== null)?.tempC ?? null,
    humidityPct: recent.find(entry => entry.humidityPct !== null)?.humidityPct ?? null,
    weighings: await db.weighings(batchId),
  };
}

function keyAfter(page: AgingEntry[]): EntryKey | undefined {
  const last = page[PAGE_SIZE - 1];
  return last && {takenAt: last.takenAt, id: last.id};
}

const agingQueries = queries.injectEndpoints({
  endpoints: build => ({
    entries: build.infiniteQuery<AgingEntry[], Log, EntryKey | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: keyAfter},
      ...liveQuery(['agingEntries'], (db, arg: {queryArg: Log; pageParam: EntryKey | null}) =>
        db.entryPage({...arg.queryArg, after: arg.pageParam, limit: PAGE_SIZE}),
      ),
    }),
    entry: build.query(liveQuery(['agingEntries'], (db, id: string) => db.agingEntries.one({id}))),
    latest: build.query(liveQuery(['agingEntries'], readLatest)),
    entryPhotos: build.query(
      liveQuery(['agingEntries'], (db, batchId: string) => db.entryPhotos(batchId)),
    ),
  }),
});

export const {useEntryQuery, useLatestQuery, useEntryPhotosQuery} = agingQueries;

interface Entries {
  /** The pages that were asked for so far, newest first. */
  data: AgingEntry[] | undefined;
  error: unknown;
  refetch(): unknown;
  loadMore(): void;
}

export function useEntries(log: Log): Entries {
  const {data, error, refetch, hasNextPage, fetchNextPage} =
    agingQueries.useEntriesInfiniteQuery(log);
  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    error,
    refetch,
    loadMore: () => hasNextPage && fetchNextPage(),
  };
}
