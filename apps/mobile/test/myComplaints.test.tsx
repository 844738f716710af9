import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { createCitizen, createResolvedComplaint, reportIssue, resolveComplaint, signInUser } from './support/api';
import { replaceResponse } from './support/cityInformation';
import { createFakeDevice, failRequest, injectFault } from './support/fakeDevice';
import {
  changeSettings,
  pressButton,
  pressControl,
  renderSignedInApp,
  restartApp,
  waitForQueries,
  waitUntilCached,
} from './support/renderApp';

describe('list', () => {
  test('shows the empty state', async () => {
    await renderSignedInApp(await createCitizen(), { path: '/complaints' });

    expect(await screen.findByText('No complaints yet')).toBeOnTheScreen();
  });

  test('retries after a failed first load', async () => {
    const device = createFakeDevice();
    const removeFault = injectFault(device, 'GET /complaints', failRequest);
    await renderSignedInApp(await createCitizen(), { device, path: '/complaints' });
    await screen.findByText('Could not load your complaints');

    removeFault();
    await pressButton('Try again');

    expect(await screen.findByText('No complaints yet')).toBeOnTheScreen();
  });

  test.each(['online', 'offline'])('filters by status while %s', async (network) => {
    const { citizen } = await createResolvedComplaint();
    await reportIssue(citizen, { category: 'waterLeak' });
    const device = await renderSignedInApp(citizen, { path: '/complaints' });
    await screen.findByText('Water leak');
    await changeSettings(device, { network });

    await pressControl('radio', 'Resolved');

    expect(await screen.findByText('Garbage not collected')).toBeOnTheScreen();
    expect(screen.queryByText('Water leak')).toBeNull();
  });

  test('shows the cached list and its age after an offline restart', async () => {
    const citizen = await createCitizen();
    const { id, complaintId } = await reportIssue(citizen);
    const device = await renderSignedInApp(citizen);
    await waitUntilCached(device, id);

    await changeSettings(device, { network: 'offline' });
    restartApp(device, '/complaints');

    expect(await screen.findByText(`Issue · ${complaintId}`)).toBeOnTheScreen();
    expect(await screen.findByText(/^You are offline\. Last updated \d/)).toBeOnTheScreen();
  });

  test('repeats a failed refresh before it loads the next page', async () => {
    const citizen = await createCitizen();
    const complaint = await reportIssue(citizen);
    const device = createFakeDevice();
    replaceResponse(device, 'GET /complaints', { items: [complaint], nextCursor: complaint.id });
    await renderSignedInApp(citizen, { device });
    await waitUntilCached(device, complaint.id);
    await resolveComplaint(complaint);
    device.interceptRequest = failRequest;
    restartApp(device, '/complaints');
    await screen.findByText(/^Could not refresh/);
    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    await waitForQueries();
    device.interceptRequest = (_requestLine, sendRequest) => sendRequest();

    await pressButton('Show more');
    await waitForQueries();

    expect(screen.getByRole('button', { name: new RegExp(complaint.complaintId) })).toHaveTextContent(/Resolved/);
  });

  test('says that the complaints did not load when it has only a draft to show', async () => {
    const device = createFakeDevice({ network: 'offline' });
    await renderSignedInApp(await createCitizen(), { device, path: '/scan-bin' });
    await pressButton(/^city bin$/i);
    await pressButton('Ask for clearance');
    await screen.findByText('Saved on this phone');

    restartApp(device, '/complaints');

    await screen.findByText('Waiting to send');
    expect(await screen.findByText('Could not load your complaints')).toBeOnTheScreen();
  });
});

test('Home tells a citizen without complaints that the phone is offline', async () => {
  const device = await renderSignedInApp(await createCitizen());
  await waitUntilCached(device, 'complaintList');

  await changeSettings(device, { network: 'offline' });

  expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
});

test('Home says that the phone is offline when nothing is cached', async () => {
  await renderSignedInApp(await createCitizen(), { device: createFakeDevice({ network: 'offline' }) });

  expect(await screen.findByText('You are offline. You can still write a complaint.')).toBeOnTheScreen();
});

test('Home repeats each failed request on "Try again"', async () => {
  const citizen = await createCitizen();
  await reportIssue(citizen);
  const device = createFakeDevice();
  const removeListFault = injectFault(device, 'GET /complaints', failRequest);
  const removeTaxFault = injectFault(device, 'GET /tax-accounts/summary', failRequest);
  await renderSignedInApp(citizen, { device });
  await screen.findByText('Could not load the latest information.');
  await screen.findByText('Not available');
  removeTaxFault();
  removeListFault();

  await pressButton('Try again');

  expect(await screen.findByText('Garbage not collected')).toBeOnTheScreen();
  expect(await screen.findByText('Add account')).toBeOnTheScreen();
});

describe('detail', () => {
  test("shows the official's remark and the resolution in the resident's words", async () => {
    const { citizen, path } = await createResolvedComplaint();

    await renderSignedInApp(citizen, { path });

    expect(await screen.findByText('“Bin emptied.”')).toBeOnTheScreen();
    expect(screen.getByText('The problem was fixed')).toBeOnTheScreen();
  });

  test("opens offline from the list's data", async () => {
    const citizen = await createCitizen();
    const { complaintId, description } = await reportIssue(citizen);
    const device = await renderSignedInApp(citizen, { path: '/complaints' });
    await screen.findByText(`Issue · ${complaintId}`);
    await changeSettings(device, { network: 'offline' });

    await pressButton(new RegExp(complaintId));

    expect(await screen.findByText(description)).toBeOnTheScreen();
  });

  test("shows the list's status offline if it is newer than the cached detail", async () => {
    const citizen = await createCitizen();
    const complaint = await reportIssue(citizen);
    const device = await renderSignedInApp(citizen, { path: `/complaint/${complaint.id}` });
    await screen.findByText('You wrote');
    await waitForQueries();
    await resolveComplaint(complaint);
    await act(async () => router.dismissTo('/complaints'));
    const card = await screen.findByRole('button', { name: /Garbage not collected/ });
    await act(async () => device.services.push.receiveMessage());
    await waitFor(() => expect(card).toHaveTextContent(/Resolved|Fixed/));
    await changeSettings(device, { network: 'offline' });

    await pressButton(/Garbage not collected/);

    expect(await screen.findByRole('button', { name: /Reopen/ })).toBeOnTheScreen();
  });

  test('pages through the photos in the viewer', async () => {
    await renderSignedInApp(await signInUser('citizen'), { path: '/complaints' });
    await pressButton(/Pothole or damaged road/);
    await pressButton('Photo 1 of 2, Before');

    await pressButton('Next photo');

    expect(await screen.findByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  test("does not show another citizen's complaint", async () => {
    const { path } = await createResolvedComplaint();

    await renderSignedInApp(await createCitizen(), { path });

    expect(await screen.findByText('We could not find this in your account.')).toBeOnTheScreen();
  });

  test('has no Reopen button on an open complaint', async () => {
    const citizen = await createCitizen();
    const complaint = await reportIssue(citizen);

    await renderSignedInApp(citizen, { path: `/complaint/${complaint.id}` });

    await screen.findByText(complaint.description);
    expect(screen.queryByRole('button', { name: 'Not fixed? Reopen' })).toBeNull();
  });
});

describe('the due time in the detail', () => {
  test.each([
    ['2027-03-01T04:00:00Z', 'Expected by 9:30 am tomorrow'],
    ['2027-03-02T04:01:00Z', 'Overdue since 9:30 am today'],
  ])('is in the city\'s time zone: at %s it reads "%s"', async (now, expectedText) => {
    const citizen = await createCitizen();
    const complaint = await reportIssue(citizen);
    const device = createFakeDevice();
    device.services.clock = { now: () => new Date(now) };
    replaceResponse(device, `GET /complaints/${complaint.id}`, { ...complaint, dueAt: '2027-03-02T04:00:00.000Z' });

    await renderSignedInApp(citizen, { device, path: `/complaint/${complaint.id}` });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('is shown for a new issue', async () => {
    const citizen = await createCitizen();
    const { id } = await reportIssue(citizen);

    await renderSignedInApp(citizen, { path: `/complaint/${id}` });

    expect(await screen.findByText(/^Expected by /)).toBeOnTheScreen();
  });

  test('is absent from a request for new works', async () => {
    const citizen = await createCitizen();
    const { id, description } = await reportIssue(citizen, { kind: 'request', category: 'newDrain' });

    await renderSignedInApp(citizen, { path: `/complaint/${id}` });

    await screen.findByText(description);
    expect(screen.queryByText(/expected by/i)).toBeNull();
  });

  test('is absent from a resolved complaint', async () => {
    const { citizen, complaint, path } = await createResolvedComplaint();

    await renderSignedInApp(citizen, { path });

    await screen.findByText(complaint.description);
    expect(screen.queryByText(/expected by/i)).toBeNull();
  });
});
