import { followComplaint, getComplaint, getFollowedComplaint } from '@civic/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createCitizen, createOfficer, listServerComplaints, reportIssue, resolveComplaint } from './support/api';
import { assignToOfficer } from './support/assignment';
import { createFakeDevice, failRequest, injectFault } from './support/fakeDevice';
import { DESCRIPTION, renderFilledForm, submitComplaint } from './support/issueForm';
import {
  changeSettings,
  pressButton,
  pressControl,
  renderSignedInApp,
  restartApp,
  waitForQueries,
  waitUntilCached,
} from './support/renderApp';

/** Returns a neighbour's complaint and a phone at its position. The position is random, because all tests share a server. */
async function createNearbyComplaint() {
  const position = { lat: 10 + 5 * Math.random(), lng: 70 + 5 * Math.random() };
  const reporter = await createCitizen();
  const complaint = await reportIssue(reporter, { category: 'waterLeak', ...position });
  const device = createFakeDevice();
  device.services.location.getCurrentFix = async () => ({ ...position, accuracyM: 12 });
  return { reporter, complaint, device };
}

async function createFollowedComplaint() {
  const [reporter, follower] = [await createCitizen(), await createCitizen()];
  const complaint = await reportIssue(reporter);
  await followComplaint(follower.connection, complaint.id);
  return { reporter, follower, complaint };
}

async function confirmFollowing() {
  await pressButton(/Already reported \d+ m away/);
  await pressButton('Yes, follow it');
}

describe('"Me too"', () => {
  test('follows the nearby complaint instead of submitting another', async () => {
    const { reporter, complaint, device } = await createNearbyComplaint();
    const { citizen } = await renderFilledForm(device);

    await confirmFollowing();
    await screen.findByRole('heading', { name: 'Complaint you follow' });

    expect(await getComplaint(reporter.connection, complaint.id)).toMatchObject({ followerCount: 1 });
    expect(await listServerComplaints(citizen)).toEqual([]);
  });

  test('adds the complaint to the cached Following list', async () => {
    const { device } = await createNearbyComplaint();
    await renderSignedInApp(await createCitizen(), { device, path: '/complaints' });
    await pressControl('radio', 'Following');
    await waitForQueries();
    injectFault(device, 'GET /followed-complaints', failRequest);
    await act(async () => router.push('/report-issue'));
    await pressControl('radio', 'Water leak');

    await confirmFollowing();
    await screen.findByRole('heading', { name: 'Complaint you follow' });
    await waitForQueries();
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Water leak/ })).toBeOnTheScreen();
  });

  test('deletes the half-filled form', async () => {
    const { device } = await renderFilledForm((await createNearbyComplaint()).device);
    await waitFor(() => expect(JSON.stringify(device.disk)).toContain(DESCRIPTION));

    await confirmFollowing();

    await waitFor(() => expect(JSON.stringify(device.disk)).not.toContain(DESCRIPTION));
  });

  test('does not prevent submitting', async () => {
    const { citizen } = await renderFilledForm((await createNearbyComplaint()).device);
    await screen.findByText('Me too');

    expect(await submitComplaint(citizen)).toMatchObject({ description: DESCRIPTION });
  });

  test('does not delay submitting while its look-up is unanswered', async () => {
    const { device } = await createNearbyComplaint();
    let endLookup;
    const lookup = new Promise((resolve) => (endLookup = resolve));
    injectFault(device, 'GET /similar-complaints', () => lookup.then(failRequest));
    const { citizen } = await renderFilledForm(device);
    await waitFor(() => expect(device.requestLines).toContain('GET /similar-complaints'));

    expect(await submitComplaint(citizen).finally(endLookup)).toMatchObject({ description: DESCRIPTION });
  });

  test('keeps the form if the complaint was resolved meanwhile', async () => {
    const { complaint, device } = await createNearbyComplaint();
    const { citizen } = await renderFilledForm(device);
    await screen.findByText('Me too');
    await resolveComplaint(complaint);

    await confirmFollowing();
    await screen.findByText(/That complaint has just been resolved/);
    await pressButton('No, mine is different');

    expect(await submitComplaint(citizen)).toMatchObject({ description: DESCRIPTION });
  });

  test("is replaced by a link to the citizen's own complaint", async () => {
    const { reporter, complaint, device } = await createNearbyComplaint();
    await renderSignedInApp(reporter, { device, path: '/report-issue' });
    await pressControl('radio', 'Water leak');

    await pressButton(/You reported this/);

    expect(await screen.findByRole('heading', { name: complaint.complaintId })).toBeOnTheScreen();
  });
});

describe('a followed complaint', () => {
  test('opens offline from the Following filter', async () => {
    const { follower, complaint } = await createFollowedComplaint();
    const device = await renderSignedInApp(follower, { path: '/complaints' });
    await waitUntilCached(device, complaint.id);
    await waitUntilCached(device, 'Garbage not collected');
    await changeSettings(device, { network: 'offline' });
    restartApp(device, '/complaints');

    await pressControl('radio', 'Following');
    await pressButton(/Garbage not collected/);

    expect(await screen.findByText(/^Expected by/)).toBeOnTheScreen();
  });

  test('stays out of the list if an earlier response arrives after it is unfollowed', async () => {
    const { follower, complaint } = await createFollowedComplaint();
    const device = await renderSignedInApp(follower, { path: '/complaints' });
    const body = JSON.stringify(await getFollowedComplaint(follower.connection, complaint.id));
    let sendResponse;
    const response = new Promise((resolve) => (sendResponse = () => resolve({ status: 200, text: async () => body })));
    injectFault(device, `GET /followed-complaints/${complaint.id}`, () => response);
    await pressControl('radio', 'Following');
    await pressButton(/Garbage not collected/);
    injectFault(device, 'GET /followed-complaints', failRequest);
    await pressButton('Stop following');
    await pressButton('Yes, stop');
    await screen.findByText('Not following anything');

    await act(async () => sendResponse());
    await waitForQueries();

    expect(screen.getByText('Not following anything')).toBeOnTheScreen();
  });

  test('leaves the list when it is unfollowed', async () => {
    await renderSignedInApp((await createFollowedComplaint()).follower, { path: '/complaints' });
    await pressControl('radio', 'Following');
    await pressButton(/Garbage not collected/);

    await pressButton('Stop following');
    await pressButton('Yes, stop');

    expect(await screen.findByText('Not following anything')).toBeOnTheScreen();
  });

  test('shows its follower count to the owner', async () => {
    const { reporter, complaint } = await createFollowedComplaint();

    await renderSignedInApp(reporter, { path: `/complaint/${complaint.id}` });

    expect(await screen.findByText('1 neighbour said “Me too”')).toBeOnTheScreen();
  });

  test("shows its follower count in the officer's list", async () => {
    const officer = await createOfficer();
    await assignToOfficer((await createFollowedComplaint()).complaint, officer);

    await renderSignedInApp(officer);

    expect(await screen.findByText(/^\+1 affected/)).toBeOnTheScreen();
  });
});
