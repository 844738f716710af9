import { expect } from '@playwright/test';
import { getPanel, getQueueMap, MAP_URL_PATTERN, reloadAtUrl, signInToConsole } from '../../support/console';
import { abortRequests } from '../../support/consoleFaults';
import { openNewIssueList } from '../../support/consoleScenarios';
import { test } from '../../support/test';

async function openMap(page, serverUrl, fieldSets) {
  const complaints = await openNewIssueList(page, serverUrl, fieldSets);
  await page.getByRole('button', { name: 'Show map' }).click();
  await expect(getQueueMap(page).getByRole('status')).toContainText('in view');
  return complaints;
}

test('keeps the map when the view changes', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor', 'complaints?layout=map');

  await page.getByRole('link', { name: /^Overdue/ }).click();

  await expect(getQueueMap(page).getByRole('status')).toHaveText(/^(\d+) complaints in view\1 overdue$/);
});

test('keeps the map after a reload', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor', 'complaints?view=overdue');
  await page.getByRole('button', { name: 'Show map' }).click();

  await reloadAtUrl(page, /layout=map/);

  await expect(getQueueMap(page).getByRole('status')).toHaveText(/^(\d+) complaints in view\1 overdue$/);
});

test('opens a complaint from its marker with Enter', async ({ page, serverUrl }) => {
  const [{ complaintId }] = await openMap(page, serverUrl, [{}]);

  await getQueueMap(page).getByRole('link', { name: complaintId }).press('Enter');

  await expect(getPanel(page)).toContainText(complaintId);
});

test('zooms into a cluster until its complaints have their own markers', async ({ page, serverUrl }) => {
  const [{ complaintId }] = await openMap(page, serverUrl, [{ lat: 17.9 }, { lat: 17.7412 }, { lat: 17.742 }]);

  await getQueueMap(page).getByRole('button', { name: '2 complaints' }).click();

  await expect(getQueueMap(page).getByRole('link', { name: complaintId })).toBeInViewport();
  await expect(getQueueMap(page).getByRole('status')).toHaveText('2 complaints in view');
});

test('opens one of several complaints at the same position from a list', async ({ page, serverUrl }) => {
  const [{ complaintId }] = await openMap(page, serverUrl, [{}, {}]);
  await getQueueMap(page).getByRole('button', { name: '2 complaints' }).click();

  await page.getByRole('dialog').getByRole('link', { name: complaintId }).click();

  await expect(getPanel(page)).toContainText(complaintId);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('loads the map on Retry after a failure', async ({ page, serverUrl }) => {
  await abortRequests(page, MAP_URL_PATTERN);
  await signInToConsole(page, serverUrl, 'supervisor', 'complaints?layout=map');
  await expect(getQueueMap(page).getByRole('alert')).toContainText("Can't load the map");
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getQueueMap(page).getByRole('status')).toContainText('complaints in view');
});
