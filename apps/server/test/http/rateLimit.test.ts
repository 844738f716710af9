import { describe, expect, vi } from 'vitest';
import { enforceRateLimit, limitFailedAttempts } from '../../src/http/rateLimit';
import { sendConcurrently } from '../support/concurrency';
import { findTablesContaining } from '../support/tableScan';
import { test } from '../support/testServer';

const limit = { name: 'test', maxRequestCount: 2, windowMinutes: 10 };
const subject = 'lakshmi@example.org';

function countRequests(testServer, requestCount) {
  return sendConcurrently(requestCount, () => enforceRateLimit(testServer, limit, subject));
}

describe('enforceRateLimit', () => {
  test('accepts exactly maxRequestCount of several concurrent requests', async ({ testServer }) => {
    expect(await countRequests(testServer, 4)).toEqual(['accepted', 'accepted', 'rateLimited', 'rateLimited']);
  });

  test('reports the time until the window ends', async ({ testServer }) => {
    await countRequests(testServer, 2);
    testServer.clock.advanceBy({ minutes: 9 });

    await expect(enforceRateLimit(testServer, limit, subject)).rejects.toMatchObject({ retryAfterSeconds: 60 });
  });

  test('starts a new window on time although requests were refused', async ({ testServer }) => {
    await countRequests(testServer, 2);
    testServer.clock.advanceBy({ minutes: 9 });
    await countRequests(testServer, 1);
    testServer.clock.advanceBy({ minutes: 1 });

    expect(await countRequests(testServer, 3)).toEqual(['accepted', 'accepted', 'rateLimited']);
  });

  test('counts each subject separately', async ({ testServer }) => {
    await countRequests(testServer, 2);

    await expect(enforceRateLimit(testServer, limit, 'other')).resolves.toBeUndefined();
  });

  test('counts each limit separately', async ({ testServer }) => {
    await countRequests(testServer, 2);

    await expect(enforceRateLimit(testServer, { ...limit, name: 'other' }, subject)).resolves.toBeUndefined();
  });

  test('does not store the subject as text', async ({ testServer }) => {
    await countRequests(testServer, 1);

    expect(await findTablesContaining(testServer, subject)).toEqual([]);
  });
});

describe('limitFailedAttempts', () => {
  test('does not run an attempt once the limit is reached', async ({ testServer }) => {
    await countRequests(testServer, 2);
    const runAttempt = vi.fn();

    await expect(limitFailedAttempts(testServer, [{ limit, subject }], runAttempt)).rejects.toThrow(
      'Rate limit exceeded',
    );

    expect(runAttempt).not.toHaveBeenCalled();
  });

  test('refuses a success if concurrent failures reach the limit first', async ({ testServer }) => {
    const attempt = limitFailedAttempts(testServer, [{ limit, subject }], async () => {
      await countRequests(testServer, 2);
      return 'success';
    });

    await expect(attempt).rejects.toMatchObject({ code: 'rateLimited' });
  });
});

test('a job deletes only the expired counters', async ({ testServer }) => {
  await countRequests(testServer, 2);
  testServer.clock.advanceBy({ minutes: 10 });
  await enforceRateLimit(testServer, limit, 'other');

  await testServer.runScheduledJobs();

  expect(await testServer.database.selectFrom('rateLimits').select('requestCount').execute()).toEqual([
    { requestCount: 1 },
  ]);
});
