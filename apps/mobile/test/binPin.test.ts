import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createCitizen, listServerComplaints } from './support/api';
import { createDeviceWithStreetMap, TAPPED_POSITION } from './support/issueForm';
import { changeSettings, pressButton, renderSignedInApp } from './support/renderApp';

/** The demo bin that the fake camera scans, 40 m from the fake GPS position. */
const BIN_POSITION = { lat: 17.7449, lng: 83.3368 };
const NEARBY_POSITION = { lat: 17.7455, lng: 83.3368 };

async function renderBinForm({ fix, ...settings } = {}) {
  const citizen = await createCitizen();
  const { device, PinMap } = createDeviceWithStreetMap();
  device.settings.setState(settings);
  if (fix) device.services.location.getCurrentFix = async () => fix;
  await renderSignedInApp(citizen, { device, path: '/scan-bin' });
  await pressButton(/^city bin$/i);
  await screen.findByText(/^(Bin 18-032|Code not checked yet)$/);

  async function movePin(position) {
    await pressButton('Move pin');
    act(() => PinMap.mock.calls.findLast(([props]) => props.onPinChange)[0].onPinChange(position));
    await pressButton('Use this spot');
  }

  async function waitForComplaint() {
    await screen.findByText(/^GR-/);
    return (await listServerComplaints(citizen))[0];
  }

  return { device, movePin, waitForComplaint };
}

test('puts the pin at the GPS fix', async () => {
  await renderBinForm();

  expect(await screen.findByText('40 m from the bin')).toBeOnTheScreen();
});

test.each(['allowed', 'denied'])('sends a moved pin with location %s', async (location) => {
  const { movePin, waitForComplaint } = await renderBinForm({ location });
  await movePin(NEARBY_POSITION);

  await pressButton('Ask for clearance');

  expect(await waitForComplaint()).toMatchObject(NEARBY_POSITION);
});

test.each([
  ['Location is not allowed', { location: 'denied' }],
  ['Your location is 7.9 km away', { fix: { ...TAPPED_POSITION, accuracyM: 5 } }],
])('uses the position of the bin, and says "%s"', async (expectedReason, options) => {
  const { waitForComplaint } = await renderBinForm(options);
  await screen.findByText(expectedReason);
  expect(screen.getByText('Pin at the bin')).toBeOnTheScreen();

  await pressButton('Ask for clearance');

  expect(await waitForComplaint()).toMatchObject(BIN_POSITION);
});

test('refuses a pin beyond 100 m of the bin', async () => {
  await renderBinForm();
  await pressButton('Move pin');

  await pressButton('Street map');

  expect(await screen.findByText('Place the pin within 100 m of the bin.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
});

test('moves a distant pin back to the bin on request', async () => {
  await renderBinForm();
  await pressButton('Move pin');
  await pressButton('Street map');

  await pressButton('Go to the bin');

  expect(await screen.findByText('17.74490, 83.33680')).toBeOnTheScreen();
});

test('warns about an accuracy worse than 100 m', async () => {
  await renderBinForm({ location: 'inaccurate' });

  expect(await screen.findByText('Your location may be 350 m off. Please check the pin.')).toBeOnTheScreen();
});

test('discards the pin at the next scan', async () => {
  const { movePin } = await renderBinForm();
  await movePin(NEARBY_POSITION);

  await pressButton('Scan again');
  await pressButton(/^city bin$/i);

  expect(await screen.findByText('From your phone’s location')).toBeOnTheScreen();
});

test('asks before Back from the scanner discards the edit of a draft', async () => {
  await renderBinForm({ network: 'offline' });
  await pressButton('Ask for clearance');
  await pressButton('Edit');
  await pressButton('Scan again');
  await screen.findByRole('button', { name: /^city bin$/i });

  await act(async () => router.back());

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('opens a draft that has no position', async () => {
  await renderBinForm({ network: 'offline', location: 'denied' });
  await pressButton('Ask for clearance');

  await pressButton('Edit');

  expect(await screen.findByText('Pin at the bin')).toBeOnTheScreen();
});

test('says offline that the position is used only near the bin', async () => {
  await renderBinForm({ network: 'offline' });

  expect(await screen.findByText('Used if within 100 m of the bin')).toBeOnTheScreen();
});

test('sends the pin of an offline draft on reconnection', async () => {
  const { device, movePin, waitForComplaint } = await renderBinForm();
  await movePin(NEARBY_POSITION);
  await changeSettings(device, { network: 'offline' });
  await pressButton('Ask for clearance');
  await screen.findByText('Waiting to send');

  await changeSettings(device, { network: 'online' });

  expect(await waitForComplaint()).toMatchObject(NEARBY_POSITION);
});
