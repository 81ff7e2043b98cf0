import {liveQuery, queries} from '../../app/queries';
import type {Tasting} from '../../data/tastings/tastingTables';

export const {useAllTastingsQuery} = queries.injectEndpoints({
  endpoints: build => ({
    allTastings: build.query(liveQuery<Tasting[], void>(['tastings'], db => db.tastings.find())),
  }),
});
