import type {SubjectQueries} from './subjectQueries';
import {memoryCareQueries} from '../care/memoryCareQueries';
import {memoryChartQueries} from '../chart/memoryChartQueries';
import {memoryEntryQueries} from '../entries/memoryEntryQueries';
import {memoryLogQueries} from '../log/memoryLogQueries';
import type {RowsOf} from '../schema/memoryRows';
import {memorySensorQueries} from '../sensor/memorySensorQueries';

export const memoryQueries = (rowsOf: RowsOf): SubjectQueries => ({
  ...memoryLogQueries(rowsOf),
  ...memoryEntryQueries(rowsOf),
  ...memoryChartQueries(rowsOf),
  ...memorySensorQueries(rowsOf),
  ...memoryCareQueries(rowsOf),
});
