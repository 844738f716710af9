import { screen, waitFor } from '@testing-library/react-native';
import { createCitizen } from './support/api';
import { createOfficerWithTask } from './support/assignment';
import { createFakeDevice } from './support/fakeDevice';
import { renderFilledForm } from './support/issueForm';
import { changeSettings, pressButton, renderSignedInApp, waitForQueries } from './support/renderApp';

/** The system's dialog stays open until `permissionAnswer` changes. */
function createNewDevice() {
  return createFakeDevice({ camera: 'notAsked', location: 'notAsked', permissionAnswer: 'pending' });
}

async function renderScreen(path, device = createNewDevice()) {
  return renderSignedInApp(await createCitizen(), { device, path });
}

describe('the camera', () => {
  test('Scan bin says why it is needed while the system asks', async () => {
    const device = await renderScreen('/scan-bin');

    expect(await screen.findByText(/^It reads the QR code on the bin/)).toBeOnTheScreen();
    expect(device.systemActions).toEqual(['requestPermission camera']);
  });

  test("a form's camera says why it is needed while the system asks", async () => {
    await renderFilledForm(createFakeDevice({ camera: 'notAsked', permissionAnswer: 'pending' }));

    await pressButton('Camera');

    expect(await screen.findByText(/^A photo shows exactly what you see/)).toBeOnTheScreen();
  });

  test.each([
    { permissionAnswer: 'allowed', expectedText: 'Point the camera at the QR code on the bin.' },
    { permissionAnswer: 'denied', expectedText: 'The camera is not allowed' },
  ])('the answer $permissionAnswer replaces the explanation', async ({ permissionAnswer, expectedText }) => {
    const device = await renderScreen('/scan-bin');
    await screen.findByText('The camera is needed');

    await changeSettings(device, { permissionAnswer });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    { camera: 'allowed', expectedText: 'Point the camera at the QR code on the bin.' },
    { camera: 'blocked', expectedText: 'The camera is not allowed' },
  ])('the explanation never appears if the permission is $camera', async ({ camera, expectedText }) => {
    const device = createFakeDevice({ camera });
    const announceText = jest.spyOn(device.services.system, 'announceText');

    await renderScreen('/scan-bin', device);
    await screen.findByText(expectedText);

    expect(announceText).not.toHaveBeenCalledWith('The camera is needed');
  });
});

describe('the location', () => {
  test('a form says why it is needed while the system asks', async () => {
    const { device } = await renderFilledForm(createNewDevice());

    expect(await screen.findByText('Your location shows officials where to go.')).toBeOnTheScreen();
    expect(device.systemActions).toEqual(['requestPermission location']);
  });

  test.each([
    { permissionAnswer: 'allowed', expectedText: 'Accurate to 12 m' },
    { permissionAnswer: 'denied', expectedText: 'Location is not allowed' },
  ])("the answer $permissionAnswer replaces a form's explanation", async ({ permissionAnswer, expectedText }) => {
    const { device } = await renderFilledForm(createNewDevice());
    await screen.findByText('Location is not shared yet');

    await changeSettings(device, { permissionAnswer });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    { path: '/', expectedText: 'Let SOS find you' },
    { path: '/sos-picker', expectedText: 'No location' },
    { path: '/air-quality', expectedText: 'Allow location' },
    { path: '/toilets', expectedText: 'Allow location' },
  ])('$path does not ask by itself', async ({ path, expectedText }) => {
    const device = await renderScreen(path);

    await screen.findByText(expectedText);
    await waitForQueries();

    expect(device.systemActions).toEqual([]);
  });

  test('"Allow location" asks, and distances are then from the fix', async () => {
    await renderScreen('/air-quality', createFakeDevice({ location: 'notAsked' }));
    await screen.findByText(/^Distances are from your home area/);

    await pressButton('Allow location');

    await waitFor(() => expect(screen.queryByText(/Distances are from/)).not.toBeOnTheScreen());
  });

  test('sorting tasks by distance says why it is needed while the system asks', async () => {
    const officer = await createOfficerWithTask();
    await renderSignedInApp(officer, { device: createNewDevice() });

    await pressButton('Due first');

    expect(await screen.findByText('Your location puts the nearest tasks first.')).toBeOnTheScreen();
  });
});
