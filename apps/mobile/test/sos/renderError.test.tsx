import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { changeSettings } from '../support/renderApp';
import { listServerAlerts } from '../support/sos';
import { raiseDogBite, renderHome } from '../support/sosScreens';

jest.mock('../../src/features/contacts/ContactsScreen', () => ({ ContactsScreen: mockFailingScreen }));
jest.mock('../../src/features/notifications/NotificationsScreen', () => ({ NotificationsScreen: mockFailingScreen }));

function mockFailingScreen() {
  throw new Error('Simulated render error');
}

test.each(['/contacts', '/notifications'])('delivers a pending alert after a render error in %s', async (path) => {
  const { citizen, device } = await renderHome({ network: 'offline' });
  await raiseDogBite('Alert not sent yet');
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await act(async () => router.navigate(path));
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();

  await changeSettings(device, { network: 'online' });

  await waitFor(async () => expect(await listServerAlerts(citizen)).toHaveLength(1));
});
