import { getAirQuality, listSensors } from '@civic/contract';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { expect } from 'vitest';
import { getPositionAtDistance, ORIGIN, pollReadings } from '../support/cityInformation';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

async function readAirQuality(testServer, origin = ORIGIN) {
  return getAirQuality((await createCitizen(testServer)).connection, origin);
}

test("returns the nearest sensor's reading", async ({ testServer }) => {
  await pollReadings(testServer, [
    { sensorId: 'far', ...getPositionAtDistance(3_000), aqi: 150 },
    { sensorId: 'near', ...getPositionAtDistance(600), aqi: 86, co: 0.7, o3: null },
  ]);

  expect(await readAirQuality(testServer)).toMatchObject({
    sensor: { sensorId: 'near', distanceM: 600 },
    reading: { aqi: 86, co: 0.7, o3: null },
    alternative: null,
  });
});

test.for([
  [{ hours: 2, seconds: -1 }, { aqi: 86 }],
  [{ hours: 2 }, null],
])('at the age %j the reading is %j', async ([age, expectedReading], { testServer }) => {
  await pollReadings(testServer, [{ aqi: 86 }]);
  testServer.clock.advanceBy(age);

  expect(await readAirQuality(testServer)).toMatchObject({ sensor: { name: 'MVP Circle' }, reading: expectedReading });
});

test('offers the nearest recent reading if the nearest sensor is stale', async ({ testServer }) => {
  await pollReadings(testServer, [
    { sensorId: 'stale', readAt: subHours(testServer.clock.now(), 3) },
    { sensorId: 'far', ...getPositionAtDistance(9_000) },
    { sensorId: 'recent', ...getPositionAtDistance(3_000), aqi: 150 },
  ]);

  const { alternative } = await readAirQuality(testServer);

  expect(alternative).toMatchObject({ sensor: { sensorId: 'recent' }, reading: { aqi: 150 } });
});

test('returns no sensor before the first reading', async ({ testServer }) => {
  expect(await readAirQuality(testServer)).toEqual({ sensor: null, reading: null, alternative: null });
});

test('discards a future-dated reading and keeps the rest', async ({ testServer }) => {
  await pollReadings(testServer, [
    { sensorId: 'future', readAt: addHours(testServer.clock.now(), 1) },
    { sensorId: 'valid' },
  ]);

  const { items } = await listSensors((await createCitizen(testServer)).connection);

  expect(items).toMatchObject([{ sensorId: 'valid' }]);
});

test('a newer reading replaces the previous one', async ({ testServer }) => {
  await pollReadings(testServer, [{ aqi: 86 }]);
  testServer.clock.advanceBy({ minutes: 15 });

  await pollReadings(testServer, [{ aqi: 90 }]);

  expect((await readAirQuality(testServer)).reading.aqi).toBe(90);
});

test('an older reading that arrives later does not replace the latest', async ({ testServer }) => {
  await pollReadings(testServer, [{ aqi: 86 }]);

  await pollReadings(testServer, [{ aqi: 40, readAt: subHours(testServer.clock.now(), 1) }]);

  expect((await readAirQuality(testServer)).reading.aqi).toBe(86);
});

test('averages the trend by city clock hour, with gaps for hours without readings', async ({ testServer }) => {
  // The clock shows 9:30 in the city, so these are read at 9:30, 9:00 and 7:59.
  const now = testServer.clock.now();
  await pollReadings(testServer, [
    { aqi: 90 },
    { aqi: 70, readAt: subMinutes(now, 30) },
    { aqi: 40, readAt: subMinutes(now, 91) },
  ]);

  const { reading } = await readAirQuality(testServer);

  expect(reading.hourlyAqi).toEqual([...Array(21).fill(null), 40, null, 80]);
});

test('keeps the last reading while the feed is down', async ({ testServer }) => {
  await testServer.runScheduledJobs();
  const firstPollTime = testServer.clock.now();
  testServer.outages.sensors = true;
  testServer.clock.advanceBy({ minutes: 15 });

  await testServer.runScheduledJobs();

  expect((await readAirQuality(testServer)).reading.readAt).toBe(firstPollTime.toISOString());
});

test('prunes readings after 15 days, and with them a sensor that has stopped reporting', async ({ testServer }) => {
  await pollReadings(testServer, [{ sensorId: 'removed' }]);
  testServer.clock.advanceBy({ days: 15, seconds: 1 });

  await pollReadings(testServer, [{ sensorId: 'active', ...getPositionAtDistance(3_000) }]);

  expect((await readAirQuality(testServer)).sensor.sensorId).toBe('active');
});

test('rejects a latitude outside its range', async ({ testServer }) => {
  await expect(readAirQuality(testServer, { lat: 91, lng: 83.3 })).rejects.toMatchObject({
    status: 400,
    fields: { lat: 'invalid' },
  });
});
