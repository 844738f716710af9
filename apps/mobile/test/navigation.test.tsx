import { screen } from '@testing-library/react-native';
import { createCitizen } from './support/api';
import { createFakeDevice } from './support/fakeDevice';
import { pressButton, renderApp, renderSignedInApp } from './support/renderApp';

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
