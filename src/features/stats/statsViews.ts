import {liveQuery, queries} from '../../app/queries';
import type {Tasting} from '../../model/entities';

export const {useAllTastingsQuery} = queries.injectEndpoints({
  endpoints: build => ({
    allTastings: build.query(liveQuery<Tasting[], void>(['tastings'], db => db.tastings.find())),
  }),
});
