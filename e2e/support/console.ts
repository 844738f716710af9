import { uploadPhoto } from '@civic/contract';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createCitizen, DEMO_PASSWORD, reportIssue } from './api';

export const QUEUE_URL_PATTERN = /\/staff\/complaints\?/;
export const MAP_URL_PATTERN = /\/staff\/complaints\/map\?/;
export const COMPLAINT_URL_PATTERN = /\/staff\/complaints\/[\da-f-]{36}$/;

export function getPanel(page) {
  return page.getByRole('region', { name: 'Complaint details' });
}

export function getTimelineEvents(page) {
  return page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
}

/** Excludes the header row and skeleton rows. */
export function getQueueRows(page) {
  return page.getByRole('row').filter({ has: page.getByRole('link') });
}

export function getSearchField(page) {
  return page.getByRole('searchbox', { name: 'Search ID, mobile or text' });
}

export function getDemoPhotoPath(name) {
  return fileURLToPath(new URL(`../../apps/server/dev/demo/photos/${name}.png`, import.meta.url));
}

export async function submitSignInForm(page, username, password = DEMO_PASSWORD) {
  await page.getByLabel('Username or email').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Replaces the console session, if there is one. `path` is relative to /console/. */
export async function signInToConsole(page, serverUrl, username, path = 'complaints') {
  const data = { identifier: username, password: DEMO_PASSWORD };
  await page.request.post(`${serverUrl}/auth/console-login`, { data, failOnStatusCode: true });
  await page.goto(`${serverUrl}/console/${path}`);
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
}

export async function searchQueue(page, text) {
  await getSearchField(page).fill(text);
  await getSearchField(page).press('Enter');
  await expect(page).toHaveURL((url) => url.searchParams.get('search') === text);
}

export async function selectFilter(page, label, optionName) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: optionName, exact: true }).click();
}

/** Also waits until the page has rendered the new URL, which a reload and the next filter start from. */
export async function applyFilter(page, label, optionName) {
  await selectFilter(page, label, optionName);
  await expect(page.getByRole('combobox', { name: label })).toHaveValue(optionName);
}

/** Chooses an option of the open dialog's select `label`. */
export async function chooseOption(page, label, optionName) {
  await page.getByRole('dialog').getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: optionName, exact: true }).click();
}

export async function openComplaint(page, complaintId) {
  await searchQueue(page, complaintId);
  await page.getByRole('link', { name: complaintId }).click();
  await getPanel(page).getByText(complaintId).waitFor();
  await getTimelineEvents(page).first().waitFor();
}

export async function waitForDialog(page) {
  const dialog = page.getByRole('dialog');
  // A dialog takes the focus in a timer. Text that is typed meanwhile could go to the wrong field.
  await dialog.and(page.locator(':focus-within')).waitFor();
  return dialog;
}

export function waitForSkeleton(page) {
  return page
    .getByRole('status', { name: /^Loading/ })
    .first()
    .waitFor({ state: 'attached' });
}

/** Reloads once the URL matches `urlPattern`. The router changes the URL asynchronously. */
export async function reloadAtUrl(page, urlPattern) {
  await expect(page).toHaveURL(urlPattern);
  await page.reload();
}

export async function openActionDialog(page, actionName) {
  await getPanel(page).getByRole('button', { name: actionName, exact: true }).click();
  return waitForDialog(page);
}

/** Opens the Resolve dialog and types `remark` without submitting. */
export async function fillResolveDialog(page, remark) {
  const dialog = await openActionDialog(page, 'Resolve');
  await dialog.getByLabel('Remark').fill(remark);
  return dialog;
}

export async function choosePhoto(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (await fileChooser).setFiles(file);
}

export async function assignOpenComplaint(page, officerName) {
  const dialog = await openActionDialog(page, /^(Assign|Reassign)$/);
  await dialog.getByRole('radio', { name: officerName }).check();
  await dialog.getByRole('button', { name: `Assign to ${officerName}` }).click();
  await dialog.waitFor({ state: 'hidden' });
}

export async function resolveOpenComplaint(page, remark) {
  const dialog = await fillResolveDialog(page, remark);
  await dialog.getByRole('button', { name: 'Resolve' }).click();
  await dialog.waitFor({ state: 'hidden' });
}

/** Reports an issue as a new citizen. `photoNames` are demo photos; other options are fields of the request. */
export async function createIssue(serverUrl, { photoNames = [], ...fields } = {}) {
  const citizen = await createCitizen(serverUrl);
  const photoIds = [];
  for (const name of photoNames) {
    const file = new Blob([await readFile(getDemoPhotoPath(name))]);
    photoIds.push((await uploadPhoto(citizen.connection, { id: randomUUID(), file })).id);
  }
  return reportIssue(citizen, { photoIds, ...fields });
}

export async function openBulkDialog(page) {
  await page.getByRole('checkbox', { name: 'Select all' }).check();
  await page.getByRole('button', { name: /^Assign \d+ complaint/ }).click();
  return waitForDialog(page);
}

export function getQueueMap(page) {
  return page.getByRole('group', { name: 'Map of complaints' });
}

/** Changes the system preference and waits until the console has applied it. */
export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}
