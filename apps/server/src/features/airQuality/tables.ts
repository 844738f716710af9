import type { SensorReading } from '../../integrations/sensorFeed';

export interface AirQualityTables {
  sensorReadings: SensorReading;
  /** One row for each sensor, so that a request aggregates nothing. `readAt` is that of its latest reading. */
  sensorSummaries: { sensorId: string; readAt: Date; hourlyAqi: (number | null)[] };
}

export type SensorSummaryRow = SensorReading & AirQualityTables['sensorSummaries'];
