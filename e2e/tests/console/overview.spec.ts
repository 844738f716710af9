import { expect } from '@playwright/test';
import { getQueueRows, reloadAtUrl, signInToConsole } from '../../support/console';
import { abortRequests } from '../../support/consoleFaults';
import {
  CHART_URL_PATTERN,
  getChart,
  getFigureCard,
  getTrend,
  openOverview,
  OVERVIEW_URL_PATTERN,
  stubEmptyOverview,
} from '../../support/overview';
import { openSosDesk } from '../../support/sos';
import { test } from '../../support/test';

for (const { groupBy, linkName } of [
  { groupBy: 'ward', linkName: /^\d+ overdue: Ward 67$/ },
  { groupBy: 'officer', linkName: /^\d+ open: P\. Devi$/ },
]) {
  test(`opens the queue with the complaints that a count by ${groupBy} stands for`, async ({ page, serverUrl }) => {
    await openOverview(page, serverUrl, `?groupBy=${groupBy}`);
    const link = page.getByRole('link', { name: linkName });
    const expectedCount = Number(await link.textContent());

    await link.click();

    await expect(page.getByRole('heading', { name: 'Complaints', exact: true })).toBeVisible();
    await expect(getQueueRows(page)).toHaveCount(expectedCount);
  });
}

test("opens as many of an officer's complaints as the period's count", async ({ page, serverUrl }) => {
  await openOverview(page, serverUrl, '?groupBy=officer&period=7days');
  const row = page.getByRole('row').filter({ hasText: 'R. Varma' });
  const receivedCount = Number(await row.getByRole('cell').nth(3).textContent());

  await row.getByRole('link', { name: 'R. Varma', exact: true }).click();

  expect(receivedCount).toBeGreaterThan(0);
  await expect(getQueueRows(page)).toHaveText(Array(receivedCount).fill(/^Fallen tree.*R\. Varma/));
});

test('keeps the period after a reload', async ({ page, serverUrl }) => {
  await openOverview(page, serverUrl, '?trend=table');

  await page.getByRole('link', { name: '12 months' }).click();
  await reloadAtUrl(page, /period=12months/);

  await expect(getTrend(page).getByRole('row')).toHaveText([/^Month/, ...Array(12).fill(/^\w+ \d{4}/)]);
});

test('sorts the wards by number', async ({ page, serverUrl }) => {
  await openOverview(page, serverUrl, '?period=12months');

  await page.getByRole('button', { name: 'Ward', exact: true }).click();

  await expect(page.getByRole('link', { name: /^Ward \d+$/ })).toContainText(['Ward 7', 'Ward 14', 'Ward 96']);
});

test('sorts rows without data last in either order', async ({ page, serverUrl }) => {
  await openOverview(page, serverUrl, '?groupBy=officer&period=12months&sort=rating');
  await expect(page.getByRole('row').last()).toHaveText(/No data$/);

  await page.getByRole('button', { name: 'Rating, sorted descending' }).click();

  await expect(page.getByRole('button', { name: 'Rating, sorted ascending' })).toBeVisible();
  await expect(page.getByRole('row').last()).toHaveText(/No data$/);
});

test("announces the table's values in the chart from the keyboard", async ({ page, serverUrl }) => {
  await openOverview(page, serverUrl, '?trend=table&period=12weeks');
  const secondWeekCells = getTrend(page).getByRole('row').nth(11).getByRole('cell');
  await expect(secondWeekCells).toHaveCount(3);
  const [week, receivedCount, resolvedCount] = await secondWeekCells.allTextContents();

  await getTrend(page).getByText('Chart', { exact: true }).click();
  await getChart(page).press('ArrowRight');

  await expect(
    getTrend(page).getByText(`${week}, Received: ${receivedCount}, Resolved: ${resolvedCount}`),
  ).toBeAttached();
});

test("shows a figure's definition", async ({ page, serverUrl }) => {
  await openOverview(page, serverUrl);

  await page.getByRole('button', { name: 'Definition of Reopen rate' }).press('Enter');

  await expect(page.getByRole('dialog')).toContainText('resolved at least once');
});

test('says that a figure has no data instead of showing zero', async ({ page, serverUrl }) => {
  await stubEmptyOverview(page);

  await openOverview(page, serverUrl);

  for (const name of ['Fixed on time', 'Median time to resolve', 'Reopen rate', 'Rating']) {
    await expect(getFigureCard(page, name)).toHaveText(/^\D*No data\D*$/);
  }
});

test('keeps the figures and gives their age when a refresh fails', async ({ page, serverUrl }) => {
  await page.clock.install();
  await openOverview(page, serverUrl);
  await getFigureCard(page, 'Open').waitFor();
  await abortRequests(page, OVERVIEW_URL_PATTERN);

  await page.clock.fastForward('05:00');

  await expect(page.getByText('Last updated 5 min ago.')).toBeVisible();
  await expect(getFigureCard(page, 'Open')).toBeVisible();
});

test("offers a reload when a deployment has removed the chart's files", async ({ page, serverUrl }) => {
  await page.route(CHART_URL_PATTERN, (route) => route.fulfill({ status: 404 }));
  await openOverview(page, serverUrl);
  await page.getByText("Can't load the chart").waitFor();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Reload' }).click();

  await expect(getChart(page)).toBeVisible();
});

test('loads no chart library for the SOS desk', async ({ page, serverUrl }) => {
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text()));

  await openSosDesk(page, serverUrl);

  const code = (await Promise.all(scripts)).join('');
  expect(['leaflet-container', 'recharts-wrapper'].filter((className) => code.includes(className))).toEqual([
    'leaflet-container',
  ]);
});

test('has no overview for an official without assignComplaints', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'officer', 'overview');

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});
