import {liveQuery, queries} from '../../app/queries';
import {readTasting} from '../../data/tastings/tastingReads';

export const {useTastingQuery} = queries.injectEndpoints({
  endpoints: build => ({
    tasting: build.query(liveQuery(['tastings', 'tastingPhotos'], readTasting)),
  }),
});
