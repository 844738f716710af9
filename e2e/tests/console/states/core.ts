import { followComplaint } from '@civic/contract';
import { expect } from '@playwright/test';
import { assignToDemoOfficer, createCitizen, resolveAsDemoOfficer } from '../../../support/api';
import {
  chooseOption,
  choosePhoto,
  COMPLAINT_URL_PATTERN,
  createIssue,
  fillResolveDialog,
  getDemoPhotoPath,
  getQueueMap,
  getQueueRows,
  getTimelineEvents,
  MAP_URL_PATTERN,
  openActionDialog,
  openBulkDialog,
  QUEUE_URL_PATTERN,
  signInToConsole,
  submitSignInForm,
  waitForSkeleton,
} from '../../../support/console';
import {
  abortRequests,
  injectRenderError,
  overrideResponseFields,
  suspendRequests,
} from '../../../support/consoleFaults';
import { openNewIssue, openNewIssueList, SANITATION_FIELDS } from '../../../support/consoleScenarios';

async function openQueue(page, serverUrl, query = '') {
  await signInToConsole(page, serverUrl, 'supervisor', `complaints${query}`);
  await page.getByRole('link', { name: /^Open \d/ }).waitFor();
}

async function openRow(page, serverUrl, rowText, query = '') {
  await openQueue(page, serverUrl, query);
  await getQueueRows(page).filter({ hasText: rowText }).first().getByRole('link').click();
}

async function openDetails(page, serverUrl, rowText, query = '') {
  await openRow(page, serverUrl, rowText, query);
  await getTimelineEvents(page).first().waitFor();
}

/** Opens the bulk dialog with one row of each kind: suggested, from another ward, and without an officer. */
async function openBulkPlan(page, serverUrl) {
  const complaints = await openNewIssueList(page, serverUrl, [
    { category: 'encroachment' },
    { category: 'pothole', lat: 17.8902, lng: 83.4413 },
    { category: 'pothole' },
    { category: 'mosquitoes' },
    { category: 'strayAnimals', lat: 17.6899, lng: 83.2104 },
  ]);
  return { complaints, dialog: await openBulkDialog(page) };
}

function waitForText(page, text) {
  return page.getByText(text).first().waitFor();
}

/** Each function brings a new page to one state of the console. The accessibility tests and screenshots visit all. */
export const CORE_STATES = {
  'sign-in': async (page, serverUrl) => {
    await page.goto(`${serverUrl}/console/`);
    await waitForText(page, 'Username or email');
  },
  'sign-in-field-errors': async (page, serverUrl) => {
    await page.goto(`${serverUrl}/console/`);
    await submitSignInForm(page, '', '');
    await waitForText(page, 'Enter your password.');
  },
  'sign-in-refused': async (page, serverUrl) => {
    await page.goto(`${serverUrl}/console/`);
    await submitSignInForm(page, 'citizen');
    await waitForText(page, 'This console is for city officials.');
  },
  'session-expired': async (page, serverUrl) => {
    await openQueue(page, serverUrl);
    await page.context().clearCookies();
    await page.getByRole('link', { name: /^Overdue/ }).click();
    await waitForText(page, 'Your session has ended');
  },
  'server-unreachable': async (page, serverUrl) => {
    await abortRequests(page, '**/me');
    await page.goto(`${serverUrl}/console/`);
    await waitForText(page, "Can't open the console");
  },
  queue: async (page, serverUrl) => {
    await openQueue(page, serverUrl);
    await waitForText(page, 'Fallen tree');
  },
  'queue-filters': async (page, serverUrl) => {
    await openQueue(page, serverUrl, '?view=all&wardNo=18');
    await page.getByRole('combobox', { name: 'Category' }).click();
    await waitForText(page, 'All categories');
  },
  'queue-loading': async (page, serverUrl) => {
    await suspendRequests(page, QUEUE_URL_PATTERN);
    await openQueue(page, serverUrl);
    await waitForSkeleton(page);
  },
  'queue-empty': async (page, serverUrl) => {
    await signInToConsole(page, serverUrl, 'operator');
    await waitForText(page, 'No open complaints');
  },
  'queue-no-match': async (page, serverUrl) => {
    await openQueue(page, serverUrl, '?search=flyover');
    await waitForText(page, 'No complaints match');
  },
  'queue-error': async (page, serverUrl) => {
    await abortRequests(page, QUEUE_URL_PATTERN);
    await openQueue(page, serverUrl);
    await waitForText(page, "Can't load complaints");
  },
  'queue-dates': async (page, serverUrl) => {
    await openQueue(page, serverUrl, '?from=2020-01-05');
    await page.getByRole('button', { name: 'Date' }).click();
    await waitForText(page, 'Last 7 days');
  },
  'queue-selection': async (page, serverUrl) => {
    await openQueue(page, serverUrl);
    await getQueueRows(page).getByRole('checkbox').nth(1).click();
    await getQueueRows(page)
      .getByRole('checkbox')
      .nth(4)
      .click({ modifiers: ['Shift'] });
    await waitForText(page, '4 selected');
  },
  'queue-map': async (page, serverUrl) => {
    await openQueue(page, serverUrl, '?layout=map');
    await waitForText(page, 'complaints in view');
  },
  'queue-map-detail': async (page, serverUrl) => {
    await openQueue(page, serverUrl, '?layout=map&view=overdue');
    await getQueueMap(page).getByRole('link', { name: 'Drain blocked' }).first().click();
    await getTimelineEvents(page).first().waitFor();
    await waitForText(page, 'in view');
  },
  'queue-map-spot': async (page, serverUrl) => {
    await openNewIssueList(page, serverUrl, [{ category: 'pothole' }, { category: 'mosquitoes' }]);
    await page.getByRole('button', { name: 'Show map' }).click();
    await page.getByRole('button', { name: '2 complaints' }).click();
    await expect(getQueueRows(page)).toHaveCount(2);
  },
  'queue-map-error': async (page, serverUrl) => {
    await abortRequests(page, MAP_URL_PATTERN);
    await openQueue(page, serverUrl, '?layout=map');
    await waitForText(page, "Can't load the map");
  },
  'bulk-assign': async (page, serverUrl) => {
    await openBulkPlan(page, serverUrl);
    await waitForText(page, 'No officer in Town Planning');
  },
  'bulk-assign-error': async (page, serverUrl) => {
    await abortRequests(page, '**/assignments');
    const { dialog } = await openBulkPlan(page, serverUrl);
    await dialog.getByRole('button', { name: 'Assign 4 complaints' }).click();
    await waitForText(page, 'Not confirmed');
  },
  'bulk-assign-done': async (page, serverUrl) => {
    const { complaints, dialog } = await openBulkPlan(page, serverUrl);
    await followComplaint((await createCitizen(serverUrl)).connection, complaints[1].id);
    await dialog.getByRole('button', { name: 'Assign 4 complaints' }).click();
    await expect(getQueueRows(page).first()).toContainText('K. Raju');
  },
  'bulk-assign-results': async (page, serverUrl) => {
    const { complaints, dialog } = await openBulkPlan(page, serverUrl);
    await assignToDemoOfficer(serverUrl, complaints[0]);
    await dialog.getByRole('button', { name: 'Assign 4 complaints' }).click();
    await waitForText(page, 'Someone assigned it to S. Naidu first');
  },
  offline: async (page, serverUrl) => {
    await page.clock.install();
    await openDetails(page, serverUrl, 'Water leak');
    await page.context().setOffline(true);
    await page.clock.fastForward('05:00');
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByText("Can't refresh")).toHaveCount(2);
  },
  detail: (page, serverUrl) => openDetails(page, serverUrl, 'Water leak'),
  'detail-reopened': (page, serverUrl) => openDetails(page, serverUrl, 'Garbage not collected'),
  'detail-telugu': (page, serverUrl) => openDetails(page, serverUrl, 'Drain blocked'),
  'detail-closed': async (page, serverUrl) => {
    await openDetails(page, serverUrl, 'Pothole', '?status=Closed');
    await getTimelineEvents(page).last().scrollIntoViewIfNeeded();
  },
  'detail-before-after': async (page, serverUrl) => {
    await overrideResponseFields(page, COMPLAINT_URL_PATTERN, { rating: 4, followerCount: 3 });
    await openDetails(page, serverUrl, 'Street not swept', '?search=market lane swept week');
  },
  'detail-hidden-photo': async (page, serverUrl) => {
    await openNewIssue(page, serverUrl, { ...SANITATION_FIELDS, photoNames: ['garbageDump', 'binFull'] });
    await page.getByRole('switch', { name: 'Show photo 2 to neighbours' }).click();
    await waitForText(page, 'The photo is now hidden');
  },
  correct: async (page, serverUrl) => {
    await openDetails(page, serverUrl, 'Water leak');
    await openActionDialog(page, 'Correct ward or category');
    await chooseOption(page, 'Ward', 'Ward 8');
    await chooseOption(page, 'Category', 'Mosquitoes');
    await waitForText(page, 'What changes');
  },
  'detail-loading': async (page, serverUrl) => {
    await suspendRequests(page, COMPLAINT_URL_PATTERN);
    await openRow(page, serverUrl, 'Fallen tree');
    await waitForText(page, 'A neem tree has fallen');
  },
  'detail-error': async (page, serverUrl) => {
    await abortRequests(page, COMPLAINT_URL_PATTERN);
    await openRow(page, serverUrl, 'Fallen tree');
    await waitForText(page, "Can't load the timeline");
  },
  'detail-not-found': async (page, serverUrl) => {
    await signInToConsole(page, serverUrl, 'officer', 'complaints/unknown');
    await waitForText(page, 'Back to the list');
  },
  'detail-forwarding-pending': async (page, serverUrl) => {
    await overrideResponseFields(page, COMPLAINT_URL_PATTERN, { complaintId: null, forwardState: 'pending' });
    await openDetails(page, serverUrl, 'Open manhole');
  },
  'detail-forwarding-refused': async (page, serverUrl) => {
    const fields = { complaintId: null, forwardState: 'refused', forwardRefusalStatus: 422 };
    await overrideResponseFields(page, COMPLAINT_URL_PATTERN, fields);
    await openDetails(page, serverUrl, 'Open manhole');
  },
  'photo-viewer': async (page, serverUrl) => {
    await openDetails(page, serverUrl, 'Fallen tree');
    await page.getByRole('button', { name: "Citizen's photo 1" }).click();
    await page.getByRole('dialog').waitFor();
  },
  assign: async (page, serverUrl) => {
    await openDetails(page, serverUrl, 'Open manhole');
    await openActionDialog(page, 'Assign');
    await waitForText(page, 'Suggested');
  },
  'assign-error': async (page, serverUrl) => {
    await abortRequests(page, '**/officers');
    await openDetails(page, serverUrl, 'Water leak');
    await openActionDialog(page, 'Reassign');
    await waitForText(page, "Can't load officers");
  },
  'start-work': async (page, serverUrl) => {
    await openDetails(page, serverUrl, 'Garbage not collected');
    await openActionDialog(page, 'Start work');
  },
  resolve: async (page, serverUrl) => {
    await openDetails(page, serverUrl, 'Garbage not collected');
    await fillResolveDialog(page, 'The rest was cleared and the corner swept.');
    await choosePhoto(page, getDemoPhotoPath('binEmpty'));
    await waitForText(page, 'binEmpty.png');
  },
  'resolve-discard': async (page, serverUrl) => {
    await openDetails(page, serverUrl, 'Water leak');
    await fillResolveDialog(page, 'The joint was replaced.');
    await page.keyboard.press('Escape');
    await waitForText(page, 'Discard what you entered?');
  },
  'resolve-conflict': async (page, serverUrl) => {
    const complaint = await createIssue(serverUrl, { photoNames: ['binFull', 'garbageDump'] });
    await assignToDemoOfficer(serverUrl, complaint);
    await signInToConsole(page, serverUrl, 'supervisor', `complaints/${complaint.id}`);
    const dialog = await fillResolveDialog(page, 'Cleared by the morning crew.');
    await resolveAsDemoOfficer(serverUrl, complaint);
    await dialog.getByRole('button', { name: 'Resolve' }).click();
    await waitForText(page, 'Not saved');
  },
  'not-found': async (page, serverUrl) => {
    await signInToConsole(page, serverUrl, 'supervisor', 'unknown');
    await waitForText(page, 'Page not found');
  },
  crash: async (page, serverUrl) => {
    await injectRenderError(page);
    await signInToConsole(page, serverUrl, 'supervisor');
    await waitForText(page, 'This page stopped working');
  },
};
