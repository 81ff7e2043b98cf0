import type {SensorQueries} from './sensorQueries';
import type {RowsOf} from '../schema/memoryRows';

export const memorySensorQueries = (_rowsOf: RowsOf): SensorQueries => ({});
