import { parseCronItem } from 'graphile-worker';
import { expect, onTestFinished, vi } from 'vitest';
import { JOBS } from '../../src/jobs/jobList';
import { startJobRunners } from '../../src/jobs/jobRunner';
import { test } from '../support/testServer';

const MINUTES_PER_DAY = 24 * 60;

const EXPECTED_INTERVAL_MINUTES = {
  escalateOverdueComplaints: 1,
  recoverExpiredLeases: 1,
  readPushReceipts: 5,
  refreshDashboard: 5,
  refreshOverview: 5,
  closeResolvedComplaints: 10,
  sendClosingReminders: 10,
  deleteExpiredRateLimits: 15,
  pollSensorFeed: 15,
  deleteExpiredPasswordResets: 60,
  deleteExpiredSessions: 60,
  deleteOldPushDeliveries: 60,
  deleteUnattachedPhotos: 60,
  purgeDeletedTaxAccounts: 60,
  deleteOldNotifications: MINUTES_PER_DAY,
};

/** Returns the distinct numbers of minutes between consecutive runs of the cron pattern `schedule` in one week. */
function listIntervalMinutes(schedule) {
  const { match } = parseCronItem({ task: 'job', match: schedule });
  const runMinutes = [...Array(7 * MINUTES_PER_DAY).keys()].filter((minute) => {
    const time = new Date(Date.UTC(2099, 0, 28, 0, minute));
    const day = { date: time.getUTCDate(), month: time.getUTCMonth() + 1, dow: time.getUTCDay() };
    return match({ ...day, hour: time.getUTCHours(), min: time.getUTCMinutes() });
  });
  return [...new Set(runMinutes.slice(1).map((minute, index) => minute - runMinutes[index]))];
}

test('the interval table lists every cron job', () => {
  const jobNames = JOBS.filter(({ schedule }) => schedule).map(({ name }) => name);

  expect(Object.keys(EXPECTED_INTERVAL_MINUTES).sort()).toEqual(jobNames.sort());
});

test.for(Object.entries(EXPECTED_INTERVAL_MINUTES))('schedules %s every %i minutes', ([jobName, expectedMinutes]) => {
  const { schedule } = JOBS.find(({ name }) => name === jobName);

  expect(listIntervalMinutes(schedule)).toEqual([expectedMinutes]);
});

test('the job runner polls the sensor feed again at the next quarter hour', async ({ testServer, databaseUrl }) => {
  const fetchReadings = vi.spyOn(testServer.sensorFeed, 'fetchReadings');
  // graphile-worker's cron reads Date. A past time makes the job due by PostgreSQL's clock.
  vi.setSystemTime('2020-01-06T04:14:59.950Z');
  onTestFinished(() => vi.useRealTimers());
  for (const runner of await startJobRunners(testServer, databaseUrl)) onTestFinished(runner.stop);
  await expect.poll(() => fetchReadings, { message: 'the poll at start-up' }).toHaveBeenCalledOnce();

  vi.setSystemTime('2020-01-06T04:15:00Z');

  await expect.poll(() => fetchReadings).toHaveBeenCalledTimes(2);
});
