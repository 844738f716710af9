import {
  getComplaint,
  listDeliveries,
  registerPushToken,
  requestPasswordReset,
  retryDeliveries,
  updateComplaintStatus,
} from '@civic/contract';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { buildResolution, createAssignedComplaint, createRegisteredComplaint, getItemIds } from '../support/complaints';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';
import { connectAdministrator, createRefusedAlert, createRefusedComplaint } from './support';

async function retryAll(testServer, system) {
  await retryDeliveries(await connectAdministrator(testServer), system);
  await testServer.runDueJobs();
}

async function createUndeliveredMail(testServer) {
  const { email } = await createCitizen(testServer);
  testServer.outages.mail = true;
  await requestPasswordReset(testServer.guestConnection, { email });
  await testServer.runDueJobs();
  testServer.outages.mail = false;
  await sql`select from graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))`.execute(
    testServer.database,
  );
  return email;
}

async function createFailedPush(testServer) {
  const { citizen, officer, complaint } = await createAssignedComplaint(testServer);
  await registerPushToken(citizen.connection, { pushToken: 'ExpoPushToken[phone]' });
  vi.spyOn(testServer.pushService, 'sendMessages').mockResolvedValueOnce([{ errorCode: 'InvalidCredentials' }]);
  await updateComplaintStatus(officer.connection, complaint.id, buildResolution());
  await testServer.runDueJobs();
}

test('lists failed deliveries before waiting ones', async ({ testServer }) => {
  testServer.outages.grievance = true;
  const pendingScenario = await createRegisteredComplaint(testServer);
  testServer.clock.advanceBy({ minutes: 1 });
  const refusedScenario = await createRefusedComplaint(testServer);

  const page = await listDeliveries(await connectAdministrator(testServer), 'grievance');

  expect(getItemIds(page)).toEqual([refusedScenario.complaint.id, pendingScenario.complaint.id]);
});

test.for([
  ['grievance', createRefusedComplaint, 'handleSos'],
  ['commandCentre', createRefusedAlert, 'assignComplaints'],
])(
  "lists no citizen's data for %s without its permission",
  async ([system, createRefusal, otherPermission], { testServer }) => {
    await createRefusal(testServer);

    const { items } = await listDeliveries(await connectAdministrator(testServer, [otherPermission]), system);

    expect(items).toEqual([
      {
        id: expect.any(String),
        subject: expect.any(String),
        isFailed: true,
        isHeldBack: false,
        queuedAt: '2099-01-05T04:00:00.000Z',
        attemptCount: 1,
        refusalStatus: 422,
        errorCode: null,
        address: null,
      },
    ]);
  },
);

test.for([
  ['grievance', createRefusedComplaint, 'assignComplaints'],
  ['commandCentre', createRefusedAlert, 'handleSos'],
])('lists the address for %s with its permission', async ([system, createRefusal, permission], { testServer }) => {
  await createRefusal(testServer);

  const { items } = await listDeliveries(await connectAdministrator(testServer, [permission]), system);

  expect(items).toMatchObject([{ address: 'MVP Colony, Ward 18' }]);
});

test('retries only the selected delivery', async ({ testServer }) => {
  const selectedScenario = await createRefusedComplaint(testServer);
  const otherScenario = await createRefusedComplaint(testServer);
  const connection = await connectAdministrator(testServer);

  await retryDeliveries(connection, 'grievance', { id: selectedScenario.complaint.id });
  await testServer.runDueJobs();

  expect(getItemIds(await listDeliveries(connection, 'grievance'))).toEqual([otherScenario.complaint.id]);
});

test('sends a waiting complaint before its backoff ends', async ({ testServer }) => {
  testServer.outages.grievance = true;
  const { citizen, complaint } = await createRegisteredComplaint(testServer);
  testServer.outages.grievance = false;

  await retryAll(testServer, 'grievance');

  expect((await getComplaint(citizen.connection, complaint.id)).complaintId).toBe('GR-2099-004512');
});

test('retries nothing for a delivered complaint', async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer);

  const result = await retryDeliveries(await connectAdministrator(testServer), 'grievance', { id: complaint.id });

  expect(result).toEqual({ deliveryCount: 0 });
});

test('audits the system and the number of deliveries', async ({ testServer }) => {
  await createRefusedComplaint(testServer);
  await createRefusedComplaint(testServer);

  await retryAll(testServer, 'grievance');

  expect(await testServer.database.selectFrom('auditEvents').select(['action', 'details']).execute()).toEqual([
    { action: 'retryDeliveries', details: { system: 'grievance', deliveryCount: 2 } },
  ]);
});

test('retries a refused open alert', async ({ testServer }) => {
  const { raiseAlert } = await createRefusedAlert(testServer);

  await retryAll(testServer, 'commandCentre');

  expect(raiseAlert).toHaveResolvedTimes(1);
});

test('lists mail without attempts left as failed', async ({ testServer }) => {
  await createUndeliveredMail(testServer);

  const { items } = await listDeliveries(await connectAdministrator(testServer), 'mail');

  expect(items).toMatchObject([{ subject: 'resetCode', isFailed: true }]);
});

test('does not list a failed mail that a newer one has superseded', async ({ testServer }) => {
  const email = await createUndeliveredMail(testServer);
  await requestPasswordReset(testServer.guestConnection, { email });
  await testServer.runDueJobs();

  const { items } = await listDeliveries(await connectAdministrator(testServer), 'mail');

  expect(items).toEqual([]);
});

test('retries mail without attempts left', async ({ testServer }) => {
  const email = await createUndeliveredMail(testServer);

  await retryAll(testServer, 'mail');

  expect(testServer.mailer.sentMessages).toMatchObject([{ to: email }]);
});

test('lists a failed push with its error code', async ({ testServer }) => {
  await createFailedPush(testServer);

  const { items } = await listDeliveries(await connectAdministrator(testServer), 'push');

  expect(items).toMatchObject([{ isFailed: true, errorCode: 'InvalidCredentials' }]);
});

test('retries a failed push', async ({ testServer }) => {
  await createFailedPush(testServer);

  await retryAll(testServer, 'push');

  expect(testServer.pushService.sentMessages).toMatchObject([{ pushToken: 'ExpoPushToken[phone]' }]);
});

test.for([
  ['tax', {}, 'system'],
  ['mail', { id: '1\u0000' }, 'id'],
])('rejects a retry for system=%s with body=%j', async ([system, body, fieldName], { testServer }) => {
  const request = retryDeliveries(await connectAdministrator(testServer), system, body);

  await expect(request).rejects.toMatchObject({ status: 400, fields: { [fieldName]: 'invalid' } });
});
