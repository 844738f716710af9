import { addOfficial, editOfficial, requestPasswordReset, resendInvitation } from '@civic/contract';
import { describe, expect, vi } from 'vitest';
import { LOCK_TIMEOUT_SECONDS } from '../../src/jobs/abandonedJobs';
import { buildOfficialRequest, createAdministrator, createInvitedOfficial, redeemCode } from '../support/officials';
import { test } from '../support/testServer';
import { createCitizen, createOfficial, requestResetCode } from '../support/users';

/** Replaces `AbortSignal.timeout`, which fake timers do not control, with `createSignal` while the due jobs run. */
async function runJobsWithSignal(testServer, createSignal) {
  const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockImplementation(createSignal);
  await testServer.runDueJobs().finally(() => timeoutSpy.mockRestore());
}

async function queueResetMail(testServer) {
  const { email } = await createCitizen(testServer);
  await requestPasswordReset(testServer.guestConnection, { email });
}

async function queueInvitation(testServer) {
  const { connection } = await createAdministrator(testServer);
  await addOfficial(connection, buildOfficialRequest());
}

async function queueEmailChangeNotice(testServer) {
  const { connection } = await createAdministrator(testServer);
  await editOfficial(connection, (await createOfficial(testServer)).uid, { email: 'changed@example.org' });
}

test.for([
  ['a reset code', queueResetMail],
  ['an invitation', queueInvitation],
  ['the notice of a changed email', queueEmailChangeNotice],
])("the send of %s times out before its job's lock", async ([, queueMail], { testServer }) => {
  await queueMail(testServer);
  const sendMail = vi.spyOn(testServer.mailer, 'sendMail');

  await runJobsWithSignal(testServer, (timeoutMs) => Object.assign(new AbortController().signal, { timeoutMs }));

  const [, signal] = sendMail.mock.lastCall;
  expect(signal.timeoutMs).toBeLessThan(LOCK_TIMEOUT_SECONDS * 1_000);
});

describe('a run that times out before its send', () => {
  test('keeps the reset code that was mailed valid', async ({ testServer }) => {
    const citizen = await createCitizen(testServer);
    const code = await requestResetCode(testServer, citizen);
    await requestPasswordReset(testServer.guestConnection, { email: citizen.email });

    await runJobsWithSignal(testServer, () => AbortSignal.abort());

    await expect(redeemCode(testServer, citizen.email, code)).resolves.toBeUndefined();
  });

  test('keeps the invitation that was mailed valid', async ({ testServer }) => {
    const { administrator, official, code } = await createInvitedOfficial(testServer);
    await resendInvitation(administrator.connection, official.uid);

    await runJobsWithSignal(testServer, () => AbortSignal.abort());

    await expect(redeemCode(testServer, official.email, code)).resolves.toBeUndefined();
  });
});
