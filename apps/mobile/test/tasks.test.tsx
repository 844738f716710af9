import { assignComplaint, getStaffComplaint, reopenComplaint, updateComplaintStatus } from '@civic/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { createCitizen, createOfficer, reportBin, reportIssue, signInUser } from './support/api';
import { createFakeDevice, failRequest, injectFault } from './support/fakeDevice';
import { changeSettings, fillField, pressButton, pressControl, renderSignedInApp } from './support/renderApp';

async function createAssignment() {
  const [citizen, officer, supervisor] = await Promise.all([
    createCitizen(),
    createOfficer(),
    signInUser('supervisor'),
  ]);
  async function assignToOfficer(complaint) {
    return assignComplaint(supervisor.connection, complaint.id, { officerUid: officer.user.uid });
  }
  const complaint = await assignToOfficer(await reportIssue(citizen));
  return {
    citizen,
    officer,
    supervisor,
    complaint,
    assignToOfficer,
    getServerCopy: (id = complaint.id) => getStaffComplaint(supervisor.connection, id),
    resolveAsSupervisor: () =>
      updateComplaintStatus(supervisor.connection, complaint.id, {
        id: crypto.randomUUID(),
        status: 'Resolved',
        resolutionCode: 'duplicate',
        remark: 'Covered already.',
      }),
  };
}

async function renderTasks(officer, network = 'online') {
  const device = await renderSignedInApp(officer);
  await screen.findByRole('radio', { name: /^Open \d/ });
  await screen.findByText(/^(Garbage not collected|Bin \d.*)$/);
  await changeSettings(device, { network });
  return device;
}

async function submitUpdate(actionName, remark) {
  await pressButton(actionName);
  await fillField('Remark', remark);
  await pressButton(actionName);
  await screen.findByText('My tasks');
}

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

test('resolves a task with an outcome, a remark and a photo', async () => {
  const { officer, getServerCopy } = await createAssignment();
  await renderTasks(officer);
  await pressButton(/Garbage not collected/);

  await pressButton('Mark resolved');
  await pressControl('radio', 'Not found at the spot');
  await fillField('Remark', 'The bin was empty.');
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Mark resolved');

  await screen.findByText('“The bin was empty.”');
  await waitFor(async () =>
    expect((await getServerCopy()).events.at(-1)).toMatchObject({
      resolutionCode: 'notFound',
      photoUrl: expect.any(String),
    }),
  );
});

test('says where a resolved task has gone', async () => {
  await renderTasks((await createAssignment()).officer);
  await submitUpdate('Start work', '');

  await submitUpdate('Mark resolved', 'Emptied.');

  expect(await screen.findByText('Task moved to Done')).toBeOnTheScreen();
});

test('requires a remark to resolve', async () => {
  await renderTasks((await createAssignment()).officer);
  await submitUpdate('Start work', '');

  await pressButton('Mark resolved');
  await screen.findByLabelText('Remark');
  await pressButton('Mark resolved');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('restores a half-written remark', async () => {
  await renderTasks((await createAssignment()).officer);
  await pressButton('Start work');
  await fillField('Remark', 'Vehicle is on');

  await pressButton('Back');
  await pressButton('Start work');

  expect(await screen.findByLabelText('Remark')).toHaveDisplayValue('Vehicle is on');
});

test('restores an outcome that is the only input', async () => {
  await renderTasks((await createAssignment()).officer);
  await pressButton(/Garbage not collected/);
  await pressButton('Mark resolved');
  await pressControl('radio', 'Not found at the spot');

  await pressButton('Back');
  await pressButton('Mark resolved');

  expect(await screen.findByRole('radio', { name: 'Not found at the spot' })).toBeChecked();
});

test('sends offline updates in order, even if the first attempt fails', async () => {
  const { officer, complaint, getServerCopy } = await createAssignment();
  const device = await renderTasks(officer, 'offline');
  await submitUpdate('Start work', 'On the way.');
  await submitUpdate('Mark resolved', 'Emptied.');
  injectFault(
    device,
    `POST /staff/complaints/${complaint.id}/status`,
    jest.fn((sendRequest) => sendRequest()).mockImplementationOnce(failRequest),
  );

  await changeSettings(device, { network: 'online' });

  await waitFor(async () => expect((await getServerCopy()).status).toBe('Resolved'));
  expect((await getServerCopy()).events.slice(2).map(({ remark }) => remark)).toEqual(['On the way.', 'Emptied.']);
});

test('counts the unsent updates above an empty open list', async () => {
  await renderTasks((await createAssignment()).officer, 'offline');

  await submitUpdate('Start work', '');
  await submitUpdate('Mark resolved', 'Emptied.');

  expect(await screen.findByText('2 updates are not sent yet.')).toBeOnTheScreen();
});

test('sends an unsent update on "Send now"', async () => {
  const { officer, complaint, getServerCopy } = await createAssignment();
  const device = await renderTasks(officer);
  const removeFault = injectFault(device, `POST /staff/complaints/${complaint.id}/status`, failRequest);
  await submitUpdate('Start work', '');
  await screen.findByText('1 update is not sent yet.');

  removeFault();
  await pressButton('Send now');

  expect(screen.getByText('Sending 1 update. Keep the app open.')).toBeOnTheScreen();
  await waitFor(async () => expect((await getServerCopy()).status).toBe('InProgress'));
});

test('marks an offline resolution as waiting in the Done list', async () => {
  await renderTasks((await createAssignment()).officer, 'offline');
  await submitUpdate('Start work', '');
  await submitUpdate('Mark resolved', 'Emptied.');

  await pressControl('radio', 'Done');

  expect(await screen.findByRole('button', { name: /Garbage not collected/ })).toHaveTextContent(/Waiting to send/);
});

test.each([
  [
    'This task was given to another officer',
    ({ supervisor, complaint }) =>
      assignComplaint(supervisor.connection, complaint.id, { officerUid: supervisor.user.uid }),
  ],
  ['A. Kumari set this task to “Resolved”', ({ resolveAsSupervisor }) => resolveAsSupervisor()],
  [
    'The citizen reopened this task',
    async ({ resolveAsSupervisor, citizen, complaint }) => {
      await resolveAsSupervisor();
      await reopenComplaint(citizen.connection, complaint.id, { reason: 'Still full.' });
    },
  ],
])('keeps the remark of a late update and says: %s', async (expectedMessage, changeTask) => {
  const assignment = await createAssignment();
  const device = await renderTasks(assignment.officer, 'offline');
  await submitUpdate('Start work', 'Vehicle is on the way.');
  await changeTask(assignment);

  await changeSettings(device, { network: 'online' });

  expect(await screen.findByText(`${expectedMessage} before your update arrived.`)).toBeOnTheScreen();
  expect(screen.getByText('Vehicle is on the way.')).toBeOnTheScreen();
});

test("marks a reopened task with the citizen's reason", async () => {
  const { citizen, officer, complaint, resolveAsSupervisor } = await createAssignment();
  await resolveAsSupervisor();
  await reopenComplaint(citizen.connection, complaint.id, { reason: 'Nobody came.' });

  await renderTasks(officer);

  expect(screen.getByText('Reopened')).toBeOnTheScreen();
  expect(screen.getByText('“Nobody came.”')).toBeOnTheScreen();
});

async function renderBinWithTwoReports(network) {
  const { citizen, officer, assignToOfficer, resolveAsSupervisor, getServerCopy } = await createAssignment();
  await resolveAsSupervisor();
  const reports = [await reportBin(citizen, '07-003'), await reportBin(await createCitizen(), '07-003')];
  await Promise.all(reports.map(assignToOfficer));
  return { reports, getServerCopy, device: await renderTasks(officer, network) };
}

test('shows the reports on one bin as one task', async () => {
  await renderBinWithTwoReports();

  expect(screen.getByRole('button', { name: /Bin 07-003/ })).toHaveTextContent(/2 reports/);
});

test('queues one update for each report on a bin if the first submission was stored in part', async () => {
  const { device } = await renderBinWithTwoReports('offline');
  const { storage } = device.services;
  const { setItem } = storage;
  const listDraftKeys = () => Object.keys(device.disk).filter((key) => key.includes('.draft.'));
  storage.setItem = (key, value) => (listDraftKeys().length === 0 ? setItem(key, value) : Promise.reject(new Error()));
  await pressButton('Start work');
  await screen.findByLabelText('Remark');
  await pressButton('Start work');
  await screen.findByText(/^That did not work/);

  storage.setItem = setItem;
  await pressButton('Start work');

  expect(await screen.findByText('2 updates are not sent yet.')).toBeOnTheScreen();
});

test('updates each report on a bin with the photo', async () => {
  const { reports, getServerCopy } = await renderBinWithTwoReports();

  await pressButton('Start work');
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Start work');

  for (const { id } of reports) {
    await waitFor(async () =>
      expect((await getServerCopy(id)).events.at(-1)).toMatchObject({
        toStatus: 'InProgress',
        photoUrl: expect.any(String),
      }),
    );
  }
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
