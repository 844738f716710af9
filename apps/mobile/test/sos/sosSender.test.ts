import { acknowledgeSosAlert, signOut } from '@civic/contract';
import { waitFor } from '@testing-library/react-native';
import { signInUser } from '../support/api';
import { replaceResponse } from '../support/cityInformation';
import { failRequest, injectFault } from '../support/fakeDevice';
import { getOperator, RAISE_LINE, RETRY_WINDOW_MS, suspendGps } from '../support/sos';
import { raiseWithLostResponse, startSender } from '../support/sosHarness';

describe('retrying', () => {
  test.each([
    ['fail at once', failRequest],
    ['get no answer', () => new Promise(() => undefined)],
  ])('makes an attempt every 15 s while requests %s', async (_description, fault) => {
    const { device, raiseAlert, countAttempts } = await startSender();
    injectFault(device, RAISE_LINE, fault);
    jest.useFakeTimers();
    raiseAlert();

    await jest.advanceTimersByTimeAsync(44_999);
    expect(countAttempts()).toBe(3);
    await jest.advanceTimersByTimeAsync(1);
    expect(countAttempts()).toBe(4);
  });

  test('ends after 5 minutes', async () => {
    const { raiseAlert, getPhase } = await startSender({ network: 'offline' });
    jest.useFakeTimers();
    await raiseAlert();

    await jest.advanceTimersByTimeAsync(RETRY_WINDOW_MS - 1);
    expect(getPhase()).toBe('retrying');
    await jest.advanceTimersByTimeAsync(1);
    expect(getPhase()).toBe('notDelivered');
  });

  test('stores the alert before the first attempt', async () => {
    const { device, raiseAlert, getAlert } = await startSender();
    let storedText;
    injectFault(device, RAISE_LINE, (sendRequest) => {
      storedText = JSON.stringify(device.disk);
      return sendRequest();
    });

    await raiseAlert();

    expect(storedText).toContain(getAlert().id);
  });

  test('sends the alert although storage is full', async () => {
    const { device, raiseAlert, getPhase } = await startSender();
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
    device.services.storage.setItem = () => Promise.reject(new Error('Disk is full'));

    await raiseAlert();
    consoleWarn.mockRestore();

    expect(getPhase()).toBe('Sent');
  });

  test('sends the alert although the phone’s clock has been set back', async () => {
    const { raiseAlert, advanceClock, restoreNetwork, getPhase } = await startSender({ network: 'offline' });
    await raiseAlert();

    advanceClock(-3_600_000);
    await restoreNetwork();

    expect(getPhase()).toBe('Sent');
  });

  test('creates one alert after a lost response', async () => {
    const testContext = await startSender();
    await raiseWithLostResponse(testContext);

    await testContext.restoreNetwork();

    expect(testContext.getPhase()).toBe('Sent');
    expect(await testContext.listServerAlerts()).toHaveLength(1);
  });

  test('creates one alert if the citizen repeats it while it is being retried', async () => {
    const testContext = await startSender();
    await raiseWithLostResponse(testContext);

    await testContext.raiseAlert();

    expect(await testContext.listServerAlerts()).toHaveLength(1);
  });

  test('keeps the time of raising across a killed process', async () => {
    const { raiseAlert, advanceClock, restart, restoreNetwork, listServerAlerts } = await startSender({
      network: 'offline',
    });
    await raiseAlert();

    advanceClock(120_000);
    await restart();
    await restoreNetwork();

    const [{ createdAt, raisedAt }] = await listServerAlerts();
    expect((new Date(createdAt) - new Date(raisedAt)) / 60_000).toBeCloseTo(2, 0);
  });

  test('sends nothing if the app restarts after the 5 minutes', async () => {
    const testContext = await startSender({ network: 'offline' });
    await testContext.raiseAlert();

    testContext.advanceClock(RETRY_WINDOW_MS);
    await testContext.restart();
    await testContext.restoreNetwork();

    expect(testContext.getPhase()).toBe('notDelivered');
    expect(await testContext.listServerAlerts()).toEqual([]);
  });

  test('expires an alert that was still waiting for GPS when the app was killed', async () => {
    const testContext = await startSender({ network: 'offline' });
    const resolveFix = suspendGps(testContext.device);
    testContext.startHold();
    await testContext.chooseType();
    testContext.advanceClock(RETRY_WINDOW_MS);
    await testContext.restart();
    resolveFix(null);

    await testContext.restoreNetwork();

    expect(testContext.getPhase()).toBe('notDelivered');
  });

  test('detects after the 5 minutes that only the responses were lost', async () => {
    const testContext = await startSender();
    await raiseWithLostResponse(testContext);

    testContext.advanceClock(RETRY_WINDOW_MS);
    await testContext.restoreNetwork();

    expect(testContext.getPhase()).toBe('Sent');
  });

  test('waits 2 s for the answer to the final look-up', async () => {
    const { device, raiseAlert, advanceClock, restoreNetwork, getAlert, getPhase } = await startSender({
      network: 'offline',
    });
    await raiseAlert();
    injectFault(device, `GET /sos-alerts/${getAlert().id}`, () => new Promise(() => undefined));
    jest.useFakeTimers();
    advanceClock(RETRY_WINDOW_MS);
    restoreNetwork();

    await jest.advanceTimersByTimeAsync(1_999);
    expect(getPhase()).toBe('retrying');
    await jest.advanceTimersByTimeAsync(1);
    expect(getPhase()).toBe('notDelivered');
  });

  test('continues if the citizen repeats the alert during the final look-up', async () => {
    const { raiseAlert, advanceClock, getSender, getAlert, getPhase } = await startSender({ network: 'offline' });
    await raiseAlert();
    advanceClock(RETRY_WINDOW_MS);

    await Promise.all([getSender().synchronize(), getSender().sendAgain(getAlert().id)]);

    expect(getPhase()).toBe('retrying');
  });

  test('sends nothing by itself after a revoked session and a new sign-in', async () => {
    const { citizen, raiseAlert, getState, getSender, getPhase, listServerAlerts } = await startSender();
    await signOut(citizen.connection);
    await raiseAlert();
    await waitFor(() => expect(getState().isRevoked).toBe(true));

    await getState().startSession(await signInUser(citizen.user.username));
    await getSender().synchronize();

    expect(getPhase()).toBe('notDelivered');
    expect(await listServerAlerts()).toEqual([]);
  });

  test('sends an alert after a sign-out has failed', async () => {
    const { device, raiseAlert, getState, getPhase } = await startSender();
    for (const storage of [device.services.storage, device.services.secureStorage]) {
      jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('Storage unavailable'));
    }
    await expect(getState().endSession()).rejects.toThrow('Storage unavailable');

    await raiseAlert();

    expect(getPhase()).toBe('Sent');
  });

  test('leaves no alert on the phone after sign-out', async () => {
    const { device, raiseAlert, getState } = await startSender({ network: 'offline' });
    await raiseAlert();

    await getState().endSession();

    expect(JSON.stringify(device.disk)).not.toContain('dogBite');
  });
});

test('ignores a late response with an earlier status', async () => {
  const { device, raiseAlert, getAlert, getSender, getPhase } = await startSender();
  await raiseAlert();
  const { id, receipt: sentAlert } = getAlert();
  await acknowledgeSosAlert((await getOperator()).connection, id);
  await getSender().synchronize();

  replaceResponse(device, `GET /sos-alerts/${id}`, sentAlert);
  await getSender().synchronize();

  expect(getPhase()).toBe('Acknowledged');
});
