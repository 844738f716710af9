import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createCitizen, reportIssue } from './support/api';
import { createOfficerWithTask } from './support/assignment';
import { createFakeDevice, failRequest } from './support/fakeDevice';
import { changeSettings, pressButton, renderSignedInApp, waitForQueries } from './support/renderApp';
import { suspendGps } from './support/sos';

/** The last control belongs to the top screen. */
function getControlProps() {
  return screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;
}

async function waitForScreen() {
  await waitFor(getControlProps);
  await waitForQueries();
}

/** Resolves when the indicator has started and stopped. */
async function pullToRefresh() {
  act(() => getControlProps().onRefresh());
  expect(getControlProps().refreshing).toBe(true);
  await waitFor(() => expect(getControlProps().refreshing).toBe(false));
}

test.each([
  ['/', 'GET /complaints'],
  ['/complaints', 'GET /complaints'],
  ['/complaint/ID', 'GET /complaints/ID'],
  ['/submission/ID', 'GET /complaints/ID'],
  ['/nearby', 'GET /pois/catalog'],
  ['/profile', 'GET /me'],
  ['/notifications', 'GET /notifications'],
  ['/sanitation', 'GET /sanitation-feed'],
  ['/air-quality', 'GET /air-quality/sensors'],
  ['/dashboard', 'GET /dashboard'],
  ['/metric/revenue', 'GET /dashboard'],
  ['/toilets', 'GET /pois/catalog'],
  ['/contacts', 'GET /contacts'],
  ['/health-update', 'GET /health-updates'],
  ['/tax-accounts', 'GET /tax-accounts/summary'],
  ['/tax-summary', 'GET /tax-accounts/summary'],
])('a pull on %s sends %s, and ends when that fails', async (path, expectedRequestLine) => {
  const citizen = await createCitizen();
  const { id } = await reportIssue(citizen);
  const device = await renderSignedInApp(citizen, { path: path.replace('ID', id) });
  await waitForScreen();
  device.requestLines = [];
  device.interceptRequest = failRequest;

  await pullToRefresh();

  expect(device.requestLines).toContain(expectedRequestLine.replace('ID', id));
});

test.each(['/complaints', '/complaint/ID'])('a pull replaces the error on %s with the complaint', async (path) => {
  const citizen = await createCitizen();
  const { id } = await reportIssue(citizen);
  const device = createFakeDevice();
  const { interceptRequest } = device;
  device.interceptRequest = failRequest;
  await renderSignedInApp(citizen, { device, path: path.replace('ID', id) });
  await screen.findByRole('button', { name: 'Try again' });
  device.interceptRequest = interceptRequest;

  act(() => getControlProps().onRefresh());

  expect(await screen.findByText('Garbage not collected')).toBeOnTheScreen();
});

test('a pull ends while offline', async () => {
  const device = await renderSignedInApp(await createCitizen());
  await waitForScreen();
  await changeSettings(device, { network: 'offline' });

  await pullToRefresh();

  expect(screen.getByText(/offline/i)).toBeOnTheScreen();
});

test('a pull on Home does not wait for the GPS', async () => {
  const device = await renderSignedInApp(await createCitizen());
  await waitForScreen();
  suspendGps(device);
  device.requestLines = [];

  await pullToRefresh();

  expect(device.requestLines).toContain('GET /complaints');
});

test('a pull on the nearest tasks does not wait for the GPS', async () => {
  const officer = await createOfficerWithTask();
  const device = await renderSignedInApp(officer);
  await pressButton('Due first');
  await waitForScreen();
  suspendGps(device);
  device.requestLines = [];

  await pullToRefresh();

  expect(device.requestLines).toContain('GET /staff/tasks');
});
