import { getCurrentUser, registerCitizen } from '@civic/contract';
import { expect } from 'vitest';
import { postRawJson } from '../support/http';
import { test } from '../support/testServer';
import { buildRegistration, createCitizen } from '../support/users';

test('returns a session for the new citizen', async ({ testServer: { guestConnection } }) => {
  const { token } = await registerCitizen(guestConnection, buildRegistration({ username: 'lakshmi' }));

  const user = await getCurrentUser({ ...guestConnection, token });

  expect(user).toMatchObject({ username: 'lakshmi', name: 'Lakshmi Rao', areaId: 'mvp-colony', role: 'citizen' });
});

test('stores typed values in their canonical form', async ({ testServer }) => {
  const registration = buildRegistration({ email: ' Lakshmi@Example.ORG ', mobile: '+91 90000-00017' });

  const { user } = await registerCitizen(testServer.guestConnection, registration);

  expect(user).toMatchObject({ email: 'lakshmi@example.org', mobile: '9000000017' });
});

test('stores the password as an argon2id hash', async ({ testServer }) => {
  await registerCitizen(testServer.guestConnection, buildRegistration());

  const { passwordHash } = await testServer.database.selectFrom('users').selectAll().executeTakeFirstOrThrow();

  expect(passwordHash).toMatch(/^\$argon2id\$/);
});

test('omits the password hash from the response', async ({ testServer }) => {
  const response = await postRawJson(testServer.guestConnection, '/auth/register', buildRegistration());

  expect(response.status).toBe(201);
  expect(await response.text()).not.toContain('argon2');
});

test('ignores a role and permissions in the request', async ({ testServer }) => {
  const registration = buildRegistration({ role: 'official', permissions: ['manageStaff'] });

  const { user } = await registerCitizen(testServer.guestConnection, registration);

  expect(user).toMatchObject({ role: 'citizen', permissions: [] });
});

test('rejects a username that differs from an existing one only in case', async ({ testServer }) => {
  await createCitizen(testServer, { username: 'lakshmi' });

  const request = registerCitizen(testServer.guestConnection, buildRegistration({ username: 'Lakshmi' }));

  await expect(request).rejects.toMatchObject({ status: 409, fields: { username: 'usernameTaken' } });
});

test('rejects an email that another account has', async ({ testServer }) => {
  const { email } = await createCitizen(testServer);

  const request = registerCitizen(testServer.guestConnection, buildRegistration({ email: email.toUpperCase() }));

  await expect(request).rejects.toMatchObject({ status: 409, code: 'emailTaken', fields: { email: 'emailTaken' } });
});

test('accepts a mobile number that another account has', async ({ testServer }) => {
  const { mobile } = await createCitizen(testServer);

  const { user } = await registerCitizen(testServer.guestConnection, buildRegistration({ mobile }));

  expect(user.mobile).toBe(mobile);
});

test('gives a username to one of several concurrent registrations', async ({ testServer }) => {
  const registrations = [1, 2, 3].map(() => buildRegistration({ username: 'lakshmi' }));

  const responses = await Promise.all(
    registrations.map((body) => postRawJson(testServer.guestConnection, '/auth/register', body)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test('rejects an unknown area', async ({ testServer }) => {
  const request = registerCitizen(testServer.guestConnection, buildRegistration({ areaId: 'unknown' }));

  await expect(request).rejects.toMatchObject({ status: 400, fields: { areaId: 'unknownArea' } });
});

test('names every invalid field', async ({ testServer }) => {
  const registration = buildRegistration({ username: 'ab', password: 'letters', mobile: '123', name: undefined });

  await expect(registerCitizen(testServer.guestConnection, registration)).rejects.toMatchObject({
    status: 400,
    fields: { username: 'invalidUsername', password: 'weakPassword', mobile: 'invalidMobile', name: 'required' },
  });
});
