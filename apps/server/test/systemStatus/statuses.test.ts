import { listSystemStatuses, lookUpAssessmentOwner, raiseSosAlert, requestPasswordReset } from '@civic/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createCallRecorder } from '../../src/features/systemStatus/callRecorder';
import { selectSystemStatuses } from '../../src/features/systemStatus/statuses';
import { createTaxClient } from '../../src/integrations/taxSystem';
import { createRegisteredComplaint } from '../support/complaints';
import { startLoopbackServer } from '../support/loopbackServer';
import { buildAlertRequest } from '../support/sos';
import { test } from '../support/testServer';
import { createCitizen, signInAs } from '../support/users';
import { connectAdministrator, createRefusedComplaint, getSystemStatus } from './support';

const UNKNOWN_ASSESSMENT = { type: 'property', assessmentNo: '5555555555' };

async function recordTaxCall(testServer, respond, timeoutMs = 10_000) {
  const { baseUrl } = await startLoopbackServer(respond);
  const call = createTaxClient({ baseUrl, apiKey: 'key' }).findAssessment(UNKNOWN_ASSESSMENT, timeoutMs);
  await expect(testServer.callRecorder.recordCall('tax', call)).rejects.toThrow();
}

test('reports every system as unused before its first call', async ({ testServer }) => {
  const { items } = await listSystemStatuses(await connectAdministrator(testServer));

  expect(items.map(({ state }) => state)).toEqual(Array(7).fill('unused'));
});

test('reports push as not configured without a push service', async ({ testServer }) => {
  const statuses = await selectSystemStatuses({ ...testServer, pushService: null });

  expect(statuses.at(-1)).toMatchObject({ system: 'push', state: 'notConfigured', backlog: null });
});

test.for([
  ['commandCentre', ({ commandCentre }) => commandCentre.updateAlert('SOS-1', {})],
  ['grievance', ({ grievanceSystem }) => grievanceSystem.registerGrievance({})],
  ['portal', ({ portal }) => portal.isUsernameTaken('lakshmi')],
  ['tax', ({ taxSystem }) => taxSystem.findAssessment(UNKNOWN_ASSESSMENT)],
  ['sensors', ({ sensorFeed }) => sensorFeed.fetchReadings()],
  ['mail', ({ mailer }) => mailer.sendMail({})],
  ['push', ({ pushService }) => pushService.sendMessages([])],
])('reports an outage of %s', async ([system, callSystem], { testServer }) => {
  testServer.outages[system] = true;

  await expect(callSystem(testServer)).rejects.toThrow('Simulated outage');

  expect(await getSystemStatus(testServer, system)).toMatchObject({
    state: 'failing',
    lastFailure: { cause: 'serverError' },
  });
});

test('counts a wrong portal password as a success', async ({ testServer }) => {
  await expect(signInAs(testServer, 'portal_user', 'wrong')).rejects.toMatchObject({ code: 'invalidCredentials' });

  expect(await getSystemStatus(testServer, 'portal')).toMatchObject({ state: 'working', lastFailure: null });
});

test('counts an unknown assessment as a success', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);

  await expect(lookUpAssessmentOwner(connection, UNKNOWN_ASSESSMENT)).rejects.toMatchObject({ status: 404 });

  expect(await getSystemStatus(testServer, 'tax')).toMatchObject({ state: 'working', lastFailure: null });
});

test('keeps the last failure after a recovery', async ({ testServer }) => {
  await recordTaxCall(testServer, (response) => response.writeHead(500).end());
  testServer.clock.advanceBy({ minutes: 1 });

  await testServer.taxSystem.findAssessment(UNKNOWN_ASSESSMENT);

  expect(await getSystemStatus(testServer, 'tax')).toMatchObject({
    state: 'working',
    lastSuccessAt: '2099-01-05T04:01:00.000Z',
    lastFailure: { at: '2099-01-05T04:00:00.000Z' },
  });
});

test.for([
  [200, 'malformedResponse'],
  [302, 'wrongAddress'],
  [401, 'accessDenied'],
  [422, 'refused'],
  [429, 'rateLimited'],
  [502, 'serverError'],
])('classifies status %i with an HTML body as %s', async ([status, expectedCause], { testServer }) => {
  await recordTaxCall(testServer, (response) => response.writeHead(status).end('<html>'));

  expect((await getSystemStatus(testServer, 'tax')).lastFailure.cause).toBe(expectedCause);
});

test('classifies a missing response as a timeout', async ({ testServer }) => {
  await recordTaxCall(testServer, () => {}, 50);

  expect((await getSystemStatus(testServer, 'tax')).lastFailure.cause).toBe('timeout');
});

test('quotes neither the request nor the response of a failure', async ({ testServer }) => {
  await recordTaxCall(testServer, (response) => response.writeHead(500).end('No bill for Lakshmi Rao'));

  expect((await getSystemStatus(testServer, 'tax')).lastFailure.detail).toBe(
    'GET /tax/:type/:assessmentNo failed: status=500',
  );
});

test('reports the backlog and the time of its oldest delivery', async ({ testServer }) => {
  await createRefusedComplaint(testServer);
  testServer.outages.grievance = true;
  testServer.clock.advanceBy({ minutes: 10 });
  await createRegisteredComplaint(testServer);
  testServer.clock.advanceBy({ minutes: 10 });
  await createRegisteredComplaint(testServer);

  const { backlog } = await getSystemStatus(testServer, 'grievance');

  expect(backlog).toEqual({
    failedCount: 1,
    heldBackCount: 0,
    waitingCount: 2,
    oldestQueuedAt: '2099-01-05T04:10:00.000Z',
  });
});

test('reports a working system with an old backlog as delayed', async ({ testServer }) => {
  testServer.outages.grievance = true;
  await createRegisteredComplaint(testServer);
  testServer.outages.grievance = false;
  testServer.clock.advanceBy({ minutes: 2 });

  await createRegisteredComplaint(testServer);

  expect((await getSystemStatus(testServer, 'grievance')).state).toBe('delayed');
});

test('reports a failed delivery although later calls succeed', async ({ testServer }) => {
  await createRefusedComplaint(testServer);

  await createRegisteredComplaint(testServer);

  expect((await getSystemStatus(testServer, 'grievance')).state).toBe('hasFailedDeliveries');
});

test('reports mail that waits during an outage', async ({ testServer }) => {
  testServer.outages.mail = true;
  await requestPasswordReset(testServer.guestConnection, { email: (await createCitizen(testServer)).email });

  await testServer.runDueJobs();

  expect(await getSystemStatus(testServer, 'mail')).toMatchObject({ state: 'failing', backlog: { waitingCount: 1 } });
});

test("shows another instance's call without a request to that instance", async ({ testServer }) => {
  await createCallRecorder(testServer).recordCall('tax', Promise.resolve());

  await expect
    .poll(() => getSystemStatus(testServer, 'tax'), { interval: 500, timeout: 10_000 })
    .toMatchObject({ state: 'working' });
});

test('keeps the later call if instances save out of order', async ({ testServer }) => {
  const otherRecorder = createCallRecorder(testServer);
  await otherRecorder.recordCall('tax', Promise.resolve());
  testServer.clock.advanceBy({ minutes: 1 });
  await testServer.callRecorder.recordCall('tax', Promise.resolve());

  await testServer.callRecorder.flushCalls();
  await otherRecorder.flushCalls();

  expect((await getSystemStatus(testServer, 'tax')).lastSuccessAt).toBe('2099-01-05T04:01:00.000Z');
});

test('delivers an SOS while more flushes are blocked than the pool has connections', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);

  const alert = await testServer.database.transaction().execute(async (transaction) => {
    await sql`lock table latest_system_calls`.execute(transaction);
    await testServer.taxSystem.findAssessment(UNKNOWN_ASSESSMENT);
    for (let flushIndex = 0; flushIndex < 20; flushIndex++) testServer.callRecorder.flushCalls();
    return raiseSosAlert(connection, buildAlertRequest());
  });

  expect(alert.alertId).toBe('SOS-88121');
});

test('saves a call later if the first write fails', async ({ testServer }) => {
  await sql`alter table latest_system_calls rename to hidden_calls`.execute(testServer.database);
  await testServer.taxSystem.findAssessment(UNKNOWN_ASSESSMENT);
  await testServer.callRecorder.flushCalls();

  await sql`alter table hidden_calls rename to latest_system_calls`.execute(testServer.database);

  expect((await getSystemStatus(testServer, 'tax')).state).toBe('working');
});
