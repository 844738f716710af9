import { randomUUID } from 'node:crypto';

const METRES_PER_LAT_DEGREE = (6_371_000 * Math.PI) / 180;

/** The centre of MVP Colony. */
export const ORIGIN = { lat: 17.7435, lng: 83.3388 };

export function getPositionAtDistance(distanceM) {
  return { ...ORIGIN, lat: ORIGIN.lat + distanceM / METRES_PER_LAT_DEGREE };
}

export function createPoi(testServer, overrides = {}) {
  const poi = { kind: 'wifi', name: 'Sector 4 park', details: 'All day', ...ORIGIN, ...overrides };
  return testServer.database.insertInto('pois').values(poi).returningAll().executeTakeFirstOrThrow();
}

export function updatePoi(testServer, poi, columns) {
  return testServer.database.updateTable('pois').set(columns).where('id', '=', poi.id).execute();
}

export function buildFeedback(overrides = {}) {
  return { id: randomUUID(), rating: 4, ...overrides };
}

/** Runs the scheduled jobs while the feed holds one reading for each of `readingOverrides`. */
export async function pollReadings(testServer, readingOverrides) {
  const pollutants = { pm25: 41, pm10: 86, no2: 28, so2: 11, co: 0.7, o3: null };
  const defaults = {
    sensorId: 'ENV-01',
    name: 'MVP Circle',
    ...ORIGIN,
    aqi: 86,
    ...pollutants,
    readAt: testServer.clock.now(),
  };
  const readings = readingOverrides.map((overrides) => ({ ...defaults, ...overrides }));
  testServer.sensorFeed.fetchReadings = async () => ({ readings, malformedCount: 0 });
  await testServer.runScheduledJobs();
}
