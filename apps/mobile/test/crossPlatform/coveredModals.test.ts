import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal } from 'react-native';
import { createCitizen } from '../support/api';
import { fillField, pressButton, renderSignedInApp } from '../support/renderApp';
import { RETRY_WINDOW_MS } from '../support/sos';
import { raiseDogBite, renderHome, setInForeground } from '../support/sosScreens';

function listVisibleModalTitles() {
  return screen
    .UNSAFE_queryAllByType(Modal)
    .filter(({ props }) => props.visible)
    .map(({ props }) => props['aria-label']);
}

async function openNotifications() {
  await act(async () => router.push('/notifications'));
  await screen.findByText('No notifications yet');
}

async function openBinNumberSheet() {
  await renderSignedInApp(await createCitizen(), { path: '/scan-bin' });
  await pressButton('Type the bin number');
  await fillField('Bin number', '18-032');
}

async function openPinPicker() {
  await renderSignedInApp(await createCitizen(), { path: '/report-issue' });
  await pressButton('Move pin');
}

async function openPinPickerAreas() {
  await openPinPicker();
  await pressButton('Choose an area');
}

test.each([
  ['a sheet', openBinNumberSheet],
  ['a full-screen modal', openPinPicker],
  ["the pin picker's list of areas", openPinPickerAreas],
])('hides %s when another screen opens', async (_modalKind, openModal) => {
  await openModal();
  expect(listVisibleModalTitles()).toHaveLength(1);

  await openNotifications();

  expect(listVisibleModalTitles()).toEqual([]);
});

test('shows a sheet again, with its text, when the other screen closes', async () => {
  await openBinNumberSheet();
  await openNotifications();

  await act(async () => router.back());

  expect(listVisibleModalTitles()).toEqual(['Type the bin number']);
  expect(screen.getByLabelText('Bin number')).toHaveDisplayValue('18-032');
});

test('hides a sheet before the SMS composer of an undelivered alert opens', async () => {
  const { device, advanceClock } = await renderHome({ network: 'offline' });
  const openComposer = jest.spyOn(device.services.sms, 'openComposer');
  let titlesBelowComposer;
  openComposer.mockImplementation(async () => (titlesBelowComposer = listVisibleModalTitles()));
  await raiseDogBite('Alert not sent yet');
  await act(async () => router.push('/scan-bin'));
  await pressButton('Type the bin number');

  advanceClock(RETRY_WINDOW_MS);
  await setInForeground(true);

  await waitFor(() => expect(openComposer).toHaveBeenCalledTimes(1));
  expect(titlesBelowComposer).toEqual([]);
});
