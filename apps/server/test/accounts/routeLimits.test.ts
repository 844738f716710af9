import {
  changePassword,
  createComplaint,
  deleteAccount,
  registerCitizen,
  requestPasswordReset,
  resetPassword,
} from '@civic/contract';
import { describe, expect } from 'vitest';
import { ADDRESS_LIMITS } from '../../src/features/accounts/rateLimits';
import { enforceRateLimit } from '../../src/http/rateLimit';
import { buildComplaintRequest, createRegisteredComplaint } from '../support/complaints';
import { sendConcurrently } from '../support/concurrency';
import { postRawJson } from '../support/http';
import { uploadTestPhoto } from '../support/photos';
import { test } from '../support/testServer';
import { buildRegistration, createCitizen, NEW_PASSWORD, PASSWORD, requestResetCode, signInAs } from '../support/users';

const RATE_LIMITED = { status: 429, code: 'rateLimited' };
const UNKNOWN_EMAIL = 'unknown@example.org';
const RESET_REQUEST = { email: UNKNOWN_EMAIL, code: '12345678', newPassword: NEW_PASSWORD };

function failSignIns(testServer, identifier, attemptCount) {
  return sendConcurrently(attemptCount, () => signInAs(testServer, identifier, 'incorrect'));
}

/** Sets every existing counter, which is faster than sending hundreds of requests. */
function setRequestCounts(testServer, requestCount) {
  return testServer.database.updateTable('rateLimits').set({ requestCount }).execute();
}

describe('sign-in', () => {
  test('works after 9 failures', async ({ testServer }) => {
    const { username } = await createCitizen(testServer);
    await failSignIns(testServer, username, 9);

    await expect(signInAs(testServer, username)).resolves.toMatchObject({ user: { username } });
  });

  test('is refused for 15 minutes after 10 failures, with either identifier', async ({ testServer }) => {
    const { username, email } = await createCitizen(testServer);
    await failSignIns(testServer, username, 10);

    const response = await postRawJson(testServer.guestConnection, '/auth/login', {
      identifier: email,
      password: PASSWORD,
    });

    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '900']);
  });

  test('limits an unknown identifier like an account', async ({ testServer }) => {
    await failSignIns(testServer, 'unknown', 10);

    await expect(signInAs(testServer, 'UNKNOWN')).rejects.toMatchObject(RATE_LIMITED);
  });

  test('works for another account at the same address', async ({ testServer }) => {
    const { username } = await createCitizen(testServer);
    await failSignIns(testServer, 'unknown', 11);

    await expect(signInAs(testServer, username)).resolves.toMatchObject({ user: { username } });
  });

  test('does not count successes', async ({ testServer }) => {
    const { username } = await createCitizen(testServer);

    expect(await sendConcurrently(12, () => signInAs(testServer, username))).toEqual(Array(12).fill('accepted'));
  });

  test('does not count attempts while the portal is down', async ({ testServer }) => {
    testServer.outages.portal = true;

    expect(await failSignIns(testServer, 'portal_user', 12)).toEqual(Array(12).fill('serviceUnavailable'));
  });

  test('works again after a password reset', async ({ testServer }) => {
    const { email } = await createCitizen(testServer);
    await failSignIns(testServer, email, 10);

    const code = await requestResetCode(testServer, { email });
    await resetPassword(testServer.guestConnection, { email, code, newPassword: NEW_PASSWORD });

    await expect(signInAs(testServer, email, NEW_PASSWORD)).resolves.toMatchObject({ user: { email } });
  });
});

describe("a signed-in user's password check", () => {
  test('is refused after 10 failures', async ({ testServer }) => {
    const { connection } = await createCitizen(testServer);
    await sendConcurrently(10, () => deleteAccount(connection, { password: 'incorrect' }));

    await expect(deleteAccount(connection, { password: PASSWORD })).rejects.toMatchObject(RATE_LIMITED);
  });

  test('works while sign-in is refused', async ({ testServer }) => {
    const { connection, username } = await createCitizen(testServer);
    await failSignIns(testServer, username, 10);

    const request = changePassword(connection, { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });

    await expect(request).resolves.toBeUndefined();
  });
});

describe('one email', () => {
  test('gets 5 reset requests in 15 minutes', async ({ testServer }) => {
    const outcomes = await sendConcurrently(6, () =>
      requestPasswordReset(testServer.guestConnection, { email: UNKNOWN_EMAIL }),
    );

    expect(outcomes).toEqual([...Array(5).fill('accepted'), 'rateLimited']);
  });

  test('gets 20 reset requests in a day', async ({ testServer }) => {
    await requestPasswordReset(testServer.guestConnection, { email: UNKNOWN_EMAIL });
    await setRequestCounts(testServer, 19);
    testServer.clock.advanceBy({ hours: 23 });

    const outcomes = await sendConcurrently(2, () =>
      requestPasswordReset(testServer.guestConnection, { email: UNKNOWN_EMAIL }),
    );

    expect(outcomes).toEqual(['accepted', 'rateLimited']);
  });

  test('gets 30 reset attempts', async ({ testServer }) => {
    await sendConcurrently(1, () => resetPassword(testServer.guestConnection, RESET_REQUEST));
    await setRequestCounts(testServer, 29);

    const outcomes = await sendConcurrently(2, () => resetPassword(testServer.guestConnection, RESET_REQUEST));

    expect(outcomes).toEqual(['invalidInput', 'rateLimited']);
  });

  test('gets 20 registration attempts', async ({ testServer }) => {
    const registration = buildRegistration();
    await registerCitizen(testServer.guestConnection, registration);
    await setRequestCounts(testServer, 19);

    const outcomes = await sendConcurrently(2, () => registerCitizen(testServer.guestConnection, registration));

    expect(outcomes).toEqual(['rateLimited', 'usernameTaken']);
  });
});

test.for([
  ['/auth/login', ADDRESS_LIMITS.failedSignIn, { identifier: UNKNOWN_EMAIL, password: PASSWORD }],
  ['/auth/register', ADDRESS_LIMITS.registration, buildRegistration()],
  ['/auth/forgot', ADDRESS_LIMITS.resetRequest, { email: UNKNOWN_EMAIL }],
  ['/auth/reset', ADDRESS_LIMITS.resetAttempt, RESET_REQUEST],
])('one IP address gets 600 requests a minute to %s', async ([path, limit, body], { testServer }) => {
  await enforceRateLimit(testServer, limit, '127.0.0.1');
  await setRequestCounts(testServer, 599);

  expect((await postRawJson(testServer.guestConnection, path, body)).status).not.toBe(429);
  expect((await postRawJson(testServer.guestConnection, path, body)).status).toBe(429);
});

describe('complaints', () => {
  test('are limited to 60 for a citizen', async ({ testServer }) => {
    const { citizen } = await createRegisteredComplaint(testServer);
    await setRequestCounts(testServer, 59);

    const outcomes = await sendConcurrently(2, () => createComplaint(citizen.connection, buildComplaintRequest()));

    expect(outcomes).toEqual(['accepted', 'rateLimited']);
  });

  test('can be repeated at the limit', async ({ testServer }) => {
    const { citizen, complaint } = await createRegisteredComplaint(testServer);
    await setRequestCounts(testServer, 60);

    expect(await createComplaint(citizen.connection, buildComplaintRequest({ id: complaint.id }))).toEqual(complaint);
  });
});

describe('uploads', () => {
  test('are limited to 200 for a user', async ({ testServer }) => {
    const citizen = await createCitizen(testServer);
    await uploadTestPhoto(citizen);
    await setRequestCounts(testServer, 199);

    expect(await sendConcurrently(2, () => uploadTestPhoto(citizen))).toEqual(['accepted', 'rateLimited']);
  });

  test('can be repeated at the limit', async ({ testServer }) => {
    const citizen = await createCitizen(testServer);
    const photo = await uploadTestPhoto(citizen);
    await setRequestCounts(testServer, 200);

    expect(await uploadTestPhoto(citizen, photo.id)).toEqual(photo);
  });
});
