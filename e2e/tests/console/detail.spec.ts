import { followComplaint } from '@civic/contract';
import { expect } from '@playwright/test';
import { createCitizen, resolveAsDemoOfficer } from '../../support/api';
import {
  COMPLAINT_URL_PATTERN,
  createIssue,
  getPanel,
  getQueueRows,
  getTimelineEvents,
  signInToConsole,
} from '../../support/console';
import { abortRequests, overrideResponseFields, suspendRequests } from '../../support/consoleFaults';
import { openNewIssue } from '../../support/consoleScenarios';
import { test } from '../../support/test';

test('shows the category, address and coordinates', async ({ page, serverUrl }) => {
  await openNewIssue(page, serverUrl, { category: 'pothole', lat: 17.7412, lng: 83.3385 });

  await expect(getPanel(page).getByRole('heading')).toHaveText('Pothole or damaged road');
  await expect(getPanel(page)).toContainText('MVP Colony, Ward 18');
  await expect(getPanel(page)).toContainText('17.74120, 83.33850');
});

test('titles the page with the complaint ID', async ({ page, serverUrl }) => {
  const complaint = await openNewIssue(page, serverUrl);

  await expect(page).toHaveTitle(`${complaint.complaintId} · City console`);
});

test("links the reporter's mobile number to a call", async ({ page, serverUrl }) => {
  await openNewIssue(page, serverUrl);

  await expect(page.getByRole('link', { name: '90000 00017' })).toHaveAttribute('href', 'tel:+919000000017');
});

test('shows markup in a description as text', async ({ page, serverUrl }) => {
  const description = '<b>చెత్త</b> <img src="bin.png"> near the gate';

  await openNewIssue(page, serverUrl, { description });

  await expect(getPanel(page).getByText(description)).toBeVisible();
});

test('names nearby areas on the map, with their source', async ({ page, serverUrl }) => {
  await openNewIssue(page, serverUrl);

  const map = page.getByRole('group', { name: 'Map of the location' });
  await expect(map.getByText('Isukathota')).toBeVisible();
  await expect(map.getByRole('link', { name: 'OpenStreetMap' })).toBeVisible();
});

test('draws the map without a request to another origin', async ({ page, serverUrl }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openNewIssue(page, serverUrl);
  await page.getByRole('group', { name: 'Map of the location' }).getByText('Isukathota').waitFor();

  expect([...origins]).toEqual([serverUrl]);
});

test('requests map tiles from the configured URL', async ({ page, serverUrl }) => {
  const tileUrls = [];
  await overrideResponseFields(page, '**/config', { mapTileUrl: `${serverUrl}/tiles/{z}/{x}/{y}.png` });
  page.on('request', (request) => request.url().includes('/tiles/') && tileUrls.push(request.url()));

  await openNewIssue(page, serverUrl);

  await expect.poll(() => tileUrls).toContainEqual(expect.stringMatching(/\/tiles\/13\/\d+\/\d+\.png$/));
});

test('moves between enlarged photos with the arrow keys', async ({ page, serverUrl }) => {
  const { photoUrls } = await openNewIssue(page, serverUrl, { photoNames: ['binFull', 'garbageDump'] });
  await page.getByRole('button', { name: "Citizen's photo 1" }).click();
  await expect(page.getByRole('dialog').getByAltText('photo')).toHaveAttribute('src', photoUrls[0]);

  await page.keyboard.press('ArrowRight');

  await expect(page.getByRole('dialog').getByAltText('photo')).toHaveAttribute('src', photoUrls[1]);
});

test('says so when a thumbnail does not load', async ({ page, serverUrl }) => {
  await abortRequests(page, '**/thumbnail');

  await openNewIssue(page, serverUrl, { photoNames: ['binFull'] });

  await expect(getPanel(page).getByText('Photo did not load')).toBeVisible();
});

test('lists the events newest first, with who acted', async ({ page, serverUrl }) => {
  const complaint = await createIssue(serverUrl);
  await resolveAsDemoOfficer(serverUrl, complaint);

  await signInToConsole(page, serverUrl, 'supervisor', `complaints/${complaint.id}`);

  await expect(getTimelineEvents(page)).toHaveText([
    /Resolved: Fixed.*By S\. Naidu, Sanitary Inspector.*Bin emptied\./,
    /In progress.*By S\. Naidu/,
    /Assigned to S\. Naidu.*By A\. Kumari/,
    /Registered.*By Lakshmi Rao/,
  ]);
});

test("shows the citizen's reason for reopening in a notice", async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'officer', 'complaints?search=temple');

  await getQueueRows(page).getByRole('link').click();

  await expect(page.getByRole('status').filter({ hasText: 'Reopened by the citizen' })).toContainText(
    'Only half of it was taken away.',
  );
});

test('shows the number of followers in the row and the panel', async ({ page, serverUrl }) => {
  const complaint = await openNewIssue(page, serverUrl);
  await followComplaint((await createCitizen(serverUrl)).connection, complaint.id);

  await page.reload();

  await expect(getQueueRows(page)).toContainText('1 other resident has this problem too');
  await expect(getPanel(page)).toContainText('1 other resident has this problem too');
});

test('lists an escalation and its reason in the timeline', async ({ page, serverUrl }) => {
  const escalations = [{ at: '2099-01-05T04:00:00Z', reason: 'overdue' }];
  await overrideResponseFields(page, COMPLAINT_URL_PATTERN, { escalations });

  await openNewIssue(page, serverUrl);

  await expect(getTimelineEvents(page)).toHaveText([/Escalated to supervisor.*The due time passed/, /Registered/]);
});

test("shows the citizen's rating", async ({ page, serverUrl }) => {
  await overrideResponseFields(page, COMPLAINT_URL_PATTERN, { rating: 4 });

  await openNewIssue(page, serverUrl);

  await expect(getPanel(page)).toContainText('Rated 4 of 5');
});

test('shows the photos before and after a resolution together', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor', 'complaints?search=Sector 4 scooters');

  await getQueueRows(page).getByRole('link').click();

  await expect(page.getByRole('button', { name: 'Before and after' })).toHaveText(['Before', 'After']);
});

test("shows the row's data while the timeline loads", async ({ page, serverUrl }) => {
  await suspendRequests(page, COMPLAINT_URL_PATTERN);
  await signInToConsole(page, serverUrl, 'supervisor');

  await page.getByRole('link', { name: 'Fallen tree' }).click();

  await expect(getPanel(page)).toContainText('A neem tree has fallen');
  await expect(page.getByRole('status', { name: 'Loading the timeline' })).toBeVisible();
});

for (const { view, expectedError } of [
  { view: 'all', expectedError: "Can't load the timeline" },
  { view: 'overdue', expectedError: "Can't load this complaint" },
]) {
  test(`loads the complaint on Retry after "${expectedError}"`, async ({ page, serverUrl }) => {
    const complaint = await createIssue(serverUrl);
    await abortRequests(page, COMPLAINT_URL_PATTERN);
    await signInToConsole(page, serverUrl, 'supervisor', `complaints/${complaint.id}?view=${view}`);
    await expect(getPanel(page).getByRole('alert')).toContainText(expectedError);
    await page.unrouteAll();

    await getPanel(page).getByRole('button', { name: 'Retry' }).click();

    await expect(getTimelineEvents(page)).toHaveText([/Registered/]);
  });
}

test('does not show an officer a complaint that is not assigned to them', async ({ page, serverUrl }) => {
  const complaint = await createIssue(serverUrl);

  await signInToConsole(page, serverUrl, 'officer', `complaints/${complaint.id}`);

  await expect(getPanel(page).getByRole('heading')).toHaveText('Complaint not found');
});
