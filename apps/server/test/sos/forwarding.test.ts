import {
  acknowledgeSosAlert,
  cancelSosAlert,
  closeSosAlert,
  getSosAlert,
  getStaffSosAlert,
  listActiveSosAlerts,
  updateSosPosition,
} from '@civic/contract';
import { expect, onTestFinished, vi } from 'vitest';
import { CitySystemError } from '../../src/integrations/citySystem';
import { createRegisteredComplaint } from '../support/complaints';
import { createDeferred, createSentAlert, POSITION, startSecondInstance } from '../support/sos';
import { test } from '../support/testServer';

async function runJobsAfter(testServer, seconds) {
  testServer.clock.advanceBy({ seconds });
  await testServer.runDueJobs();
}

test('forwards a new alert once', async ({ testServer }) => {
  const raiseAlert = vi.spyOn(testServer.commandCentre, 'raiseAlert');

  const { alert } = await createSentAlert(testServer);
  await runJobsAfter(testServer, 60);

  const expectedAlert = { id: alert.id, type: 'dogBite', name: 'Lakshmi Rao', mobile: '9000000017', lat: POSITION.lat };
  expect(raiseAlert).toHaveBeenCalledExactlyOnceWith(expect.objectContaining(expectedAlert), 2_000);
});

test('shows the operator an alert while the command centre is down', async ({ testServer }) => {
  testServer.outages.commandCentre = true;

  const { operator, alert } = await createSentAlert(testServer);

  expect((await listActiveSosAlerts(operator.connection)).items).toMatchObject([
    { id: alert.id, status: 'Sent', alertId: null, forwardState: 'pending' },
  ]);
});

test('gets the ID within 5 s of the end of a long outage', async ({ testServer }) => {
  testServer.outages.commandCentre = true;
  const { citizen, alert } = await createSentAlert(testServer);
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) await runJobsAfter(testServer, 60);

  testServer.outages.commandCentre = false;
  await runJobsAfter(testServer, 5);

  expect(await getSosAlert(citizen.connection, alert.id)).toMatchObject({ alertId: 'SOS-88121' });
});

test('forwards the status of an alert that was closed during an outage', async ({ testServer }) => {
  const updateAlert = vi.spyOn(testServer.commandCentre, 'updateAlert');
  testServer.outages.commandCentre = true;
  const { operator, alert } = await createSentAlert(testServer);
  await acknowledgeSosAlert(operator.connection, alert.id);
  await closeSosAlert(operator.connection, alert.id, { outcome: 'helpProvided' });

  testServer.outages.commandCentre = false;
  await runJobsAfter(testServer, 5);
  await runJobsAfter(testServer, 0);

  expect(updateAlert.mock.lastCall[1]).toMatchObject({ status: 'Closed' });
});

test('recovers within 5 s from an attempt that stored no result', async ({ testServer }) => {
  vi.spyOn(testServer.commandCentre, 'raiseAlert').mockRejectedValueOnce(new Error('Simulated termination'));
  const { citizen, alert } = await createSentAlert(testServer);

  await runJobsAfter(testServer, 5);

  expect(await getSosAlert(citizen.connection, alert.id)).toMatchObject({ alertId: 'SOS-88121' });
});

test('stops after a refusal and shows it to the operator', async ({ testServer }) => {
  const refusal = new CitySystemError('Simulated refusal', { status: 422 });
  vi.spyOn(testServer.commandCentre, 'raiseAlert').mockRejectedValueOnce(refusal);
  const { operator, alert } = await createSentAlert(testServer);

  await runJobsAfter(testServer, 60);

  expect(await getStaffSosAlert(operator.connection, alert.id)).toMatchObject({
    forwardState: 'refused',
    forwardRefusalStatus: 422,
  });
});

test.for([
  ['a cancellation', cancelSosAlert, { status: 'Cancelled' }],
  ['a later fix', (connection, id) => updateSosPosition(connection, id, { ...POSITION, lat: 17.75 }), { lat: 17.75 }],
])('forwards %s', async ([, changeAlert, expectedUpdate], { testServer }) => {
  const updateAlert = vi.spyOn(testServer.commandCentre, 'updateAlert');
  const { citizen, alert } = await createSentAlert(testServer);

  await changeAlert(citizen.connection, alert.id);
  await testServer.runDueJobs();

  expect(updateAlert.mock.calls).toMatchObject([[alert.alertId, expectedUpdate, 10_000]]);
});

test('forwards an alert that was cancelled during an outage, and then its cancellation', async ({ testServer }) => {
  const updateAlert = vi.spyOn(testServer.commandCentre, 'updateAlert');
  testServer.outages.commandCentre = true;
  const { citizen, alert } = await createSentAlert(testServer);
  await cancelSosAlert(citizen.connection, alert.id);

  testServer.outages.commandCentre = false;
  await testServer.runDueJobs();
  await testServer.runDueJobs();

  expect(updateAlert.mock.calls).toMatchObject([['SOS-88121', { status: 'Cancelled' }, 10_000]]);
});

test('forwards a change that arrives during a call', async ({ testServer }) => {
  const { citizen, alert } = await createSentAlert(testServer);
  const updateAlert = vi
    .spyOn(testServer.commandCentre, 'updateAlert')
    .mockImplementationOnce(() => cancelSosAlert(citizen.connection, alert.id));
  await updateSosPosition(citizen.connection, alert.id, POSITION);

  await testServer.runDueJobs();
  await testServer.runDueJobs();

  expect(updateAlert.mock.calls.map(([, { status }]) => status)).toEqual(['Sent', 'Cancelled']);
});

test('retries while complaint jobs occupy all of their workers', async ({ testServer, databaseUrl }) => {
  const instance = await startSecondInstance(testServer, databaseUrl);
  const grievanceResponse = createDeferred();
  onTestFinished(() => grievanceResponse.resolve({ complaintId: 'GR-2099-000001' }));
  let blockedJobCount = 0;
  vi.spyOn(instance.grievanceSystem, 'registerGrievance').mockImplementation(async (_grievance, timeoutMs) => {
    const isFirstAttempt = timeoutMs === 3_000;
    if (isFirstAttempt) throw new CitySystemError('Simulated timeout');
    blockedJobCount += 1;
    return grievanceResponse.promise;
  });
  await Promise.all(Array.from({ length: 6 }, () => createRegisteredComplaint(instance)));
  await expect.poll(() => blockedJobCount, { timeout: 15_000 }).toBe(4);
  vi.spyOn(instance.commandCentre, 'raiseAlert').mockRejectedValueOnce(new CitySystemError('Simulated timeout'));

  const { citizen, alert } = await createSentAlert(instance);

  await expect
    .poll(() => getSosAlert(citizen.connection, alert.id), { timeout: 10_000 })
    .toMatchObject({ alertId: 'SOS-88121' });
});
