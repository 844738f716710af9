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

test("leaves a drag along a chart to the chart, not to iOS's back gesture", async () => {
  await renderSignedInApp(await createCitizen(), { path: '/metric/revenue' });

  const chart = await screen.findByRole('slider');

  const edgeSwipeScreens = screen.UNSAFE_getAllByProps({ fullScreenSwipeEnabled: false });
  expect(edgeSwipeScreens.flatMap((stackScreen) => within(stackScreen).queryAllByRole('slider'))).toContain(chart);
});

test("gives the tab bar the role that the platform's screen reader knows", async () => {
  await renderSignedInApp(await createCitizen());
  await screen.findByText('Hello, Lakshmi');

  const tabBar = screen.UNSAFE_getByProps(
    Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' },
  );

  expect(within(tabBar).getAllByRole('tab')).toHaveLength(4);
});
