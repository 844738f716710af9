import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_POSITION } from '../../dev/fakes/fakeLocation';
import { createFakeDevice } from '../support/fakeDevice';
import {
  createDeviceWithStreetMap,
  DESCRIPTION,
  renderFilledForm,
  submitComplaint,
  TAPPED_POSITION,
} from '../support/issueForm';
import { changeSettings, pressButton, waitForQueries } from '../support/renderApp';

test("does not treat the map's initial centre as a pin", async () => {
  await renderFilledForm(createFakeDevice({ location: 'denied' }));

  await pressButton('Place a pin');

  expect(await screen.findByRole('button', { name: 'Use this spot' })).toBeDisabled();
});

test('warns about an accuracy worse than 100 m', async () => {
  await renderFilledForm(createFakeDevice({ location: 'inaccurate' }));

  expect(await screen.findByText('Your location may be 350 m off. Please check the pin.')).toBeOnTheScreen();
});

test('replaces an inaccurate fix with a better one', async () => {
  const { device } = await renderFilledForm(createFakeDevice({ location: 'inaccurate' }));
  await screen.findByText(/may be 350 m off/);

  await changeSettings(device, { location: 'allowed' });

  expect(await screen.findByText('Accurate to 12 m')).toBeOnTheScreen();
});

test('opens the system settings for a blocked permission', async () => {
  const { device } = await renderFilledForm(createFakeDevice({ location: 'blocked' }));

  await pressButton('Open settings');

  await waitFor(() => expect(device.systemActions).toEqual(['openSettings']));
});

test('takes a fix once the location switch is turned on', async () => {
  await renderFilledForm(createFakeDevice({ location: 'switchedOff' }));

  await pressButton('Turn on');

  expect(await screen.findByText('Accurate to 12 m')).toBeOnTheScreen();
});

test('keeps a pin when the GPS fix arrives later', async () => {
  const { device } = createDeviceWithStreetMap();
  let resolveFix;
  device.services.location.getCurrentFix = () => new Promise((resolve) => (resolveFix = resolve));
  const { citizen } = await renderFilledForm(device);
  await pressButton('Place a pin');
  await pressButton('Street map');
  await pressButton('Use this spot');

  await act(async () => resolveFix({ ...FAKE_POSITION, accuracyM: 5 }));

  expect(await submitComplaint(citizen)).toMatchObject({ ...TAPPED_POSITION, address: 'Madhurawada, Ward 7' });
});

test('replaces a street map that does not load with the schematic map', async () => {
  const { device, PinMap } = createDeviceWithStreetMap();
  await renderFilledForm(device);
  await pressButton('Move pin');

  act(() => PinMap.mock.calls.findLast(([props]) => props.onPinChange)[0].onUnavailable());

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('uses the schematic map offline', async () => {
  const { device } = await renderFilledForm(createDeviceWithStreetMap().device);

  await changeSettings(device, { network: 'offline' });
  await pressButton('Move pin');

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('does not re-render the map on a keystroke', async () => {
  const { device, PinMap } = createDeviceWithStreetMap();
  await renderFilledForm(device);
  await screen.findByText('Accurate to 12 m');
  await waitForQueries();
  PinMap.mockClear();

  fireEvent.changeText(screen.getByLabelText('What is wrong?'), `${DESCRIPTION}!`);

  expect(PinMap).not.toHaveBeenCalled();
});
