import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Modal } from 'react-native';
import { createCitizen, createResolvedComplaint } from './support/api';
import { DESCRIPTION, renderFilledForm, submitComplaint } from './support/issueForm';
import { fillField, pressButton, renderSignedInApp } from './support/renderApp';
import { raiseDogBite, renderHome } from './support/sosScreens';

/** Android sends the press to the topmost modal's window if there is one, and otherwise to the activity. */
function pressHardwareBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return act(async () => (modal ? fireEvent(modal, 'requestClose') : DeviceEventEmitter.emit('hardwareBackPress')));
}

test.each(['Move pin', 'Camera'])('closes what "%s" has opened, and keeps the form', async (buttonName) => {
  await renderFilledForm();
  await pressButton(buttonName);

  await pressHardwareBack();

  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue(DESCRIPTION);
});

test('leads from the list of areas back to the pin picker', async () => {
  await renderFilledForm();
  await pressButton('Move pin');
  await pressButton('Choose an area');

  await pressHardwareBack();

  expect(screen.queryByLabelText('Search by name or ward')).toBeNull();
  expect(screen.getByRole('button', { name: 'Use this spot' })).toBeOnTheScreen();
});

test('leads from a submitted complaint to Home', async () => {
  await submitComplaint((await renderFilledForm()).citizen);

  await pressHardwareBack();

  expect(await screen.findByText('Hello, Lakshmi')).toBeOnTheScreen();
});

test('leaves the app from Home after a notification has led there', async () => {
  await renderSignedInApp((await createResolvedComplaint()).citizen);
  await pressButton('Notifications, some unread');
  await pressButton(/Resolved: Garbage not collected/);
  await screen.findByText('“Bin emptied.”');

  await act(async () => router.dismissTo('/'));

  expect(router.canGoBack()).toBe(false);
});

test('leads from a sent alert to Home, not to the picker', async () => {
  await renderHome();
  await raiseDogBite('Alert sent');

  await pressHardwareBack();

  expect(await screen.findByText('Hello, Lakshmi')).toBeOnTheScreen();
});

test('asks before it discards input that is not stored', async () => {
  await renderSignedInApp(await createCitizen(), { path: '/edit-profile' });
  await fillField('Mobile number', '9000000018');

  await pressHardwareBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
