import type {CareQueries} from '../care/careQueries';
import type {ChartQueries} from '../chart/chartQueries';
import type {EntryQueries} from '../entries/entryQueries';
import type {LogQueries} from '../log/logQueries';
import type {SensorQueries} from '../sensor/sensorQueries';

/** The questions that take more than a table's `find`. Each is answered in SQL and in memory. */
export type SubjectQueries = LogQueries & EntryQueries & ChartQueries & SensorQueries & CareQueries;
