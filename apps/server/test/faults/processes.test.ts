import { raiseSosAlert } from '@civic/contract';
import { sql } from 'kysely';
import { describe, expect, vi } from 'vitest';
import { dropSchemas } from '../support/emptyDatabase';
import { buildAlertRequest, createOperator, openEventStream, startSecondInstance } from '../support/sos';
import { createCitizen } from '../support/users';
import { backdateByOneMinute, buildReports, expectForwardedOnce, sendReports, test } from './deployment';

vi.setConfig({ testTimeout: 120_000 });

describe('a killed process', () => {
  test('stores and forwards once what a phone repeats after a kill mid-request', async ({ testServer, deployment }) => {
    const { citySystems, startInstance } = deployment;
    const [instance, citizen] = await Promise.all([startInstance(), createCitizen(testServer)]);
    const reports = buildReports();
    citySystems.state = 'stalled';
    const interruptedRequests = Promise.allSettled([sendReports(instance.getConnection(citizen), reports)]);
    await citySystems.waitForStalledCalls(2);

    await Promise.all([instance.killProcess(), interruptedRequests]);
    citySystems.state = 'up';
    await backdateByOneMinute(testServer);
    await sendReports((await startInstance()).getConnection(citizen), reports);

    await expectForwardedOnce(testServer, citySystems, reports);
  });

  test.for([
    [
      'have been locked and have not started',
      ({ databaseProxy }) =>
        Promise.all(
          ['forwardComplaint:', 'forwardSosAlert:'].map((jobKeyPrefix) =>
            databaseProxy.interceptReply((reply) => reply.includes(jobKeyPrefix)),
          ),
        ),
    ],
    ['are calling the city systems', ({ citySystems }) => citySystems.waitForStalledCalls(2)],
  ])('forwards a minute after a kill while the retry jobs %s', async ([, waitForJobs], { testServer, deployment }) => {
    const { citySystems, startInstance } = deployment;
    const [instance, citizen] = await Promise.all([startInstance(), createCitizen(testServer)]);
    const blockedJobs = waitForJobs(deployment);
    citySystems.state = 'down';
    const reports = await sendReports(instance.getConnection(citizen));
    citySystems.state = 'stalled';
    await blockedJobs;

    await instance.killProcess();
    citySystems.state = 'up';
    await backdateByOneMinute(testServer);
    await startInstance();

    await expectForwardedOnce(testServer, citySystems, reports);
  });
});

describe('a lost database', () => {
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
    await backdateByOneMinute(testServer);
    databaseProxy.endOutage();

    await expectForwardedOnce(testServer, citySystems, reports);
  });

  test('runs jobs although a connection was lost while the workers started', async ({ testServer, deployment }) => {
    const { citySystems, databaseProxy, startInstance } = deployment;
    const droppedTaskListReply = databaseProxy.dropReply((reply) => reply.includes('forwardSosAlert'));
    const [instance, citizen] = await Promise.all([startInstance(), createCitizen(testServer), droppedTaskListReply]);

    citySystems.state = 'down';
    const reports = await sendReports(instance.getConnection(citizen));
    citySystems.state = 'up';

    await expectForwardedOnce(testServer, citySystems, reports);
  });

  test('publishes alerts to a console that reconnects after an outage', async ({ testServer, deployment }) => {
    const { databaseProxy } = deployment;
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
});

describe('two instances', () => {
  test('applies each migration once if two instances start on an empty database', async ({
    testServer,
    databaseUrl,
    deployment,
  }) => {
    const { startInstance } = deployment;
    await dropSchemas(databaseUrl);

    const instances = await Promise.all([startInstance(), startInstance()]);

    const logEntries = instances.flatMap((instance) => instance.logEntries);
    const { rows } = await sql`select name from kysely_migration order by name`.execute(testServer.database);
    expect(logEntries.flatMap(({ migrationName }) => migrationName ?? [])).toEqual(rows.map(({ name }) => name));
  });

  test('forwards once each report of a backlog that both instances received', async ({ testServer, deployment }) => {
    const { citySystems, startInstance } = deployment;
    const instances = await Promise.all([startInstance(), startInstance()]);
    const citizen = await createCitizen(testServer);
    const backlog = Array.from({ length: 10 }, buildReports);
    citySystems.state = 'down';
    await Promise.all(
      backlog.flatMap((reports) => instances.map((instance) => sendReports(instance.getConnection(citizen), reports))),
    );

    citySystems.state = 'up';

    await expectForwardedOnce(testServer, citySystems, ...backlog);
  });
});
