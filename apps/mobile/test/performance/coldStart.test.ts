import { screen } from '@testing-library/react-native';
import { createFakeDevice, injectFault } from '../support/fakeDevice';
import { pressButton, renderSignedInApp } from '../support/renderApp';
import { createSosCitizen, listServerAlerts, RAISE_LINE } from '../support/sos';
import { raiseDogBite } from '../support/sosScreens';

/** Starts a signed-in app with an empty cache, on a network that never answers. */
async function renderWithoutResponses() {
  const citizen = await createSosCitizen();
  const device = createFakeDevice();
  device.interceptRequest = () => new Promise(() => undefined);
  await renderSignedInApp(citizen, { device });
  await screen.findByText('Hello, Lakshmi');
  return { citizen, device };
}

test('Home opens a form before any request has returned', async () => {
  await renderWithoutResponses();

  await pressButton('Report issue');

  expect(await screen.findByLabelText('What is wrong?')).toBeOnTheScreen();
});

test('an SOS is sent before any other request has returned', async () => {
  const { citizen, device } = await renderWithoutResponses();
  injectFault(device, RAISE_LINE, (sendRequest) => sendRequest());

  await raiseDogBite('Alert sent');

  expect(await listServerAlerts(citizen)).toMatchObject([{ type: 'dogBite' }]);
});
