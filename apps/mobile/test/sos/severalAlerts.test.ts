import { screen } from '@testing-library/react-native';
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
