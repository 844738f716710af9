import { millisecondsInDay } from 'date-fns/constants';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subHours } from 'date-fns/subHours';
import type { SensorFeed, SensorReading } from '../../src/integrations/sensorFeed';
import type { FakeContext } from './fakeContext';
import { createOutageError } from './outages';

/** Pendurthi's readings arrive late, so that area shows "No recent reading". */
const SENSORS = [
  { sensorId: 'ENV-01', name: 'MVP Circle', lat: 17.7404, lng: 83.3331, meanAqi: 80 },
  { sensorId: 'ENV-02', name: 'RK Beach', lat: 17.7148, lng: 83.3217, meanAqi: 58 },
  { sensorId: 'ENV-03', name: 'Convent Junction', lat: 17.7151, lng: 83.2921, meanAqi: 158 },
  { sensorId: 'ENV-04', name: 'Gajuwaka Junction', lat: 17.6868, lng: 83.2093, meanAqi: 205 },
  { sensorId: 'ENV-05', name: 'NAD Junction', lat: 17.7441, lng: 83.2338, meanAqi: 112 },
  { sensorId: 'ENV-06', name: 'Madhurawada', lat: 17.8104, lng: 83.3556, meanAqi: 62 },
  { sensorId: 'ENV-07', name: 'Bheemili', lat: 17.8909, lng: 83.4437, meanAqi: 36 },
  { sensorId: 'ENV-08', name: 'Pendurthi', lat: 17.8226, lng: 83.2057, meanAqi: 74, delayHours: 5 },
];

export function createFakeSensorFeed({ clock, outages }: FakeContext): SensorFeed {
  return {
    fetchReadings: () =>
      outages.sensors
        ? Promise.reject(createOutageError('sensors', outages))
        : Promise.resolve({ readings: simulateReadings(clock.now()), malformedCount: 0 }),
  };
}

/** Returns what the feed holds at `time`. The same `time` always gives the same readings. */
export function simulateReadings(time: Date): SensorReading[] {
  return SENSORS.map(({ meanAqi, delayHours = 0, ...sensor }) => {
    const readAt = roundToNearestMinutes(subHours(time, delayHours), { nearestTo: 15, roundingMethod: 'floor' });
    const aqi = Math.round(meanAqi * getVariationFactor(readAt));
    return {
      ...sensor,
      readAt,
      aqi,
      pm25: Math.round(aqi * 0.45),
      pm10: aqi,
      no2: Math.round(aqi * 0.33),
      so2: Math.round(aqi * 0.13),
      co: Math.round(aqi * 0.08) / 10,
      o3: sensor.name === 'NAD Junction' ? null : Math.round(aqi * 0.4),
    };
  });
}

/** Peaks in the city's morning and evening traffic, on top of slower changes in the weather. */
function getVariationFactor(time: Date): number {
  const dayAngle = (2 * Math.PI * time.getTime()) / millisecondsInDay;
  const dailyVariation = 0.14 * Math.sin(2 * dayAngle) + 0.06 * Math.cos(dayAngle);
  return 1 + dailyVariation + 0.14 * Math.sin(dayAngle / 5.3) + 0.08 * Math.sin(dayAngle / 13);
}
