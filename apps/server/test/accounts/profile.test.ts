import { changeEmail, changePassword, getCurrentUser, updateLanguage, updateProfile } from '@civic/contract';
import { describe, expect } from 'vitest';
import { sendConcurrently } from '../support/concurrency';
import { test } from '../support/testServer';
import { createCitizen, NEW_PASSWORD, PASSWORD, signInAs } from '../support/users';

describe('a profile edit', () => {
  const profile = { name: 'లక్ష్మి రావు', mobile: '9848022338', areaId: 'old-gajuwaka' };

  test('stores the name, mobile number and area', async ({ testServer }) => {
    const { connection } = await createCitizen(testServer);

    await updateProfile(connection, { ...profile, mobile: '+91 98480-22338' });

    expect(await getCurrentUser(connection)).toMatchObject(profile);
  });

  test('ignores every other field', async ({ testServer }) => {
    const { connection, email } = await createCitizen(testServer);

    const user = await updateProfile(connection, { ...profile, email: 'other@example.org', role: 'official' });

    expect(user).toMatchObject({ email, role: 'citizen' });
  });

  test('rejects an unknown area', async ({ testServer }) => {
    const { connection } = await createCitizen(testServer);

    const request = updateProfile(connection, { ...profile, areaId: 'unknown' });

    await expect(request).rejects.toMatchObject({ status: 400, fields: { areaId: 'unknownArea' } });
  });
});

test('stores the language', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);

  await updateLanguage(connection, { language: 'te' });

  expect((await getCurrentUser(connection)).language).toBe('te');
});

describe('an email change', () => {
  test('makes the new email the identifier', async ({ testServer }) => {
    const { connection, uid, email } = await createCitizen(testServer);

    await changeEmail(connection, { email: ' New@Example.org ', password: PASSWORD });

    await expect(signInAs(testServer, 'new@example.org')).resolves.toMatchObject({ user: { uid } });
    await expect(signInAs(testServer, email)).rejects.toMatchObject({ code: 'invalidCredentials' });
  });

  test('needs the password', async ({ testServer }) => {
    const { connection } = await createCitizen(testServer);

    const request = changeEmail(connection, { email: 'new@example.org', password: 'incorrect' });

    await expect(request).rejects.toMatchObject({ status: 400, fields: { password: 'wrongPassword' } });
  });

  test("rejects another account's email", async ({ testServer }) => {
    const { email } = await createCitizen(testServer);
    const { connection } = await createCitizen(testServer);

    const request = changeEmail(connection, { email, password: PASSWORD });

    await expect(request).rejects.toMatchObject({ status: 409, fields: { email: 'emailTaken' } });
  });
});

describe('a password change', () => {
  const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };

  test('replaces the password', async ({ testServer }) => {
    const { connection, username } = await createCitizen(testServer);

    await changePassword(connection, change);

    await expect(signInAs(testServer, username, NEW_PASSWORD)).resolves.toMatchObject({ user: { username } });
    await expect(signInAs(testServer, username, PASSWORD)).rejects.toMatchObject({ code: 'invalidCredentials' });
  });

  test('keeps the session that made it', async ({ testServer }) => {
    const { connection, uid } = await createCitizen(testServer);

    await changePassword(connection, change);

    await expect(getCurrentUser(connection)).resolves.toMatchObject({ uid });
  });

  test('revokes the other sessions', async ({ testServer }) => {
    const { connection, username } = await createCitizen(testServer);
    const { token } = await signInAs(testServer, username);

    await changePassword(connection, change);

    await expect(getCurrentUser({ ...connection, token })).rejects.toMatchObject({ code: 'invalidSession' });
  });

  test.for([
    ['currentPassword', 'wrongPassword'],
    ['newPassword', 'weakPassword'],
  ])('reports %s as %s', async ([fieldName, errorCode], { testServer }) => {
    const { connection } = await createCitizen(testServer);

    const request = changePassword(connection, { ...change, [fieldName]: 'letters' });

    await expect(request).rejects.toMatchObject({ status: 400, fields: { [fieldName]: errorCode } });
  });

  test('succeeds for one of two concurrent requests', async ({ testServer }) => {
    const { connection } = await createCitizen(testServer);

    const outcomes = await sendConcurrently(2, () => changePassword(connection, change));

    expect(outcomes.filter((outcome) => outcome === 'accepted')).toHaveLength(1);
  });
});
