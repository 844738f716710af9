import { categoryResource, createCityRecord, getStaffComplaint } from '@civic/contract';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { assignToDemoOfficer, signInDemoUser } from '../../support/api';
import { connectAsEditor } from '../../support/cityData';
import { createIssue, getQueueRows, QUEUE_URL_PATTERN, signInToConsole } from '../../support/console';
import { abortRequests, overrideResponseFields } from '../../support/consoleFaults';
import { openNewIssue, openNewIssueList } from '../../support/consoleScenarios';
import { test } from '../../support/test';

const PAGE_SIZE = 50;

/** Opens a search that matches one complaint more than a page holds. */
async function openTwoPageQueue(page, serverUrl) {
  await openNewIssueList(page, serverUrl, Array(PAGE_SIZE + 1).fill({ category: 'encroachment' }));
  await expect(getQueueRows(page)).toHaveCount(PAGE_SIZE);
}

test('shows each due time relative to 9 am on 8 January', async ({ page, serverUrl }) => {
  const dueTimes = [
    ['2027-01-05T09:00+05:30', '3 days overdue'],
    ['2027-01-08T07:00+05:30', '2 h overdue'],
    ['2027-01-08T08:20+05:30', '40 min overdue'],
    ['2027-01-08T12:00+05:30', 'in 3 h'],
    ['2027-01-08T23:00+05:30', 'in 14 h'],
    ['2027-01-09T00:30+05:30', 'Tomorrow'],
    ['2027-01-12T00:30+05:30', '12 Jan'],
    [null, 'No due time'],
  ];
  const { connection } = await signInDemoUser(serverUrl, 'supervisor');
  const complaint = await getStaffComplaint(connection, (await createIssue(serverUrl)).id);
  const items = dueTimes.map(([dueAt]) => ({ ...complaint, id: randomUUID(), dueAt }));
  await overrideResponseFields(page, QUEUE_URL_PATTERN, { items });
  await page.clock.setFixedTime('2027-01-08T09:00+05:30');

  await signInToConsole(page, serverUrl, 'supervisor');

  await expect(getQueueRows(page).locator('td:last-child')).toHaveText(
    dueTimes.map(([, expectedText]) => expectedText),
  );
});

test('appends the next page on request', async ({ page, serverUrl }) => {
  await openTwoPageQueue(page, serverUrl);

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(getQueueRows(page)).toHaveCount(PAGE_SIZE + 1);
  await expect(page.getByRole('button', { name: 'Show more' })).toBeHidden();
});

test('keeps the loaded rows when the next page fails', async ({ page, serverUrl }) => {
  await openTwoPageQueue(page, serverUrl);
  await abortRequests(page, QUEUE_URL_PATTERN);

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await expect(getQueueRows(page)).toHaveCount(PAGE_SIZE);
});

test('shows a change by another official at the next refresh', async ({ page, serverUrl }) => {
  await page.clock.install();
  const complaint = await openNewIssue(page, serverUrl);
  await assignToDemoOfficer(serverUrl, complaint);

  await page.clock.fastForward('00:30');

  await expect(getQueueRows(page)).toContainText('S. Naidu');
});

test('names a category that another official has added meanwhile', async ({ page, serverUrl }) => {
  await page.clock.install();
  await signInToConsole(page, serverUrl, 'supervisor');
  await page.getByRole('link', { name: 'Fallen tree' }).waitFor();
  const category = { kind: 'issue', name: 'Beach litter', nameTelugu: 'బీచ్ చెత్త', department: 'Tourism', dueHours: 1 };
  const { id } = await createCityRecord(await connectAsEditor(serverUrl), categoryResource, category);
  await createIssue(serverUrl, { category: id });

  await page.clock.fastForward('02:00');

  await expect(page.getByRole('link', { name: 'Beach litter' })).toBeVisible();
});

test('keeps the rows and shows their age when a refresh fails', async ({ page, serverUrl }) => {
  await page.clock.install();
  await signInToConsole(page, serverUrl, 'supervisor');
  await expect(getQueueRows(page).first()).toBeVisible();
  await abortRequests(page, QUEUE_URL_PATTERN);

  await page.clock.fastForward('05:00');

  await expect(page.getByText('Last updated 5 min ago.')).toBeVisible();
  await expect(getQueueRows(page).first()).toBeVisible();
});

test('says so when an official has no complaints', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'operator');

  await expect(page.getByRole('heading', { name: 'No open complaints' })).toBeVisible();
});

test('loads the queue on Retry after a failure', async ({ page, serverUrl }) => {
  await abortRequests(page, QUEUE_URL_PATTERN);
  await signInToConsole(page, serverUrl, 'supervisor');
  await expect(page.getByRole('alert')).toContainText("Can't load complaints");
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getQueueRows(page).first()).toBeVisible();
});

test('exports every match, including the pages that are not loaded', async ({ page, serverUrl }) => {
  await openTwoPageQueue(page, serverUrl);
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('link', { name: 'Export as CSV' }).click();

  const csvText = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(csvText.match(/^"GR-/gm)).toHaveLength(PAGE_SIZE + 1);
});

test.describe('an official who cannot assign', () => {
  test.beforeEach(async ({ page, serverUrl }) => {
    await signInToConsole(page, serverUrl, 'officer');
    await getQueueRows(page).first().waitFor();
  });

  test('is offered no selection', ({ page }) => expect(page.getByRole('checkbox')).toHaveCount(0));

  test('is offered no export', ({ page }) => expect(page.getByRole('link', { name: 'Export as CSV' })).toBeHidden());
});
