import { deactivateOfficial, editOfficial, getCurrentUser, reactivateOfficial } from '@civic/contract';
import { describe, expect } from 'vitest';
import { sendConcurrently } from '../support/concurrency';
import { createAdministrator, createInvitedOfficial, readAuditLog } from '../support/officials';
import { createOperator, createSentAlert, openEventStream } from '../support/sos';
import { test } from '../support/testServer';
import { createOfficial, signInAs } from '../support/users';

async function createDeactivatedOfficer(testServer) {
  const administrator = await createAdministrator(testServer);
  const officer = await createOfficial(testServer);
  await deactivateOfficial(administrator.connection, officer.uid, {});
  return { administrator, officer };
}

test('a deactivated official cannot sign in', async ({ testServer }) => {
  const { officer } = await createDeactivatedOfficer(testServer);

  await expect(signInAs(testServer, officer.username)).rejects.toMatchObject({ code: 'invalidCredentials' });
});

test('a reactivated official signs in with the same password', async ({ testServer }) => {
  const { administrator, officer } = await createDeactivatedOfficer(testServer);

  await reactivateOfficial(administrator.connection, officer.uid);

  expect((await signInAs(testServer, officer.username)).user.uid).toBe(officer.uid);
});

test('a revoked session stays revoked after reactivation', async ({ testServer }) => {
  const { administrator, officer } = await createDeactivatedOfficer(testServer);

  await reactivateOfficial(administrator.connection, officer.uid);

  await expect(getCurrentUser(officer.connection)).rejects.toMatchObject({ code: 'invalidSession' });
});

test("a deactivated operator's open stream gets no further alert", async ({ testServer }) => {
  const { connection } = await createAdministrator(testServer);
  const operator = await createOperator(testServer);
  const stream = await openEventStream(operator.connection);

  await deactivateOfficial(connection, operator.uid, {});
  await createSentAlert(testServer);

  expect(await stream.readChangedId()).toBeNull();
});

test('a repeated deactivation succeeds and is logged once', async ({ testServer }) => {
  const { administrator, officer } = await createDeactivatedOfficer(testServer);

  const { state } = await deactivateOfficial(administrator.connection, officer.uid, {});

  expect(state).toBe('deactivated');
  expect(await readAuditLog(administrator)).toHaveLength(1);
});

describe.for([
  ['deactivation', ({ connection, uid }) => deactivateOfficial(connection, uid, {})],
  ['removal of manageStaff', ({ connection, uid }) => editOfficial(connection, uid, { permissions: ['readHealth'] })],
])('%s', ([_name, removeAdministrator]) => {
  test('is refused for the last administrator', async ({ testServer }) => {
    const administrator = await createAdministrator(testServer);

    await expect(removeAdministrator(administrator)).rejects.toMatchObject({ status: 409, code: 'lastAdministrator' });
    expect((await getCurrentUser(administrator.connection)).permissions).toEqual(['manageStaff']);
  });

  test('is refused if the other administrators cannot sign in', async ({ testServer }) => {
    const { administrator } = await createInvitedOfficial(testServer, { permissions: ['manageStaff'] });
    await createAdministrator(testServer, { active: false });

    await expect(removeAdministrator(administrator)).rejects.toMatchObject({ code: 'lastAdministrator' });
  });

  test('leaves one of several administrators who request it concurrently', async ({ testServer }) => {
    const administrators = await Promise.all(Array.from({ length: 5 }, () => createAdministrator(testServer)));

    const outcomes = await sendConcurrently(5, (index) => removeAdministrator(administrators[index]));

    expect(outcomes).toEqual([...Array(4).fill('accepted'), 'lastAdministrator']);
  });
});
