import {
  contactResource,
  createCityRecord,
  getPoiCatalog,
  listCityRecords,
  listContacts,
  poiResource,
  updateCityRecord,
} from '@civic/contract';
import { describe, expect } from 'vitest';
import { getItemIds } from '../support/complaints';
import { fetchRaw } from '../support/http';
import { CONTACT, HOTSPOT, test } from './support';

/** U+200C keeps two consonants from forming a conjunct. */
const POI_TELUGU = { nameTelugu: 'సెక్టార్ ౪ బస్\u200cస్టాప్', detailsTelugu: 'రోజంతా' };
const CONTACT_TELUGU = { departmentTelugu: 'రెవెన్యూ', designationTelugu: 'హెల్ప్\u200cడెస్క్' };

describe.for([
  ['place', poiResource, HOTSPOT, POI_TELUGU, (connection) => getPoiCatalog(connection, 'wifi')],
  ['contact', contactResource, CONTACT, CONTACT_TELUGU, listContacts],
])('the Telugu text of a %s', ([, resource, input, teluguFields, fetchAppList]) => {
  const createRecord = (editor) => createCityRecord(editor.connection, resource, { ...input, ...teluguFields });

  test('reaches the app as typed', async ({ editor }) => {
    await createRecord(editor);

    expect((await fetchAppList(editor.connection)).items).toMatchObject([{ ...input, ...teluguFields }]);
  });

  test('survives an edit that omits it', async ({ editor }) => {
    const record = await createRecord(editor);

    expect(await updateCityRecord(editor.connection, resource, record, input)).toMatchObject(teluguFields);
  });

  test('is cleared by empty text', async ({ editor }) => {
    const emptyFields = Object.fromEntries(Object.keys(teluguFields).map((name) => [name, '']));
    const record = await createRecord(editor);

    const editedRecord = await updateCityRecord(editor.connection, resource, record, { ...input, ...emptyFields });

    expect(editedRecord).toMatchObject(emptyFields);
  });

  test('does not make a duplicate unique', async ({ editor }) => {
    await createCityRecord(editor.connection, resource, input);

    await expect(createRecord(editor)).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

test('omits empty Telugu text from the catalog', async ({ editor }) => {
  await createCityRecord(editor.connection, poiResource, HOTSPOT);

  const response = await fetchRaw(editor.connection, '/pois/catalog?kind=wifi');

  expect((await response.json()).items).toEqual([{ id: expect.any(String), ...HOTSPOT }]);
});

test('downloads a catalog again whose stored copy has the current version but no Telugu', async ({ editor }) => {
  const { id } = await createCityRecord(editor.connection, poiResource, { ...HOTSPOT, ...POI_TELUGU });
  const { version } = await getPoiCatalog(editor.connection, 'wifi');

  const { items } = await getPoiCatalog(editor.connection, 'wifi', { version, items: [{ id, ...HOTSPOT }] });

  expect(items).toMatchObject([POI_TELUGU]);
});

test.for(['బస్స్టాప్', 'రోజం\u200cతా', 'సెక్టార్ ౪', 'park రోజంతా'])('finds a place by %j', async (search, { editor }) => {
  const place = { ...HOTSPOT, ...POI_TELUGU, name: 'The park' };
  const { id } = await createCityRecord(editor.connection, poiResource, place);
  await createCityRecord(editor.connection, poiResource, HOTSPOT);

  expect(getItemIds(await listCityRecords(editor.connection, poiResource, { search }))).toEqual([id]);
});

test('finds a contact by its Telugu department and designation', async ({ editor }) => {
  const { id } = await createCityRecord(editor.connection, contactResource, { ...CONTACT, ...CONTACT_TELUGU });
  await createCityRecord(editor.connection, contactResource, { ...CONTACT, designation: 'Cashier' });

  const page = await listCityRecords(editor.connection, contactResource, { search: 'డెస్క్ రెవెన్యూ' });

  expect(getItemIds(page)).toEqual([id]);
});

test.for([
  ['renames the department', { departmentTelugu: 'పన్నులు' }, ['పన్నులు', 'పన్నులు', 'జూ']],
  ['changes another field', { departmentTelugu: '', phone: '112' }, ['రెవెన్యూ', '', 'జూ']],
  ['moves the contact', { department: 'Zoo', departmentTelugu: 'పన్నులు' }, ['రెవెన్యూ', 'పన్నులు', 'జూ']],
])("sets the departments' Telugu names after an edit that %s", async ([, changes, expectedNames], { editor }) => {
  const createContact = (fields) => createCityRecord(editor.connection, contactResource, { ...CONTACT, ...fields });
  await createContact({ designation: 'Cashier', departmentTelugu: 'రెవెన్యూ' });
  const contact = await createContact({});
  await createContact({ designation: 'Curator', department: 'Zoo', departmentTelugu: 'జూ' });

  await updateCityRecord(editor.connection, contactResource, contact, { ...CONTACT, ...changes });

  const { items } = await listContacts(editor.connection);
  expect(items.map(({ departmentTelugu = '' }) => departmentTelugu)).toEqual(expectedNames);
});
