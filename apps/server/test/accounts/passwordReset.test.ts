import { changeEmail, changePassword, getCurrentUser, requestPasswordReset, resetPassword } from '@civic/contract';
import { describe, expect, vi } from 'vitest';
import { sendConcurrently } from '../support/concurrency';
import { findTablesContaining } from '../support/tableScan';
import { test } from '../support/testServer';
import { createCitizen, createOfficial, NEW_PASSWORD, PASSWORD, requestResetCode, signInAs } from '../support/users';

const WRONG_CODE = { status: 400, fields: { code: 'wrongResetCode' } };

async function createPendingReset(testServer, createUser = createCitizen) {
  const user = await createUser(testServer);
  const code = await requestResetCode(testServer, user);
  function submitReset(overrides = {}) {
    return resetPassword(testServer.guestConnection, {
      email: user.email,
      code,
      newPassword: NEW_PASSWORD,
      ...overrides,
    });
  }
  return {
    user,
    code,
    submitReset,
    submitWrongCode: () => submitReset({ code: code === '00000000' ? '11111111' : '00000000' }),
  };
}

describe('the reset mail', () => {
  test('is sent by a job, after the response', async ({ testServer }) => {
    const { email } = await createCitizen(testServer);

    await requestPasswordReset(testServer.guestConnection, { email: email.toUpperCase() });
    expect(testServer.mailer.sentMessages).toEqual([]);

    await testServer.runDueJobs();
    expect(testServer.mailer.sentMessages).toMatchObject([{ to: email }]);
  });

  test.for([
    ['en', 'Visakhapatnam citizen services: your password reset code'],
    ['te', 'విశాఖపట్నం పౌర సేవలు: మీ పాస్‌వర్డ్ రీసెట్ కోడ్'],
  ])("is in the user's language: %s", async ([language, subject], { testServer }) => {
    await requestResetCode(testServer, await createCitizen(testServer, { language }));

    expect(testServer.mailer.sentMessages).toMatchObject([{ subject }]);
  });

  test.for(['unknown@example.org', 'deactivated@example.org'])(
    'is silently not sent to %s',
    async (email, { testServer }) => {
      await createCitizen(testServer, { email: 'deactivated@example.org', active: false });

      await requestPasswordReset(testServer.guestConnection, { email });
      await testServer.runDueJobs();

      expect(testServer.mailer.sentMessages).toEqual([]);
    },
  );

  test('is retried after the mail server fails', async ({ testServer }) => {
    const { email } = await createCitizen(testServer);
    vi.spyOn(testServer.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP delivery failed'));
    await requestPasswordReset(testServer.guestConnection, { email });
    await testServer.runDueJobs();

    await testServer.runDueJobs();

    expect(testServer.mailer.sentMessages).toHaveLength(1);
  });

  test('is not sent an hour after the request', async ({ testServer }) => {
    const { email } = await createCitizen(testServer);
    await requestPasswordReset(testServer.guestConnection, { email });
    testServer.clock.advanceBy({ hours: 1 });

    await testServer.runDueJobs();

    expect(testServer.mailer.sentMessages).toEqual([]);
  });
});

describe('a reset', () => {
  test.for([
    ['a citizen', createCitizen],
    ['an official', createOfficial],
  ])('replaces the password of %s', async ([, createUser], { testServer }) => {
    const { user, submitReset } = await createPendingReset(testServer, createUser);

    await submitReset();

    await expect(signInAs(testServer, user.email, NEW_PASSWORD)).resolves.toMatchObject({ user: { uid: user.uid } });
    await expect(signInAs(testServer, user.email, PASSWORD)).rejects.toMatchObject({ code: 'invalidCredentials' });
  });

  test('revokes every session', async ({ testServer }) => {
    const { user, submitReset } = await createPendingReset(testServer);

    await submitReset();

    await expect(getCurrentUser(user.connection)).rejects.toMatchObject({ code: 'invalidSession' });
  });

  test('gives an unknown email the error of a wrong code', async ({ testServer }) => {
    const { submitReset } = await createPendingReset(testServer);

    await expect(submitReset({ email: 'unknown@example.org' })).rejects.toMatchObject(WRONG_CODE);
  });
});

describe('a reset code', () => {
  test('works once', async ({ testServer }) => {
    const { submitReset } = await createPendingReset(testServer);
    await submitReset();

    await expect(submitReset()).rejects.toMatchObject(WRONG_CODE);
  });

  test('works for one of several concurrent requests', async ({ testServer }) => {
    const { submitReset } = await createPendingReset(testServer);

    expect(await sendConcurrently(3, () => submitReset())).toEqual(['accepted', 'invalidInput', 'invalidInput']);
  });

  test('works just before 15 minutes have passed', async ({ testServer }) => {
    const { submitReset } = await createPendingReset(testServer);
    testServer.clock.advanceBy({ minutes: 14, seconds: 59 });

    await expect(submitReset()).resolves.toBeUndefined();
  });

  test('expires after 15 minutes', async ({ testServer }) => {
    const { submitReset } = await createPendingReset(testServer);
    testServer.clock.advanceBy({ minutes: 15 });

    await expect(submitReset()).rejects.toMatchObject(WRONG_CODE);
  });

  test('works after 4 wrong guesses', async ({ testServer }) => {
    const { submitReset, submitWrongCode } = await createPendingReset(testServer);
    await sendConcurrently(4, submitWrongCode);

    await expect(submitReset()).resolves.toBeUndefined();
  });

  test('stops working after 5 wrong guesses', async ({ testServer }) => {
    const { submitReset, submitWrongCode } = await createPendingReset(testServer);
    await sendConcurrently(5, submitWrongCode);

    await expect(submitReset()).rejects.toMatchObject(WRONG_CODE);
  });

  test('gains no further guesses from a new request', async ({ testServer }) => {
    const { user, submitReset, submitWrongCode } = await createPendingReset(testServer);
    await sendConcurrently(5, submitWrongCode);

    await requestPasswordReset(testServer.guestConnection, { email: user.email });

    await expect(submitReset()).rejects.toMatchObject(WRONG_CODE);
  });

  test('works although the previous code was exhausted', async ({ testServer }) => {
    const { user, submitReset, submitWrongCode } = await createPendingReset(testServer);
    await sendConcurrently(5, submitWrongCode);

    const code = await requestResetCode(testServer, user);

    await expect(submitReset({ code })).resolves.toBeUndefined();
  });

  test('is not used up by a weak new password', async ({ testServer }) => {
    const { submitReset } = await createPendingReset(testServer);
    await sendConcurrently(5, () => submitReset({ newPassword: 'letters' }));

    await expect(submitReset()).resolves.toBeUndefined();
  });

  test('can be typed in Telugu digits with spaces', async ({ testServer }) => {
    const { code, submitReset } = await createPendingReset(testServer);
    const typedCode = [...code].map((digit) => '౦౧౨౩౪౫౬౭౮౯'[digit]).join(' ');

    await expect(submitReset({ code: typedCode })).resolves.toBeUndefined();
  });

  test('does not work for another account', async ({ testServer }) => {
    const { submitReset } = await createPendingReset(testServer);
    const { user: otherUser } = await createPendingReset(testServer);

    await expect(submitReset({ email: otherUser.email })).rejects.toMatchObject(WRONG_CODE);
  });

  test('stops working when a newer code is sent', async ({ testServer }) => {
    const { user, submitReset } = await createPendingReset(testServer);

    await requestResetCode(testServer, user);

    await expect(submitReset()).rejects.toMatchObject(WRONG_CODE);
  });

  test('stops working after a password change', async ({ testServer }) => {
    const { user, submitReset } = await createPendingReset(testServer);

    await changePassword(user.connection, { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });

    await expect(submitReset()).rejects.toMatchObject(WRONG_CODE);
  });

  test('stops working after an email change', async ({ testServer }) => {
    const { user, submitReset } = await createPendingReset(testServer);

    const { email } = await changeEmail(user.connection, { email: 'changed@example.org', password: PASSWORD });

    await expect(submitReset({ email })).rejects.toMatchObject(WRONG_CODE);
  });

  test('is in no table as text', async ({ testServer }) => {
    const { code } = await createPendingReset(testServer);

    expect(await findTablesContaining(testServer, code)).toEqual([]);
  });

  test('is deleted by a job after it has expired', async ({ testServer }) => {
    await createPendingReset(testServer);
    testServer.clock.advanceBy({ hours: 2 });

    await testServer.runScheduledJobs();

    expect(await testServer.database.selectFrom('passwordResets').selectAll().execute()).toEqual([]);
  });
});
