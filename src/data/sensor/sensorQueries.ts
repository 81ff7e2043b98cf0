export type SensorQueries = object;
