import { waitFor } from '@testing-library/react-native';
import { FAKE_LAST_KNOWN_POSITION, FAKE_POSITION } from '../../dev/fakes/fakeLocation';
import { failRequest, injectFault } from '../support/fakeDevice';
import { RAISE_LINE, suspendGps } from '../support/sos';
import { raiseWithLostResponse, startSender } from '../support/sosHarness';

test('waits for GPS until 10 s after the start of the hold', async () => {
  const { device, startHold, chooseType, countAttempts } = await startSender();
  suspendGps(device);
  injectFault(device, RAISE_LINE, failRequest);
  jest.useFakeTimers();
  startHold();
  await jest.advanceTimersByTimeAsync(4_000);
  await chooseType();

  await jest.advanceTimersByTimeAsync(5_999);
  expect(countAttempts()).toBe(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(countAttempts()).toBe(1);
});

test('sends as soon as the fresh fix arrives, instead of the last known one', async () => {
  const { device, startHold, chooseType, listServerAlerts } = await startSender({ lastKnownFix: 'old' });
  const resolveFix = suspendGps(device);
  startHold();
  await chooseType();

  resolveFix({ ...FAKE_POSITION, accuracyM: 8 });

  await waitFor(async () => expect(await listServerAlerts()).toMatchObject([FAKE_POSITION]), { timeout: 8_000 });
});

test('sends the last known fix with its age if GPS has no answer', async () => {
  const { device, raiseAlert, listServerAlerts } = await startSender({ lastKnownFix: 'old' });
  device.services.location.getCurrentFix = async () => null;

  await raiseAlert();

  const [alert] = await listServerAlerts();
  expect(alert).toMatchObject(FAKE_LAST_KNOWN_POSITION);
  expect((new Date(alert.createdAt) - new Date(alert.locatedAt)) / 60_000).toBeCloseTo(20, 0);
});

test('sends no position if there is no fix at all', async () => {
  const { raiseAlert, listServerAlerts } = await startSender({ location: 'switchedOff' });

  await raiseAlert();

  expect(await listServerAlerts()).toMatchObject([{ status: 'Sent', lat: null, lng: null }]);
});

test('updates a sent alert with a fix that arrives later', async () => {
  const { device, chooseType, listServerAlerts } = await startSender();
  const resolveFix = suspendGps(device);
  await chooseType();

  resolveFix({ ...FAKE_POSITION, accuracyM: 8 });

  await waitFor(async () => expect(await listServerAlerts()).toMatchObject([FAKE_POSITION]));
});

test.each([
  ['accepts a more accurate fix', 8, 17.8],
  ['ignores a less accurate fix', 900, FAKE_POSITION.lat],
])('%s after one with an accuracy of 350 m', async (_description, accuracyM, expectedLat) => {
  const { device, raiseAlert, advanceClock, getSender, getAlert } = await startSender({ location: 'inaccurate' });
  await raiseAlert();
  device.services.location.getCurrentFix = async () => ({ lat: 17.8, lng: 83.36, accuracyM });

  advanceClock(6_000);
  await getSender().synchronize();

  expect(getAlert().fix.lat).toBe(expectedLat);
});

test('treats the fix of an earlier hold as last known', async () => {
  const { device, startHold, advanceClock, raiseAlert, getAlert } = await startSender();
  await startHold();
  advanceClock(3_600_000);
  device.settings.setState({ location: 'switchedOff' });

  await raiseAlert();

  expect(getAlert().fix).toMatchObject({ ...FAKE_POSITION, isLastKnown: true });
});

test('delivers a fix that only a repeated attempt had', async () => {
  const testContext = await startSender({ location: 'denied' });
  await raiseWithLostResponse(testContext);
  testContext.device.settings.setState({ location: 'allowed' });
  await testContext.startHold();

  await testContext.restoreNetwork();

  await waitFor(async () => expect(await testContext.listServerAlerts()).toMatchObject([FAKE_POSITION]));
});

test('does not move an alert when the button is pressed later at another position', async () => {
  const { device, raiseAlert, advanceClock, startHold, getSender, listServerAlerts } = await startSender();
  await raiseAlert();
  advanceClock(600_000);
  device.services.location.getCurrentFix = async () => ({ lat: 17.8, lng: 83.36, accuracyM: 5 });

  await startHold();
  await getSender().synchronize();

  expect(await listServerAlerts()).toMatchObject([FAKE_POSITION]);
});
