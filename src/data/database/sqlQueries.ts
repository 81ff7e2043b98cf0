import type {SubjectQueries} from './subjectQueries';
import type {SqlConnection} from '../../services/sqlite/connection';
import {sqlCareQueries} from '../care/sqlCareQueries';
import {sqlChartQueries} from '../chart/sqlChartQueries';
import {sqlEntryQueries} from '../entries/sqlEntryQueries';

export const sqlQueries = (sql: SqlConnection): SubjectQueries => ({
  ...sqlEntryQueries(sql),
  ...sqlChartQueries(sql),
  ...sqlCareQueries(sql),
});
