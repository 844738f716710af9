import { assignComplaint, reopenComplaint } from '@civic/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { failRequest, injectFault } from '../support/fakeDevice';
import { changeSettings, fillField, pressButton, pressControl } from '../support/renderApp';

import { createAssignment, renderTasks, submitUpdate } from '../support/tasks';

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
