import { screen, waitFor } from '@testing-library/react-native';
import { buildIssueContent, createCitizen, listServerComplaints } from '../support/api';
import { failRequest, injectFault } from '../support/fakeDevice';
import { renderFilledForm } from '../support/issueForm';
import { changeSettings, pressButton } from '../support/renderApp';
import { startSessionHarness } from '../support/sessionHarness';
import { RAISE_LINE } from '../support/sos';
import { findHeading, raiseDogBite, setInForeground } from '../support/sosScreens';

/** Submits a complaint with a photo offline, raises an alert, and reconnects to a server that fails the alert. */
async function reconnectWithUnsentAlert() {
  const { citizen, device } = await renderFilledForm();
  await changeSettings(device, { network: 'offline' });
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Submit complaint');
  await pressButton('Back to Home');
  await raiseDogBite('Alert not sent yet');
  const removeFault = injectFault(device, RAISE_LINE, failRequest);
  await changeSettings(device, { network: 'online' });
  await screen.findByText(/^The city cannot be reached/);
  return { citizen, device, removeFault };
}

test('uploads no photo while an alert is being sent', async () => {
  const { device } = await reconnectWithUnsentAlert();

  expect(device.requestLines).not.toContain('POST /photos');
});

test('uploads the photo once the alert is sent', async () => {
  const { citizen, removeFault } = await reconnectWithUnsentAlert();
  await setInForeground(false);

  removeFault();
  await setInForeground(true);
  await findHeading('Alert sent');

  await waitFor(async () =>
    expect(await listServerComplaints(citizen)).toMatchObject([{ photoUrls: [expect.any(String)] }]),
  );
});

test('a pause ends a running upload', async () => {
  const harness = await startSessionHarness(await createCitizen());
  injectFault(harness.device, 'POST /photos', () => new Promise(() => undefined));
  await harness.submitDraft({ type: 'complaint', content: buildIssueContent() }, { photoCount: 1 });
  await waitFor(() => expect(harness.device.requestLines).toContain('POST /photos'));

  harness.getQueue().pauseUploads();

  expect(harness.getQueue().store.getState().sendingIds).toEqual([]);
});

test('a pause holds no draft without photos', async () => {
  const citizen = await createCitizen();
  const harness = await startSessionHarness(citizen);
  harness.getQueue().pauseUploads();

  const id = await harness.attemptIssue();

  expect(await listServerComplaints(citizen)).toMatchObject([{ id }]);
});
