import { binResource, importCityData, lookUpBin, MAX_CITY_PAGE_SIZE, setCityRecordActive } from '@civic/contract';
import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { createCitizen } from '../../support/api';
import { openLabelPage, openLabelTab } from '../../support/binLabels';
import { connectAsEditor, createBins } from '../../support/cityData';
import { setColorScheme, signInToConsole } from '../../support/console';
import { createAlert } from '../../support/sos';
import { test } from '../../support/test';

const A4_SIZE_PT = [595, 842];

function buildBinIds(wardNo, binCount) {
  return Array.from({ length: binCount }, (_value, index) => `${wardNo}-${100 + index}`);
}

/** Switches to print media, in which only the printout is visible. */
async function getPrintedLabels(page) {
  await page.getByRole('button', { name: 'Print' }).waitFor();
  await page.emulateMedia({ media: 'print' });
  return page.getByRole('figure');
}

async function decodeQrCode(label) {
  const image = sharp(await label.screenshot()).ensureAlpha();
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}

test('each printed code leads the app to the bin whose number is beside it', async ({ page, serverUrl }) => {
  const ids = [...buildBinIds(91, 8), 'Zone 4/Market Road.12-b'];
  await createBins(serverUrl, ids, { wardNo: 91 });
  const { connection } = await createCitizen(serverUrl);
  await openLabelPage(page, serverUrl, 'wardNo=91');
  await setColorScheme(page, 'dark');

  const labels = await getPrintedLabels(page);
  await expect(labels).toContainText(ids);
  const scannedIds = [];
  for (const label of await labels.all()) scannedIds.push((await lookUpBin(connection, await decodeQrCode(label))).id);

  expect(scannedIds).toEqual(ids);
});

test('prints 24 labels on exactly three A4 pages', async ({ page, serverUrl }, testInfo) => {
  await createBins(serverUrl, buildBinIds(92, 24), { wardNo: 92 });
  await openLabelPage(page, serverUrl, 'wardNo=92');
  await page.getByText('24 labels on 3 sheets').waitFor();

  const pdf = await page.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('labels.pdf') });

  const pageSizes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)];
  expect(pageSizes.map(([, ...size]) => size.map(Math.round))).toEqual([A4_SIZE_PT, A4_SIZE_PT, A4_SIZE_PT]);
});

test('prints only the selected bins', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'admin', 'bins');

  for (const id of ['17-006', '18-032']) await page.getByRole('checkbox', { name: `Select bin ${id}` }).check();
  const labelTab = await openLabelTab(page, 'Print 2 labels');

  await expect(await getPrintedLabels(labelTab)).toHaveText([/17-006/, /18-032/]);
});

test('announces a new SOS while the print window is open', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'admin', 'bins/18-032');
  const labelTab = await openLabelTab(page, 'Print this label');
  await labelTab.getByRole('button', { name: 'Print' }).waitFor();
  // Headless Chromium has no print window. An alert pauses scripts in the same way.
  const [printWindow] = await Promise.all([
    labelTab.waitForEvent('dialog'),
    labelTab.evaluate(() => setTimeout(alert)),
  ]);

  await createAlert(serverUrl);

  await expect(page).toHaveTitle('1 new SOS · Bins · City console');
  await printWindow.dismiss();
});

test('the label tab cannot share a process with the console', async ({ page, serverUrl }) => {
  await openLabelPage(page, serverUrl, 'wardNo=18');

  expect(await page.evaluate(() => window.crossOriginIsolated)).toBe(true);
});

test('prints no label for an inactive bin', async ({ page, serverUrl }) => {
  await createBins(serverUrl, ['93-100', '93-101'], { wardNo: 93 });
  await setCityRecordActive(await connectAsEditor(serverUrl), binResource, { id: '93-100', active: false });

  await signInToConsole(page, serverUrl, 'admin', 'bins?wardNo=93');
  const labelTab = await openLabelTab(page, 'Print labels');

  await expect(await getPrintedLabels(labelTab)).toHaveText([/93-101/]);
});

test('prints the rest of a long list in a second batch', async ({ page, serverUrl }) => {
  const ids = buildBinIds(94, MAX_CITY_PAGE_SIZE + 1);
  const file = new Blob(['Bin number,Ward,Latitude,Longitude\n', ...ids.map((id) => `${id},94,17.7431,83.3381\n`)]);
  await importCityData(await connectAsEditor(serverUrl), 'bins', { file });
  await openLabelPage(page, serverUrl, 'wardNo=94');

  await page.getByRole('button', { name: 'Next batch' }).click();
  await page.getByText('Batch 2 of 2').waitFor();

  await expect(await getPrintedLabels(page)).toHaveText([new RegExp(ids.at(-1))]);
});
