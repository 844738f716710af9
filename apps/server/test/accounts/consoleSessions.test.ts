import { expect } from 'vitest';
import { fetchRaw, postRawJson } from '../support/http';
import { test } from '../support/testServer';
import { createCitizen, createOfficial, PASSWORD } from '../support/users';

function postConsoleSignIn(testServer, { username }) {
  return postRawJson(testServer.guestConnection, '/auth/console-login', { identifier: username, password: PASSWORD });
}

async function createSessionCookie(testServer) {
  const response = await postConsoleSignIn(testServer, await createOfficial(testServer));
  return response.headers.get('Set-Cookie').split(';')[0];
}

async function getProfileStatus(testServer, headers) {
  return (await fetchRaw(testServer.guestConnection, '/me', { headers })).status;
}

test('sets an HttpOnly, SameSite cookie', async ({ testServer }) => {
  const response = await postConsoleSignIn(testServer, await createOfficial(testServer));

  expect(response.headers.get('Set-Cookie')).toMatch(/^civic_session=[\w-]{43}; Path=\/; HttpOnly; SameSite=Strict$/);
});

test('refuses a citizen', async ({ testServer }) => {
  const response = await postConsoleSignIn(testServer, await createCitizen(testServer));

  expect(response.status).toBe(403);
  expect(response.headers.has('Set-Cookie')).toBe(false);
});

test('expires a session after 12 idle hours', async ({ testServer }) => {
  const cookie = await createSessionCookie(testServer);

  testServer.clock.advanceBy({ hours: 12 });

  expect(await getProfileStatus(testServer, { cookie })).toBe(401);
});

test('extends a session on use', async ({ testServer }) => {
  const cookie = await createSessionCookie(testServer);

  testServer.clock.advanceBy({ hours: 11 });
  await getProfileStatus(testServer, { cookie });
  testServer.clock.advanceBy({ hours: 11 });

  expect(await getProfileStatus(testServer, { cookie })).toBe(200);
});

test('ignores the cookie on a request from a sibling subdomain', async ({ testServer }) => {
  const cookie = await createSessionCookie(testServer);

  expect(await getProfileStatus(testServer, { cookie, 'Sec-Fetch-Site': 'same-site' })).toBe(401);
});

test('revokes the cookie at sign-out', async ({ testServer }) => {
  const cookie = await createSessionCookie(testServer);

  await fetchRaw(testServer.guestConnection, '/auth/logout', { method: 'POST', headers: { cookie } });

  expect(await getProfileStatus(testServer, { cookie })).toBe(401);
});

test('deletes expired sessions', async ({ testServer }) => {
  await createSessionCookie(testServer);
  testServer.clock.advanceBy({ hours: 12 });

  await testServer.runScheduledJobs();

  const sessions = await testServer.database.selectFrom('sessions').select('expiresAt').execute();
  expect(sessions).toEqual([{ expiresAt: null }]);
});
