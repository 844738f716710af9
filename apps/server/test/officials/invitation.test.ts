import { addOfficial, deactivateOfficial, reactivateOfficial, resendInvitation } from '@civic/contract';
import { expect, vi } from 'vitest';
import { sendConcurrently } from '../support/concurrency';
import {
  buildOfficialRequest,
  createAdministrator,
  createInvitedOfficial,
  findOfficial,
  redeemCode,
} from '../support/officials';
import { test } from '../support/testServer';
import { NEW_PASSWORD, PASSWORD, readMailedCode, requestResetCode, signInAs } from '../support/users';

const WRONG_CODE_ERROR = { fields: { code: 'wrongResetCode' } };

test('an invited official sets a password with the mailed code and signs in', async ({ testServer }) => {
  const { official, code } = await createInvitedOfficial(testServer, { permissions: ['handleSos'] });

  await redeemCode(testServer, official.email, code);

  const { user } = await signInAs(testServer, official.username, NEW_PASSWORD);
  expect(user).toMatchObject({ role: 'official', permissions: ['handleSos'], wardNos: [14, 15] });
});

test('an official is invited until they set a password', async ({ testServer }) => {
  const { administrator, official, code } = await createInvitedOfficial(testServer);

  await redeemCode(testServer, official.email, code);

  expect([official.state, (await findOfficial(administrator, official.uid)).state]).toEqual(['invited', 'active']);
});

test('an administrator cannot set a password', async ({ testServer }) => {
  const { official } = await createInvitedOfficial(testServer, { password: PASSWORD });

  await expect(signInAs(testServer, official.username)).rejects.toMatchObject({ code: 'invalidCredentials' });
});

test('the code outlives the cleanup of reset codes', async ({ testServer }) => {
  const { official, code } = await createInvitedOfficial(testServer);
  testServer.clock.advanceBy({ hours: 71 });
  await testServer.runScheduledJobs();

  await expect(redeemCode(testServer, official.email, code)).resolves.toBeUndefined();
});

test('the code expires after 3 days', async ({ testServer }) => {
  const { official, code } = await createInvitedOfficial(testServer);
  testServer.clock.advanceBy({ days: 3 });

  await expect(redeemCode(testServer, official.email, code)).rejects.toMatchObject(WRONG_CODE_ERROR);
});

test('an invited official gets in through Forgot password a month later', async ({ testServer }) => {
  const { official } = await createInvitedOfficial(testServer);
  testServer.clock.advanceBy({ days: 30 });

  await redeemCode(testServer, official.email, await requestResetCode(testServer, official));

  expect((await signInAs(testServer, official.email, NEW_PASSWORD)).user.uid).toBe(official.uid);
});

test('delivers an invitation after a day of mail outage', async ({ testServer }) => {
  vi.spyOn(testServer.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP delivery failed'));
  const { connection } = await createAdministrator(testServer);
  const { email } = await addOfficial(connection, buildOfficialRequest());
  await testServer.runDueJobs();
  testServer.clock.advanceBy({ days: 1 });

  const code = await readMailedCode(testServer);

  await expect(redeemCode(testServer, email, code)).resolves.toBeUndefined();
});

test('a repeated invitation replaces the earlier code', async ({ testServer }) => {
  const { administrator, official, code } = await createInvitedOfficial(testServer);

  await resendInvitation(administrator.connection, official.uid);
  const newCode = await readMailedCode(testServer);

  await expect(redeemCode(testServer, official.email, code)).rejects.toMatchObject(WRONG_CODE_ERROR);
  await expect(redeemCode(testServer, official.email, newCode)).resolves.toBeUndefined();
});

test('limits repeated invitations to 5 in 15 minutes', async ({ testServer }) => {
  const { administrator, official } = await createInvitedOfficial(testServer);

  const outcomes = await sendConcurrently(6, () => resendInvitation(administrator.connection, official.uid));

  expect(outcomes).toEqual([...Array(5).fill('accepted'), 'rateLimited']);
});

test('refuses to invite an official who has a password', async ({ testServer }) => {
  const { connection, uid } = await createAdministrator(testServer);

  await expect(resendInvitation(connection, uid)).rejects.toMatchObject({ status: 409 });
});

test('mails no invitation to an official who was deactivated before the job ran', async ({ testServer }) => {
  const { connection } = await createAdministrator(testServer);
  const { uid } = await addOfficial(connection, buildOfficialRequest());
  await deactivateOfficial(connection, uid, {});

  await testServer.runDueJobs();

  expect(testServer.mailer.sentMessages).toEqual([]);
});

test('reactivation sends a new invitation and does not revive the earlier code', async ({ testServer }) => {
  const { administrator, official, code } = await createInvitedOfficial(testServer);
  await deactivateOfficial(administrator.connection, official.uid, {});

  await reactivateOfficial(administrator.connection, official.uid);

  await expect(redeemCode(testServer, official.email, code)).rejects.toMatchObject(WRONG_CODE_ERROR);
  await expect(redeemCode(testServer, official.email, await readMailedCode(testServer))).resolves.toBeUndefined();
});
