import {liveQuery, queries} from '../../app/queries';

export const {useSensorImportsQuery} = queries.injectEndpoints({
  endpoints: build => ({
    /** The latest readings first. */
    sensorImports: build.query(
      liveQuery(['sensorImports'], async (db, batchId: string) =>
        (await db.sensorImports.find({batchId})).sort(
          (a, b) => b.lastAt - a.lastAt || b.importedAt - a.importedAt,
        ),
      ),
    ),
  }),
});
