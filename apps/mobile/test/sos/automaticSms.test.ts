import { RETRY_WINDOW_MS } from '../support/sos';
import { startSender } from '../support/sosHarness';

const HOUR_MS = 3_600_000;

/** Raises a fire alert offline, and a medical one `intervalMs` later. Then the fire alert's retries run out. */
async function expireFirstOfTwoAlerts(intervalMs) {
  const testContext = await startSender({ network: 'offline' });
  await testContext.raiseAlert('residentialFire');
  testContext.advanceClock(intervalMs);
  await testContext.raiseAlert('medical');
  testContext.advanceClock(RETRY_WINDOW_MS - intervalMs);
  await testContext.getSender().synchronize();
  return testContext;
}

async function claimSmsTypes({ getSender }) {
  return (await getSender().claimAutomaticSms()).map(({ type }) => type);
}

test('has both alerts if they expire together', async () => {
  const testContext = await expireFirstOfTwoAlerts(0);

  expect(await claimSmsTypes(testContext)).toEqual(['medical', 'residentialFire']);
});

test('is due only once', async () => {
  const testContext = await expireFirstOfTwoAlerts(0);

  await claimSmsTypes(testContext);

  expect(await claimSmsTypes(testContext)).toEqual([]);
});

test('omits an alert whose SMS the citizen has opened', async () => {
  const testContext = await expireFirstOfTwoAlerts(60_000);
  await testContext.getSender().recordSmsOpened(testContext.getAlert().id);

  testContext.advanceClock(60_000);
  await testContext.getSender().synchronize();

  expect(await claimSmsTypes(testContext)).toEqual(['residentialFire']);
});

test('is no longer due an hour after the last retry', async () => {
  const testContext = await expireFirstOfTwoAlerts(0);

  testContext.advanceClock(HOUR_MS);

  expect(await claimSmsTypes(testContext)).toEqual([]);
});

test('is not due while another alert is being retried', async () => {
  const testContext = await expireFirstOfTwoAlerts(60_000);

  expect(await claimSmsTypes(testContext)).toEqual([]);
});

test.each([
  ['delivered', ({ restoreNetwork }) => restoreNetwork()],
  ['stopped', ({ cancelAlert }) => cancelAlert()],
])('is due once the other alert is %s', async (_outcome, endRetries) => {
  const testContext = await expireFirstOfTwoAlerts(60_000);

  await endRetries(testContext);

  expect(await claimSmsTypes(testContext)).toEqual(['residentialFire']);
});
