import { addHours } from 'date-fns/addHours';
import type { Coordinates } from '../geo/coordinates';
import { sortByDistance, type WithDistance } from '../geo/sortByDistance';
import type { Instant } from '../time/cityTime';

export const MAX_READING_AGE_HOURS = 2;

export interface SensorMatch<Sensor> {
  sensor: WithDistance<Sensor>;
  /** Whether the reading of `sensor` is younger than MAX_READING_AGE_HOURS. */
  isRecent: boolean;
  /** If `isRecent` is false, the nearest sensor that has a recent reading. */
  alternative: WithDistance<Sensor> | undefined;
}

/** Returns undefined if `sensors` is empty. */
export function findNearestSensor<Sensor extends Coordinates & { readAt: Instant }>(
  sensors: readonly Sensor[],
  origin: Coordinates,
  now: Date,
): SensorMatch<Sensor> | undefined {
  const sortedSensors = sortByDistance(sensors, origin);
  const [sensor] = sortedSensors;
  if (!sensor) return undefined;

  const recentSensor = sortedSensors.find(({ readAt }) => now < addHours(readAt, MAX_READING_AGE_HOURS));
  const isRecent = recentSensor === sensor;
  return { sensor, isRecent, alternative: isRecent ? undefined : recentSensor };
}
