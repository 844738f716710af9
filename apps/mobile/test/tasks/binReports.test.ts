import { screen, waitFor } from '@testing-library/react-native';
import { createCitizen, reportBin } from '../support/api';
import { pressButton } from '../support/renderApp';

import { createAssignment, renderTasks } from '../support/tasks';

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
