import { act, screen, waitFor } from '@testing-library/react-native';
import { changeLanguage, t } from 'i18next';
import { createCitizen } from '../support/api';
import { replaceResponse } from '../support/cityInformation';
import { createFakeDevice } from '../support/fakeDevice';
import { buildPoi } from '../support/pois';
import { changeSettings, fillField, pressButton, renderSignedInApp, restartApp } from '../support/renderApp';

const PARK = buildPoi('Park', 240, { nameTelugu: 'పార్కు', details: 'All day', detailsTelugu: 'రోజంతా' });
const CONTACTS = [
  { id: '1', department: 'Revenue', designation: 'Cashier' },
  {
    id: '2',
    department: 'Revenue',
    departmentTelugu: 'రెవెన్యూ',
    designation: 'Help Desk',
    designationTelugu: 'హెల్ప్\u200cడెస్క్',
  },
  { id: '3', department: 'Zoo', designation: 'Curator' },
].map((contact) => ({ ...contact, phone: '101', email: '' }));

async function renderInTelugu(path, pois = [PARK]) {
  const device = createFakeDevice();
  device.services.system.getLanguageCode = () => 'te';
  replaceResponse(device, 'GET /pois/catalog', { version: '1', items: pois });
  replaceResponse(device, 'GET /contacts', { items: CONTACTS, nextCursor: null });
  return renderSignedInApp(await createCitizen({ language: 'te' }), { device, path });
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(({ props }) => props.children);
}

describe('places', () => {
  test('Nearby shows the Telugu name, or else the English one', async () => {
    await renderInTelugu('/nearby', [PARK, buildPoi('Library', 900)]);

    await screen.findByText('పార్కు');

    expect(listTexts(/^(పార్కు|Park|Library)$/)).toEqual(['పార్కు', 'Library']);
  });

  test('a pin has the Telugu name, and opens the Telugu details', async () => {
    await renderInTelugu('/nearby');

    await pressButton('పార్కు');

    expect(await screen.findByText('రోజంతా')).toBeOnTheScreen();
  });

  test('the rating sheet has the Telugu name', async () => {
    await renderInTelugu('/toilets');
    await screen.findByText('పార్కు');

    await pressButton(t('toilets.rate'));

    expect(await screen.findByRole('heading', { name: 'పార్కు' })).toBeOnTheScreen();
  });

  test('an open list follows a change of language', async () => {
    await renderInTelugu('/toilets');
    await screen.findByText('పార్కు');

    await act(() => changeLanguage('en'));

    expect(await screen.findByRole('button', { name: 'Directions to Park' })).toBeOnTheScreen();
  });

  test.each([
    [3_000, 'పార్కు'],
    [7_000, 'Park'],
  ])('a catalog of %i points with Telugu text opens offline, and shows %s', async (poiCount, expectedName) => {
    const text = { nameTelugu: 'ఎంవీపీ కాలనీ రైతు బజార్', details: 'All day', detailsTelugu: 'ఉ. 6 నుంచి రా. 8 వరకు' };
    const distantPoi = buildPoi('MVP Colony Rythu Bazaar', 0, { ...text, lat: 17.89012, lng: 83.44123 });
    const distantPois = Array.from({ length: poiCount - 1 }, () => ({ ...distantPoi, id: crypto.randomUUID() }));
    const device = await renderInTelugu('/nearby', [PARK, ...distantPois]);
    await screen.findByText('పార్కు');
    await waitFor(() => expect(Object.keys(device.disk)).toContain('storage/dataset-["poiCatalog","wifi"]'));
    await changeSettings(device, { network: 'offline' });

    restartApp(device, '/nearby');

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  });
});

describe('contacts', () => {
  test('a department has the Telugu name of any of its contacts, or else its English one', async () => {
    await renderInTelugu('/contacts');

    await screen.findByText('Cashier');

    expect(listTexts(/^(రెవెన్యూ|Revenue|Zoo)$/)).toEqual(['రెవెన్యూ', 'Zoo']);
  });

  test.each([
    ['హెల్ప్డెస్క్', ['హెల్ప్\u200cడెస్క్']],
    ['help', ['హెల్ప్\u200cడెస్క్']],
    ['రెవెన్యూ', ['Cashier', 'హెల్ప్\u200cడెస్క్']],
  ])('a search for %s finds %j', async (searchText, expectedDesignations) => {
    await renderInTelugu('/contacts');
    await screen.findByText('Cashier');

    await fillField(t('contacts.search'), searchText);

    expect(listTexts(/^(Cashier|Curator|హెల్ప్.*)$/)).toEqual(expectedDesignations);
  });
});
