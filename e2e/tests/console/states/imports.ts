import { getPanel, waitForSkeleton } from '../../../support/console';
import { abortRequests, suspendRequests } from '../../../support/consoleFaults';
import { openNewIssue } from '../../../support/consoleScenarios';
import {
  BOUNDARIES_URL_PATTERN,
  chooseFile,
  IMPORT_PREVIEW_URL_PATTERN,
  IMPORT_SAVE_URL_PATTERN,
  openBoundariesPage,
  openImportDialog,
  previewBoundaryFile,
  saveBoundaries,
} from '../../../support/imports';

const BINS = `Dustbins of Zone 3
S.No;Bin No.;Ward;Lat;Long;In charge
1;18-401;Ward 18;17,7412;83,3385;S. Naidu
2;18-402;Ward 18;17,7431;83,3361;S. Naidu
3;27-403;Ward 27;17,7281;83,3086;K. Raju
`;
const INVALID_BINS = `${BINS}4;27-404;Ward 27;83,3091;17,7275;K. Raju\n5;27-405;East;17,3616;78,4747;\n6;;27;17,73;83,31;Ravi`;

async function previewBins(page, serverUrl, content, expectedText) {
  const dialog = await openImportDialog(page, serverUrl, 'bins');
  await chooseFile(page, content, 'Zone 3 dustbins.csv');
  await dialog.getByText(expectedText).waitFor();
}

export const IMPORT_STATES = {
  import: async (page, serverUrl) => {
    await openImportDialog(page, serverUrl, 'bins');
    await page.getByText('Drop a file here').waitFor();
  },
  'import-checking': async (page, serverUrl) => {
    await suspendRequests(page, IMPORT_PREVIEW_URL_PATTERN);
    await previewBins(page, serverUrl, BINS, 'Checking the file');
  },
  'import-preview': (page, serverUrl) => previewBins(page, serverUrl, `${BINS}Total;3`, 'Import 3 rows'),
  'import-row-errors': (page, serverUrl) => previewBins(page, serverUrl, INVALID_BINS, '3 rows to correct'),
  'import-missing-column': (page, serverUrl) =>
    previewBins(page, serverUrl, BINS.replace('Bin No.', 'Tag'), 'No column was found'),
  'import-refused': (page, serverUrl) => previewBins(page, serverUrl, Buffer.from(BINS, 'utf16le'), 'not UTF-8'),
  'import-save-error': async (page, serverUrl) => {
    await abortRequests(page, IMPORT_SAVE_URL_PATTERN);
    await previewBins(page, serverUrl, BINS, 'Import 3 rows');
    await page.getByRole('button', { name: 'Import 3 rows' }).click();
    await page.getByText('Not confirmed').waitFor();
  },
  'ward-boundaries': async (page, serverUrl) => {
    await saveBoundaries(serverUrl);
    await openBoundariesPage(page, serverUrl);
    await page.getByRole('group', { name: 'Map of the wards' }).waitFor();
  },
  'ward-boundaries-loading': async (page, serverUrl) => {
    await suspendRequests(page, BOUNDARIES_URL_PATTERN);
    await openBoundariesPage(page, serverUrl);
    await waitForSkeleton(page);
  },
  'ward-boundaries-empty': async (page, serverUrl) => {
    await openBoundariesPage(page, serverUrl);
    await page.getByText('No ward boundaries yet').waitFor();
  },
  'ward-boundaries-error': async (page, serverUrl) => {
    await abortRequests(page, BOUNDARIES_URL_PATTERN);
    await openBoundariesPage(page, serverUrl);
    await page.getByText("Can't load ward boundaries").waitFor();
  },
  'ward-boundaries-preview': async (page, serverUrl) => {
    await openBoundariesPage(page, serverUrl);
    await previewBoundaryFile(page, serverUrl);
  },
  'ward-boundaries-complaint': async (page, serverUrl) => {
    await saveBoundaries(serverUrl);
    await openNewIssue(page, serverUrl);
    await getPanel(page).locator('.leaflet-wards-pane path').first().waitFor({ state: 'attached' });
  },
};
