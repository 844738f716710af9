import { reopenComplaint } from '@civic/contract';
import { expect } from 'vitest';
import { sendClosingReminders } from '../../src/features/complaints/closing';
import { createAssignedComplaint, createResolvedComplaint } from '../support/complaints';
import { getNotifications, resolveAndReopen, resolveTask } from '../support/followThrough';
import { test } from '../support/testServer';

async function getRemindersAfter(testServer, citizen, duration) {
  testServer.clock.advanceBy(duration);
  await testServer.runScheduledJobs();
  return (await getNotifications(citizen)).filter(({ type }) => type === 'closingSoon');
}

test('reminds the owner a day before the complaint closes', async ({ testServer }) => {
  const { citizen } = await createResolvedComplaint(testServer);

  expect(await getRemindersAfter(testServer, citizen, { days: 6 })).toMatchObject([
    {
      title: 'Last day to reopen: Garbage not collected',
      body: 'Not fixed? You can reopen it until 12 Jan, 9:30\u00a0am.',
    },
  ]);
});

test.for([{ days: 6, seconds: -1 }, { days: 7 }])(
  'sends no reminder %j after resolution',
  async (duration, { testServer }) => {
    const { citizen } = await createResolvedComplaint(testServer);

    expect(await getRemindersAfter(testServer, citizen, duration)).toEqual([]);
  },
);

test('concurrent and repeated jobs send one reminder', async ({ testServer }) => {
  const { citizen } = await createResolvedComplaint(testServer);
  testServer.clock.advanceBy({ days: 6 });

  await Promise.all([sendClosingReminders(testServer), sendClosingReminders(testServer)]);

  expect(await getRemindersAfter(testServer, citizen, { hours: 1 })).toHaveLength(1);
});

test('reminds again before a second resolution closes', async ({ testServer }) => {
  const scenario = await createResolvedComplaint(testServer);
  await getRemindersAfter(testServer, scenario.citizen, { days: 6 });
  await reopenComplaint(scenario.citizen.connection, scenario.complaint.id, { reason: 'It is full again.' });
  await resolveTask(scenario);

  expect(await getRemindersAfter(testServer, scenario.citizen, { days: 6 })).toHaveLength(2);
});

test('sends no reminder to an owner who has used both reopens', async ({ testServer }) => {
  const scenario = await createAssignedComplaint(testServer);
  await resolveAndReopen(scenario);
  await resolveAndReopen(scenario);
  await resolveTask(scenario);

  expect(await getRemindersAfter(testServer, scenario.citizen, { days: 6 })).toEqual([]);
});
