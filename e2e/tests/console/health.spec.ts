import { PAGE_SIZE } from '@civic/contract';
import { expect } from '@playwright/test';
import { createCitizen } from '../../support/api';
import { applyFilter, getQueueRows, getTimelineEvents, signInToConsole } from '../../support/console';
import { abortRequests } from '../../support/consoleFaults';
import {
  HEALTH_LIST_URL_PATTERN,
  openHealthHistory,
  openHealthPage,
  saveHealthUpdate,
  searchHealthUpdates,
} from '../../support/health';
import { test } from '../../support/test';

test('lists residents with breathlessness before those with newer updates', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'health_officer');

  await page.getByRole('link', { name: 'Health updates' }).click();

  await expect(getQueueRows(page)).toContainText([/Fatima.*Breathlessness/, /Appala.*Breathlessness/, /Kiran Kumar/]);
});

test('keeps the ward filter after a reload', async ({ page, serverUrl }) => {
  await openHealthPage(page, serverUrl);

  await applyFilter(page, 'Ward', 'Ward 96');
  await page.reload();

  await expect(getQueueRows(page)).toHaveText([/Pendurthi, Ward 96/]);
});

test('offers all wards when the chosen ward has no update', async ({ page, serverUrl }) => {
  await openHealthPage(page, serverUrl, '?wardNo=3');

  await page.getByRole('button', { name: 'Show all wards' }).click();

  await expect(page.getByRole('link', { name: 'Fatima Begum' })).toBeVisible();
});

test('keeps a search beside an open history, and out of the URL', async ({ page, serverUrl }) => {
  await openHealthPage(page, serverUrl);
  await searchHealthUpdates(page, '+91 90000 00102');
  await expect(getQueueRows(page)).toHaveCount(1);

  await page.getByRole('link', { name: 'Fatima Begum' }).click();

  await expect(page).toHaveURL(/health-updates\/[\da-f-]+$/);
  await expect(getQueueRows(page)).toHaveText([/Fatima Begum/]);
});

test("shows a resident's history, newest first", async ({ page, serverUrl }) => {
  await openHealthHistory(page, serverUrl, 'Fatima Begum');

  await expect(getTimelineEvents(page)).toHaveText([/Chest feels tight/, /Cough$/, /Fever$/]);
});

test("links to the resident's mobile number", async ({ page, serverUrl }) => {
  await openHealthHistory(page, serverUrl, 'Fatima Begum');

  await expect(page.getByRole('link', { name: '90000 00102' })).toHaveAttribute('href', 'tel:+919000000102');
});

test('loads the rest of a long history', async ({ page, serverUrl }) => {
  const citizen = await createCitizen(serverUrl, { name: 'Padma Sri' });
  await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => saveHealthUpdate(citizen)));
  await openHealthHistory(page, serverUrl, 'Padma Sri');

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(getTimelineEvents(page)).toHaveCount(PAGE_SIZE + 1);
});

test("shows markup in a resident's text as text", async ({ page, serverUrl }) => {
  await saveHealthUpdate(await createCitizen(serverUrl), { otherSymptom: '<b>Headache</b>' });

  await openHealthPage(page, serverUrl);

  await expect(page.getByText('<b>Headache</b>')).toBeVisible();
});

test('keeps the list and gives its age when a refresh fails', async ({ page, serverUrl }) => {
  await page.clock.install();
  await openHealthPage(page, serverUrl);
  await page.getByText('Fatima Begum').waitFor();
  await abortRequests(page, HEALTH_LIST_URL_PATTERN);

  await page.clock.fastForward('05:00');

  await expect(page.getByText('Last updated 5 min ago.')).toBeVisible();
  await expect(page.getByText('Fatima Begum')).toBeVisible();
});

test('has no health page for an official without readHealth', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor', 'health-updates');

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Health updates' })).toBeHidden();
});
