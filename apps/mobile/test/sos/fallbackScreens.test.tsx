import { signOut } from '@civic/contract';
import { lightColors } from '@civic/theme';
import { screen, waitFor } from '@testing-library/react-native';
import { failRequest, injectFault } from '../support/fakeDevice';
import { changeSettings, pressButton, restartApp, waitUntilCached } from '../support/renderApp';
import { listServerAlerts, RAISE_LINE, RETRY_WINDOW_MS } from '../support/sos';
import {
  activateWithScreenReader,
  findHeading,
  raiseDogBite,
  renderHome,
  setInForeground,
} from '../support/sosScreens';

const SMS_LINE = '+910000000000';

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
  await waitFor(() => expect(listComposedMessages(testContext.device)).toHaveLength(1));
  return testContext;
}

describe('an unsent alert', () => {
  test('is sent when the network returns', async () => {
    const { device } = await renderHome({ network: 'offline' });
    await raiseDogBite('Alert not sent yet');

    await changeSettings(device, { network: 'online' });

    expect(device.requestLines).toContain(RAISE_LINE);
    expect(await findHeading('Alert sent')).toBeOnTheScreen();
  });

  test('ends with Stop trying and a confirmation', async () => {
    await renderHome({ network: 'offline' });
    await raiseDogBite('Alert not sent yet');

    await pressButton('Stop trying');
    await pressButton('Yes, cancel the alert');

    expect(await findHeading('Stopped trying')).toBeOnTheScreen();
  });

  test('keeps the screen on until it is sent', async () => {
    const { device } = await renderHome({ network: 'offline' });
    const releaseLock = jest.fn();
    jest.spyOn(device.services.wakeLock, 'acquireLock').mockReturnValue(releaseLock);
    await raiseDogBite('Alert not sent yet');
    expect(releaseLock).not.toHaveBeenCalled();

    await changeSettings(device, { network: 'online' });

    await waitFor(() => expect(releaseLock).toHaveBeenCalledTimes(1));
  });

  test('reports an unreachable server if the phone is online', async () => {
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

    await pressButton('SMS the command centre');

    expect(listComposedMessages(device)).toEqual([expect.stringContaining(`openComposer ${SMS_LINE} SOS-`)]);
  });

  test('is addressed to the emergency number, and says so, if the configuration has never loaded', async () => {
    const { device } = await renderHome({ network: 'offline' });
    await raiseDogBite('Alert not sent yet');

    await pressButton('Send SMS to 112');

    expect(listComposedMessages(device)).toEqual([expect.stringContaining('openComposer 112 SOS')]);
    expect(await screen.findByText(/^The SMS goes to 112/)).toBeOnTheScreen();
  });

  test.each([
    ['secondary', 'Alert sent', 'online', lightColors.primaryTint],
    ['main', 'Alert not sent yet', 'offline', lightColors.primary],
  ])('is a %s action on "%s"', async (_emphasis, title, network, backgroundColor) => {
    await renderHome({ network });

    await raiseDogBite(title);

    expect(screen.getByRole('button', { name: /SMS/ })).toHaveStyle({ backgroundColor });
  });

  test('waits for the picker to close before it opens by itself', async () => {
    const { device, advanceClock } = await renderHome({ network: 'offline' });
    await raiseDogBite('Alert not sent yet');
    await pressButton('Back');
    await activateWithScreenReader();
    advanceClock(RETRY_WINDOW_MS);
    await setInForeground(true);
    await screen.findByText('Not delivered', { includeHiddenElements: true });
    expect(listComposedMessages(device)).toEqual([]);

    await pressButton('Close');

    await waitFor(() => expect(listComposedMessages(device)).toHaveLength(1));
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

    await pressButton('SMS the command centre');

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
    await pressButton('SMS the command centre');

    expect(device.systemActions).toEqual([
      'openUrl tel:112',
      expect.stringMatching(/^openComposer \+91.*Lakshmi Rao$/s),
    ]);
  });

  test('opens Welcome from Back to the app', async () => {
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
