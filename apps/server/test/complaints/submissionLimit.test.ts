import { createComplaint } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { SUBMISSION_LIMIT } from '../../src/features/complaints/submitComplaint';
import { buildComplaintRequest, createRegisteredComplaint } from '../support/complaints';
import { test } from '../support/testServer';

/** Returns a citizen with one complaint, who can submit `remainingCount` more. */
async function createCitizenNearLimit(testServer, remainingCount) {
  const scenario = await createRegisteredComplaint(testServer);
  const requestCount = SUBMISSION_LIMIT.maxRequestCount - remainingCount;
  await testServer.database.updateTable('rateLimits').set({ requestCount }).execute();
  return scenario;
}

function sendComplaint({ connection }, overrides) {
  return createComplaint(connection, buildComplaintRequest(overrides));
}

test('refuses a new complaint beyond the limit', async ({ testServer }) => {
  const { citizen } = await createCitizenNearLimit(testServer, 0);

  await expect(sendComplaint(citizen)).rejects.toMatchObject({ status: 429 });
});

test('answers a repeat beyond the limit', async ({ testServer }) => {
  const { citizen, complaint } = await createCitizenNearLimit(testServer, 0);

  expect(await sendComplaint(citizen, { id: complaint.id })).toEqual(complaint);
});

test('does not count a repeat', async ({ testServer }) => {
  const { citizen, complaint } = await createCitizenNearLimit(testServer, 1);

  await sendComplaint(citizen, { id: complaint.id });

  expect(await sendComplaint(citizen)).toMatchObject({ status: 'Registered' });
});

test('does not count a refused complaint', async ({ testServer }) => {
  const { citizen } = await createCitizenNearLimit(testServer, 1);

  await expect(sendComplaint(citizen, { photoIds: [randomUUID()] })).rejects.toMatchObject({ status: 400 });

  expect(await sendComplaint(citizen)).toMatchObject({ status: 'Registered' });
});

test('concurrent complaints do not exceed the limit', async ({ testServer }) => {
  const { citizen } = await createCitizenNearLimit(testServer, 2);

  const results = await Promise.allSettled(Array.from({ length: 6 }, () => sendComplaint(citizen)));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
});
