import { reopenComplaint } from '@civic/contract';
import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { createOfficer, reportIssue } from '../support/api';
import { createFakeDevice } from '../support/fakeDevice';
import { pressButton, pressControl, renderSignedInApp } from '../support/renderApp';

import { createAssignment, renderTasks } from '../support/tasks';

test('shows an official the task list instead of the tabs', async () => {
  await renderSignedInApp(await createOfficer());

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('loads a new task into the empty list on "Check again"', async () => {
  const { citizen, officer, assignToOfficer, resolveAsSupervisor } = await createAssignment();
  await resolveAsSupervisor();
  await renderSignedInApp(officer);
  await screen.findByText('All caught up');
  await assignToOfficer(await reportIssue(citizen, { category: 'waterLeak' }));

  await pressButton('Check again');

  expect(await screen.findByText('Water leak')).toBeOnTheScreen();
});

test('shows when a done task was resolved', async () => {
  const { officer, resolveAsSupervisor } = await createAssignment();
  const { resolvedAt } = await resolveAsSupervisor();
  const device = createFakeDevice();
  device.services.clock = { now: () => addHours(resolvedAt, 24) };
  await renderSignedInApp(officer, { device });

  await pressControl('radio', 'Done');

  expect(await screen.findByRole('button', { name: /Garbage not collected/ })).toHaveTextContent(/Yesterday/);
});

test("marks a reopened task with the citizen's reason", async () => {
  const { citizen, officer, complaint, resolveAsSupervisor } = await createAssignment();
  await resolveAsSupervisor();
  await reopenComplaint(citizen.connection, complaint.id, { reason: 'Nobody came.' });

  await renderTasks(officer);

  expect(screen.getByText('Reopened')).toBeOnTheScreen();
  expect(screen.getByText('“Nobody came.”')).toBeOnTheScreen();
});

test('sorts by distance instead of due time on request', async () => {
  const { citizen, officer, assignToOfficer } = await createAssignment();
  await assignToOfficer(await reportIssue(citizen, { category: 'pothole', lat: 17.7448, lng: 83.3365 }));
  await renderTasks(officer);
  const titlePattern = /^(Garbage not collected|Pothole or damaged road)$/;
  expect(screen.getAllByText(titlePattern)[0]).toHaveTextContent('Garbage not collected');

  await pressButton('Due first');

  await screen.findByText(/· 10 m$/);
  expect(screen.getAllByText(titlePattern)[0]).toHaveTextContent('Pothole or damaged road');
});

test('dials the citizen from a task opened offline', async () => {
  const device = await renderTasks((await createAssignment()).officer, 'offline');
  await pressButton(/Garbage not collected/);
  await screen.findByText('The citizen wrote');

  await pressButton('Call');

  expect(device.systemActions).toEqual(['openUrl tel:9000000017']);
});
