import { followComplaint, unfollowComplaint } from '@civic/contract';
import { screen } from '@testing-library/react-native';
import { createCitizen, createOfficer, reportIssue } from './support/api';
import { assignToOfficer } from './support/assignment';
import { dropResponse, failRequest, injectFault } from './support/fakeDevice';
import {
  changeSettings,
  pressButton,
  pressControl,
  renderSignedInApp,
  restartApp,
  waitUntilCached,
} from './support/renderApp';

const NOT_ASSIGNED_MESSAGE = 'This task is no longer assigned to you.';

/** Opens a task from a list that was cached before its reassignment, and waits until the result is stored. */
async function openReassignedTask() {
  const officer = await createOfficer();
  const complaint = await assignToOfficer(await reportIssue(await createCitizen()), officer);
  const device = await renderSignedInApp(officer);
  await waitUntilCached(device, complaint.mobile);
  await assignToOfficer(complaint, await createOfficer());
  await pressButton(/Garbage not collected/);
  await screen.findByText(NOT_ASSIGNED_MESSAGE);
  await waitUntilCached(device, 'taskDetail');
  return { device, complaint };
}

test("deletes the citizen's mobile number of a reassigned task from the phone", async () => {
  const { device, complaint } = await openReassignedTask();

  expect(device.disk['storage/queryCache']).not.toContain(complaint.mobile);
});

test('shows a task as reassigned after an offline restart', async () => {
  const { device, complaint } = await openReassignedTask();
  await changeSettings(device, { network: 'offline' });

  await restartApp(device, `/task/${complaint.id}`);

  expect(await screen.findByText(NOT_ASSIGNED_MESSAGE)).toBeOnTheScreen();
});

test('removes a task that was reassigned before the repeat of its update', async () => {
  const officer = await createOfficer();
  const complaint = await assignToOfficer(await reportIssue(await createCitizen()), officer);
  const device = await renderSignedInApp(officer);
  const removeFault = injectFault(device, `POST /staff/complaints/${complaint.id}/status`, dropResponse);
  await pressButton('Start work');
  await screen.findByLabelText('Remark');
  await pressButton('Start work');
  await screen.findByText('1 update is not sent yet.');
  await assignToOfficer(complaint, await createOfficer());

  removeFault();
  injectFault(device, 'GET /staff/tasks', failRequest);
  await pressButton('Send now');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('removes a complaint that was unfollowed on another phone from the list', async () => {
  const follower = await createCitizen();
  const complaint = await reportIssue(await createCitizen());
  await followComplaint(follower.connection, complaint.id);
  const device = await renderSignedInApp(follower, { path: '/complaints' });
  await pressControl('radio', 'Following');
  await screen.findByText('Garbage not collected');
  await unfollowComplaint(follower.connection, complaint.id);
  await pressButton(/Garbage not collected/);
  await screen.findByText('You no longer follow this complaint.');
  await changeSettings(device, { network: 'offline' });

  await pressButton('Back');

  expect(await screen.findByText('Not following anything')).toBeOnTheScreen();
});
