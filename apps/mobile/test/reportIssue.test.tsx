import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Pressable } from 'react-native';
import { FAKE_POSITION } from '../dev/fakes/fakeLocation';
import { createCitizen, listServerComplaints } from './support/api';
import { createFakeDevice, injectFault } from './support/fakeDevice';
import {
  changeSettings,
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
  restartApp,
} from './support/renderApp';

const DESCRIPTION = 'Water is leaking from the main pipe.';
const TAPPED_POSITION = { lat: 17.8112, lng: 83.3645 };

/** Opens Report issue from Home, and enters a category and a description. */
async function renderFilledForm(device = createFakeDevice()) {
  const citizen = await createCitizen();
  await renderSignedInApp(citizen, { device });
  await pressButton('Report issue');
  await pressControl('radio', 'Water leak');
  await fillField('What is wrong?', DESCRIPTION);
  return { citizen, device };
}

async function submitComplaint(citizen) {
  await pressButton('Submit complaint');
  await screen.findByText('Complaint registered');
  return (await listServerComplaints(citizen))[0];
}

function createDeviceWithStreetMap() {
  const device = createFakeDevice();
  const PinMap = jest.fn(({ onPinChange }) => (
    <Pressable role="button" aria-label="Street map" onPress={() => onPinChange(TAPPED_POSITION)} />
  ));
  device.services.map = { PinMap };
  return { device, PinMap };
}

describe('submission', () => {
  test('acceptance check 5, Report issue: shows an ID, and lists it as Registered with coordinates', async () => {
    const { citizen } = await renderFilledForm();

    const { complaintId } = await submitComplaint(citizen);

    expect(screen.getByText(/^GR-\d{4}-\d{6}$/)).toHaveTextContent(complaintId);
    await pressButton('Back to Home');
    await pressControl('tab', 'Complaints');
    const listItem = await screen.findByRole('button', { name: new RegExp(complaintId) });
    expect(listItem).toHaveTextContent(/Registered/);
    fireEvent.press(listItem);
    expect(await screen.findByText('17.74470, 83.33650')).toBeOnTheScreen();
  });

  test('takes 4 taps from Home, one of them on the description field', async () => {
    await renderSignedInApp(await createCitizen());

    await pressButton('Report issue');
    await pressControl('radio', 'Water leak');
    await fillField('What is wrong?', DESCRIPTION);
    await pressButton('Submit complaint');

    expect(await screen.findByText('Complaint registered')).toBeOnTheScreen();
  });

  test('keeps Submit disabled for a description of 9 characters', async () => {
    await renderFilledForm();

    await fillField('What is wrong?', ' 123456789 ');

    expect(await screen.findByText('Write at least 10 characters to continue.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit complaint' })).toBeDisabled();
  });

  test('reports a description of 1001 characters under its field', async () => {
    await renderFilledForm();
    await fillField('What is wrong?', 'x'.repeat(1001));

    await pressButton('Submit complaint');

    expect(await screen.findByText('This is too long. Please shorten it.')).toBeOnTheScreen();
  });

  test('says that the ID will follow, then shows it', async () => {
    const { device } = await renderFilledForm();
    injectFault(device, 'POST /complaints', async (sendRequest) => {
      const complaint = await (await sendRequest()).json();
      return Response.json({ ...complaint, complaintId: null, forwardState: 'pending' });
    });

    await pressButton('Submit complaint');

    expect(await screen.findByText('The city has it. Its ID will follow shortly.')).toBeOnTheScreen();
    expect(await screen.findByText(/^GR-/)).toBeOnTheScreen();
  });

  test('goes back to Home, not to the submitted form', async () => {
    const { citizen } = await renderFilledForm();
    await submitComplaint(citizen);

    act(() => router.back());

    expect(await screen.findByText('Hello, Lakshmi')).toBeOnTheScreen();
  });

  test('keeps the form if the phone cannot store the complaint', async () => {
    const { device } = await renderFilledForm();
    device.services.storage.setItem = () => Promise.reject(new Error('Disk full'));

    await pressButton('Submit complaint');

    expect(await screen.findByText(/Check that your phone has free space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue(DESCRIPTION);
  });
});

describe('location', () => {
  test('acceptance check 6, Location denied: requires a map pin before Submit is enabled', async () => {
    await renderFilledForm(createFakeDevice({ location: 'denied' }));
    await screen.findByText('Location is not allowed');
    expect(screen.getByRole('button', { name: 'Submit complaint' })).toBeDisabled();

    await pressButton('Place a pin');
    await pressButton('Choose an area');
    await pressControl('radio', /Adarsh Nagar/);
    await pressButton('Use this spot');

    expect(await screen.findByText('Adarsh Nagar, Ward 17')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit complaint' })).toBeEnabled();
  });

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
    PinMap.mockClear();

    fireEvent.changeText(screen.getByLabelText('What is wrong?'), `${DESCRIPTION}!`);

    expect(PinMap).not.toHaveBeenCalled();
  });
});

describe('photos', () => {
  test('sends photos from the camera and the gallery', async () => {
    const { citizen } = await renderFilledForm();

    await pressButton('Camera');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'Remove photo 2' });

    expect((await submitComplaint(citizen)).photoUrls).toHaveLength(2);
  });

  test('offers no fourth photo', async () => {
    await renderFilledForm();

    for (const position of [1, 2, 3]) {
      await pressButton('Gallery');
      await screen.findByRole('button', { name: `Remove photo ${position}` });
    }

    expect(screen.queryByRole('button', { name: /Camera|Gallery/ })).toBeNull();
  });

  test('does not send a removed photo', async () => {
    const { citizen } = await renderFilledForm();
    await pressButton('Gallery');

    await pressButton('Remove photo 1');

    expect((await submitComplaint(citizen)).photoUrls).toEqual([]);
  });

  test('reports a photo that cannot be decoded', async () => {
    const device = createFakeDevice();
    const { openDirectory } = device.services.photos;
    device.services.photos.openDirectory = (uid) => ({
      ...openDirectory(uid),
      importPhoto: () => Promise.reject(new Error('Decoding failed')),
    });
    await renderFilledForm(device);

    await pressButton('Gallery');

    expect(await screen.findByText('That photo could not be added. Please try another.')).toBeOnTheScreen();
  });

  test('opens the system settings for a blocked camera', async () => {
    const { device } = await renderFilledForm(createFakeDevice({ camera: 'blocked' }));

    await pressButton('Camera');
    await pressButton('Open settings');

    await waitFor(() => expect(device.systemActions).toEqual(['openSettings']));
  });
});

describe('a half-filled form', () => {
  test('is restored with its photo after a restart', async () => {
    const { citizen, device } = await renderFilledForm();
    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'Remove photo 1' });

    restartApp(device, '/report-issue');

    expect(await submitComplaint(citizen)).toMatchObject({
      category: 'waterLeak',
      description: DESCRIPTION,
      photoUrls: [expect.any(String)],
    });
  });

  test('warns that its position is far from the new fix', async () => {
    const { device } = await renderFilledForm();
    await screen.findByText('Accurate to 12 m');
    device.services.location.getCurrentFix = async () => ({ ...TAPPED_POSITION, accuracyM: 5 });

    restartApp(device, '/report-issue');

    expect(await screen.findByText('You are now 8 km from this pin.')).toBeOnTheScreen();
  });

  test('is discarded by Start over', async () => {
    const { device } = await renderFilledForm();
    restartApp(device, '/report-issue');

    await pressButton('Start over');
    restartApp(device, '/report-issue');

    expect(await screen.findByLabelText('What is wrong?')).toHaveDisplayValue('');
  });

  test('is not restored after it was submitted', async () => {
    const { citizen, device } = await renderFilledForm();
    await submitComplaint(citizen);

    restartApp(device, '/report-issue');

    expect(await screen.findByLabelText('What is wrong?')).toHaveDisplayValue('');
  });
});

describe('offline', () => {
  async function submitOffline() {
    const { citizen, device } = await renderFilledForm();
    await changeSettings(device, { network: 'offline' });
    await pressButton('Submit complaint');
    await screen.findByText('Saved on this phone');
    return { citizen, device };
  }

  test('lists the complaint as waiting, without an ID, after a restart', async () => {
    const { device } = await submitOffline();

    restartApp(device, '/complaints');

    expect(await screen.findByRole('button', { name: /Waiting to send/ })).not.toHaveTextContent(/GR-/);
  });

  test('sends the complaint on reconnection and shows its ID', async () => {
    const { device } = await submitOffline();

    await changeSettings(device, { network: 'online' });

    expect(await screen.findByText(/^GR-/)).toBeOnTheScreen();
  });

  test('sends the edited text, even if the network returns during the edit', async () => {
    const { citizen, device } = await submitOffline();
    await pressButton('Edit');
    await fillField('What is wrong?', 'The leak has flooded the street.');
    await changeSettings(device, { network: 'online' });

    await submitComplaint(citizen);

    expect(await listServerComplaints(citizen)).toMatchObject([{ description: 'The leak has flooded the street.' }]);
  });

  test('sends the draft once its edit is discarded', async () => {
    const { device } = await submitOffline();
    await pressButton('Edit');
    await fillField('What is wrong?', 'The leak has flooded the street.');
    await changeSettings(device, { network: 'online' });

    await pressButton('Back');
    await pressButton('Yes, discard');

    expect(await screen.findByText('Complaint registered')).toBeOnTheScreen();
  });

  test('deletes the draft after a confirmation', async () => {
    const { device } = await submitOffline();

    await pressButton('Delete');
    await pressButton('Yes, delete');

    await screen.findByText('Hello, Lakshmi');
    expect(JSON.stringify(device.disk)).not.toContain(DESCRIPTION);
  });

  test('warns about the draft before sign-out', async () => {
    await submitOffline();
    await pressButton('Back to Home');
    await pressControl('tab', 'Profile');

    await pressButton('Sign out');

    expect(await screen.findByText('1 item has not been sent yet. Signing out deletes it.')).toBeOnTheScreen();
  });
});
