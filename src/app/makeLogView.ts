import {liveQuery, queries} from './queries';
import {readMakeLog} from '../data/makeLogs/makeLogReads';

export const {useMakeLogQuery} = queries.injectEndpoints({
  endpoints: build => ({makeLog: build.query(liveQuery(['makeLogs'], readMakeLog))}),
});
