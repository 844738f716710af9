import * as z from 'zod';
import { createPageSchema } from '../http/pagination';
import { timestampSchema } from '../validation/primitives';

export const AQI_TREND_HOURS = 24;

/** `co` is in mg/m³ and the others are in µg/m³. Null if the sensor reported no valid value. */
const pollutantsSchema = z.object({
  pm25: z.number().nullable(),
  pm10: z.number().nullable(),
  no2: z.number().nullable(),
  so2: z.number().nullable(),
  co: z.number().nullable(),
  o3: z.number().nullable(),
});

export const POLLUTANTS = pollutantsSchema.keyof().options;

const sensorSchema = z.object({ sensorId: z.string(), name: z.string(), lat: z.number(), lng: z.number() });
const measuredSensorSchema = sensorSchema.extend({ distanceM: z.number().transform(Math.round) });

const readingSchema = pollutantsSchema.extend({
  aqi: z.number(),
  readAt: timestampSchema,
  /** The mean AQI of AQI_TREND_HOURS clock hours, of which the last contains `readAt`. Null for an hour without readings. */
  hourlyAqi: z.array(z.number().nullable()),
});

/** A sensor with its latest reading, whatever that reading's age. */
const sensorSummarySchema = sensorSchema.extend(readingSchema.shape);

export const sensorSummaryListSchema = createPageSchema(sensorSummarySchema);

export const airQualitySchema = z.object({
  /** The nearest sensor. Null if the city has none. */
  sensor: measuredSensorSchema.nullable(),
  /** Null if `sensor` has no recent reading. */
  reading: readingSchema.nullable(),
  /** If `reading` is null, the nearest sensor that has a recent reading. */
  alternative: z.object({ sensor: measuredSensorSchema, reading: readingSchema }).nullable(),
});

export type Pollutant = (typeof POLLUTANTS)[number];
export type SensorSummary = z.infer<typeof sensorSummarySchema>;
export type AirQuality = z.infer<typeof airQualitySchema>;
