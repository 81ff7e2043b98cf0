import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

import {TABLE_NAMES, type TableName} from '../data/database/tables';
import type {Database} from '../data/database/types';
import type {Services} from '../data/services';
import {describeError} from '../utils/errors';

/** Views that a screen loads on demand. Each feature's slice adds its own endpoints. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: TABLE_NAMES,
  keepUnusedDataFor: 10,
  endpoints: () => ({}),
});

interface LiveQuery<Result, Arg> {
  providesTags: TableName[];
  queryFn(arg: Arg, api: {extra: unknown}): Promise<{data: Result} | {error: string}>;
}

/** An endpoint that reads again after each commit to one of `tables`. */
export function liveQuery<Result, Arg>(
  tables: TableName[],
  read: (db: Database, arg: Arg) => Promise<Result>,
): LiveQuery<Result, Arg> {
  return {
    providesTags: tables,
    async queryFn(arg, {extra}) {
      try {
        return {data: await (extra as Services).repository.read(db => read(db, arg))};
      } catch (error) {
        return {error: describeError(error)};
      }
    },
  };
}
