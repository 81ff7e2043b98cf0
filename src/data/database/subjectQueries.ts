import type {CareQueries} from '../care/careQueries';
import type {ChartQueries} from '../chart/chartQueries';
import type {EntryQueries} from '../entries/entryQueries';

/** The questions that take more than a table's `find`. Each is answered in SQL and in memory. */
export type SubjectQueries = EntryQueries & ChartQueries & CareQueries;
