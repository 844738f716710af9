import { screen, waitFor } from '@testing-library/react-native';
import { createCitizen, createOfficer, reportBin, reportIssue } from './support/api';
import { assignToOfficer } from './support/assignment';
import { createFakeDevice } from './support/fakeDevice';
import { pressButton, renderSignedInApp } from './support/renderApp';

const RESOLUTION = { status: 'Resolved', resolutionCode: 'outOfScope', remark: 'The port owns this road.' };

/** Opens the `actionName` form of the task that consists of `complaints`. Each has a refused resolution. */
async function renderUpdateForm(actionName, complaints) {
  const officer = await createOfficer();
  const device = createFakeDevice();
  for (const [sequenceNo, complaint] of complaints.entries()) {
    await assignToOfficer(complaint, officer);
    const id = crypto.randomUUID();
    device.disk[`storage/user.${officer.user.uid}.draft.${id}`] = JSON.stringify({
      version: 1,
      id,
      sequenceNo,
      createdAt: complaint.createdAt,
      payload: { type: 'statusUpdate', complaint, content: RESOLUTION },
      photos: [],
      attemptState: 'attempted',
      refusal: { code: 'invalidTransition' },
    });
  }
  await renderSignedInApp(officer, { device });
  await pressButton(/Garbage not collected|Bin 07-003/);
  await screen.findByRole('heading', { name: /^GR-/ });
  await pressButton(actionName);
  await screen.findByLabelText('Remark');
  return device;
}

test('restores the outcome and the remark of a refused resolution', async () => {
  await renderUpdateForm('Mark resolved', [await reportIssue(await createCitizen())]);

  expect(screen.getByRole('radio', { name: /^Not the city/ })).toBeChecked();
  expect(screen.getByLabelText('Remark')).toHaveDisplayValue(RESOLUTION.remark);
});

test('does not put a refused resolution in the Start work form', async () => {
  await renderUpdateForm('Start work', [await reportIssue(await createCitizen())]);

  expect(screen.getByLabelText('Remark')).toHaveDisplayValue('');
});

test("a new resolution replaces the refused one of each of a bin's reports", async () => {
  const reports = [await reportBin(await createCitizen(), '07-003'), await reportBin(await createCitizen(), '07-003')];
  const device = await renderUpdateForm('Mark resolved', reports);

  await pressButton('Mark resolved');

  await waitFor(() => expect(Object.keys(device.disk).filter((key) => key.includes('.draft.'))).toEqual([]));
});
