import { listToiletComments } from '@civic/contract';
import { openLabelPage } from '../../../support/binLabels';
import {
  BIN_LIST_URL_PATTERN,
  causeEditConflict,
  clickSave,
  connectAsEditor,
  fillFields,
  getField,
  openCityDialog,
} from '../../../support/cityData';
import { signInToConsole, waitForSkeleton } from '../../../support/console';
import { abortRequests, overrideResponseFields, suspendRequests } from '../../../support/consoleFaults';

const FIGURES_URL_PATTERN = /\/staff\/city-figures$/;

async function openPage(page, serverUrl, path, expectedText) {
  await signInToConsole(page, serverUrl, 'admin', path);
  await page.getByRole('main').getByText(expectedText).first().waitFor();
}

/** The lists share their loading, empty and error states. */
export const CITY_DATA_STATES = {
  'city-bins': async (page, serverUrl) => {
    await openPage(page, serverUrl, 'bins', '18-032');
    await page.getByRole('checkbox', { name: 'Select bin 18-032' }).check();
  },
  'city-bins-loading': async (page, serverUrl) => {
    await suspendRequests(page, BIN_LIST_URL_PATTERN);
    await openPage(page, serverUrl, 'bins', 'Bin number');
    await waitForSkeleton(page);
  },
  'city-bins-empty': async (page, serverUrl) => {
    await overrideResponseFields(page, BIN_LIST_URL_PATTERN, { items: [], nextCursor: null, totalCount: 0 });
    await openPage(page, serverUrl, 'bins', 'No bins yet');
  },
  'city-bins-no-match': (page, serverUrl) => openPage(page, serverUrl, 'bins/unknown?search=unknown', 'Bin not found'),
  'city-bins-error': async (page, serverUrl) => {
    await abortRequests(page, BIN_LIST_URL_PATTERN);
    await openPage(page, serverUrl, 'bins', "Can't load bins");
  },
  'city-bin-details': (page, serverUrl) => openPage(page, serverUrl, 'bins/18-032', 'Print this label'),
  'city-bin-field-errors': async (page, serverUrl) => {
    const dialog = await openCityDialog(page, serverUrl, 'bins', 'Add bin');
    await fillFields(dialog, { 'Bin number': '18032', Coordinates: '83.3381, 17.7431', Ward: '18' });
    await clickSave(dialog);
    await dialog.getByText('swapped').waitFor();
  },
  'city-bin-conflict': (page, serverUrl) => causeEditConflict(page, serverUrl, '18-040'),
  'city-bin-deactivation': (page, serverUrl) => openCityDialog(page, serverUrl, 'bins/18-032', 'Deactivate'),
  'city-bin-labels': async (page, serverUrl) => {
    await openLabelPage(page, serverUrl, 'status=active');
    await page.getByRole('button', { name: 'Print' }).waitFor();
  },
  'city-bin-labels-empty': async (page, serverUrl) => {
    await openLabelPage(page, serverUrl, 'status=inactive');
    await page.getByText('No labels to print').waitFor();
  },
  'city-toilet-details': async (page, serverUrl) => {
    const [{ toiletId }] = (await listToiletComments(await connectAsEditor(serverUrl))).items;
    await signInToConsole(page, serverUrl, 'admin', `places/toilet/${toiletId}`);
    await page.getByRole('article').first().waitFor();
  },
  'city-place-form': async (page, serverUrl) => {
    const dialog = await openCityDialog(page, serverUrl, 'places', 'Add hotspot');
    await getField(dialog, 'Coordinates').press('Tab');
  },
  'city-contacts': (page, serverUrl) => openPage(page, serverUrl, 'contacts', 'Chief Engineer'),
  'city-contact-form': async (page, serverUrl) => {
    const dialog = await openCityDialog(page, serverUrl, 'contacts', 'Add contact');
    await fillFields(dialog, { Department: 'Horticulture', Designation: 'Tree Officer' });
  },
  'city-figures': (page, serverUrl) => openPage(page, serverUrl, 'city-figures', 'Update counts'),
  'city-figures-empty': async (page, serverUrl) => {
    await overrideResponseFields(page, FIGURES_URL_PATTERN, { revenue: [], streetLighting: null });
    await openPage(page, serverUrl, 'city-figures', 'No revenue figures yet');
  },
  'city-revenue-form': async (page, serverUrl) => {
    await fillFields(await openCityDialog(page, serverUrl, 'city-figures', 'Add month'), { Amount: '48.2 cr' });
  },
  'city-categories': (page, serverUrl) => openPage(page, serverUrl, 'settings/categories', 'Dead animal'),
  'city-category-form': (page, serverUrl) => openCityDialog(page, serverUrl, 'settings/categories', 'Add category'),
  'city-area-form': async (page, serverUrl) => {
    const dialog = await openCityDialog(page, serverUrl, 'settings/areas/adarsh-nagar', 'Edit');
    await fillFields(dialog, { Locality: 'MVP Colony', Ward: '18' });
  },
};
