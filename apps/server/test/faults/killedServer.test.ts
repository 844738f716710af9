import { vi } from 'vitest';
import { createCitizen } from '../support/users';
import {
  buildReports,
  expectForwardedOnce,
  PROCESS_TEST_TIMEOUT_MS,
  sendReports,
  skipOneMinute,
  test,
} from './deployment';

vi.setConfig({ testTimeout: PROCESS_TEST_TIMEOUT_MS });

test('stores and forwards once what a phone repeats after a kill mid-request', async ({ testServer, deployment }) => {
  const { citySystems, startInstance } = deployment;
  const [instance, citizen] = await Promise.all([startInstance(), createCitizen(testServer)]);
  const reports = buildReports();
  citySystems.state = 'stalled';
  const interruptedRequests = Promise.allSettled([sendReports(instance.getConnection(citizen), reports)]);
  await citySystems.waitForStalledCalls(2);

  await Promise.all([instance.killProcess(), interruptedRequests]);
  citySystems.state = 'up';
  await skipOneMinute(testServer);
  await sendReports((await startInstance()).getConnection(citizen), reports);

  await expectForwardedOnce(testServer, citySystems, reports);
});

test.for([
  [
    'have been locked and have not started',
    ({ databaseProxy }) =>
      Promise.all(
        ['forwardComplaint:', 'forwardSosAlert:'].map((jobKeyPrefix) =>
          databaseProxy.withholdReply((reply) => reply.includes(jobKeyPrefix)),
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
  await skipOneMinute(testServer);
  await startInstance();

  await expectForwardedOnce(testServer, citySystems, reports);
});
