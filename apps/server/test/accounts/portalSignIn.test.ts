import { changeEmail, changePassword, deleteAccount, registerCitizen, signInToConsole } from '@civic/contract';
import { expect, vi } from 'vitest';
import { DEMO_PASSWORD } from '../../dev/demo/accounts';
import { test } from '../support/testServer';
import { buildRegistration, createCitizen, deactivateUser, NEW_PASSWORD, signInAs } from '../support/users';

const PORTAL_EMAIL = 'portal_user@example.org';
const INVALID_CREDENTIALS = { status: 401, code: 'invalidCredentials' };

async function signInAsPortalUser(testServer, identifier = 'portal_user') {
  const { token, user } = await signInAs(testServer, identifier, DEMO_PASSWORD);
  return { ...user, connection: { ...testServer.guestConnection, token } };
}

async function overridePortalProfile({ portal }, overrides) {
  const portalUser = await portal.verifyCredentials({ identifier: 'portal_user', password: DEMO_PASSWORD });
  vi.spyOn(portal, 'verifyCredentials').mockResolvedValue({ ...portalUser, ...overrides });
}

test('migrates a portal user at the first sign-in', async ({ testServer }) => {
  const user = await signInAsPortalUser(testServer);

  expect(user).toMatchObject({ username: 'portal_user', name: 'Padmaja Varma', email: PORTAL_EMAIL, role: 'citizen' });
});

test("copies the portal's mobile number and area", async ({ testServer }) => {
  await overridePortalProfile(testServer, { mobile: '9848022338', areaId: 'mvp-colony' });

  expect(await signInAsPortalUser(testServer)).toMatchObject({ mobile: '9848022338', areaId: 'mvp-colony' });
});

test('leaves an unknown portal area empty', async ({ testServer }) => {
  await overridePortalProfile(testServer, { areaId: 'unknown' });

  expect((await signInAsPortalUser(testServer)).areaId).toBeNull();
});

test('rejects a wrong portal password', async ({ testServer }) => {
  await expect(signInAs(testServer, 'portal_user', 'incorrect')).rejects.toMatchObject(INVALID_CREDENTIALS);
});

test("keeps portal credentials that break registration's rules", async ({ testServer }) => {
  await overridePortalProfile(testServer, { username: 'p.v' });
  const { user } = await signInAs(testServer, 'p.v', 'abc');
  testServer.portal.verifyCredentials.mockRestore();

  await expect(signInAs(testServer, 'p.v', 'abc')).resolves.toMatchObject({ user });
});

test('creates one account for concurrent first sign-ins', async ({ testServer }) => {
  const users = await Promise.all([1, 2, 3].map(() => signInAsPortalUser(testServer)));

  expect(new Set(users.map(({ uid }) => uid)).size).toBe(1);
});

test('answers 503 for an unknown identifier while the portal is down', async ({ testServer }) => {
  testServer.outages.portal = true;

  await expect(signInAsPortalUser(testServer)).rejects.toMatchObject({ status: 503, code: 'serviceUnavailable' });
});

test('signs a migrated user in while the portal is down', async ({ testServer }) => {
  const { uid } = await signInAsPortalUser(testServer);
  testServer.outages.portal = true;

  await expect(signInAsPortalUser(testServer)).resolves.toMatchObject({ uid });
});

test('does not ask the portal about an identifier that a local account has', async ({ testServer }) => {
  await createCitizen(testServer, { username: 'portal_user' });
  const verifyCredentials = vi.spyOn(testServer.portal, 'verifyCredentials');

  await expect(signInAsPortalUser(testServer)).rejects.toMatchObject(INVALID_CREDENTIALS);

  expect(verifyCredentials).not.toHaveBeenCalled();
});

test('does not accept portal credentials at the console', async ({ testServer }) => {
  const request = signInToConsole(testServer.guestConnection, { identifier: 'portal_user', password: DEMO_PASSWORD });

  await expect(request).rejects.toMatchObject(INVALID_CREDENTIALS);
});

test('rejects the portal password after a password change', async ({ testServer }) => {
  const { connection } = await signInAsPortalUser(testServer);

  await changePassword(connection, { currentPassword: DEMO_PASSWORD, newPassword: NEW_PASSWORD });

  await expect(signInAsPortalUser(testServer)).rejects.toMatchObject(INVALID_CREDENTIALS);
});

test('rejects the replaced portal password with an email that only the portal still has', async ({ testServer }) => {
  const { connection } = await signInAsPortalUser(testServer);
  await changeEmail(connection, { email: 'padmaja@example.org', password: DEMO_PASSWORD });
  await changePassword(connection, { currentPassword: DEMO_PASSWORD, newPassword: NEW_PASSWORD });

  await expect(signInAsPortalUser(testServer, PORTAL_EMAIL)).rejects.toMatchObject(INVALID_CREDENTIALS);
});

test('links by portal user ID after the portal has changed the username and email', async ({ testServer }) => {
  const { uid } = await signInAsPortalUser(testServer);
  await overridePortalProfile(testServer, { username: 'renamed', email: 'renamed@example.org' });

  await expect(signInAsPortalUser(testServer, 'renamed')).resolves.toMatchObject({ uid, email: PORTAL_EMAIL });
});

test('rejects a portal user whose linked account is deactivated', async ({ testServer }) => {
  await deactivateUser(testServer, await signInAsPortalUser(testServer));
  await overridePortalProfile(testServer, { username: 'renamed' });

  await expect(signInAsPortalUser(testServer, 'renamed')).rejects.toMatchObject(INVALID_CREDENTIALS);
});

test('does not merge with a local account that has the portal email', async ({ testServer }) => {
  await createCitizen(testServer, { email: PORTAL_EMAIL });

  await expect(signInAsPortalUser(testServer)).rejects.toMatchObject({ status: 409, code: 'portalEmailTaken' });
});

test('suffixes a portal username that a local account has', async ({ testServer }) => {
  await createCitizen(testServer, { username: 'Portal_User' });

  expect((await signInAsPortalUser(testServer, PORTAL_EMAIL)).username).toMatch(/^portal_user_\d{4}$/);
});

test('gives a portal user a new account after deletion', async ({ testServer }) => {
  const { uid, connection } = await signInAsPortalUser(testServer);
  await deleteAccount(connection, { password: DEMO_PASSWORD });

  expect((await signInAsPortalUser(testServer)).uid).not.toBe(uid);
});

test('refuses to register a username that the portal has', async ({ testServer }) => {
  const request = registerCitizen(testServer.guestConnection, buildRegistration({ username: 'Portal_User' }));

  await expect(request).rejects.toMatchObject({ status: 409, fields: { username: 'usernameTaken' } });
});

test('registers while the portal is down', async ({ testServer }) => {
  testServer.outages.portal = true;

  const { user } = await registerCitizen(testServer.guestConnection, buildRegistration({ username: 'portal_user' }));

  expect(user.username).toBe('portal_user');
});
