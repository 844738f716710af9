import { screen, waitFor } from '@testing-library/react-native';
// What the first release stored for two demo users, with each list shortened. Never regenerate it.
import firstReleaseStorage from './fixtures/firstReleaseStorage.json';
import { createFakeDevice } from './support/fakeDevice';
import { pressButton, pressControl, renderApp } from './support/renderApp';

const COMPLAINT_ID = '0e779343-3672-41c7-92bf-566e5f380b2f';
const TASK_ID = '78e62e0f-7756-4596-891a-e4f6a239fd54';
const TAX_ACCOUNT_ID = '6e0e6f23-2000-4297-b88a-93b8ce62e3ae';

/** 20 minutes after the fixture was stored. */
const UPDATE_TIME = new Date('2027-01-09T07:00:00Z');

function renderUpdatedApp(username, path) {
  const device = createFakeDevice({ network: 'offline' });
  device.services.clock = { now: () => UPDATE_TIME };
  Object.assign(device.disk, firstReleaseStorage[username]);
  return renderApp({ device, path });
}

describe("offline, with the first release's cache", () => {
  test.each([
    ['citizen', '/', 'Street light not working'],
    ['citizen', '/complaints', 'Garbage not collected'],
    ['citizen', `/complaint/${COMPLAINT_ID}`, 'GR-2027-004590'],
    ['citizen', '/report-issue', 'Garbage not collected'],
    ['citizen', '/service-request', 'New street light'],
    ['citizen', '/report-sanitation', 'MVP Colony'],
    ['citizen', '/sanitation', '10:06 am'],
    ['citizen', '/nearby', '1 hotspot within 5 km'],
    ['citizen', '/toilets', /^\d+ ratings$/],
    ['citizen', '/contacts', 'Commissioner'],
    ['citizen', '/air-quality', 'MVP Circle sensor'],
    ['citizen', '/dashboard', '₹48.2 crore'],
    ['citizen', '/metric/streetLighting', '96%'],
    ['citizen', '/tax-accounts', 'Vacant land tax'],
    ['citizen', '/tax-summary', 'Vacant land tax'],
    ['citizen', `/tax-bill/${TAX_ACCOUNT_ID}`, 'Year by year'],
    ['citizen', '/health-update', 'Latest update'],
    ['citizen', '/profile', 'MVP Colony, Ward 18'],
    ['officer', '/tasks', 'Garbage not collected'],
    ['officer', `/task/${TASK_ID}`, 'GR-2027-004593'],
    ['officer', `/update-task?id=${TASK_ID}&status=Resolved`, 'Garbage not collected'],
  ])('the %s opens %s and sees %s', async (username, path, expectedText) => {
    renderUpdatedApp(username, path);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the officer sees the done tasks', async () => {
    renderUpdatedApp('officer', '/tasks');

    await pressControl('radio', 'Done');

    expect(await screen.findByText('Street not swept')).toBeOnTheScreen();
  });

  test('a complaint that was cached without `rating` is not shown as rated', async () => {
    renderUpdatedApp('citizen', `/complaint/${COMPLAINT_ID}`);

    await screen.findByText('GR-2027-004590');

    expect(screen.queryByText('Thank you for your rating.')).toBeNull();
  });

  test("the SOS backup goes to the city's SMS line", async () => {
    const device = renderUpdatedApp('citizen', '/sos-picker');

    await pressButton('Dog bite');
    await pressButton('SMS the command centre');

    await waitFor(() => expect(device.systemActions.join()).toContain('+910000000000'));
  });
});
