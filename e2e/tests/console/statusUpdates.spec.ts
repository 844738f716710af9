import { assignComplaint, MAX_UPLOAD_BYTES, reopenComplaint } from '@civic/contract';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  assignToDemoOfficer,
  createCitizen,
  reportIssue,
  resolveAsDemoOfficer,
  signInDemoUser,
} from '../../support/api';
import {
  choosePhoto,
  fillResolveDialog,
  getDemoPhotoPath,
  getQueueRows,
  getTimelineEvents,
  openActionDialog,
  signInToConsole,
} from '../../support/console';
import { abortRequests, dropNextResponse } from '../../support/consoleFaults';
import { openAssignedIssue } from '../../support/consoleScenarios';
import { writeTestFile } from '../../support/files';
import { test } from '../../support/test';

const REMARK = 'Cleared by the morning crew.';

async function prepareResolution(page, serverUrl, remark = REMARK) {
  const complaint = await openAssignedIssue(page, serverUrl, 'officer');
  const dialog = await fillResolveDialog(page, remark);
  return { complaint, dialog, submitButton: dialog.getByRole('button', { name: 'Resolve' }) };
}

for (const remark of ['', 'Vehicle is on the way.']) {
  test(`starts work with remark="${remark}"`, async ({ page, serverUrl }) => {
    await openAssignedIssue(page, serverUrl, 'officer');
    const dialog = await openActionDialog(page, 'Start work');
    await dialog.getByLabel('Remark').fill(remark);

    await dialog.getByRole('button', { name: 'Start work' }).click();

    await expect(getTimelineEvents(page).first()).toHaveText(new RegExp(`^In progress.*${remark}$`));
    await expect(getQueueRows(page)).toContainText('In progress');
  });
}

test('resolves an assigned complaint with an outcome, a remark and a photo', async ({ page, serverUrl }) => {
  const { dialog, submitButton } = await prepareResolution(page, serverUrl);
  await dialog.getByRole('radio', { name: 'Already reported' }).check();
  await choosePhoto(page, getDemoPhotoPath('binEmpty'));

  await submitButton.click();

  const latestEvent = getTimelineEvents(page).first();
  await expect(latestEvent).toContainText('Resolved: Already reported');
  await expect(latestEvent).toContainText(REMARK);
  await expect(latestEvent.getByRole('img', { name: "Officer's photo" })).toBeVisible();
});

test('requires a remark to resolve', async ({ page, serverUrl }) => {
  const { dialog, submitButton } = await prepareResolution(page, serverUrl, '  ');

  await submitButton.click();

  await expect(dialog.getByRole('alert')).toHaveText('Say what was done.');
});

test('refuses a photo that the server cannot decode', async ({ page, serverUrl }) => {
  const { dialog, submitButton } = await prepareResolution(page, serverUrl);
  await choosePhoto(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });

  await submitButton.click();

  await expect(dialog.getByRole('alert')).toContainText('The photo cannot be read.');
});

test('refuses an oversized photo before uploading it', async ({ page, serverUrl }) => {
  const { dialog } = await prepareResolution(page, serverUrl);

  await choosePhoto(page, await writeTestFile('photo.jpg', Buffer.alloc(MAX_UPLOAD_BYTES + 1)));

  await expect(dialog.getByRole('alert')).toHaveText('Choose a photo smaller than 10 MB.');
});

test('keeps the remark when the save fails', async ({ page, serverUrl }) => {
  const { dialog, submitButton } = await prepareResolution(page, serverUrl);
  await page.context().setOffline(true);

  await submitButton.click();

  await expect(dialog.getByRole('alert')).toContainText("Can't reach the server");
  await expect(dialog.getByLabel('Remark')).toHaveValue(REMARK);
});

test('resolves once when a retry follows a lost response', async ({ page, serverUrl }) => {
  const { dialog, submitButton } = await prepareResolution(page, serverUrl);
  await dropNextResponse(page, '**/status');
  await submitButton.click();
  await expect(dialog.getByRole('alert')).toContainText('Not confirmed');

  await submitButton.click();

  await expect(dialog).toBeHidden();
  await expect(getTimelineEvents(page).filter({ hasText: REMARK })).toHaveCount(1);
});

test('does not report an edit as saved when the first attempt had arrived', async ({ page, serverUrl }) => {
  await dropNextResponse(page, '**/status');
  const { dialog, submitButton } = await prepareResolution(page, serverUrl);
  await submitButton.click();
  await dialog.getByText('Not confirmed').waitFor();
  await dialog.getByLabel('Remark').fill('Cleared by the evening crew.');

  await submitButton.click();

  await expect(dialog.getByRole('alert')).toContainText('Not saved');
});

test('uploads the photo once across retries', async ({ page, serverUrl }) => {
  let uploadCount = 0;
  page.on('request', (request) => request.url().endsWith('/photos') && uploadCount++);
  const { dialog, submitButton } = await prepareResolution(page, serverUrl);
  await choosePhoto(page, getDemoPhotoPath('binEmpty'));
  await abortRequests(page, '**/status', { times: 1 });
  await submitButton.click();
  await expect(dialog.getByRole('alert')).toBeVisible();

  await submitButton.click();

  await expect(page.getByRole('img', { name: "Officer's photo" })).toBeVisible();
  expect(uploadCount).toBe(1);
});

test('explains a conflicting change and keeps the remark', async ({ page, serverUrl }) => {
  const { complaint, dialog, submitButton } = await prepareResolution(page, serverUrl);
  await resolveAsDemoOfficer(serverUrl, complaint);

  await submitButton.click();

  await expect(dialog.getByRole('alert')).toContainText('S. Naidu changed this complaint to “Resolved: Fixed”');
  await expect(dialog.getByLabel('Remark')).toHaveValue(REMARK);
});

test('does not resolve a complaint that was reopened after the dialog opened', async ({ page, serverUrl }) => {
  const citizen = await createCitizen(serverUrl);
  const complaint = await reportIssue(citizen);
  await assignToDemoOfficer(serverUrl, complaint);
  await signInToConsole(page, serverUrl, 'supervisor', `complaints/${complaint.id}`);
  const dialog = await fillResolveDialog(page, REMARK);
  await resolveAsDemoOfficer(serverUrl, complaint);
  await reopenComplaint(citizen.connection, complaint.id, { id: randomUUID(), reason: 'The bin is still full.' });

  await dialog.getByRole('button', { name: 'Resolve' }).click();

  await expect(dialog.getByRole('alert')).toContainText('The citizen has reopened this complaint.');
});

test('explains a reassignment to another officer and keeps the remark', async ({ page, serverUrl }) => {
  const { complaint, dialog, submitButton } = await prepareResolution(page, serverUrl);
  const supervisor = await signInDemoUser(serverUrl, 'supervisor');
  await assignComplaint(supervisor.connection, complaint.id, { officerUid: supervisor.uid });

  await submitButton.click();

  await expect(dialog.getByRole('alert')).toContainText('This complaint is no longer assigned to you.');
  await expect(dialog.getByLabel('Remark')).toHaveValue(REMARK);
});

test('keeps a typed remark when closing is not confirmed', async ({ page, serverUrl }) => {
  const { dialog } = await prepareResolution(page, serverUrl);
  await page.keyboard.press('Escape');

  await dialog.getByRole('button', { name: 'Keep editing' }).click();

  await expect(dialog.getByLabel('Remark')).toHaveValue(REMARK);
});

test('discards a typed remark on confirmation', async ({ page, serverUrl }) => {
  const { dialog } = await prepareResolution(page, serverUrl);
  await dialog.getByRole('button', { name: 'Cancel' }).click();

  await dialog.getByRole('button', { name: 'Discard' }).click();

  await expect(dialog).toBeHidden();
  await expect(getTimelineEvents(page).first()).toContainText('Assigned to S. Naidu');
});
