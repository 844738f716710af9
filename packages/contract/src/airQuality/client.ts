import type { Coordinates } from '../geo/coordinates';
import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import { type AirQuality, airQualitySchema, type SensorSummary, sensorSummaryListSchema } from './schemas';

export function getAirQuality(connection: Connection, { lat, lng }: Coordinates): Promise<AirQuality> {
  return sendRequest(connection, { method: 'GET', path: '/air-quality', query: { lat, lng } }, airQualitySchema);
}

export function listSensors(connection: Connection): Promise<Page<SensorSummary>> {
  return sendRequest(connection, { method: 'GET', path: '/air-quality/sensors' }, sensorSummaryListSchema);
}
