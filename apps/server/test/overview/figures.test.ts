import { expect } from 'vitest';
import { test } from '../support/testServer';
import { fetchOverview, insertComplaints } from './support';

/** Before the 7-day period. */
const OLD_AGE_HOURS = 500;

async function computeCityFigures(testServer, entries) {
  await insertComplaints(testServer, entries);
  return (await fetchOverview(testServer)).city;
}

test('has no median and no rating without complaints', async ({ testServer }) => {
  expect(await fetchOverview(testServer)).toMatchObject({
    city: { openCount: 0, receivedCount: 0, medianResolutionMs: null, averageRating: null },
    wards: [],
    officers: [],
  });
});

test('counts open and overdue complaints of any age', async ({ testServer }) => {
  const figures = await computeCityFigures(testServer, [
    { ageHours: OLD_AGE_HOURS },
    { ageHours: OLD_AGE_HOURS, dueHours: null },
    { ageHours: 24 },
    { resolutionHours: 30 },
  ]);

  expect(figures).toMatchObject({ openCount: 3, overdueCount: 1 });
});

test.for([
  ['fixed at its due time', { resolutionHours: 24 }, [1, 0]],
  ['fixed after its due time', { resolutionHours: 25 }, [0, 1]],
  ['open after its due time', {}, [0, 1]],
  ['open before its due time', { ageHours: 1 }, [0, 0]],
  ['resolved early as a duplicate', { resolutionHours: 1, resolutionCode: 'duplicate' }, [0, 0]],
  ['resolved late as not found', { resolutionHours: 25, resolutionCode: 'notFound' }, [0, 0]],
  ['fixed without a due time', { resolutionHours: 1, dueHours: null }, [0, 0]],
  ['received before the period', { ageHours: OLD_AGE_HOURS, resolutionHours: OLD_AGE_HOURS - 1 }, [0, 0]],
])('counts a complaint %s for fixed on time', async ([, entry, expectedCounts], { testServer }) => {
  const { fixedOnTimeCount, lateCount } = await computeCityFigures(testServer, [entry]);

  expect([fixedOnTimeCount, lateCount]).toEqual(expectedCounts);
});

test('takes the median over the complaints that were resolved in the period', async ({ testServer }) => {
  const figures = await computeCityFigures(testServer, [
    { resolutionHours: 2 },
    { resolutionHours: 4, resolutionCode: 'duplicate' },
    { resolutionHours: 10 },
    { ageHours: OLD_AGE_HOURS, resolutionHours: OLD_AGE_HOURS - 1 },
    { ageHours: OLD_AGE_HOURS, resolutionHours: 1 },
    {},
  ]);

  expect(figures).toMatchObject({ resolvedCount: 4, medianResolutionMs: 7 * 3_600_000 });
});

test('counts a reopened complaint once, whether or not it is open again', async ({ testServer }) => {
  const figures = await computeCityFigures(testServer, [
    { reopenCount: 1 },
    { reopenCount: 2, resolutionHours: 50 },
    { resolutionHours: 1 },
    {},
  ]);

  expect(figures).toMatchObject({ reopenedCount: 2, everResolvedCount: 3 });
});

test('averages only the ratings that were given', async ({ testServer }) => {
  const figures = await computeCityFigures(testServer, [
    { resolutionHours: 1, rating: 5 },
    { resolutionHours: 1, rating: 2 },
    { resolutionHours: 1 },
    { ageHours: OLD_AGE_HOURS, resolutionHours: 1, rating: 1 },
  ]);

  expect(figures).toMatchObject({ averageRating: 3.5, ratingCount: 2 });
});

test('updates the statistics and their time when the job runs', async ({ testServer }) => {
  await fetchOverview(testServer);
  await insertComplaints(testServer, [{ ageHours: 0 }]);
  testServer.clock.advanceBy({ minutes: 5 });

  await testServer.runScheduledJobs();

  expect(await fetchOverview(testServer)).toMatchObject({
    computedAt: '2099-01-05T04:05:00.000Z',
    city: { receivedCount: 1 },
  });
});
