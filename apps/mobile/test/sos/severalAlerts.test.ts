import { acknowledgeSosAlert, signOut } from '@civic/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { dropResponse, failRequest, injectFault } from '../support/fakeDevice';
import { changeSettings, pressButton, restartApp } from '../support/renderApp';
import { getOperator, listServerAlerts, RAISE_LINE, RETRY_WINDOW_MS } from '../support/sos';
import { raiseWithLostResponse, startSender } from '../support/sosHarness';
import { activateWithScreenReader, findHeading, raiseDogBite, renderHome } from '../support/sosScreens';

async function raiseTwoAlertsOffline() {
  const testContext = await startSender({ network: 'offline' });
  await testContext.raiseAlert('residentialFire');
  await testContext.raiseAlert('medical');
  return testContext;
}

async function raiseAnotherAlert(typeName, expectedTitle) {
  await pressButton('Back');
  await activateWithScreenReader();
  await pressButton(typeName);
  await findHeading(expectedTitle);
}

test('delivers an unsent alert that one of another type has followed, even after a restart', async () => {
  const { restart, restoreNetwork, listServerAlerts } = await raiseTwoAlertsOffline();

  await restart();
  await restoreNetwork();

  expect((await listServerAlerts()).map(({ type }) => type).sort()).toEqual(['medical', 'residentialFire']);
});

test('delivers the first alert after the second was stopped', async () => {
  const { cancelAlert, restoreNetwork, listServerAlerts } = await raiseTwoAlertsOffline();

  await cancelAlert();
  await restoreNetwork();

  expect(await listServerAlerts()).toMatchObject([{ type: 'residentialFire', status: 'Sent' }]);
});

test('sends neither alert after the 5 minutes', async () => {
  const { advanceClock, restoreNetwork, listServerAlerts } = await raiseTwoAlertsOffline();

  advanceClock(RETRY_WINDOW_MS);
  await restoreNetwork();

  expect(await listServerAlerts()).toEqual([]);
});

test('keeps following a delivered alert after its repeat was cancelled', async () => {
  const { raiseAlert, cancelAlert, getSender, getAlert } = await startSender();
  await raiseAlert('medical');
  const firstId = getAlert().id;

  await raiseAlert('medical');
  await cancelAlert();

  expect(getSender().store.getState().otherAlerts).toMatchObject([{ id: firstId, receipt: { status: 'Sent' } }]);
});

test('raises a new alert after the 5 minutes of one whose timers have not run', async () => {
  const testContext = await startSender();
  await raiseWithLostResponse(testContext);
  testContext.advanceClock(RETRY_WINDOW_MS);

  await testContext.chooseType();

  expect(await testContext.listServerAlerts()).toHaveLength(2);
});

test('replaces an undelivered alert with a new one of its type', async () => {
  const { raiseAlert, advanceClock, restoreNetwork, getSender } = await startSender({ network: 'offline' });
  await raiseAlert('medical');
  advanceClock(RETRY_WINDOW_MS);
  await restoreNetwork();

  await raiseAlert('medical');

  expect(getSender().store.getState().otherAlerts).toEqual([]);
});

test('does not mark the selected alert stale when the status request of another fails', async () => {
  const { device, raiseAlert, getSender, getAlert } = await startSender();
  await raiseAlert('residentialFire');
  injectFault(device, `GET /sos-alerts/${getAlert().id}`, failRequest);
  const staleFlags = [];
  getSender().store.subscribe(({ isStatusStale }) => staleFlags.push(isStatusStale));

  await raiseAlert('medical');

  expect(new Set(staleFlags)).toEqual(new Set([false]));
});

test('delivers an alert that was stored without `otherAlerts`', async () => {
  const testContext = await startSender({ network: 'offline' });
  await testContext.raiseAlert();
  await testContext.getState().account.userStorage.setValue('sos.alert', testContext.getAlert());

  await testContext.restart();
  await testContext.restoreNetwork();

  expect(testContext.getPhase()).toBe('Sent');
});

test('Home leads to the first alert while the second is open', async () => {
  await renderHome();
  await raiseDogBite('Alert sent');
  await raiseAnotherAlert('Crime', 'Alert sent');
  await pressButton('Back');

  await pressButton(/SOS · Dog bite/);

  await findHeading('Alert sent');
  expect(screen.getByText('Dog bite')).toBeOnTheScreen();
});

test('a revoked session shows the unsent first alert at launch, although the second was stopped', async () => {
  const { citizen, device } = await renderHome({ network: 'offline' });
  await raiseDogBite('Alert not sent yet');
  await raiseAnotherAlert('Crime', 'Alert not sent yet');
  await pressButton('Stop trying');
  await pressButton('Yes, cancel the alert');
  await signOut(citizen.connection);

  restartApp(device);
  device.settings.setState({ network: 'online' });

  await screen.findByText(/^You have been signed out. Call 112/);
  expect(screen.getByText('Dog bite')).toBeOnTheScreen();
});

describe('a stopped alert whose cancellation is too late, followed by a new one', () => {
  async function renderLateCancellation() {
    const { citizen, device } = await renderHome();
    const removeFault = injectFault(device, RAISE_LINE, dropResponse);
    await raiseDogBite('Alert not sent yet');
    await changeSettings(device, { network: 'offline' });
    removeFault();
    const [{ id }] = await listServerAlerts(citizen);
    await acknowledgeSosAlert((await getOperator()).connection, id);
    await pressButton('Stop trying');
    await pressButton('Yes, cancel the alert');
    await raiseAnotherAlert('Dog bite', 'Alert not sent yet');
    return device;
  }

  test('is reached from the screen of the new one', async () => {
    await changeSettings(await renderLateCancellation(), { network: 'online' });

    await pressButton('Dog bite');

    expect(await screen.findByText(/^It was too late to cancel/)).toBeOnTheScreen();
  });

  test('has its own banner on Home after a restart', async () => {
    const device = await renderLateCancellation();

    restartApp(device);
    await changeSettings(device, { network: 'online' });

    expect(await screen.findByRole('button', { name: /Too late to cancel/ })).toBeOnTheScreen();
  });
});

describe('an alert that expires while a later one is being retried', () => {
  async function renderOverlappingAlerts() {
    const testContext = await renderHome({ network: 'offline' });
    await raiseDogBite('Alert not sent yet');
    testContext.advanceClock(RETRY_WINDOW_MS / 2);
    await raiseAnotherAlert('Crime', 'Alert not sent yet');
    testContext.advanceClock(RETRY_WINDOW_MS / 2);
    return testContext;
  }

  test('is shown with its SMS once the later one is sent', async () => {
    const { device } = await renderOverlappingAlerts();

    await changeSettings(device, { network: 'online' });

    await findHeading('Not delivered');
    expect(device.systemActions).toEqual([expect.stringMatching(/^openComposer .*Dog bite/s)]);
  });

  test('does not take over a cancellation that the citizen is confirming for the later one', async () => {
    const { citizen, device } = await renderOverlappingAlerts();
    await pressButton('Stop trying');
    await changeSettings(device, { network: 'online' });
    await waitFor(() => expect(device.systemActions).toHaveLength(1));

    await pressButton('Yes, cancel the alert');

    await waitFor(async () =>
      expect(await listServerAlerts(citizen)).toMatchObject([{ type: 'crime', status: 'Cancelled' }]),
    );
  });
});
