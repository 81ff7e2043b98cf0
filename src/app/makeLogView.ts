import {readMakeLog} from '../data/makeLogs/makeLogWrites';
import {liveQuery, queries} from './queries';

export const {useMakeLogQuery} = queries.injectEndpoints({
  endpoints: build => ({makeLog: build.query(liveQuery(['makeLogs'], readMakeLog))}),
});
