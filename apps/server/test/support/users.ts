import { requestPasswordReset, signIn } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { createSession } from '../../src/features/accounts/sessions';
import { createLowCostHash } from './passwords';

export const PASSWORD = 'lighthouse7';
export const NEW_PASSWORD = 'harbour2099';
const passwordHash = await createLowCostHash(PASSWORD);

export function buildRegistration(overrides = {}) {
  const username = `user_${randomUUID().slice(0, 8)}`;
  return {
    username,
    password: PASSWORD,
    name: 'Lakshmi Rao',
    email: `${username}@example.org`,
    mobile: '9000000017',
    areaId: 'mvp-colony',
    ...overrides,
  };
}

/** Inserts a signed-in citizen directly, which avoids one password hash for each test user. */
export async function createCitizen(testServer, overrides = {}) {
  const { password, ...profile } = buildRegistration();
  const user = await testServer.database
    .insertInto('users')
    .values({ ...profile, passwordHash, role: 'citizen', createdAt: testServer.clock.now(), ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await createSession(testServer, user.uid, 'app');
  return { ...user, connection: { ...testServer.guestConnection, token } };
}

export function createOfficial(testServer, overrides = {}) {
  const profile = {
    role: 'official',
    name: 'S. Naidu',
    designation: 'Sanitary Inspector',
    department: 'Public Health',
  };
  return createCitizen(testServer, { ...profile, ...overrides });
}

export function createSupervisor(testServer) {
  const profile = { name: 'A. Kumari', designation: 'Zonal Supervisor', department: null };
  return createOfficial(testServer, { ...profile, permissions: ['assignComplaints'] });
}

export function deactivateUser(testServer, user) {
  return testServer.database.updateTable('users').set({ active: false }).where('uid', '=', user.uid).execute();
}

export function signInAs(testServer, identifier, password = PASSWORD) {
  return signIn(testServer.guestConnection, { identifier, password });
}

/** Returns the code in the mail that the request causes. */
export async function requestResetCode(testServer, { email }) {
  await requestPasswordReset(testServer.guestConnection, { email });
  return readMailedCode(testServer);
}

/** Sends the queued mail, and returns the code in the latest message. */
export async function readMailedCode(testServer) {
  await testServer.runDueJobs();
  return /^\d{8}$/m.exec(testServer.mailer.sentMessages[0].text)[0];
}
