import { getDashboard, METRIC_KEYS, rateToilet, updateComplaintStatus } from '@civic/contract';
import { subHours } from 'date-fns/subHours';
import { expect } from 'vitest';
import { saveMetric } from '../../src/features/dashboard/saveMetric';
import { buildFeedback, createPoi, pollReadings } from '../support/cityInformation';
import { buildResolution, createAssignedComplaint, createRegisteredComplaint } from '../support/complaints';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

/** Returns the metric's non-zero values by label. */
async function readMetric(testServer, metricKey) {
  const { items } = await getDashboard((await createCitizen(testServer)).connection);
  const { series } = items.find(({ key }) => key === metricKey);
  return Object.fromEntries(series.filter(({ value }) => value !== 0).map(({ label, value }) => [label, value]));
}

async function readRefreshedMetric(testServer, metricKey) {
  await testServer.runScheduledJobs();
  return readMetric(testServer, metricKey);
}

test('returns six metrics without figures for a city without data', async ({ testServer }) => {
  await pollReadings(testServer, []);

  const { items } = await getDashboard((await createCitizen(testServer)).connection);

  expect(items).toMatchObject(METRIC_KEYS.map((key) => ({ key, series: [] })));
});

test('a new complaint changes the figures at the next refresh, not before', async ({ testServer }) => {
  await testServer.runScheduledJobs();

  await createRegisteredComplaint(testServer);

  expect(await readMetric(testServer, 'grievances')).toEqual({});
  expect(await readRefreshedMetric(testServer, 'grievances')).toEqual({ open: 1 });
});

test.for([
  ['fixed', 24, 'fixedOnTime'],
  ['fixed', 25, 'fixedLate'],
  ['duplicate', 1, 'notFixed'],
  ['notFound', 1, 'notFixed'],
  ['outOfScope', 1, 'notFixed'],
])(
  'counts the resolution %s after %i of 24 hours as %s',
  async ([resolutionCode, hours, expectedOutcome], { testServer }) => {
    const { officer, complaint } = await createAssignedComplaint(testServer);
    testServer.clock.advanceBy({ hours });
    await updateComplaintStatus(officer.connection, complaint.id, buildResolution({ resolutionCode }));

    expect(await readRefreshedMetric(testServer, 'grievances')).toEqual({ [expectedOutcome]: 1 });
  },
);

test.for([
  [{ hours: 25 }, { overdue: 1 }],
  [{ days: 90 }, {}],
])('at the age %j an open complaint gives %j', async ([age, expectedCounts], { testServer }) => {
  await createRegisteredComplaint(testServer);
  testServer.clock.advanceBy(age);

  expect(await readRefreshedMetric(testServer, 'grievances')).toEqual(expectedCounts);
});

test('does not count a request for new works as a grievance', async ({ testServer }) => {
  await createRegisteredComplaint(testServer, { kind: 'request', category: 'newRoad' });

  expect(await readRefreshedMetric(testServer, 'grievances')).toEqual({});
});

test('a new toilet rating changes the figures at the next refresh', async ({ testServer }) => {
  const toilet = await createPoi(testServer, { kind: 'toilet' });
  await testServer.runScheduledJobs();

  await rateToilet((await createCitizen(testServer)).connection, toilet.id, buildFeedback({ rating: 4 }));

  expect(await readRefreshedMetric(testServer, 'toiletFeedback')).toEqual({ 4: 1 });
});

test('averages the AQI by city day, with the same weight for each sensor', async ({ testServer }) => {
  // The clock shows 9:30 on 5 January in the city.
  const now = testServer.clock.now();
  await pollReadings(testServer, [
    { sensorId: 'frequent', aqi: 40 },
    { sensorId: 'frequent', aqi: 60, readAt: subHours(now, 9) },
    { sensorId: 'frequent', aqi: 30, readAt: subHours(now, 10) },
    { sensorId: 'infrequent', aqi: 150 },
  ]);

  expect(await readRefreshedMetric(testServer, 'environment')).toEqual({ '2099-01-04': 30, '2099-01-05': 100 });
});

test('counts the active hotspots of each area', async ({ testServer }) => {
  for (const overrides of [{}, {}, { active: false }, { kind: 'callbox' }, { lat: 19 }])
    await createPoi(testServer, overrides);

  expect(await readRefreshedMetric(testServer, 'wifi')).toEqual({ 'mvp-colony': 2, outsideCity: 1 });
});

test('a refresh keeps the figures that officials have entered', async ({ testServer }) => {
  await saveMetric(testServer, 'revenue', [{ label: '2098-12', value: 482_000_000 }]);

  expect(await readRefreshedMetric(testServer, 'revenue')).toEqual({ '2098-12': 482_000_000 });
});
