import { getCurrentUser, signIn, signOut } from '@civic/contract';
import { createHash } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/testServer';
import { createCitizen, deactivateUser, PASSWORD } from '../support/users';

const INVALID_CREDENTIALS = { status: 401, code: 'invalidCredentials', message: 'Invalid identifier or password' };
const INVALID_SESSION = { status: 401, code: 'invalidSession' };

test.for([' LAKSHMI ', 'Lakshmi@Example.org'])(
  'signs in with the identifier "%s"',
  async (identifier, { testServer }) => {
    const citizen = await createCitizen(testServer, { username: 'Lakshmi', email: 'lakshmi@example.org' });

    const { user } = await signIn(testServer.guestConnection, { identifier, password: PASSWORD });

    expect(user.uid).toBe(citizen.uid);
  },
);

test('rejects a wrong password', async ({ testServer }) => {
  const { username } = await createCitizen(testServer);

  const request = signIn(testServer.guestConnection, { identifier: username, password: 'x' });

  await expect(request).rejects.toMatchObject(INVALID_CREDENTIALS);
});

test('gives an unknown user the error of a wrong password', async ({ testServer }) => {
  const request = signIn(testServer.guestConnection, { identifier: 'unknown', password: PASSWORD });

  await expect(request).rejects.toMatchObject(INVALID_CREDENTIALS);
});

test('rejects the sign-in of a deactivated user', async ({ testServer }) => {
  const { username } = await createCitizen(testServer, { active: false });

  const request = signIn(testServer.guestConnection, { identifier: username, password: PASSWORD });

  await expect(request).rejects.toMatchObject(INVALID_CREDENTIALS);
});

test('rejects the session of a deactivated user', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);

  await deactivateUser(testServer, citizen);

  await expect(getCurrentUser(citizen.connection)).rejects.toMatchObject(INVALID_SESSION);
});

test('stores only the hash of a session token', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);

  const { tokenHash } = await testServer.database.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();

  expect(tokenHash).toEqual(createHash('sha256').update(connection.token).digest());
});

test('keeps an unused app session valid for years', async ({ testServer }) => {
  const citizen = await createCitizen(testServer);

  testServer.clock.advanceBy({ years: 3 });
  await testServer.runScheduledJobs();

  await expect(getCurrentUser(citizen.connection)).resolves.toMatchObject({ uid: citizen.uid });
});

test('revokes the session at sign-out', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);

  await signOut(connection);

  await expect(getCurrentUser(connection)).rejects.toMatchObject(INVALID_SESSION);
});

test("keeps the user's other sessions at sign-out", async ({ testServer }) => {
  const { connection, username } = await createCitizen(testServer);
  const { token } = await signIn(testServer.guestConnection, { identifier: username, password: PASSWORD });

  await signOut(connection);

  await expect(getCurrentUser({ ...connection, token })).resolves.toMatchObject({ username });
});
