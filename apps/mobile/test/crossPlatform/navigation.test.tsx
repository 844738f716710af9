import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createCitizen } from '../support/api';
import { createFakeDevice } from '../support/fakeDevice';
import { pressButton, renderApp, renderSignedInApp } from '../support/renderApp';

test('leads a citizen from an unknown route to Home', async () => {
  await renderSignedInApp(await createCitizen(), { path: '/unknown' });

  await pressButton('Back to Home');

  expect(await screen.findByText('Hello, Lakshmi')).toBeOnTheScreen();
});

test('leads a guest from an unknown route to Welcome', async () => {
  renderApp({ path: '/unknown' });

  await pressButton('Back to Home');

  expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
});

test('recovers from a failed start through the crash screen', async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const device = createFakeDevice();
  jest.spyOn(device.services.storage, 'getItem').mockRejectedValueOnce(new Error('Storage unavailable'));
  renderApp({ device });
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Register' })).toBeOnTheScreen();
});

test.each([
  ['a chart', '/metric/revenue', 'slider', undefined],
  ['an SOS type', '/sos-picker', 'button', 'Dog bite'],
])("does not take a drag along %s for iOS's back gesture", async (_description, path, role, name) => {
  await renderSignedInApp(await createCitizen(), { path });

  let stackScreen = await screen.findByRole(role, { name });
  while (!('fullScreenSwipeEnabled' in stackScreen.props)) stackScreen = stackScreen.parent;

  // The native component takes this prop as a string.
  expect(stackScreen).toHaveProp('fullScreenSwipeEnabled', 'false');
});

test("gives the tab bar the role that the platform's screen reader knows", async () => {
  await renderSignedInApp(await createCitizen());
  await screen.findByText('Hello, Lakshmi');

  const tabBar = screen.UNSAFE_getByProps(
    Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' },
  );

  expect(within(tabBar).getAllByRole('tab')).toHaveLength(4);
});
