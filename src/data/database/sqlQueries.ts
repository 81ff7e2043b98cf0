import type {SubjectQueries} from './subjectQueries';
import type {SqlConnection} from '../../services/sqlite/connection';
import {sqlCareQueries} from '../care/sqlCareQueries';
import {sqlChartQueries} from '../chart/sqlChartQueries';
import {sqlEntryQueries} from '../entries/sqlEntryQueries';
import {sqlLogQueries} from '../log/sqlLogQueries';
import {sqlSensorQueries} from '../sensor/sqlSensorQueries';

export const sqlQueries = (sql: SqlConnection): SubjectQueries => ({
  ...sqlLogQueries(sql),
  ...sqlEntryQueries(sql),
  ...sqlChartQueries(sql),
  ...sqlSensorQueries(sql),
  ...sqlCareQueries(sql),
});
