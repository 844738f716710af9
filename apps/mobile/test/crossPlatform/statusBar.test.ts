import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createCitizen } from '../support/api';
import { renderSignedInApp } from '../support/renderApp';

function listStatusBarStyles() {
  return screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.style);
}

test('the scanner sets a light status bar only while it has focus', async () => {
  await renderSignedInApp(await createCitizen(), { path: '/scan-bin' });
  await screen.findByText('Point the camera at the QR code on the bin.');
  expect(listStatusBarStyles()).toContain('light');

  await act(async () => router.navigate('/privacy'));

  expect(listStatusBarStyles()).toEqual(['auto']);
});
