import {
  acknowledgeSosAlert,
  cancelSosAlert,
  closeSosAlert,
  getStaffSosAlert,
  listDeliveries,
  resendSosAlert,
  retryDeliveries,
  updateSosPosition,
} from '@civic/contract';
import { expect, vi } from 'vitest';
import { createSentAlert, POSITION } from '../support/sos';
import { test } from '../support/testServer';
import { connectAdministrator, createRefusedAlert, getSystemStatus, REFUSAL } from '../systemStatus/support';

async function closeAlert({ operator, alert }) {
  await acknowledgeSosAlert(operator.connection, alert.id);
  await closeSosAlert(operator.connection, alert.id, { outcome: 'helpProvided' });
}

function cancelAlert({ citizen, alert }) {
  return cancelSosAlert(citizen.connection, alert.id);
}

test('lets an operator resend a refused open alert', async ({ testServer }) => {
  const { operator, alert } = await createRefusedAlert(testServer);

  await resendSosAlert(operator.connection, alert.id);
  await testServer.runDueJobs();

  expect(await getStaffSosAlert(operator.connection, alert.id)).toMatchObject({
    alertId: 'SOS-88121',
    forwardState: 'delivered',
  });
});

test('lets an operator resend a refused cancellation', async ({ testServer }) => {
  const updateAlert = vi.spyOn(testServer.commandCentre, 'updateAlert').mockRejectedValueOnce(REFUSAL);
  const scenario = await createSentAlert(testServer);
  await cancelAlert(scenario);
  await testServer.runDueJobs();

  await resendSosAlert(scenario.operator.connection, scenario.alert.id);
  await testServer.runDueJobs();

  expect(updateAlert.mock.calls.map(([, { status }]) => status)).toEqual(['Cancelled', 'Cancelled']);
});

test('keeps the status of a refusal when a position arrives 15 minutes later', async ({ testServer }) => {
  const { citizen, operator, alert } = await createRefusedAlert(testServer);
  testServer.clock.advanceBy({ minutes: 15 });

  await updateSosPosition(citizen.connection, alert.id, POSITION);
  await testServer.runDueJobs();

  expect(await getStaffSosAlert(operator.connection, alert.id)).toMatchObject({
    forwardState: 'refused',
    forwardRefusalStatus: 422,
  });
});

test('rejects a resend of a closed alert', async ({ testServer }) => {
  const scenario = await createRefusedAlert(testServer);
  await closeAlert(scenario);

  const request = resendSosAlert(scenario.operator.connection, scenario.alert.id);

  await expect(request).rejects.toMatchObject({ status: 409, code: 'invalidTransition' });
});

test('leaves a closed alert out of a retry of all deliveries', async ({ testServer }) => {
  const scenario = await createRefusedAlert(testServer);
  await closeAlert(scenario);

  await retryDeliveries(await connectAdministrator(testServer), 'commandCentre');
  await testServer.runDueJobs();

  expect(scenario.raiseAlert).not.toHaveBeenCalled();
});

test.for([
  ['closed', closeAlert],
  ['cancelled', cancelAlert],
])('never raises a waiting alert that was %s 15 minutes ago', async ([, endAlert], { testServer }) => {
  testServer.outages.commandCentre = true;
  const { citizen, operator, alert } = await createSentAlert(testServer);
  await endAlert({ citizen, operator, alert });
  testServer.clock.advanceBy({ minutes: 15 });
  testServer.outages.commandCentre = false;

  await retryDeliveries(await connectAdministrator(testServer), 'commandCentre');
  await testServer.runDueJobs();

  expect(await getStaffSosAlert(operator.connection, alert.id)).toMatchObject({
    alertId: null,
    forwardState: 'expired',
  });
});

test('raises an alert that is still open after a long outage', async ({ testServer }) => {
  testServer.outages.commandCentre = true;
  const { operator, alert } = await createSentAlert(testServer);
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
    await testServer.runDueJobs();
    testServer.clock.advanceBy({ minutes: 10 });
  }
  testServer.outages.commandCentre = false;

  await testServer.runDueJobs();

  expect((await getStaffSosAlert(operator.connection, alert.id)).alertId).toBe('SOS-88121');
});

/** The state after a restore: the backup has a pending alert and its job, and time has passed without an attempt. */
async function restorePendingAlert(testServer) {
  testServer.outages.commandCentre = true;
  const scenario = await createSentAlert(testServer);
  testServer.clock.advanceBy({ minutes: 15 });
  testServer.outages.commandCentre = false;
  await testServer.runDueJobs();
  return scenario;
}

test('holds back an alert that was pending in a restored backup', async ({ testServer }) => {
  const { operator, alert } = await restorePendingAlert(testServer);

  expect(await getStaffSosAlert(operator.connection, alert.id)).toMatchObject({
    alertId: null,
    forwardState: 'refused',
    forwardRefusalStatus: null,
  });
});

test.for([
  ['held-back', restorePendingAlert, true],
  ['refused', createRefusedAlert, false],
])('sets isHeldBack in the delivery of a %s alert', async ([, createFailedAlert, isHeldBack], { testServer }) => {
  await createFailedAlert(testServer);

  const { items } = await listDeliveries(await connectAdministrator(testServer), 'commandCentre');

  expect(items).toMatchObject([{ isFailed: true, isHeldBack }]);
});

test('counts a held-back alert in the backlog', async ({ testServer }) => {
  await restorePendingAlert(testServer);

  const { backlog } = await getSystemStatus(testServer, 'commandCentre');

  expect(backlog).toMatchObject({ failedCount: 1, heldBackCount: 1 });
});

test('retrying all deliveries skips an alert that was held back', async ({ testServer }) => {
  await restorePendingAlert(testServer);

  expect(await retryDeliveries(await connectAdministrator(testServer), 'commandCentre')).toEqual({ deliveryCount: 0 });
});

test('sends an alert that was held back when an operator asks', async ({ testServer }) => {
  const { operator, alert } = await restorePendingAlert(testServer);

  await resendSosAlert(operator.connection, alert.id);
  await testServer.runDueJobs();

  expect((await getStaffSosAlert(operator.connection, alert.id)).alertId).toBe('SOS-88121');
});

test('forwards an old cancellation of an alert that the command centre has', async ({ testServer }) => {
  const updateAlert = vi.spyOn(testServer.commandCentre, 'updateAlert');
  await cancelAlert(await createSentAlert(testServer));
  testServer.clock.advanceBy({ hours: 3 });

  await testServer.runDueJobs();

  expect(updateAlert.mock.lastCall[1]).toMatchObject({ status: 'Cancelled' });
});
