import { getDashboard, getPoiCatalog, listAreas, listCategories, listContacts, rateToilet } from '@civic/contract';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createCitizen } from '../../support/api';
import { clickSave, fillFields, getField, openCityDialog, saveDialog } from '../../support/cityData';
import { signInToConsole, waitForDialog } from '../../support/console';
import { dropNextResponse } from '../../support/consoleFaults';
import { test } from '../../support/test';

/** Returns the items that a resident's app gets from the client function `fetchList`. */
async function fetchAppItems(serverUrl, fetchList, ...parameters) {
  return (await fetchList((await createCitizen(serverUrl)).connection, ...parameters)).items;
}

async function fetchDashboardValues(serverUrl, metricKey) {
  const metrics = await fetchAppItems(serverUrl, getDashboard);
  return metrics.find(({ key }) => key === metricKey).series.map(({ value }) => value);
}

test("adds a call box to the app's catalog", async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'places/callbox', 'Add call box');

  await fillFields(dialog, { Name: 'Bheemili jetty', Coordinates: '17,8902 83,4413' });
  await saveDialog(dialog);

  expect(await fetchAppItems(serverUrl, getPoiCatalog, 'callbox')).toContainEqual(
    expect.objectContaining({ name: 'Bheemili jetty', lat: 17.8902, lng: 83.4413 }),
  );
});

test("shows a resident's comment on a toilet", async ({ page, serverUrl }) => {
  const [toilet] = await fetchAppItems(serverUrl, getPoiCatalog, 'toilet');
  const { connection } = await createCitizen(serverUrl);
  await rateToilet(connection, toilet.id, { id: randomUUID(), rating: 3, comment: 'The <b>door</b> does not lock.' });

  await signInToConsole(page, serverUrl, 'admin', `places/toilet/${toilet.id}`);

  const comment = page.getByRole('article').filter({ hasText: 'The <b>door</b> does not lock.' });
  await expect(comment.getByRole('img')).toHaveAccessibleName('3 of 5 stars');
});

test('adds a contact to a suggested department, in both languages', async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'contacts', 'Add contact');

  await fillFields(dialog, { Designation: 'Tree Officer', Phone: '0891 256 1234', Department: 'horti' });
  await page.getByRole('option', { name: 'Horticulture' }).click();
  await saveDialog(dialog);

  expect(await fetchAppItems(serverUrl, listContacts)).toContainEqual(
    expect.objectContaining({
      designation: 'Tree Officer',
      department: 'Horticulture',
      departmentTelugu: 'ఉద్యానవన శాఖ',
      phone: '0891 256 1234',
    }),
  );
});

test("adds a month's revenue to the app's dashboard", async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'city-figures', 'Add month');
  await getField(dialog, 'Month').selectOption({ index: 1 });
  await fillFields(dialog, { Amount: '₹ 51.75 crore' });

  await saveDialog(dialog);

  expect((await fetchDashboardValues(serverUrl, 'revenue')).at(-1)).toBe(517_500_000);
});

test("removes a month's revenue from the app's dashboard", async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'admin', 'city-figures');
  await page.getByRole('row', { name: '₹48,20,00,000' }).getByRole('button', { name: 'Remove' }).click();
  const dialog = await waitForDialog(page);

  await dialog.getByRole('button', { name: 'Remove' }).click();

  await expect(dialog).toBeHidden();
  expect(await fetchDashboardValues(serverUrl, 'revenue')).not.toContain(482_000_000);
});

test('opens no Remove dialog for a month that is added again after a lost response', async ({ page, serverUrl }) => {
  await dropNextResponse(page, /\/city-figures\/revenue\?/);
  await signInToConsole(page, serverUrl, 'admin', 'city-figures');
  const dialog = page.getByRole('dialog');
  const removeButton = page.getByRole('button', { name: 'Remove' }).last();
  const monthName = (await removeButton.getAttribute('aria-label')).replace('Remove ', '');
  await removeButton.click();
  await dialog.getByRole('button', { name: 'Remove' }).click();
  await expect(dialog).toBeHidden();

  await page.getByRole('button', { name: 'Add month' }).click();
  await getField(dialog, 'Month').selectOption(monthName);
  await fillFields(dialog, { Amount: '30 crore' });
  await clickSave(dialog);

  await expect(page.getByRole('row', { name: '₹30,00,00,000' })).toBeVisible();
  await expect(dialog).toBeHidden();
});

test("updates the street lighting of the app's dashboard", async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'city-figures', 'Update counts');

  await fillFields(dialog, { Working: '1,10,000', Faulty: '2,400' });
  await saveDialog(dialog);

  expect(await fetchDashboardValues(serverUrl, 'streetLighting')).toEqual([110_000, 2_400]);
});

test('adds a request for new works, which has no due time', async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'settings/categories', 'Add category');

  await fillFields(dialog, {
    Department: 'Horticulture',
    'Due after (hours)': '24',
    Name: 'New park',
    'Name in Telugu': 'కొత్త పార్కు',
  });
  await dialog.getByRole('radio', { name: 'Request for new works' }).check();
  await saveDialog(dialog);

  expect(await fetchAppItems(serverUrl, listCategories)).toContainEqual(
    expect.objectContaining({ code: 'newPark', kind: 'request', dueHours: null }),
  );
});

test("changes a category's due hours", async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'settings/categories/encroachment', 'Edit');

  await fillFields(dialog, { 'Due after (hours)': '240' });
  await saveDialog(dialog);

  await expect(page.getByRole('row', { name: 'Encroachment' })).toContainText('240 hours (10 days)');
});

for (const keys of [['Tab', 'Enter'], ['Enter']]) {
  test(`moves an area into an existing locality, in both languages, on ${keys.join(', ')}`, async ({
    page,
    serverUrl,
  }) => {
    const dialog = await openCityDialog(page, serverUrl, 'settings/areas/chittivalasa', 'Edit');

    await fillFields(dialog, { Locality: 'tagarapuvalasa' });
    for (const key of keys) await page.keyboard.press(key);
    await dialog.waitFor({ state: 'hidden' });

    expect(await fetchAppItems(serverUrl, listAreas)).toContainEqual(
      expect.objectContaining({ id: 'chittivalasa', locality: 'Tagarapuvalasa', localityTelugu: 'తగరపువలస' }),
    );
  });
}
