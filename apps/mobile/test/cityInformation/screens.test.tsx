import { getAirQuality, listNearbyPois, listToiletComments, rateToilet } from '@civic/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { FAKE_POSITION } from '../../dev/fakes/fakeLocation';
import { createCitizen, signInUser } from '../support/api';
import { createPrefetchedDevice, replaceResponse } from '../support/cityInformation';
import { createFakeDevice, dropResponse, failRequest, injectFault } from '../support/fakeDevice';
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

let citizen;

beforeEach(async () => {
  citizen = await createCitizen();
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

  test.each([
    ['the advice', 'Cut down long or hard activity outdoors.'],
    // Above every AQI, because the chart shows the fake feed's, which depends on the time.
    ["a pollutant's value", /^597\b/],
    ['that a pollutant is missing', 'No reading'],
  ])('shows %s', async (_description, expectedText) => {
    const { reading } = await getAirQuality(citizen.connection, FAKE_POSITION);
    const device = createFakeDevice();
    const pollutants = { pm25: 597, pm10: null, no2: 20, so2: 8, co: 1, o3: 30 };
    const sensor = { ...reading, ...buildPoi('Park', 600), ...pollutants, sensorId: '1', aqi: 210 };
    replaceResponse(device, 'GET /air-quality/sensors', { items: [sensor], nextCursor: null });

    await renderSignedInApp(citizen, { device, path: '/air-quality' });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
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

  test.each([
    ['revenue', 'Account summary', 'Add your first tax account'],
    ['grievances', 'Report issue', 'What is the problem?'],
    ['environment', 'Air quality', 'Pollutants'],
    ['wifi', 'Nearby', /hotspots within 5 km$/],
    ['streetLighting', 'Report issue', 'What is the problem?'],
  ])('the %s metric leads to %s', async (metricKey, linkName, expectedText) => {
    await renderSignedInApp(citizen, { path: `/metric/${metricKey}` });

    await pressButton(linkName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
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
  let toilet;

  beforeEach(async () => {
    [toilet] = (await listNearbyPois(citizen.connection, 'toilet', FAKE_POSITION)).items;
  });

  async function fillRatingSheet() {
    const device = createFakeDevice();
    // Without a layout, FlashList renders every row.
    replaceResponse(device, 'GET /pois/catalog', { version: '1', items: [toilet] });
    await renderSignedInApp(citizen, { device, path: '/toilets' });
    await pressButton('Rate');
    await pressControl('radio', '2 stars');
    await fillField('Comment', 'The tap is broken.');
    return device;
  }

  test('sends a rating with its comment', async () => {
    await fillRatingSheet();

    await pressButton('Send rating');

    await screen.findByText('Thank you for your rating.');
    const { items } = await listToiletComments((await signInUser('admin')).connection, {
      toiletId: toilet.id,
    });
    expect(items[0]).toMatchObject({ rating: 2, comment: 'The tap is broken.' });
  });

  test("a new rating raises the toilet's count on the screen", async () => {
    const { connection } = await createCitizen();
    const { ratingCount } = await rateToilet(connection, toilet.id, { id: crypto.randomUUID(), rating: 5 });
    await fillRatingSheet();

    await pressButton('Send rating');

    expect(await screen.findByText(`${ratingCount + 1} ratings`)).toBeOnTheScreen();
  });

  test('explains the refusal of a second rating on the same day', async () => {
    await rateToilet(citizen.connection, toilet.id, {
      id: crypto.randomUUID(),
      rating: 5,
    });
    await fillRatingSheet();

    await pressButton('Send rating');

    expect(await screen.findByText('You have already rated this toilet today.')).toBeOnTheScreen();
  });

  test('does not accept changed stars after a lost response', async () => {
    const removeFault = injectFault(await fillRatingSheet(), `POST /toilets/${toilet.id}/feedback`, dropResponse);
    await pressButton('Send rating');
    await screen.findByRole('alert');
    removeFault();

    await pressControl('radio', '4 stars');
    await pressButton('Send rating');

    expect(await screen.findByText('You have already rated this toilet today.')).toBeOnTheScreen();
  });

  test('keeps an unsent comment when the sheet is closed', async () => {
    await fillRatingSheet();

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
    renderApp({ device: await createPrefetchedDevice(citizen), path: '/contacts' });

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
