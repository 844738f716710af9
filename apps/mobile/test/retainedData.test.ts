import { deleteAccount, getCurrentUser, signOut } from '@civic/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { submitSignIn } from './support/accountForms';
import { createCitizen, listServerComplaints, PASSWORD, signInUser } from './support/api';
import { dropResponse, injectFault } from './support/fakeDevice';
import { DESCRIPTION, renderFilledForm } from './support/issueForm';
import { changeSettings, pressButton, restartApp } from './support/renderApp';
import { startSessionHarness } from './support/sessionHarness';

const NOTICE = /from an earlier sign-in/;

/** Leaves a draft with a photo on a phone whose session `endSession` has ended from elsewhere. */
async function renderWelcomeWithDraft(endSession) {
  const { citizen, device } = await renderFilledForm();
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await changeSettings(device, { network: 'offline' });
  await pressButton('Submit complaint');
  await screen.findByText('Saved on this phone');
  await endSession(citizen.connection);
  await changeSettings(device, { network: 'online' });
  await screen.findByText(NOTICE);
  return { citizen, device };
}

test.each([
  ['at once', () => undefined],
  ['after a restart', (device) => restartApp(device)],
])("Welcome deletes a deleted account's draft and photo %s", async (_description, prepareApp) => {
  const { citizen, device } = await renderWelcomeWithDraft((connection) =>
    deleteAccount(connection, { password: PASSWORD }),
  );
  prepareApp(device);

  await pressButton('Delete');
  await pressButton('Yes, delete');

  await waitFor(() => expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen());
  expect(JSON.stringify(device.disk)).not.toContain(citizen.user.uid);
});

test("a revoked session's draft is sent after the next sign-in", async () => {
  const { citizen, device } = await renderWelcomeWithDraft(signOut);
  restartApp(device);

  await submitSignIn(citizen.user.username);

  const otherSession = await signInUser(citizen.user.username);
  await waitFor(async () =>
    expect(await listServerComplaints(otherSession)).toMatchObject([{ description: DESCRIPTION }]),
  );
});

test('retains nothing after a deletion whose response was lost during a profile refresh', async () => {
  const citizen = await createCitizen();
  const { device, getState } = await startSessionHarness(citizen);
  injectFault(device, 'POST /auth/delete-account', async (sendRequest) => {
    await getState().updateUser(citizen.user);
    return dropResponse(sendRequest);
  });
  await getState().account.userStorage.setValue('form.issue', { description: DESCRIPTION });
  await expect(getState().eraseAccount({ password: PASSWORD })).rejects.toThrow();

  await expect(getCurrentUser(getState().connection)).rejects.toMatchObject({ code: 'invalidSession' });

  await waitFor(() => expect(getState().account).toBeNull());
  expect(JSON.stringify(device.disk)).not.toContain(DESCRIPTION);
});
