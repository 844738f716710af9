import { screen } from '@testing-library/react-native';
import { createCitizen } from '../support/api';
import { createFakeDevice, failRequest, injectFault } from '../support/fakeDevice';
import { renderFilledForm, submitComplaint } from '../support/issueForm';
import { createMonitoringHarness, enterBackground } from '../support/monitoring';
import { pressButton, renderSignedInApp, restartApp } from '../support/renderApp';
import { RAISE_LINE } from '../support/sos';
import { activateWithScreenReader, raiseDogBite } from '../support/sosScreens';

function createMonitoredDevice() {
  const device = createFakeDevice();
  const harness = createMonitoringHarness();
  device.services.eventReporter = harness.createReporter();
  return { ...harness, device };
}

async function renderMonitoredApp(path = '/') {
  const testContext = createMonitoredDevice();
  await renderSignedInApp(await createCitizen(), { device: testContext.device, path });
  await screen.findAllByRole('heading');
  return testContext;
}

/** Opens a form whose first render throws. */
async function openFailingForm(device, buttonName) {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  device.services.system.createUuid = () => {
    throw new RangeError('No entropy');
  };
  await pressButton(buttonName);
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();
}

test('reports the screens and the submission of a complaint, without its ID', async () => {
  const { device, listEvents } = createMonitoredDevice();
  await submitComplaint((await renderFilledForm(device)).citizen);

  await enterBackground();

  expect(listEvents()).toEqual([
    { type: 'screen', route: '/' },
    { type: 'screen', route: '/report-issue' },
    { type: 'submit', route: '/report-issue', action: 'complaint' },
    { type: 'screen', route: '/submission/[id]' },
  ]);
});

test('reports a render error with the route that failed', async () => {
  const { device, listEvents } = await renderMonitoredApp();

  await openFailingForm(device, 'Report issue');

  expect(listEvents().at(-1)).toMatchObject({ kind: 'render', route: '/report-issue', errorType: 'RangeError' });
});

test('reports nothing from the health screens, not even a render error', async () => {
  const { device, fetch } = await renderMonitoredApp('/health-update');

  await openFailingForm(device, /^Add/);

  expect(fetch).not.toHaveBeenCalled();
});

test('sends a fatal error at the next launch', async () => {
  const { device, createReporter, listEvents } = await renderMonitoredApp();
  device.services.eventReporter.recordCrash('fatal', new Error('Failure'));
  device.services.eventReporter = createReporter();

  restartApp(device);
  await screen.findByText('Hello, Lakshmi');

  expect(listEvents()).toContainEqual(expect.objectContaining({ kind: 'fatal' }));
});

test('sends nothing while an SOS screen is open', async () => {
  const { fetch } = await renderMonitoredApp();
  await activateWithScreenReader();
  await screen.findByRole('button', { name: 'Dog bite' });

  await enterBackground();

  expect(fetch).not.toHaveBeenCalled();
});

describe('while an alert is being retried behind another screen, sends nothing', () => {
  async function renderHomeWithUnsentAlert() {
    const testContext = await renderMonitoredApp();
    injectFault(testContext.device, RAISE_LINE, failRequest);
    await raiseDogBite('Alert not sent yet');
    await pressButton('Back');
    await screen.findByText('Hello, Lakshmi');
    return testContext;
  }

  test('on entering the background', async () => {
    const { fetch } = await renderHomeWithUnsentAlert();

    await enterBackground();

    expect(fetch).not.toHaveBeenCalled();
  });

  test('after a render error', async () => {
    const { device, fetch } = await renderHomeWithUnsentAlert();

    await openFailingForm(device, 'Report issue');

    expect(fetch).not.toHaveBeenCalled();
  });

  test('at launch', async () => {
    const { device, fetch } = await renderHomeWithUnsentAlert();

    restartApp(device);
    await screen.findByText('Hello, Lakshmi');

    expect(fetch).not.toHaveBeenCalled();
  });
});
