import { coordinatesSchema, createTextSchema } from '@civic/contract';
import * as z from 'zod';
import { callCitySystem, type CitySystemEndpoint } from './citySystem';

const FEED_TIMEOUT_MS = 15_000;
const MAX_SENSOR_TEXT_LENGTH = 100;
/** Stations report above 500 in extreme pollution. A value above this is a fault code, such as 9999. */
const MAX_PLAUSIBLE_AQI = 3_000;

/** An absent value, or a fault marker such as -999 or "NA", does not invalidate the rest of the reading. */
const concentrationSchema = z.number().nonnegative().nullable().catch(null);

const sensorReadingSchema = coordinatesSchema.extend({
  sensorId: createTextSchema(1, MAX_SENSOR_TEXT_LENGTH),
  name: createTextSchema(1, MAX_SENSOR_TEXT_LENGTH),
  aqi: z.number().min(0).max(MAX_PLAUSIBLE_AQI).transform(Math.round),
  pm25: concentrationSchema,
  pm10: concentrationSchema,
  no2: concentrationSchema,
  so2: concentrationSchema,
  co: concentrationSchema,
  o3: concentrationSchema,
  readAt: z.iso.datetime({ offset: true }).transform((timestamp) => new Date(timestamp)),
});

const responseSchema = z.object({ readings: z.array(z.unknown()) });

export type SensorReading = z.infer<typeof sensorReadingSchema>;

export interface SensorFeed {
  /** Resolves with the well-formed readings, and the number of the others. Rejects with `CitySystemError`. */
  fetchReadings: () => Promise<{ readings: SensorReading[]; malformedCount: number }>;
}

export function createSensorFeedClient(endpoint: CitySystemEndpoint): SensorFeed {
  return {
    async fetchReadings() {
      const request = { method: 'GET', path: '/readings', timeoutMs: FEED_TIMEOUT_MS };
      const { readings: entries } = await callCitySystem(endpoint, request, responseSchema);
      const readings = entries.flatMap((entry) => sensorReadingSchema.safeParse(entry).data ?? []);
      return { readings, malformedCount: entries.length - readings.length };
    },
  };
}
