import { getAirQuality, listNearbyPois, listToiletComments, rateToilet } from '@civic/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { Button } from 'react-native';
import { FAKE_POSITION } from '../../dev/fakes/fakeLocation';
import { DeviceServicesContext } from '../../src/device/deviceServices';
import { useCityInformationPrefetch } from '../../src/features/city/useCityInformationPrefetch';
import { SessionContext } from '../../src/session/useSession';
import { createCitizen, signInUser } from '../support/api';
import { createFakeDevice, failRequest, injectFault } from '../support/fakeDevice';
import { buildPoi } from '../support/pois';
import {
  changeSettings,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  restartApp,
  waitUntilCached,
} from '../support/renderApp';
import { startSessionHarness } from '../support/sessionHarness';

let citizen;

beforeEach(async () => {
  citizen = await createCitizen();
});

function replaceResponse(device, requestLine, body) {
  injectFault(device, requestLine, () => ({ status: 200, text: async () => JSON.stringify(body) }));
}

/** Opens Nearby with `pois` as the city's catalog, on a street map whose markers are buttons. */
async function renderNearby(pois, device = createFakeDevice()) {
  const streetMap = {};
  function MarkerMap(props) {
    Object.assign(streetMap, props);
    return props.markers.map(({ key, label, onPress }) => (
      <Button key={key} title={`Pin: ${label}`} onPress={onPress} />
    ));
  }
  device.services.map = { MarkerMap };
  replaceResponse(device, 'GET /pois/catalog', { version: '1', items: pois });
  await renderSignedInApp(citizen, { device, path: '/nearby' });
  return { device, streetMap };
}

function createDeviceWithUnaskedPermission() {
  const device = createFakeDevice();
  let permission = 'undetermined';
  device.services.location.getPermission = async () => permission;
  device.services.location.requestPermission = jest.fn(async () => (permission = 'granted'));
  return device;
}

/** Returns an offline device on which the prefetch has run, and no screen has been opened. */
async function createPrefetchedDevice() {
  const { device, getState } = await startSessionHarness(citizen);
  const { unmount } = renderHook(useCityInformationPrefetch, {
    wrapper: ({ children }) => (
      <DeviceServicesContext value={device.services}>
        <SessionContext value={getState()}>
          <QueryClientProvider client={getState().queryCache.queryClient}>{children}</QueryClientProvider>
        </SessionContext>
      </DeviceServicesContext>
    ),
  });
  await waitUntilCached(device, 'streetLighting');
  unmount();
  getState().closeStore();
  device.settings.setState({ network: 'offline' });
  return device;
}

async function findNearestPoi(kind) {
  return (await listNearbyPois(citizen.connection, kind, FAKE_POSITION)).items[0];
}

describe('Nearby', () => {
  test('lists the points within 5 km, nearest first', async () => {
    await renderNearby([buildPoi('Library', 4_999), buildPoi('Zoo', 5_001), buildPoi('Park', 240)]);

    await screen.findByText('240 m · Nearest');

    expect(screen.getAllByText(/^(Park|Library|Zoo)$/).map(({ props }) => props.children)).toEqual(['Park', 'Library']);
  });

  test("hands the destination to the platform's map app", async () => {
    const library = buildPoi('Library', 900);
    const { device } = await renderNearby([buildPoi('Park', 240), library]);

    await pressButton('Directions to Library');

    expect(device.systemActions).toEqual([expect.stringContaining(`=${library.lat},${library.lng}`)]);
  });

  test('offers the nearest point if nothing is within 5 km', async () => {
    await renderNearby([buildPoi('Zoo', 7_000)]);

    expect(await screen.findByText('7 km · Nearest')).toBeOnTheScreen();
    expect(screen.getByText('Nothing within 5 km')).toBeOnTheScreen();
  });

  test('measures from the home area without a position, and says so', async () => {
    const homeAreaCenter = { lat: 17.7435, lng: 83.3388 };
    await renderNearby([buildPoi('Park', 0, homeAreaCenter)], createFakeDevice({ location: 'denied' }));

    expect(await screen.findByText('10 m · Nearest')).toBeOnTheScreen();
    expect(screen.getByText('Distances are from your home area, MVP Colony.')).toBeOnTheScreen();
  });

  test('asks for the location permission at first use, and then measures from the fix', async () => {
    await renderNearby([buildPoi('Park', 240)], createDeviceWithUnaskedPermission());

    expect(await screen.findByText('240 m · Nearest')).toBeOnTheScreen();
  });

  test("a pin opens its row's details", async () => {
    await renderNearby([buildPoi('Park', 240), buildPoi('Library', 900, { details: 'Closed on Fridays' })]);

    await pressButton(/Pin: Library/i);

    expect(await screen.findByText('Closed on Fridays')).toBeOnTheScreen();
  });

  test('a row moves the map to its pin', async () => {
    const library = buildPoi('Library', 900);
    const { streetMap } = await renderNearby([buildPoi('Park', 240), library]);

    fireEvent.press(await screen.findByText('Library'));

    await waitFor(() => expect(streetMap.camera).toMatchObject({ lat: library.lat, lng: library.lng }));
  });

  test('shows the list alone if the street map fails', async () => {
    const { streetMap } = await renderNearby([buildPoi('Park', 240)]);
    await screen.findByText('Park');

    streetMap.onUnavailable();

    await screen.findByText('The street map could not load.');
    expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
    expect(screen.getByText('Park')).toBeOnTheScreen();
  });

  test('finds the nearest call box offline, although the screen was never opened', async () => {
    const callBox = await findNearestPoi('callbox');
    renderApp({ device: await createPrefetchedDevice(), path: '/nearby' });

    await pressControl('radio', 'Call boxes');

    expect(await screen.findByRole('button', { name: /Nearest/ })).toHaveTextContent(callBox.name, { exact: false });
  });

  test('keeps 5,000 points for offline use outside the bounded query cache', async () => {
    const distantPois = Array.from({ length: 4_999 }, (_poi, index) => buildPoi('Distant hotspot', 6_000 + index));
    const { device } = await renderNearby([...distantPois, buildPoi('Park', 240)]);
    await screen.findByText('Park');
    await waitUntilCached(device, 'mvp-colony');
    await changeSettings(device, { network: 'offline' });

    restartApp(device, '/nearby');

    expect(await screen.findByText('Park')).toBeOnTheScreen();
    expect(device.disk['storage/queryCache']).not.toContain('poiCatalog');
  });

  test('does not store the position', async () => {
    const { device } = await renderNearby([buildPoi('Park', 240)]);
    await screen.findByText('240 m · Nearest');

    await waitUntilCached(device, 'mvp-colony');

    expect(Object.values(device.disk).join()).not.toMatch(new RegExp(`${FAKE_POSITION.lat}\\D+${FAKE_POSITION.lng}`));
  });
});

describe('Air quality', () => {
  test("Home shows the nearest sensor's AQI, which opens its reading", async () => {
    const { reading } = await getAirQuality(citizen.connection, FAKE_POSITION);
    const device = createFakeDevice();
    const sensors = [
      { ...reading, ...buildPoi('Port', 3_000), sensorId: '1', aqi: 210 },
      { ...reading, ...buildPoi('Park', 600), sensorId: '2', aqi: 86 },
    ];
    replaceResponse(device, 'GET /air-quality/sensors', { items: sensors, nextCursor: null });
    await renderSignedInApp(citizen, { device });

    fireEvent.press(await screen.findByText('86'));

    expect(await screen.findByText('Park sensor')).toBeOnTheScreen();
    expect(screen.getByText(/^600 m away · Read at/)).toBeOnTheScreen();
  });

  test('Home does not ask for the location permission', async () => {
    const device = await renderSignedInApp(citizen, { device: createDeviceWithUnaskedPermission() });

    await screen.findByText(/^(Good|Satisfactory|Moderate)$/);

    expect(device.services.location.requestPermission).not.toHaveBeenCalled();
  });

  test('a cached reading expires offline after 2 hours', async () => {
    const device = await renderSignedInApp(citizen);
    await waitUntilCached(device, 'MVP Circle');
    await changeSettings(device, { network: 'offline' });
    device.services.clock = { now: () => addHours(new Date(), 2) };

    restartApp(device);

    expect(await screen.findByText('No recent reading')).toBeOnTheScreen();
  });

  test('offers the nearest recent reading below "No recent reading"', async () => {
    const device = createFakeDevice({ location: 'denied' });
    await renderSignedInApp(await createCitizen({ areaId: 'pendurthi' }), { device, path: '/air-quality' });

    await screen.findByText('No recent reading');

    expect(screen.getByText('Nearest recent reading: NAD Junction')).toBeOnTheScreen();
  });
});

describe('Dashboard', () => {
  test('a card opens its figures and the time of their last update', async () => {
    await renderSignedInApp(citizen, { path: '/dashboard' });

    fireEvent.press(await screen.findByText('of 1,12,400 lights working'));

    expect(await screen.findByRole('radio', { name: 'Not working, 4,270 of 1,12,400' })).toBeOnTheScreen();
    expect(screen.getByText(/^Updated \d/)).toBeOnTheScreen();
  });

  test('a metric without data says so', async () => {
    const device = createFakeDevice();
    replaceResponse(device, 'GET /dashboard', {
      items: [{ key: 'revenue', series: [], updatedAt: null }],
      nextCursor: null,
    });

    await renderSignedInApp(citizen, { device, path: '/metric/revenue' });

    expect(await screen.findByText('No figures yet')).toBeOnTheScreen();
  });
});

describe('Toilets', () => {
  async function fillRatingOfNearestToilet() {
    const device = createFakeDevice();
    // Without a layout, FlashList renders every row.
    replaceResponse(device, 'GET /pois/catalog', { version: '1', items: [await findNearestPoi('toilet')] });
    await renderSignedInApp(citizen, { device, path: '/toilets' });
    await pressButton('Rate');
    await pressControl('radio', '2 stars');
    await fillField('Comment', 'The tap is broken.');
  }

  test('sends a rating with its comment', async () => {
    await fillRatingOfNearestToilet();

    await pressButton('Send rating');

    await screen.findByText('Thank you for your rating.');
    const { items } = await listToiletComments((await signInUser('admin')).connection, {
      toiletId: (await findNearestPoi('toilet')).id,
    });
    expect(items[0]).toMatchObject({ rating: 2, comment: 'The tap is broken.' });
  });

  test("a new rating raises the toilet's count on the screen", async () => {
    const toilet = await findNearestPoi('toilet');
    const { connection } = await createCitizen();
    const { ratingCount } = await rateToilet(connection, toilet.id, { id: crypto.randomUUID(), rating: 5 });
    await fillRatingOfNearestToilet();

    await pressButton('Send rating');

    expect(await screen.findByText(`${ratingCount + 1} ratings`)).toBeOnTheScreen();
  });

  test('explains the refusal of a second rating on the same day', async () => {
    await rateToilet(citizen.connection, (await findNearestPoi('toilet')).id, { id: crypto.randomUUID(), rating: 5 });
    await fillRatingOfNearestToilet();

    await pressButton('Send rating');

    expect(await screen.findByText('You have already rated this toilet today.')).toBeOnTheScreen();
  });

  test('keeps an unsent comment when the sheet is closed', async () => {
    await fillRatingOfNearestToilet();

    await pressButton('Close');
    await pressButton('Rate');

    expect(await screen.findByDisplayValue('The tap is broken.')).toBeOnTheScreen();
  });
});

describe('Contacts', () => {
  test.each([
    ['Call Commissioner', 'openUrl tel:08910000001'],
    ['Email Commissioner', 'openUrl mailto:office1@example.org'],
  ])('%s opens the matching app', async (buttonName, expectedAction) => {
    const device = await renderSignedInApp(citizen, { path: '/contacts' });

    await pressButton(buttonName);

    expect(device.systemActions).toEqual([expectedAction]);
  });

  test('can be searched offline, although the screen was never opened', async () => {
    renderApp({ device: await createPrefetchedDevice(), path: '/contacts' });

    await fillField('Search by post or department', 'ENGINEER water');

    expect(await screen.findByText('Superintending Engineer')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Call / })).toHaveLength(1);
  });

  test('loads after a failed first attempt', async () => {
    const device = createFakeDevice();
    const removeFault = injectFault(device, 'GET /contacts', failRequest);
    await renderSignedInApp(citizen, { device, path: '/contacts' });
    await screen.findByText('Could not load contacts');
    removeFault();

    await pressButton('Try again');

    expect(await screen.findByText('Administration')).toBeOnTheScreen();
  });
});
