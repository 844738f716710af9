import { expect } from 'vitest';
import { test } from '../support/testServer';
import { fetchOverview, insertComplaints } from './support';

// The clock starts on 5 January 2099 at 09:30 in the city.

test.for([
  ['7days', 7, '2098-12-30', '2099-01-05'],
  ['30days', 30, '2098-12-07', '2099-01-05'],
  ['12weeks', 12, '2098-10-14', '2098-12-30'],
  ['12months', 12, '2098-02-01', '2099-01-01'],
])('divides %s into %i buckets from %s', async ([period, bucketCount, firstDay, lastBucketDay], { testServer }) => {
  const overview = await fetchOverview(testServer, period);

  expect(overview.firstDay).toBe(firstDay);
  expect(overview.trend).toHaveLength(bucketCount);
  expect(overview.trend.at(-1)).toMatchObject({ firstDay: lastBucketDay, lastDay: '2099-01-05' });
});

test("starts the period and each day at the city's midnight", async ({ testServer }) => {
  await insertComplaints(testServer, [
    { createdAt: '2098-12-29T23:59:59+05:30' },
    { createdAt: '2098-12-30T00:00:00+05:30' },
    { createdAt: '2098-12-30T23:59:59+05:30' },
    { createdAt: '2098-12-31T00:00:00+05:30' },
  ]);

  const { city, trend } = await fetchOverview(testServer);

  expect(trend.map(({ receivedCount }) => receivedCount)).toEqual([2, 1, 0, 0, 0, 0, 0]);
  expect(city.receivedCount).toBe(3);
});

test("ends with the city's day while UTC is still on the previous one", async ({ testServer }) => {
  testServer.clock.advanceBy({ hours: 15 });

  expect((await fetchOverview(testServer)).trend.at(-1).firstDay).toBe('2099-01-06');
});

test('counts a resolution on its own day', async ({ testServer }) => {
  await insertComplaints(testServer, [{ createdAt: '2098-12-29T12:00:00+05:30', resolutionHours: 48 }]);

  const { trend } = await fetchOverview(testServer);

  expect(trend.map(({ resolvedCount }) => resolvedCount)).toEqual([0, 1, 0, 0, 0, 0, 0]);
});

test('rejects an unknown period', async ({ testServer }) => {
  await expect(fetchOverview(testServer, 'decade')).rejects.toMatchObject({
    status: 400,
    fields: { period: 'invalid' },
  });
});
