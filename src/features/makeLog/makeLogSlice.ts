import {readMakeLog} from './makeLogWrites';
import {liveQuery, queries} from '../../app/queries';

export const {useMakeLogQuery} = queries.injectEndpoints({
  endpoints: build => ({makeLog: build.query(liveQuery(['makeLogs'], readMakeLog))}),
});
