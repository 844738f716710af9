import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { FAKE_POSITION } from '../dev/fakes/fakeLocation';
import { createCitizen } from './support/api';
import { createFakeDevice } from './support/fakeDevice';
import { fillField, pressButton, renderSignedInApp } from './support/renderApp';
import { suspendGps } from './support/sos';
import { raiseDogBite } from './support/sosScreens';

async function renderWithScreenReader(path, device = createFakeDevice()) {
  const announcements = [];
  device.services.system.announceText = (text) => announcements.push(text);
  await renderSignedInApp(await createCitizen(), { device, path });
  await screen.findAllByRole('heading');
  return announcements;
}

test('announces that an alert was sent', async () => {
  const announcements = await renderWithScreenReader('/');

  await raiseDogBite('Alert sent');

  await waitFor(() => expect(announcements).toContain('Alert sent'));
});

test("announces a field's error", async () => {
  const announcements = await renderWithScreenReader('/edit-profile');
  await fillField('Mobile number', '12');

  await pressButton(/^Save/);

  const errorMessage = (await screen.findByRole('alert')).props.children;
  await waitFor(() => expect(announcements).toContain(errorMessage));
});

test('announces a toast', async () => {
  const announcements = await renderWithScreenReader('/edit-profile');

  await pressButton(/^Save/);

  await waitFor(() => expect(announcements).toContainEqual(expect.stringMatching(/saved/)));
});

test('announces nothing from a screen that SOS covers', async () => {
  const device = createFakeDevice();
  const resolveFix = suspendGps(device);
  const announcements = await renderWithScreenReader('/report-issue', device);
  await act(async () => router.push('/sos-picker'));

  resolveFix({ ...FAKE_POSITION, accuracyM: 350 });

  const warning = await screen.findByText(/350 m off/, { includeHiddenElements: true });
  await pressButton('Dog bite');
  await waitFor(() => expect(announcements).toContain('Alert sent'));
  expect(announcements).not.toContain(warning.props.children);
});
