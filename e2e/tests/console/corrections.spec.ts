import { listSanitationFeed } from '@civic/contract';
import { expect } from '@playwright/test';
import { createCitizen, resolveAsDemoOfficer } from '../../support/api';
import { chooseOption, getPanel, getQueueRows, getTimelineEvents, openActionDialog } from '../../support/console';
import { abortRequests } from '../../support/consoleFaults';
import { openAssignedIssue, openNewIssue, SANITATION_FIELDS } from '../../support/consoleScenarios';
import { test } from '../../support/test';

const ACTION_NAME = 'Correct ward or category';

test('shows a corrected ward and category in the row and the timeline', async ({ page, serverUrl }) => {
  await openNewIssue(page, serverUrl);
  const dialog = await openActionDialog(page, ACTION_NAME);
  await chooseOption(page, 'Ward', 'Ward 16');
  await chooseOption(page, 'Category', 'New drain');

  await dialog.getByRole('button', { name: 'Save' }).click();

  await expect(getQueueRows(page)).toHaveText([/New drain.*Isukathota, Ward 16.*No due time/]);
  await expect(getTimelineEvents(page)).toHaveText([
    /Category corrected.*By A\. Kumari.*From “Garbage not collected” to “New drain”/,
    /Ward corrected.*From “MVP Colony, Ward 18” to “Isukathota, Ward 16”/,
    /Registered/,
  ]);
});

test('says who resolved the complaint before a correction was saved', async ({ page, serverUrl }) => {
  const complaint = await openNewIssue(page, serverUrl);
  const dialog = await openActionDialog(page, ACTION_NAME);
  await chooseOption(page, 'Ward', 'Ward 16');
  await resolveAsDemoOfficer(serverUrl, complaint);

  await dialog.getByRole('button', { name: 'Save' }).click();

  await expect(dialog.getByRole('alert')).toContainText('S. Naidu changed this complaint to “Resolved: Fixed”');
});

test('offers no correction to the assigned officer', async ({ page, serverUrl }) => {
  await openAssignedIssue(page, serverUrl, 'officer');

  await expect(page.getByRole('button', { name: ACTION_NAME })).toBeHidden();
});

test("hides a photo from a neighbour's feed", async ({ page, serverUrl }) => {
  const { photoUrls } = await openNewIssue(page, serverUrl, SANITATION_FIELDS);

  await page.getByRole('switch').click();

  await expect(page.getByRole('switch')).not.toBeChecked();
  const { items } = await listSanitationFeed((await createCitizen(serverUrl)).connection);
  expect(items.flatMap((item) => item.photoUrls)).not.toContain(photoUrls[0]);
});

test('still shows a photo as visible when hiding it fails', async ({ page, serverUrl }) => {
  await openNewIssue(page, serverUrl, SANITATION_FIELDS);
  await abortRequests(page, '**/feed-photos/*');

  await page.getByRole('switch').click();

  await expect(getPanel(page).getByRole('alert')).toContainText("Can't reach the server");
  await expect(page.getByRole('switch')).toBeChecked();
});
