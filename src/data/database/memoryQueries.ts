import type {SubjectQueries} from './subjectQueries';
import {memoryCareQueries} from '../care/memoryCareQueries';
import {memoryChartQueries} from '../chart/memoryChartQueries';
import {memoryEntryQueries} from '../entries/memoryEntryQueries';
import type {RowsOf} from '../schema/memoryRows';

export const memoryQueries = (rowsOf: RowsOf): SubjectQueries => ({
  ...memoryEntryQueries(rowsOf),
  ...memoryChartQueries(rowsOf),
  ...memoryCareQueries(rowsOf),
});
