import { followComplaint } from '@civic/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createCitizen, reportIssue } from './support/api';
import { injectFault } from './support/fakeDevice';
import { fillField, pressButton, pressControl, renderSignedInApp } from './support/renderApp';

/** Holds the response to `requestLine`. Returns a function that delivers it and waits until the app has handled it. */
function holdResponse(device, requestLine) {
  let deliverResponse;
  injectFault(device, requestLine, async (sendRequest) => {
    const response = await sendRequest();
    const body = await response.text();
    await new Promise((resolve) => (deliverResponse = resolve));
    return { status: response.status, text: async () => body };
  });
  return async () => {
    await waitFor(() => expect(deliverResponse).toBeDefined());
    await act(async () => deliverResponse());
  };
}

function openSosPicker() {
  return act(async () => router.navigate('/sos-picker'));
}

test('an unfollow response leaves open the screen that the citizen has moved to', async () => {
  const follower = await createCitizen();
  const complaint = await reportIssue(await createCitizen());
  await followComplaint(follower.connection, complaint.id);
  const device = await renderSignedInApp(follower, { path: '/complaints' });
  const releaseResponse = holdResponse(device, `DELETE /complaints/${complaint.id}/follow`);
  await pressControl('radio', 'Following');
  await pressButton(/Garbage not collected/);
  for (const name of ['Stop following', 'Yes, stop', 'Cancel', 'Back']) await pressButton(name);
  await openSosPicker();

  await releaseResponse();

  expect(screen).toHavePathname('/sos-picker');
});

test('a form that is saved under another screen closes only after that screen', async () => {
  const device = await renderSignedInApp(await createCitizen(), { path: '/edit-profile' });
  const releaseResponse = holdResponse(device, 'POST /me/profile');
  await fillField('Name', 'Padma Reddy');
  await pressButton('Save');
  await openSosPicker();

  await releaseResponse();
  expect(screen).toHavePathname('/sos-picker');
  await act(async () => router.back());

  await waitFor(() => expect(screen).toHavePathname('/'));
});
