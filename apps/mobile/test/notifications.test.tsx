import { getCurrentUser, listNotifications, signOut } from '@civic/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createCitizen, createOfficer, reportIssue, resolveComplaint, signInUser } from './support/api';
import { assignToOfficer } from './support/assignment';
import { createFakeDevice, failRequest, injectFault } from './support/fakeDevice';
import { renderFilledForm, submitComplaint } from './support/issueForm';
import { changeSettings, pressButton, renderSignedInApp, restartApp, waitUntilCached } from './support/renderApp';
import { activateWithScreenReader, raiseDogBite } from './support/sosScreens';

const TOKEN_REQUEST = 'PUT /me/push-token';
const UNREAD_BELL = 'Notifications, some unread';
const RESOLVED_TITLE = /Resolved: Garbage not collected/;

async function createNotifiedCitizen() {
  const citizen = await createCitizen();
  const complaint = await reportIssue(citizen);
  await resolveComplaint(complaint);
  const [notification] = (await listNotifications(citizen.connection)).items;
  return { citizen, complaint, pushData: { ...notification, uid: citizen.user.uid } };
}

async function getReadStates(citizen) {
  return (await listNotifications(citizen.connection)).items.map(({ isRead }) => isRead);
}

function countTokenRequests(device) {
  return device.requestLines.filter((line) => line === TOKEN_REQUEST).length;
}

describe('the list', () => {
  test("leads from Home's unread mark to the complaint", async () => {
    const { citizen, complaint } = await createNotifiedCitizen();
    await renderSignedInApp(citizen);

    await pressButton(UNREAD_BELL);
    await pressButton(RESOLVED_TITLE);

    expect(await screen.findByRole('heading', { name: complaint.complaintId })).toBeOnTheScreen();
  });

  test('keeps new notifications highlighted after it has marked them as read', async () => {
    const { citizen } = await createNotifiedCitizen();

    await renderSignedInApp(citizen, { path: '/notifications' });
    await waitFor(async () => expect(await getReadStates(citizen)).toEqual([true, true]));

    expect(screen.getAllByText('New')).toHaveLength(2);
  });

  test("clears Home's unread mark", async () => {
    await renderSignedInApp((await createNotifiedCitizen()).citizen);
    await pressButton(UNREAD_BELL);
    await screen.findByText(RESOLVED_TITLE);

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });

  test('opens offline after a restart', async () => {
    const device = await renderSignedInApp((await createNotifiedCitizen()).citizen);
    await waitUntilCached(device, 'Resolved: Garbage');
    await changeSettings(device, { network: 'offline' });

    restartApp(device, '/notifications');

    expect(await screen.findByText(RESOLVED_TITLE)).toBeOnTheScreen();
  });

  test('shows the empty state', async () => {
    await renderSignedInApp(await createCitizen(), { path: '/notifications' });

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  test('leads an officer to the new task', async () => {
    const officer = await createOfficer();
    const complaint = await reportIssue(await createCitizen());
    await assignToOfficer(complaint, officer);
    await renderSignedInApp(officer);

    await pressButton(UNREAD_BELL);
    await pressButton(/New task: Garbage not collected/);

    expect(await screen.findByRole('heading', { name: complaint.complaintId })).toBeOnTheScreen();
  });
});

describe('the complaint of an escalation notice', () => {
  beforeEach(async () => {
    const { items } = await listNotifications((await signInUser('admin')).connection);
    const { complaintUuid } = items.find(({ title }) => title.startsWith('Escalated: Drain'));
    await renderSignedInApp(await signInUser('supervisor'), { path: `/task/${complaintUuid}` });
    await screen.findByText('Escalated to a supervisor');
  });

  test('shows a supervisor who has it', () => {
    expect(screen.getByText(/This is assigned to P\. Devi/)).toBeOnTheScreen();
  });

  test('does not offer a supervisor the actions of its officer', () => {
    expect(screen.queryByRole('button', { name: 'Mark resolved' })).toBeNull();
  });
});

describe('the permission', () => {
  test('is not requested before the citizen accepts the offer', async () => {
    const { citizen, device } = await renderFilledForm();
    await submitComplaint(citizen);

    await screen.findByText('Know when it is fixed');

    expect(device.settings.getState().notifications).toBe('notAsked');
    expect(countTokenRequests(device)).toBe(0);
  });

  test('registers the phone once it is granted', async () => {
    const { citizen, device } = await renderFilledForm();
    await submitComplaint(citizen);

    await pressButton('Turn on alerts');

    await waitFor(() => expect(countTokenRequests(device)).toBe(1));
  });

  test('is not offered again after "Not now"', async () => {
    const { citizen, device } = await renderFilledForm();
    const { id } = await submitComplaint(citizen);
    await pressButton('Not now');

    restartApp(device, `/submission/${id}`);
    await screen.findByText('MVP Colony, Ward 18');

    expect(screen.queryByText('Know when it is fixed')).toBeNull();
  });

  test('leads to the system settings if it is blocked', async () => {
    const device = createFakeDevice({ notifications: 'blocked' });
    await renderSignedInApp(await createCitizen(), { device, path: '/notifications' });

    await pressButton('Open settings');

    await waitFor(() => expect(device.systemActions).toEqual(['openSettings']));
  });

  test('is never mentioned in a build without push', async () => {
    const device = createFakeDevice();
    device.services.push = null;

    await renderSignedInApp((await createNotifiedCitizen()).citizen, { device, path: '/notifications' });
    await screen.findByText(RESOLVED_TITLE);

    expect(screen.queryByText('Alerts are off on this phone.')).toBeNull();
  });
});

describe('push', () => {
  test('repeats a failed registration when the network returns', async () => {
    const device = createFakeDevice({ notifications: 'allowed' });
    const removeFault = injectFault(device, TOKEN_REQUEST, failRequest);
    await renderSignedInApp(await createCitizen(), { device });
    await waitFor(() => expect(countTokenRequests(device)).toBe(1));

    removeFault();
    await changeSettings(device, { network: 'offline' });
    await changeSettings(device, { network: 'online' });

    await waitFor(() => expect(countTokenRequests(device)).toBe(2));
  });

  test('refreshes the open screen when a message arrives', async () => {
    const citizen = await createCitizen();
    const complaint = await reportIssue(citizen);
    const device = await renderSignedInApp(citizen, { path: `/complaint/${complaint.id}` });
    await screen.findByText('You wrote');

    await resolveComplaint(complaint);
    await act(async () => device.services.push.receiveMessage());

    expect(await screen.findByText('The problem was fixed')).toBeOnTheScreen();
  });

  test('opens the complaint, above Home, from a tap that starts the app', async () => {
    const { citizen, complaint, pushData } = await createNotifiedCitizen();
    const device = createFakeDevice();
    device.services.push.openMessage(pushData);

    await renderSignedInApp(citizen, { device });
    await screen.findByRole('heading', { name: complaint.complaintId });
    await pressButton('Back');

    expect(await screen.findByText('Hello, Lakshmi')).toBeOnTheScreen();
  });

  test("opens an officer's task, above the task list, from a tap that starts the app", async () => {
    const officer = await createOfficer();
    const complaint = await reportIssue(await createCitizen());
    await assignToOfficer(complaint, officer);
    const [notification] = (await listNotifications(officer.connection)).items;
    const device = createFakeDevice();
    device.services.push.openMessage({ ...notification, uid: officer.user.uid });

    await renderSignedInApp(officer, { device });
    await screen.findByRole('heading', { name: complaint.complaintId });
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'My tasks' })).toBeOnTheScreen();
  });

  test("keeps an undelivered alert's screen below the complaint", async () => {
    const { citizen, complaint, pushData } = await createNotifiedCitizen();
    const device = await renderSignedInApp(citizen);
    injectFault(device, 'POST /sos-alerts', failRequest);
    await screen.findByText('Hello, Lakshmi');
    await raiseDogBite('Alert not sent yet');

    await act(async () => device.services.push.openMessage(pushData));
    await screen.findByRole('heading', { name: complaint.complaintId });
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Alert not sent yet' })).toBeOnTheScreen();
  });

  test('closes the SOS picker, so that Back leads from the complaint to Home', async () => {
    const { citizen, complaint, pushData } = await createNotifiedCitizen();
    const device = await renderSignedInApp(citizen);
    await screen.findByText('Hello, Lakshmi');
    await activateWithScreenReader();
    await screen.findByRole('button', { name: 'Dog bite' });

    await act(async () => device.services.push.openMessage(pushData));
    await screen.findByRole('heading', { name: complaint.complaintId });
    await pressButton('Back');

    await screen.findByText('Hello, Lakshmi');
    expect(router.canGoBack()).toBe(false);
  });

  test('marks only the tapped notification as read', async () => {
    const { citizen, pushData } = await createNotifiedCitizen();
    const device = await renderSignedInApp(citizen);

    await act(async () => device.services.push.openMessage(pushData));

    await waitFor(async () => expect(await getReadStates(citizen)).toEqual([true, false]));
  });

  test("ignores a tap on a message for the phone's previous user", async () => {
    const device = createFakeDevice();
    device.services.push.openMessage((await createNotifiedCitizen()).pushData);

    await renderSignedInApp(await createCitizen(), { device });
    await screen.findByText('MVP Colony, Ward 18');

    expect(screen.getByText('Hello, Lakshmi')).toBeOnTheScreen();
  });

  test('removes the displayed messages when the server ends the session', async () => {
    const citizen = await createCitizen();
    const device = createFakeDevice();
    const unregister = jest.spyOn(device.services.push, 'unregister');
    await signOut(citizen.connection);

    await renderSignedInApp(citizen, { device });

    await screen.findByRole('button', { name: 'Register' });
    expect(unregister).toHaveBeenCalledTimes(1);
  });

  test('ends the session of an offline sign-out, and so its token, when the network returns', async () => {
    const citizen = await createCitizen();
    const device = await renderSignedInApp(citizen, {
      device: createFakeDevice({ network: 'offline' }),
      path: '/profile',
    });
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByRole('button', { name: 'Register' });

    await changeSettings(device, { network: 'online' });

    await waitFor(() => expect(JSON.stringify(device.disk)).not.toContain(citizen.token));
    await expect(getCurrentUser(citizen.connection)).rejects.toMatchObject({ code: 'invalidSession' });
  });
});
