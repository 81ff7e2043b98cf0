import type {SensorQueries} from './sensorQueries';
import type {SqlConnection} from '../../services/sqlite/connection';

export const sqlSensorQueries = (_sql: SqlConnection): SensorQueries => ({});
