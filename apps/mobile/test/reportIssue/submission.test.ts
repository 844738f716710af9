import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createCitizen } from '../support/api';
import { injectFault } from '../support/fakeDevice';
import { DESCRIPTION, renderFilledForm, submitComplaint } from '../support/issueForm';
import { fillField, pressButton, pressControl, renderSignedInApp } from '../support/renderApp';

test('takes 4 taps from Home, one of them on the description field', async () => {
  await renderSignedInApp(await createCitizen());

  await pressButton('Report issue');
  await pressControl('radio', 'Water leak');
  await fillField('What is wrong?', DESCRIPTION);
  await pressButton('Submit complaint');

  expect(await screen.findByText('Complaint registered')).toBeOnTheScreen();
});

test('keeps Submit disabled for a description of 9 characters', async () => {
  await renderFilledForm();

  await fillField('What is wrong?', ' 123456789 ');

  expect(await screen.findByText('Write at least 10 characters to continue.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit complaint' })).toBeDisabled();
});

test('reports a description of 1001 characters under its field', async () => {
  await renderFilledForm();
  await fillField('What is wrong?', 'x'.repeat(1001));

  await pressButton('Submit complaint');

  expect(await screen.findByText('This is too long. Please shorten it.')).toBeOnTheScreen();
});

test('says that the ID will follow, then shows it', async () => {
  const { device } = await renderFilledForm();
  injectFault(device, 'POST /complaints', async (sendRequest) => {
    const complaint = await (await sendRequest()).json();
    return Response.json({ ...complaint, complaintId: null, forwardState: 'pending' });
  });

  await pressButton('Submit complaint');

  expect(await screen.findByText('The city has it. Its ID will follow shortly.')).toBeOnTheScreen();
  expect(await screen.findByText(/^GR-/)).toBeOnTheScreen();
});

test('goes back to Home, not to the submitted form', async () => {
  const { citizen } = await renderFilledForm();
  await submitComplaint(citizen);

  act(() => router.back());

  expect(await screen.findByText('Hello, Lakshmi')).toBeOnTheScreen();
});

test('keeps the form if the phone cannot store the complaint', async () => {
  const { device } = await renderFilledForm();
  device.services.storage.setItem = () => Promise.reject(new Error('Disk full'));

  await pressButton('Submit complaint');

  expect(await screen.findByText(/Check that your phone has free space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue(DESCRIPTION);
});
