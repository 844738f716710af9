import { binResource, DEFAULT_CITY_PAGE_SIZE, getCityRecord, setCityRecordActive } from '@civic/contract';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { signInDemoUser } from '../../support/api';
import {
  BIN_LIST_URL_PATTERN,
  causeEditConflict,
  clickSave,
  connectAsEditor,
  createBins,
  fillFields,
  getField,
  openCityDialog,
  saveDialog,
} from '../../support/cityData';
import { applyFilter, getQueueRows, selectFilter, signInToConsole } from '../../support/console';
import { abortRequests } from '../../support/consoleFaults';
import { test } from '../../support/test';

function getBinPanel(page) {
  return page.getByRole('region', { name: 'Bin details' });
}

test('adds a bin in the ward of its pasted coordinates', async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'bins', 'Add bin');

  await fillFields(dialog, { 'Bin number': '07/101', Coordinates: 'https://www.google.com/maps/@17.811,83.3648,17z' });
  await expect(getField(dialog, 'Ward')).toHaveValue('7');
  await selectFilter(page, 'Responsible officer', 'K. Raju, Sanitary Inspector');
  await saveDialog(dialog);

  await expect(getBinPanel(page).getByRole('definition')).toHaveText([
    'Madhurawada',
    '7',
    'K. Raju',
    '17.81100, 83.36480',
  ]);
});

test('keeps a typed ward when the pin moves', async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'bins', 'Add bin');

  await fillFields(dialog, { Ward: '6', Coordinates: '17.811, 83.3648' });

  await expect(dialog.getByText('The pin suggests 7.')).toBeVisible();
  await expect(getField(dialog, 'Ward')).toHaveValue('6');
});

test("removes the previous pin's ward when geocoding fails", async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'bins', 'Add bin');
  await fillFields(dialog, { Coordinates: '17.811, 83.3648' });
  await expect(getField(dialog, 'Ward')).toHaveValue('7');
  await abortRequests(page, /\/geocode/);

  await fillFields(dialog, { Coordinates: '17.7431, 83.3381' });

  await expect(dialog.getByText("Can't check the pin's ward.")).toBeVisible();
  await expect(getField(dialog, 'Ward')).toHaveValue('');
});

test('places the pin with a click on the map', async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'bins', 'Add bin');

  await dialog.getByRole('group', { name: 'Map' }).click();

  await expect(getField(dialog, 'Coordinates')).toHaveValue(/^17\.72\d{3}, 83\.30\d{3}$/);
});

test('places the pin with the keyboard', async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'bins', 'Add bin');

  await getField(dialog, 'Coordinates').press('Tab');
  await page.keyboard.press('ArrowUp');

  // The map pans with an animation.
  await expect(async () => {
    await page.keyboard.press('Enter');
    expect(await getField(dialog, 'Coordinates').inputValue()).toMatch(/^17\.75\d{3}, 83\.30\d{3}$/);
  }).toPass();
});

test('says that the coordinates are swapped', async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'bins', 'Add bin');

  await fillFields(dialog, { 'Bin number': '18-102', Coordinates: '83.3381, 17.7431', Ward: '18' });
  await clickSave(dialog);

  await expect(getField(dialog, 'Coordinates')).toHaveAccessibleDescription(/swapped/);
});

test('saves the same input again after a network failure', async ({ page, serverUrl }) => {
  const dialog = await openCityDialog(page, serverUrl, 'bins', 'Add bin');
  await fillFields(dialog, { 'Bin number': '18-103', Coordinates: '17.7431, 83.3381', Ward: '18' });
  await abortRequests(page, BIN_LIST_URL_PATTERN, { times: 1 });
  await clickSave(dialog);
  await expect(dialog.getByRole('alert')).toContainText(/^Not confirmedCan't reach the server/);

  await saveDialog(dialog);

  await expect(getBinPanel(page).getByRole('heading', { name: '18-103' })).toBeVisible();
});

test("shows another editor's change", async ({ page, serverUrl }) => {
  const dialog = await causeEditConflict(page, serverUrl, '18-104');

  await expect(dialog.getByRole('listitem')).toHaveText(['Officer: S. Naidu']);
});

test("saves both editors' changes after a conflict", async ({ page, serverUrl }) => {
  const dialog = await causeEditConflict(page, serverUrl, '18-104');

  await saveDialog(dialog);

  const bin = await getCityRecord(await connectAsEditor(serverUrl), binResource, '18-104');
  expect(bin).toMatchObject({ wardNo: 19, officerName: 'S. Naidu', lat: 17.7431234 });
});

test("removes a bin's officer", async ({ page, serverUrl }) => {
  await createBins(serverUrl, ['18-106'], { officerUid: (await signInDemoUser(serverUrl, 'officer')).uid });
  const dialog = await openCityDialog(page, serverUrl, 'bins/18-106', 'Edit');

  await selectFilter(page, 'Responsible officer', 'None: a supervisor assigns complaints');
  await saveDialog(dialog);

  await expect(getBinPanel(page)).toContainText('No officer');
});

for (const { actionName, active, expectedStatus } of [
  { actionName: 'Deactivate', active: true, expectedStatus: 'Inactive' },
  { actionName: 'Reactivate', active: false, expectedStatus: 'Active' },
]) {
  test(`lists a bin as ${expectedStatus} after ${actionName}`, async ({ page, serverUrl }) => {
    await setCityRecordActive(await connectAsEditor(serverUrl), binResource, { id: '18-032', active });
    const dialog = await openCityDialog(page, serverUrl, 'bins/18-032?search=18-032', actionName);

    await dialog.getByRole('button', { name: actionName }).click();

    await expect(getQueueRows(page)).toHaveText([new RegExp(expectedStatus)]);
  });
}

test('keeps the filters after a reload', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'admin', 'bins');

  await applyFilter(page, 'Officer', 'S. Naidu');
  await applyFilter(page, 'Ward', 'Ward 27');
  await page.reload();

  await expect(page.getByRole('combobox', { name: 'Officer' })).toHaveValue('S. Naidu');
  await expect(getQueueRows(page)).toHaveText([/27-021/]);
});

test('shows the filter of an officer who is no longer listed', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'admin', `bins?officerUid=${randomUUID()}`);

  await expect(page.getByRole('combobox', { name: 'Officer' })).toHaveValue('One officer');
});

test('loads the rest of a long list', async ({ page, serverUrl }) => {
  const ids = Array.from({ length: DEFAULT_CITY_PAGE_SIZE + 1 }, (_value, index) => `90-${100 + index}`);
  await createBins(serverUrl, ids, { wardNo: 90 });
  await signInToConsole(page, serverUrl, 'admin', 'bins?wardNo=90');

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(getQueueRows(page).getByRole('link')).toHaveText(ids);
});
