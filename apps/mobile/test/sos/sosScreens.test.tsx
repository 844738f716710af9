import { acknowledgeSosAlert, closeSosAlert, signOut } from '@civic/contract';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_POSITION } from '../../dev/fakes/fakeLocation';
import { createFakeDevice, failRequest, injectFault } from '../support/fakeDevice';
import { changeSettings, pressButton, renderSignedInApp, restartApp, waitUntilCached } from '../support/renderApp';
import { createSosCitizen, getOperator, installAdjustableClock, listServerAlerts, suspendGps } from '../support/sos';

const RAISE_LINE = 'POST /sos-alerts';
const RETRY_WINDOW_MS = 5 * 60_000;
const SMS_LINE = '+910000000000';

async function renderHome(settings = {}) {
  const citizen = await createSosCitizen();
  const device = createFakeDevice(settings);
  const advanceClock = installAdjustableClock(device);
  await renderSignedInApp(citizen, { device });
  await screen.findByText('Hello, Lakshmi');
  return { citizen, device, advanceClock };
}

function fireSosEvent(eventName, event) {
  return act(async () => fireEvent(screen.getByRole('button', { name: 'Emergency SOS' }), eventName, event));
}

function activateWithScreenReader() {
  return fireSosEvent('accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}

async function raiseDogBite(expectedTitle) {
  await activateWithScreenReader();
  await pressButton('Dog bite');
  await findHeading(expectedTitle);
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

async function acknowledgeAlert(citizen) {
  const [{ id }] = await listServerAlerts(citizen);
  return acknowledgeSosAlert((await getOperator()).connection, id);
}

function setInForeground(isInForeground) {
  return act(async () => focusManager.setFocused(isInForeground));
}

function listComposedMessages(device) {
  return device.systemActions.filter((action) => action.startsWith('openComposer'));
}

/** Raises an alert offline, and returns from the background after the 5 minutes. */
async function renderUndeliveredAlert() {
  const testContext = await renderHome({ network: 'offline' });
  await raiseDogBite('Alert not sent yet');
  await setInForeground(false);
  testContext.advanceClock(RETRY_WINDOW_MS);
  await setInForeground(true);
  await findHeading('Not delivered');
  return testContext;
}

afterEach(() => focusManager.setFocused(undefined));

test('acceptance check 10, SOS: a long press and Dog bite create a Sent alert with name, mobile and coordinates', async () => {
  const { citizen } = await renderHome();

  await fireSosEvent('pressIn');
  await pressButton('Dog bite');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  const [alert] = await listServerAlerts(citizen);
  expect(alert).toMatchObject({ type: 'dogBite', name: 'Lakshmi Rao', mobile: citizen.user.mobile, ...FAKE_POSITION });
  expect(screen.getByText(alert.alertId)).toBeOnTheScreen();
});

test('acceptance check 11, Offline SOS: shows the retry state and the call option', async () => {
  const { device } = await renderHome({ network: 'offline' });

  await raiseDogBite('Alert not sent yet');
  await pressButton('Call 112');

  expect(screen.getByText(/^Trying again in \d+ s$/)).toBeOnTheScreen();
  expect(device.systemActions).toEqual(['openUrl tel:112']);
});

describe('the button', () => {
  test('explains itself, and opens nothing, if it is released before 2 s', async () => {
    await renderHome();
    jest.useFakeTimers();

    await fireSosEvent('pressIn');
    await act(() => jest.advanceTimersByTimeAsync(1_900));
    await fireSosEvent('pressOut');
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    jest.useRealTimers();

    expect(screen.getByText(/hold SOS for 2 seconds/)).toBeOnTheScreen();
    expect(screen.queryByText('What is the emergency?')).not.toBeOnTheScreen();
  });

  test('starts the GPS request when the finger goes down', async () => {
    const { device } = await renderHome();
    const getCurrentFix = jest.spyOn(device.services.location, 'getCurrentFix');

    await fireSosEvent('pressIn');

    expect(getCurrentFix).toHaveBeenCalledWith(60_000);
  });
});

describe('the picker', () => {
  test('offers the call', async () => {
    const { device } = await renderHome();
    await activateWithScreenReader();

    await pressButton('Call 112');

    expect(device.systemActions).toEqual(['openUrl tel:112']);
  });

  test('sends one alert for a double tap', async () => {
    const { citizen } = await renderHome();
    await activateWithScreenReader();
    const tiles = await screen.findAllByRole('button', { name: /fire$/ });

    await act(async () => tiles.forEach((tile) => fireEvent.press(tile)));
    await findHeading('Alert sent');

    expect(await listServerAlerts(citizen)).toMatchObject([{ type: 'residentialFire' }]);
  });
});

describe('location', () => {
  test('a denied permission delays nothing and shows no dialog', async () => {
    const { device } = await renderHome({ location: 'denied' });
    const requestPermission = jest.spyOn(device.services.location, 'requestPermission');

    await raiseDogBite('Alert sent');

    expect(screen.getByText('No location. Call to say where you are.')).toBeOnTheScreen();
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('leaving the app ends the wait for GPS', async () => {
    const { device } = await renderHome();
    const resolveFix = suspendGps(device);
    await raiseDogBite('Finding your location');

    await setInForeground(false);

    expect(device.requestLines).toContain(RAISE_LINE);
    resolveFix(null);
  });

  test('Home offers the permission beforehand', async () => {
    const { device } = await renderHome({ location: 'denied' });
    device.services.location.requestPermission = async () => device.settings.setState({ location: 'allowed' });

    await pressButton('Share location');

    await waitFor(() => expect(screen.queryByText('Let SOS find you')).not.toBeOnTheScreen());
  });
});

describe('a sent alert', () => {
  test('shows Acknowledged by itself', async () => {
    const { citizen } = await renderHome();
    await raiseDogBite('Alert sent');

    await acknowledgeAlert(citizen);

    expect(await screen.findByText('Acknowledged')).toBeOnTheScreen();
  });

  test('shows the outcome when it is closed', async () => {
    const { citizen } = await renderHome();
    await raiseDogBite('Alert sent');
    const { id } = await acknowledgeAlert(citizen);

    await closeSosAlert((await getOperator()).connection, id, { outcome: 'unreachable' });

    expect(await screen.findByText(/^The operator could not reach you/)).toBeOnTheScreen();
  });

  test('says so while the command centre’s ID is missing', async () => {
    const { device } = await renderHome();
    injectFault(device, RAISE_LINE, async (sendRequest) => {
      const alert = await (await sendRequest()).json();
      return { status: 200, text: async () => JSON.stringify({ ...alert, alertId: null }) };
    });

    await raiseDogBite('Alert sent');

    expect(screen.getByText(/alert ID has not come from the command centre yet/)).toBeOnTheScreen();
  });

  test('labels its status as old while it cannot be refreshed', async () => {
    const { device } = await renderHome();
    await raiseDogBite('Alert sent');

    await changeSettings(device, { network: 'offline' });

    expect(await screen.findByText(/^Could not refresh. Last updated/)).toBeOnTheScreen();
  });

  test('can be cancelled as a false alarm', async () => {
    const { citizen } = await renderHome();
    await raiseDogBite('Alert sent');

    await pressButton(/^Cancel false alarm \(\d+ s\)$/);
    await pressButton('Yes, cancel the alert');

    expect(await findHeading('Alert cancelled')).toBeOnTheScreen();
    expect(await listServerAlerts(citizen)).toMatchObject([{ status: 'Cancelled' }]);
  });

  test('offers no cancellation after 60 s', async () => {
    const { advanceClock } = await renderHome();
    await raiseDogBite('Alert sent');

    advanceClock(60_000);

    await waitFor(() => expect(screen.queryByText(/^Cancel false alarm/)).not.toBeOnTheScreen());
  });

  test('says so if the cancellation came too late', async () => {
    const { citizen } = await renderHome();
    await raiseDogBite('Alert sent');
    await pressButton(/^Cancel false alarm/);
    await acknowledgeAlert(citizen);

    await pressButton('Yes, cancel the alert');

    expect(await screen.findByText(/^It was too late to cancel/)).toBeOnTheScreen();
  });

  test('is reached from Home’s banner after a restart', async () => {
    const { device } = await renderHome();
    await raiseDogBite('Alert sent');

    restartApp(device);
    await pressButton(/Alert sent/);

    expect(await screen.findByText(/^SOS-\d+$/)).toBeOnTheScreen();
  });
});

describe('an unsent alert', () => {
  test('is sent when the network returns', async () => {
    const { device } = await renderHome({ network: 'offline' });
    await raiseDogBite('Alert not sent yet');

    await changeSettings(device, { network: 'online' });

    expect(device.requestLines).toContain(RAISE_LINE);
    expect(await findHeading('Alert sent')).toBeOnTheScreen();
  });

  test('does not blame the phone’s internet if the server is down', async () => {
    const { device } = await renderHome();
    injectFault(device, RAISE_LINE, failRequest);

    await raiseDogBite('Alert not sent yet');

    expect(screen.getByText(/^The city cannot be reached/)).toBeOnTheScreen();
  });

  test('is not sent silently after 5 minutes in the background', async () => {
    const { device } = await renderUndeliveredAlert();

    await changeSettings(device, { network: 'online' });

    expect(device.requestLines).not.toContain(RAISE_LINE);
  });

  test('keeps the reference of its SMS when it is sent again', async () => {
    const { citizen, device } = await renderUndeliveredAlert();
    await changeSettings(device, { network: 'online' });

    await pressButton('Send again');
    await findHeading('Alert sent');

    const [{ id }] = await listServerAlerts(citizen);
    expect(listComposedMessages(device)).toEqual([expect.stringContaining(`SOS ${id.slice(0, 8)}`)]);
  });

  test('is shown at launch if its retries ran out while the app was closed', async () => {
    const { device, advanceClock } = await renderHome({ network: 'offline' });
    await raiseDogBite('Alert not sent yet');

    advanceClock(RETRY_WINDOW_MS);
    restartApp(device);

    expect(await findHeading('Not delivered')).toBeOnTheScreen();
  });
});

describe('the SMS backup', () => {
  test('is addressed to the command centre line', async () => {
    const { device } = await renderHome();
    await waitUntilCached(device, SMS_LINE);
    await raiseDogBite('Alert sent');

    await pressButton('Also send by SMS');

    expect(listComposedMessages(device)).toEqual([expect.stringContaining(`openComposer ${SMS_LINE} SOS-`)]);
  });

  test('opens by itself only the first time that the retries run out', async () => {
    const { device, advanceClock } = await renderUndeliveredAlert();
    await pressButton('Send again');
    await findHeading('Alert not sent yet');

    advanceClock(RETRY_WINDOW_MS);
    restartApp(device);
    await screen.findByText('Not delivered');

    expect(listComposedMessages(device)).toHaveLength(1);
  });

  test('logs a failure and leaves the alert as it is', async () => {
    await renderHome({ sms: 'unavailable' });
    await raiseDogBite('Alert sent');
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();

    await pressButton('Also send by SMS');

    await waitFor(() => expect(consoleWarn).toHaveBeenCalledWith('Opening the SMS composer failed', expect.any(Error)));
    expect(screen.getByText('Sent')).toBeOnTheScreen();
    consoleWarn.mockRestore();
  });
});

describe('a revoked session', () => {
  async function renderRevokedAlert() {
    const { citizen, device } = await renderHome();
    await waitUntilCached(device, SMS_LINE);
    await activateWithScreenReader();
    await signOut(citizen.connection);
    await pressButton('Dog bite');
    await screen.findByText(/^You have been signed out. Call 112/);
    return { device };
  }

  test('leaves Call and SMS on the screen', async () => {
    const { device } = await renderRevokedAlert();

    await pressButton('Call 112');
    await pressButton('Send by SMS');

    expect(device.systemActions).toEqual([
      'openUrl tel:112',
      expect.stringMatching(/^openComposer \+91.*Lakshmi Rao$/s),
    ]);
  });

  test('leads on to signing in', async () => {
    await renderRevokedAlert();

    await pressButton('Back to the app');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('shows a pending alert at launch, instead of Welcome', async () => {
    const { citizen, device } = await renderHome({ network: 'offline' });
    await raiseDogBite('Alert not sent yet');
    await signOut(citizen.connection);

    restartApp(device);
    device.settings.setState({ network: 'online' });

    expect(await screen.findByText(/^You have been signed out. Call 112/)).toBeOnTheScreen();
  });
});
