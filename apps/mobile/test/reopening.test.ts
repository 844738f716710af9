import { getComplaint } from '@civic/contract';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createResolvedComplaint, reportIssue } from './support/api';
import { dropResponse, failRequest, injectFault } from './support/fakeDevice';
import {
  changeSettings,
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
  waitForQueries,
} from './support/renderApp';

test('offers a new complaint when no reopen is left', async () => {
  const { citizen, path } = await createResolvedComplaint({ reopenCount: 2 });
  await renderSignedInApp(citizen, { path });

  await pressButton('Report it again');

  expect(await screen.findByRole('heading', { name: 'Report issue' })).toBeOnTheScreen();
});

test("shows the deadline offline, from the list's data", async () => {
  const { citizen, complaint } = await createResolvedComplaint();
  const device = await renderSignedInApp(citizen, { path: '/complaints' });
  await screen.findByText(`Issue · ${complaint.complaintId}`);
  await changeSettings(device, { network: 'offline' });

  await pressButton(new RegExp(complaint.complaintId));

  expect(await screen.findByText(/^You can reopen this until/)).toBeOnTheScreen();
});

test('requires a reason', async () => {
  const { citizen, path } = await createResolvedComplaint();
  await renderSignedInApp(citizen, { path });

  await pressButton('Not fixed? Reopen');

  expect(await screen.findByRole('button', { name: 'Reopen complaint' })).toBeDisabled();
});

test('reopens once when the first response is lost', async () => {
  const { citizen, complaint, path } = await createResolvedComplaint();
  const device = await renderSignedInApp(citizen, { path });
  const removeFault = injectFault(device, `POST /complaints/${complaint.id}/reopen`, dropResponse);
  await pressButton('Not fixed? Reopen');
  await fillField('In your own words', 'Bags are still there.');
  await pressButton('Reopen complaint');
  await screen.findByText(/Could not reach the city’s server/);

  removeFault();
  await pressButton('Reopen complaint');

  await screen.findByText('“Bags are still there.”');
  expect((await getComplaint(citizen.connection, complaint.id)).reopenCount).toBe(1);
});

test('shows the new status in the list even if the list cannot be refetched', async () => {
  const { citizen, complaint } = await createResolvedComplaint();
  const device = await renderSignedInApp(citizen, { path: '/complaints' });
  await pressButton(new RegExp(complaint.complaintId));
  injectFault(device, 'GET /complaints', failRequest);

  await pressButton('Not fixed? Reopen');
  await pressControl('radio', 'Nobody came');
  await pressButton('Reopen complaint');
  await screen.findByText('“Nobody came.”');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: new RegExp(complaint.complaintId) })).toHaveTextContent(/Assigned/);
});

test('lists a reopened complaint under Open even if that list cannot be refetched', async () => {
  const { citizen, complaint } = await createResolvedComplaint();
  await reportIssue(citizen, { category: 'waterLeak' });
  const device = await renderSignedInApp(citizen, { path: '/complaints' });
  await pressControl('radio', 'Open');
  await waitForQueries();
  await act(async () => router.push(`/complaint/${complaint.id}`));
  injectFault(device, 'GET /complaints', failRequest);

  await pressButton('Not fixed? Reopen');
  await pressControl('radio', 'Nobody came');
  await pressButton('Reopen complaint');
  await screen.findByText('“Nobody came.”');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: new RegExp(complaint.complaintId) })).toBeOnTheScreen();
});

test('opens no second copy of a half-filled form', async () => {
  const { citizen, path } = await createResolvedComplaint({ reopenCount: 2 });
  await renderSignedInApp(citizen, { path: '/report-issue' });
  await fillField('What is wrong?', 'The drain is blocked.');
  await act(async () => router.push(path));

  await pressButton('Report it again');
  await screen.findByLabelText('What is wrong?');

  expect(screen.getAllByLabelText('What is wrong?', { includeHiddenElements: true })).toHaveLength(1);
});
