import { screen, waitFor } from '@testing-library/react-native';
import { failRequest, injectFault } from '../support/fakeDevice';
import { DESCRIPTION, renderFilledForm, submitComplaint } from '../support/issueForm';
import { fillField, pressButton, restartApp } from '../support/renderApp';

const EDITED_DESCRIPTION = 'The leak has flooded the street.';

function refuseRequest() {
  return { status: 403, text: async () => JSON.stringify({ error: { code: 'forbidden', message: 'Forbidden' } }) };
}

/** Changes a refused draft's text, adds a photo, kills the app, and opens the draft again. */
async function interruptEdit() {
  const { citizen, device } = await renderFilledForm();
  const removeFault = injectFault(device, 'POST /complaints', refuseRequest);
  await pressButton('Submit complaint');
  await screen.findAllByText(/not sent/i);
  removeFault();
  await pressButton('Edit');
  await fillField('What is wrong?', EDITED_DESCRIPTION);
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  restartApp(device, '/complaints');
  await pressButton(/Not sent/);
  return { citizen, device };
}

test('an edit of a refused draft survives a killed process', async () => {
  const { citizen } = await interruptEdit();

  await pressButton('Edit');

  expect(await submitComplaint(citizen)).toMatchObject({
    description: EDITED_DESCRIPTION,
    photoUrls: [expect.any(String)],
  });
});

test("Start over returns to the draft's text", async () => {
  await interruptEdit();
  await pressButton('Edit');

  await pressButton('Start over');

  expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue(DESCRIPTION);
});

test('a discarded edit is not restored', async () => {
  await interruptEdit();
  await pressButton('Edit');
  await screen.findByText('We kept what you had started.');

  await pressButton('Back');
  await pressButton('Yes, discard');
  await pressButton('Edit');

  expect(await screen.findByLabelText('What is wrong?')).toHaveDisplayValue(DESCRIPTION);
});

test('deleting the draft deletes its edit', async () => {
  const { device } = await interruptEdit();

  await pressButton('Delete');
  await pressButton('Yes, delete');

  await screen.findByText('No complaints yet');
  expect(JSON.stringify(device.disk)).not.toContain(EDITED_DESCRIPTION);
});

test('says that an edit was not sent if the process was killed before it was submitted', async () => {
  const { device } = await renderFilledForm();
  const removeFault = injectFault(device, 'POST /complaints', failRequest);
  await pressButton('Submit complaint');
  await pressButton('Edit');
  await fillField('What is wrong?', EDITED_DESCRIPTION);
  await waitFor(() => expect(JSON.stringify(device.disk)).toContain(EDITED_DESCRIPTION));

  removeFault();
  restartApp(device, '/complaints');

  expect(await screen.findByText(/so your changes were not sent/)).toBeOnTheScreen();
});
