import { geocodePosition, getComplaint, registerCitizen } from '@civic/contract';
import { expect } from 'vitest';
import { createRegisteredComplaint } from '../support/complaints';
import { test } from '../support/testServer';
import { buildRegistration, createCitizen } from '../support/users';

test('logs the method, route pattern and status of a request', async ({ testServer }) => {
  const { citizen, complaint } = await createRegisteredComplaint(testServer);

  await getComplaint(citizen.connection, complaint.id);

  await expect
    .poll(() => JSON.parse(testServer.logLines.at(-1)))
    .toMatchObject({ method: 'GET', route: '/complaints/:id', status: 200 });
});

test('logs no token, registration field or position', async ({ testServer }) => {
  const registration = buildRegistration();
  const { token } = await registerCitizen(testServer.guestConnection, registration);

  await geocodePosition({ ...testServer.guestConnection, token }, { lat: 17.7431, lng: 83.3381 });

  await expect.poll(() => testServer.logLines).toHaveLength(2);
  const log = testServer.logLines.join('');
  expect([token, '17.7431', ...Object.values(registration)].filter((value) => log.includes(value))).toEqual([]);
});

test('logs a database error without the values of the row', async ({ testServer }) => {
  const { email } = await createCitizen(testServer);
  const uniqueViolation = await createCitizen(testServer, { email }).catch((error) => error);

  testServer.logger.error({ err: uniqueViolation });

  expect(testServer.logLines.join('')).toContain('users_email_key');
  expect(testServer.logLines.join('')).not.toContain(email);
});
