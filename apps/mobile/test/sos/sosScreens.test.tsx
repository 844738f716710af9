import { acknowledgeSosAlert, closeSosAlert } from '@civic/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { FAKE_POSITION } from '../../dev/fakes/fakeLocation';
import { injectFault } from '../support/fakeDevice';
import { changeSettings, pressButton, pressControl, restartApp } from '../support/renderApp';
import { getOperator, listServerAlerts, RAISE_LINE, suspendGps } from '../support/sos';
import {
  activateWithScreenReader,
  findHeading,
  fireSosEvent,
  raiseDogBite,
  renderHome,
  setInForeground,
} from '../support/sosScreens';

async function acknowledgeAlert(citizen) {
  const [{ id }] = await listServerAlerts(citizen);
  return acknowledgeSosAlert((await getOperator()).connection, id);
}

describe('the button', () => {
  test('shows the hint, and not the picker, if it is released before 2 s', async () => {
    await renderHome();
    jest.useFakeTimers();

    await fireSosEvent('pressIn');
    await act(() => jest.advanceTimersByTimeAsync(1_900));
    await fireSosEvent('pressOut');
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    jest.useRealTimers();

    expect(screen.getByText(/hold SOS for 2 seconds/)).toBeOnTheScreen();
    expect(screen.queryByText('What is the emergency?')).not.toBeOnTheScreen();
  });

  test('starts the GPS request at press-in', async () => {
    const { device } = await renderHome();
    const getCurrentFix = jest.spyOn(device.services.location, 'getCurrentFix');

    await fireSosEvent('pressIn');

    expect(getCurrentFix).toHaveBeenCalledWith(60_000);
  });
});

describe('the picker', () => {
  test('offers the call', async () => {
    const { device } = await renderHome();
    await activateWithScreenReader();

    await pressButton('Call 112');

    expect(device.systemActions).toEqual(['openUrl tel:112']);
  });

  test('sends one alert for a double tap', async () => {
    const { citizen } = await renderHome();
    await activateWithScreenReader();
    const tiles = await screen.findAllByRole('button', { name: /fire$/ });

    await act(async () => tiles.forEach((tile) => fireEvent.press(tile)));
    await findHeading('Alert sent');

    expect(await listServerAlerts(citizen)).toMatchObject([{ type: 'residentialFire' }]);
  });
});

describe('location', () => {
  test('a denied permission delays nothing and shows no dialog', async () => {
    const { device } = await renderHome({ location: 'denied' });
    const requestPermission = jest.spyOn(device.services.location, 'requestPermission');

    await raiseDogBite('Alert sent');

    expect(screen.getByText('No location. Call to say where you are.')).toBeOnTheScreen();
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('a permission that is granted afterwards adds the position to the alert', async () => {
    const { citizen, device } = await renderHome({ location: 'denied' });
    device.services.location.requestPermission = async () => device.settings.setState({ location: 'allowed' });
    await raiseDogBite('Alert sent');

    await pressButton('Share location');

    await waitFor(async () => expect(await listServerAlerts(citizen)).toMatchObject([FAKE_POSITION]));
  });

  test('leaving the app ends the wait for GPS', async () => {
    const { device } = await renderHome();
    const resolveFix = suspendGps(device);
    await raiseDogBite('Finding your location');

    await setInForeground(false);

    expect(device.requestLines).toContain(RAISE_LINE);
    resolveFix(null);
  });

  test('Home offers the permission beforehand', async () => {
    const { device } = await renderHome({ location: 'denied' });
    device.services.location.requestPermission = async () => device.settings.setState({ location: 'allowed' });

    await pressButton('Share location');

    await waitFor(() => expect(screen.queryByText('Let SOS find you')).not.toBeOnTheScreen());
  });
});

describe('an approximate location permission', () => {
  test('leads from Home to the system settings if no dialog makes it precise', async () => {
    const { device } = await renderHome({ location: 'approximate' });

    await pressButton('Make it precise');

    await waitFor(() => expect(device.systemActions).toEqual(['openSettings']));
  });

  test('can be made precise after the alert, which then gets the better position', async () => {
    const { citizen, device } = await renderHome({ location: 'approximate' });
    device.services.location.requestPermission = async () => device.settings.setState({ location: 'allowed' });
    await raiseDogBite('Alert sent');

    await pressButton('Make it precise');

    await waitFor(async () => expect(await listServerAlerts(citizen)).toMatchObject([{ accuracyM: 12 }]));
  });
});

describe('a sent alert', () => {
  test('scrolls to its new headline when its status changes', async () => {
    const { citizen } = await renderHome();
    await raiseDogBite('Alert sent');
    await acknowledgeAlert(citizen);
    const scrollTo = ScrollView.prototype.scrollTo.mockClear();

    await screen.findByText('Acknowledged');

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false }));
  });
  test('shows Acknowledged by itself', async () => {
    const { citizen } = await renderHome();
    await raiseDogBite('Alert sent');

    await acknowledgeAlert(citizen);

    expect(await screen.findByText('Acknowledged')).toBeOnTheScreen();
  });

  test('shows the outcome when it is closed', async () => {
    const { citizen } = await renderHome();
    await raiseDogBite('Alert sent');
    const { id } = await acknowledgeAlert(citizen);

    await closeSosAlert((await getOperator()).connection, id, { outcome: 'unreachable' });

    expect(await screen.findByText(/^The operator could not reach you/)).toBeOnTheScreen();
  });

  test('says so while the command centre’s ID is missing', async () => {
    const { device } = await renderHome();
    injectFault(device, RAISE_LINE, async (sendRequest) => {
      const alert = await (await sendRequest()).json();
      return { status: 200, text: async () => JSON.stringify({ ...alert, alertId: null }) };
    });

    await raiseDogBite('Alert sent');

    expect(screen.getByText(/alert ID has not come from the command centre yet/)).toBeOnTheScreen();
  });

  test('labels its status as stale while it cannot be refreshed', async () => {
    const { device } = await renderHome();
    await raiseDogBite('Alert sent');

    await changeSettings(device, { network: 'offline' });

    expect(await screen.findByText(/^Could not refresh. Last updated/)).toBeOnTheScreen();
  });

  test('can be cancelled as a false alarm', async () => {
    const { citizen } = await renderHome();
    await raiseDogBite('Alert sent');

    await pressButton(/^Cancel false alarm \(\d+ s\)$/);
    await pressButton('Yes, cancel the alert');

    expect(await findHeading('Alert cancelled')).toBeOnTheScreen();
    expect(await listServerAlerts(citizen)).toMatchObject([{ status: 'Cancelled' }]);
  });

  test('offers no cancellation after 60 s', async () => {
    const { advanceClock } = await renderHome();
    await raiseDogBite('Alert sent');

    advanceClock(60_000);

    await waitFor(() => expect(screen.queryByText(/^Cancel false alarm/)).not.toBeOnTheScreen());
  });

  test('says so if the cancellation came too late', async () => {
    const { citizen } = await renderHome();
    await raiseDogBite('Alert sent');
    await pressButton(/^Cancel false alarm/);
    await acknowledgeAlert(citizen);

    await pressButton('Yes, cancel the alert');

    expect(await screen.findByText(/^It was too late to cancel/)).toBeOnTheScreen();
  });

  test('is reached from Home’s banner after a restart', async () => {
    const { device } = await renderHome();
    await raiseDogBite('Alert sent');

    restartApp(device);
    await pressButton(/Alert sent/);

    expect(await screen.findByText(/^SOS-\d+$/)).toBeOnTheScreen();
  });
});

test('sign-out warns about an open alert', async () => {
  const { device } = await renderHome();
  await raiseDogBite('Alert sent');
  restartApp(device);
  await pressControl('tab', 'Profile');

  await pressButton('Sign out');

  expect(await screen.findByText(/^Your SOS is still open/)).toBeOnTheScreen();
});
