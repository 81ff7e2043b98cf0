import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';

import type {EntryTouch} from './touchRules';
import {useAppSelector, useServices} from '../../app/hooks';
import {liveQuery, queries} from '../../app/queries';
import {selectToday} from '../../app/todaySlice';
import type {Batch} from '../../data/batches/batchTables';
import {loadChart, type ChartData} from '../../data/chart/chartData';
import type {ChartRange} from '../../data/chart/rangeRules';
import {LOG_TABLES} from '../../data/log/logRules';

const {useChartQuery, useTouchedEntryQuery} = queries.injectEndpoints({
  endpoints: build => ({
    chart: build.query(liveQuery(LOG_TABLES, loadChart)),
    touchedEntry: build.query({
      ...liveQuery(['agingEntries'], (db, {batchId, touch}: {batchId: string; touch: EntryTouch}) =>
        db.pickEntry(batchId, touch.period, touch.wish),
      ),
      // One drag asks many times.
      keepUnusedDataFor: 0,
    }),
  }),
});

export {useTouchedEntryQuery};

/** The data for an `AgingChart` of that width and scale, kept current. */
export function useChart(
  batch: Batch,
  range: ChartRange,
  width: number,
  scale = 1,
): {data?: ChartData; error?: unknown; refetch(): unknown} {
  const {now} = useServices();
  const today = useAppSelector(selectToday);
  const request = useMemo(
    () => ({batch, range, width: Math.round(width / scale), now: now(), today}),
    [batch, range, width, scale, now, today],
  );
  return useChartQuery(width > 0 ? request : skipToken);
}
