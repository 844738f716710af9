import { MAX_IMPORT_BYTES } from '@civic/contract';
import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { buildXlsx } from '../../../apps/server/test/support/importFiles';
import { abortRequests } from '../../support/consoleFaults';
import {
  chooseFile,
  getRowCounts,
  IMPORT_PREVIEW_URL_PATTERN,
  IMPORT_SAVE_URL_PATTERN,
  openImportDialog,
} from '../../support/imports';
import { test } from '../../support/test';

const BIN_HEADER = 'Bin,Ward,Latitude,Longitude';

function getSubmitButton(dialog) {
  return dialog.getByRole('button', { name: /^Import/ });
}

test('imports the filled template and lists its bin', async ({ page, serverUrl }) => {
  const dialog = await openImportDialog(page, serverUrl, 'bins?search=61-701');
  const download = page.waitForEvent('download');
  await dialog.getByRole('link', { name: 'Download template' }).click();
  const template = await readFile(await (await download).path(), 'utf8');

  await chooseFile(page, `${template}61-701,61,17.69,83.24`);
  await dialog.getByRole('button', { name: 'Import 1 row' }).click();

  await expect(page.getByText('Imported bins: 1 new, 0 changed')).toBeVisible();
  await expect(page.getByRole('row', { name: /61-701/ })).toBeVisible();
});

test('finds nothing to import in a file that was imported', async ({ page, serverUrl }) => {
  const file = `${BIN_HEADER}\n61-702,61,17.69,83.24`;
  const dialog = await openImportDialog(page, serverUrl, 'bins');
  await chooseFile(page, file);
  await getSubmitButton(dialog).click();
  await expect(dialog).toBeHidden();

  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await chooseFile(page, file);

  await expect(getRowCounts(page)).toHaveText(['New0', 'Changed0', 'Unchanged1', 'With errors0']);
  await expect(getSubmitButton(dialog)).toBeDisabled();
});

test('imports GeoJSON once its name column is chosen', async ({ page, serverUrl }) => {
  const feature = {
    type: 'Feature',
    properties: { ps: 'Mulagada Outpost' },
    geometry: { type: 'Point', coordinates: [83.22, 17.7] },
  };
  const dialog = await openImportDialog(page, serverUrl, 'places?search=Mulagada+Outpost');
  await chooseFile(page, JSON.stringify(feature), 'points.geojson');

  await dialog.getByLabel('Column for Name', { exact: true }).selectOption('ps');
  await getSubmitButton(dialog).click();

  await expect(dialog).toBeHidden();
  await expect(page.getByRole('row', { name: /Mulagada Outpost/ })).toBeVisible();
});

test('names the row and column of an error, and offers no import', async ({ page, serverUrl }) => {
  const dialog = await openImportDialog(page, serverUrl, 'bins');

  await chooseFile(page, `Bins\n\n${BIN_HEADER}\n61-703,61,17.69,83.24\n61-704,61,83.24,17.69`);

  await expect(dialog.getByRole('table', { name: 'Problems' }).getByRole('cell')).toHaveText([
    '5',
    'Latitude',
    /swapped/,
  ]);
  await expect(getSubmitButton(dialog)).toBeDisabled();
});

test('keeps the chosen columns for a corrected copy of the file', async ({ page, serverUrl }) => {
  const dialog = await openImportDialog(page, serverUrl, 'contacts');
  await chooseFile(page, 'Department,Designation,Hotline\nZoo,Curator,unknown');
  await dialog.getByLabel('Column for Phone').selectOption('Hotline');
  await dialog.getByText('is not one phone number').waitFor();

  await chooseFile(page, 'Department,Designation,Hotline\nZoo,Curator,0891 200 0199');

  await expect(getSubmitButton(dialog)).toHaveText('Import 1 row');
});

test('asks before Escape discards the chosen columns', async ({ page, serverUrl }) => {
  const dialog = await openImportDialog(page, serverUrl, 'contacts');
  await chooseFile(page, 'Department,Designation,Hotline\nZoo,Curator,0891 200 0199');
  await dialog.getByLabel('Column for Phone').selectOption('Hotline');

  await page.keyboard.press('Escape');

  await expect(dialog).toContainText('Discard what you entered?');
});

test('previews the sheet that is chosen', async ({ page, serverUrl }) => {
  const header = ['Month', 'Amount'];
  const dialog = await openImportDialog(page, serverUrl, 'city-figures');
  await chooseFile(
    page,
    await buildXlsx({ Budget: [header, ['Jan 2019', 5]], Actual: [header, ['Jan 2019', 4], ['Feb 2019', 6]] }),
    'revenue.xlsx',
  );

  await dialog.getByLabel('Sheet').selectOption('Actual');

  await expect(getSubmitButton(dialog)).toHaveText('Import 2 rows');
});

test('allows another sheet after the chosen one is refused', async ({ page, serverUrl }) => {
  const rows = [
    ['Month', 'Amount'],
    ['Jan 2019', 5],
  ];
  const twoTables = [...rows, ['Amount', 'Month'], [6, 'Feb 2019']];
  const dialog = await openImportDialog(page, serverUrl, 'city-figures');
  await chooseFile(page, await buildXlsx({ Actual: rows, Budget: twoTables }), 'revenue.xlsx');
  await dialog.getByLabel('Sheet').selectOption('Budget');
  await dialog.getByText("Can't use this file").waitFor();

  await dialog.getByLabel('Sheet').selectOption('Actual');

  await expect(getSubmitButton(dialog)).toHaveText('Import 1 row');
});

test('previews a file that is dropped beside the field', async ({ page, serverUrl }) => {
  const dialog = await openImportDialog(page, serverUrl, 'settings/areas');
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['Area,Locality,Ward,GPS\nBheemili,Bheemili,3,17.891 83.441'], 'areas.csv'));
    return transfer;
  });

  await dialog.getByRole('table', { name: 'Columns' }).dispatchEvent('drop', { dataTransfer });

  await expect(getRowCounts(page)).toContainText(['Changed1']);
});

test('refuses a file over 10 MB', async ({ page, serverUrl }) => {
  const dialog = await openImportDialog(page, serverUrl, 'bins');

  await chooseFile(page, Buffer.alloc(MAX_IMPORT_BYTES + 1));

  await expect(dialog.getByRole('alert')).toContainText('Choose a file of up to 10 MB.');
});

test('keeps the file when the preview fails', async ({ page, serverUrl }) => {
  await abortRequests(page, IMPORT_PREVIEW_URL_PATTERN, { times: 1 });
  const dialog = await openImportDialog(page, serverUrl, 'bins');
  await chooseFile(page, `${BIN_HEADER}\n61-705,61,17.69,83.24`);

  await dialog.getByRole('button', { name: 'Retry' }).click();

  await expect(getSubmitButton(dialog)).toHaveText('Import 1 row');
});

test('keeps the preview when saving fails', async ({ page, serverUrl }) => {
  await abortRequests(page, IMPORT_SAVE_URL_PATTERN, { times: 1 });
  const dialog = await openImportDialog(page, serverUrl, 'bins');
  await chooseFile(page, `${BIN_HEADER}\n61-706,61,17.69,83.24`);
  await getSubmitButton(dialog).click();
  await dialog.getByText('Not confirmed').waitFor();

  await getSubmitButton(dialog).click();

  await expect(page.getByText('Imported bins: 1 new')).toBeVisible();
});
