import { expect } from '@playwright/test';
import { assignToDemoOfficer, createCitizen, reportIssue } from '../../support/api';
import { getPanel, signInToConsole } from '../../support/console';
import { test } from '../../support/test';

async function openMenuWithNewTask(page, serverUrl) {
  const complaint = await reportIssue(await createCitizen(serverUrl));
  await assignToDemoOfficer(serverUrl, complaint);
  await signInToConsole(page, serverUrl, 'officer');
  await page.getByRole('button', { name: 'Notifications Unread' }).click();
  return complaint;
}

test('a notification opens its complaint', async ({ page, serverUrl }) => {
  const { complaintId } = await openMenuWithNewTask(page, serverUrl);

  await page
    .getByRole('link', { name: /^New task/ })
    .first()
    .click();

  await expect(getPanel(page)).toContainText(complaintId);
});

test('marking all as read removes every unread mark', async ({ page, serverUrl }) => {
  await openMenuWithNewTask(page, serverUrl);

  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});
