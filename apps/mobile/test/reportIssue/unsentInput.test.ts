import { screen, waitFor } from '@testing-library/react-native';
import { listServerComplaints } from '../support/api';
import { failRequest, injectFault } from '../support/fakeDevice';
import {
  createDeviceWithStreetMap,
  DESCRIPTION,
  renderFilledForm,
  submitComplaint,
  TAPPED_POSITION,
} from '../support/issueForm';
import { changeSettings, fillField, pressButton, pressControl, restartApp } from '../support/renderApp';
import { setInForeground } from '../support/sosScreens';

describe('a half-filled form', () => {
  test('is restored with its photo after a restart', async () => {
    const { citizen, device } = await renderFilledForm();
    await pressButton('Gallery');
    await screen.findByRole('button', { name: 'Remove photo 1' });

    restartApp(device, '/report-issue');

    expect(await submitComplaint(citizen)).toMatchObject({
      category: 'waterLeak',
      description: DESCRIPTION,
      photoUrls: [expect.any(String)],
    });
  });

  test('keeps a pin that is its only input', async () => {
    const { device } = await renderFilledForm(createDeviceWithStreetMap().device);
    await fillField('What is wrong?', '');
    await pressButton('Move pin');
    await pressButton('Street map');
    await pressButton('Use this spot');

    restartApp(device, '/report-issue');

    expect(await screen.findByText('Madhurawada, Ward 7')).toBeOnTheScreen();
  });

  test('warns that its position is far from the new fix', async () => {
    const { device } = await renderFilledForm();
    await screen.findByText('Accurate to 12 m');
    device.services.location.getCurrentFix = async () => ({ ...TAPPED_POSITION, accuracyM: 5 });

    restartApp(device, '/report-issue');

    expect(await screen.findByText('You are now 8 km from this pin.')).toBeOnTheScreen();
  });

  test('is discarded by Start over', async () => {
    const { device } = await renderFilledForm();
    restartApp(device, '/report-issue');

    await pressButton('Start over');
    restartApp(device, '/report-issue');

    expect(await screen.findByLabelText('What is wrong?')).toHaveDisplayValue('');
  });

  test('is not restored after it was submitted', async () => {
    const { citizen, device } = await renderFilledForm();
    await submitComplaint(citizen);

    restartApp(device, '/report-issue');

    expect(await screen.findByLabelText('What is wrong?')).toHaveDisplayValue('');
  });
});

test.each([
  ['Send now', () => pressButton('Send now')],
  ['a return to the foreground', () => setInForeground(true)],
])('%s sends a failed draft before its backoff ends', async (_triggerName, triggerRetry) => {
  const { device } = await renderFilledForm();
  const removeFault = injectFault(device, 'POST /complaints', failRequest);
  await pressButton('Submit complaint');
  await screen.findByRole('button', { name: 'Send now' });
  removeFault();
  device.requestLines.length = 0;

  await triggerRetry();

  // The first backoff is 5 s.
  await waitFor(() => expect(device.requestLines).toContain('POST /complaints'), { timeout: 3_000 });
  expect(await screen.findByText(/^GR-/)).toBeOnTheScreen();
});

describe('offline', () => {
  async function submitOffline() {
    const { citizen, device } = await renderFilledForm();
    await changeSettings(device, { network: 'offline' });
    await pressButton('Submit complaint');
    await screen.findByText('Saved on this phone');
    return { citizen, device };
  }

  test('lists the complaint as waiting, without an ID, after a restart', async () => {
    const { device } = await submitOffline();

    restartApp(device, '/complaints');

    expect(await screen.findByRole('button', { name: /Waiting to send/ })).not.toHaveTextContent(/GR-/);
  });

  test('sends the complaint on reconnection and shows its ID', async () => {
    const { device } = await submitOffline();

    await changeSettings(device, { network: 'online' });

    expect(await screen.findByText(/^GR-/)).toBeOnTheScreen();
  });

  test('sends the edited text, even if the network returns during the edit', async () => {
    const { citizen, device } = await submitOffline();
    await pressButton('Edit');
    await fillField('What is wrong?', 'The leak has flooded the street.');
    await changeSettings(device, { network: 'online' });

    await submitComplaint(citizen);

    expect(await listServerComplaints(citizen)).toMatchObject([{ description: 'The leak has flooded the street.' }]);
  });

  test('sends the draft once its edit is discarded', async () => {
    const { device } = await submitOffline();
    await pressButton('Edit');
    await fillField('What is wrong?', 'The leak has flooded the street.');
    await changeSettings(device, { network: 'online' });

    await pressButton('Back');
    await pressButton('Yes, discard');

    expect(await screen.findByText('Complaint registered')).toBeOnTheScreen();
  });

  test('deletes the draft after a confirmation', async () => {
    const { device } = await submitOffline();

    await pressButton('Delete');
    await pressButton('Yes, delete');

    await screen.findByText('Hello, Lakshmi');
    expect(JSON.stringify(device.disk)).not.toContain(DESCRIPTION);
  });

  test('warns about the draft before sign-out', async () => {
    await submitOffline();
    await pressButton('Back to Home');
    await pressControl('tab', 'Profile');

    await pressButton('Sign out');

    expect(await screen.findByText('1 item has not been sent yet. Signing out deletes it.')).toBeOnTheScreen();
  });
});
