import { listNearbyPois, listToiletComments } from '@civic/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';
import { FAKE_LAST_KNOWN_POSITION, FAKE_POSITION } from '../../dev/fakes/fakeLocation';
import { createCitizen, signInUser } from '../support/api';
import { createPrefetchedDevice, replaceResponse } from '../support/cityInformation';
import { createFakeDevice } from '../support/fakeDevice';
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
import { installAdjustableClock, suspendGps } from '../support/sos';

let citizen;

beforeEach(async () => {
  citizen = await createCitizen();
});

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

test('measures from the last known location while the GPS has no answer, and says so', async () => {
  const device = createFakeDevice({ lastKnownFix: 'old' });
  suspendGps(device);

  await renderNearby([buildPoi('Park', 0, FAKE_LAST_KNOWN_POSITION)], device);

  expect(await screen.findByText('10 m · Nearest')).toBeOnTheScreen();
  expect(screen.getByText(/Distances are from your last known location.$/)).toBeOnTheScreen();
});

test('stops presenting an hour-old fix as the current position', async () => {
  const device = createFakeDevice();
  const advanceClock = installAdjustableClock(device);
  await renderNearby([buildPoi('Park', 240)], device);
  await screen.findByText('240 m · Nearest');
  suspendGps(device);
  advanceClock(3_600_000);

  await pressButton('Use my location');

  expect(await screen.findByText(/^Finding your location/)).toBeOnTheScreen();
});

test('asks for the location permission at first use, and then measures from the fix', async () => {
  await renderNearby([buildPoi('Park', 240)], createFakeDevice({ location: 'notAsked' }));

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

test('sends the rating of a toilet from its row', async () => {
  // The Toilets dashboard's tests count the ratings of the nearest toilets.
  const toilet = (await listNearbyPois(citizen.connection, 'toilet', FAKE_POSITION)).items.at(-1);
  const comment = `Rated by ${citizen.user.username}.`;
  await renderNearby([toilet]);
  await pressControl('radio', 'Places & toilets');
  await pressControl('radio', 'Toilets');
  fireEvent.press(await screen.findByText(toilet.name));

  await pressButton('Rate');
  await pressControl('radio', '4 stars');
  await fillField('Comment', comment);
  await pressButton('Send rating');

  await screen.findByText('Thank you for your rating.');
  const { items } = await listToiletComments((await signInUser('admin')).connection, { toiletId: toilet.id });
  expect(items).toContainEqual(expect.objectContaining({ rating: 4, comment }));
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
  const [callBox] = (await listNearbyPois(citizen.connection, 'callbox', FAKE_POSITION)).items;
  renderApp({ device: await createPrefetchedDevice(citizen), path: '/nearby' });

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
