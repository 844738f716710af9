import { expect, test } from 'vitest';
import { createSensorFeedClient } from '../../src/integrations/sensorFeed';
import { startLoopbackServer } from '../support/loopbackServer';

const pollutants = { pm25: 41, pm10: 86, no2: 28, so2: 11, co: 0.7, o3: 34 };
const entry = {
  sensorId: 'ENV-01',
  name: 'MVP Circle',
  lat: 17.74,
  lng: 83.33,
  aqi: 86,
  ...pollutants,
  readAt: '2027-01-08T09:30:00+05:30',
};

async function fetchFromServer(body) {
  const { baseUrl, requests } = await startLoopbackServer((response) => response.end(JSON.stringify(body)));
  return { requests, ...(await createSensorFeedClient({ baseUrl, apiKey: 'test-key' }).fetchReadings()) };
}

test('requests the readings with the API key', async () => {
  const { requests } = await fetchFromServer({ readings: [] });

  expect(requests).toMatchObject([{ method: 'GET', url: '/readings', headers: { authorization: 'Bearer test-key' } }]);
});

test('parses a reading and its time zone offset', async () => {
  const { readings } = await fetchFromServer({ readings: [entry] });

  expect(readings).toEqual([{ ...entry, readAt: new Date('2027-01-08T04:00:00Z') }]);
});

test.for([
  { aqi: 'NA' },
  { aqi: -1 },
  { aqi: 9999 },
  { lat: 200 },
  { name: 'MVP\u0000' },
  { readAt: '2027-01-08T09:30:00' },
])('skips an entry with %j and keeps the rest', async (overrides) => {
  const result = await fetchFromServer({ readings: [{ ...entry, sensorId: 'malformed', ...overrides }, entry] });

  expect(result).toMatchObject({ readings: [{ sensorId: 'ENV-01' }], malformedCount: 1 });
});

test.for([undefined, -999, 'NA'])('reads the pollutant value %s as missing', async (o3) => {
  const { readings } = await fetchFromServer({ readings: [{ ...entry, o3 }] });

  expect(readings).toMatchObject([{ aqi: 86, o3: null }]);
});

test('classifies a body without a list of readings as unavailable', async () => {
  await expect(fetchFromServer({})).rejects.toMatchObject({ reason: 'unavailable' });
});
