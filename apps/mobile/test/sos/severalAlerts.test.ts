import { screen } from '@testing-library/react-native';
import { failRequest, injectFault } from '../support/fakeDevice';
import { pressButton } from '../support/renderApp';
import { RETRY_WINDOW_MS } from '../support/sos';
import { startSender } from '../support/sosHarness';
import { activateWithScreenReader, findHeading, raiseDogBite, renderHome } from '../support/sosScreens';

async function raiseTwoAlertsOffline() {
  const testContext = await startSender({ network: 'offline' });
  await testContext.raiseAlert('residentialFire');
  await testContext.raiseAlert('medical');
  return testContext;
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

test('makes the SMS due for an undelivered alert after the selected one was stopped', async () => {
  const { cancelAlert, advanceClock, getSender, getAlert } = await raiseTwoAlertsOffline();
  await cancelAlert();

  advanceClock(RETRY_WINDOW_MS);
  await getSender().synchronize();

  expect(getAlert()).toMatchObject({ type: 'residentialFire', automaticSms: 'due' });
});

test('makes one SMS due when two alerts expire together', async () => {
  const { advanceClock, getSender } = await raiseTwoAlertsOffline();

  advanceClock(RETRY_WINDOW_MS);
  await getSender().synchronize();

  expect(getSender().store.getState()).toMatchObject({
    alert: { type: 'medical', automaticSms: 'due' },
    otherAlerts: [{ automaticSms: 'opened' }],
  });
});

test('makes the SMS due for another alert if that of the selected one was opened', async () => {
  const { advanceClock, getSender, getAlert } = await raiseTwoAlertsOffline();
  await getSender().recordSmsOpened(getAlert().id);

  advanceClock(RETRY_WINDOW_MS);
  await getSender().synchronize();

  expect(getAlert()).toMatchObject({ type: 'residentialFire', automaticSms: 'due' });
});

test('delays the SMS while another alert is being retried', async () => {
  const { raiseAlert, advanceClock, getSender, getAlert } = await startSender({ network: 'offline' });
  await raiseAlert('residentialFire');
  const firstId = getAlert().id;
  advanceClock(RETRY_WINDOW_MS / 2);
  await raiseAlert('medical');
  await getSender().selectAlert(firstId);

  advanceClock(RETRY_WINDOW_MS / 2);
  await getSender().synchronize();

  expect(getAlert()).toMatchObject({ id: firstId, delivery: 'notDelivered', automaticSms: 'notDue' });
});

test('keeps following a delivered alert after its repeat was cancelled', async () => {
  const { raiseAlert, cancelAlert, getSender, getAlert } = await startSender();
  await raiseAlert('medical');
  const firstId = getAlert().id;

  await raiseAlert('medical');
  await cancelAlert();

  expect(getSender().store.getState().otherAlerts).toMatchObject([{ id: firstId, receipt: { status: 'Sent' } }]);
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
  await pressButton('Back');
  await activateWithScreenReader();
  await pressButton('Crime');
  await findHeading('Alert sent');
  await pressButton('Back');

  await pressButton(/SOS · Dog bite/);

  await findHeading('Alert sent');
  expect(screen.getByText('Dog bite')).toBeOnTheScreen();
});
