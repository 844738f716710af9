import { raiseSosAlert } from '@civic/contract';
import { expect, onTestFinished, vi } from 'vitest';
import { startDatabaseProxy } from '../support/databaseProxy';
import { buildAlertRequest, createOperator, openEventStream, startSecondInstance } from '../support/sos';
import { createCitizen } from '../support/users';
import { expectForwardedOnce, PROCESS_TEST_TIMEOUT_MS, sendReports, skipOneMinute, test } from './deployment';

vi.setConfig({ testTimeout: PROCESS_TEST_TIMEOUT_MS });

test('survives an outage that begins during jobs, and finishes them after it', async ({ testServer, deployment }) => {
  const { citySystems, databaseProxy, startInstance } = deployment;
  const instance = await startInstance();
  const connection = instance.getConnection(await createCitizen(testServer));
  citySystems.state = 'down';
  const reports = await sendReports(connection);
  citySystems.state = 'stalled';
  await citySystems.waitForStalledCalls(2);

  databaseProxy.startOutage();
  citySystems.state = 'up';
  for (const response of citySystems.stalledResponses) response.destroy();
  await instance.waitForLog('Failed task');
  await expect(raiseSosAlert(connection, buildAlertRequest())).rejects.toMatchObject({ status: 503 });
  await skipOneMinute(testServer);
  databaseProxy.endOutage();

  await expectForwardedOnce(testServer, citySystems, reports);
});

test('runs jobs although a connection was lost while the workers started', async ({ testServer, deployment }) => {
  const { citySystems, databaseProxy, startInstance } = deployment;
  const lostTaskList = databaseProxy.dropReply((reply) => reply.includes('forwardSosAlert'));
  const [instance, citizen] = await Promise.all([startInstance(), createCitizen(testServer), lostTaskList]);

  citySystems.state = 'down';
  const reports = await sendReports(instance.getConnection(citizen));
  citySystems.state = 'up';

  await expectForwardedOnce(testServer, citySystems, reports);
});

test('publishes alerts to a console that reconnects after an outage', async ({ testServer, databaseUrl }) => {
  const databaseProxy = await startDatabaseProxy(databaseUrl);
  onTestFinished(databaseProxy.stop);
  const instance = await startSecondInstance(testServer, databaseProxy.url);
  const [citizen, operator] = await Promise.all([createCitizen(instance), createOperator(instance)]);
  const interruptedStream = await openEventStream(operator.connection);
  databaseProxy.startOutage();
  expect(await interruptedStream.readChangedId()).toBeNull();
  databaseProxy.endOutage();

  const stream = await openEventStream(operator.connection);
  const alert = await raiseSosAlert(citizen.connection, buildAlertRequest());

  expect(await stream.readChangedId()).toBe(alert.id);
});
