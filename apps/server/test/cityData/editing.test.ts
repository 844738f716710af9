import {
  contactResource,
  createCityRecord,
  getCityRecord,
  getDashboard,
  getPoiCatalog,
  listContacts,
  poiResource,
  setCityRecordActive,
  updateCityRecord,
} from '@civic/contract';
import { describe, expect } from 'vitest';
import { updatePoi } from '../support/cityInformation';
import { sendConcurrently } from '../support/concurrency';
import { CONTACT, HOTSPOT, listAuditDetails, test } from './support';

function createHotspot(editor) {
  return createCityRecord(editor.connection, poiResource, HOTSPOT);
}

function editHotspot(editor, hotspot, changes) {
  return updateCityRecord(editor.connection, poiResource, hotspot, { ...HOTSPOT, ...changes });
}

test('refuses an edit of an outdated version, and keeps the newer values', async ({ testServer, editor }) => {
  const hotspot = await createHotspot(editor);
  await updatePoi(testServer, hotspot, { details: 'Evenings' });

  const request = editHotspot(editor, hotspot, { name: 'Library' });

  await expect(request).rejects.toMatchObject({ status: 409 });
  expect(await getCityRecord(editor.connection, poiResource, hotspot.id)).toMatchObject({
    ...HOTSPOT,
    details: 'Evenings',
  });
});

test('accepts one of several concurrent edits', async ({ editor }) => {
  const hotspot = await createHotspot(editor);

  const outcomes = await sendConcurrently(5, (index) => editHotspot(editor, hotspot, { name: `Gate ${index}` }));

  expect(outcomes.filter((outcome) => outcome === 'accepted')).toHaveLength(1);
});

test('answers a repeated edit like the first', async ({ editor }) => {
  const hotspot = await createHotspot(editor);
  const firstResult = await editHotspot(editor, hotspot, { name: 'Library' });

  expect(await editHotspot(editor, hotspot, { name: 'Library' })).toEqual(firstResult);
});

test.for([
  ['place', poiResource, HOTSPOT, { name: 'duplicateRecord' }],
  ['contact', contactResource, CONTACT, { designation: 'duplicateRecord' }],
])('refuses to create the same %s twice', async ([, resource, input, fields], { editor }) => {
  await createCityRecord(editor.connection, resource, input);

  await expect(createCityRecord(editor.connection, resource, input)).rejects.toMatchObject({ fields });
});

test("refuses to change a place's kind", async ({ editor }) => {
  const request = editHotspot(editor, await createHotspot(editor), { kind: 'toilet' });

  await expect(request).rejects.toMatchObject({ fields: { kind: 'immutable' } });
});

test('audits each change once', async ({ testServer, editor }) => {
  const hotspot = await createHotspot(editor);

  for (const details of ['Evenings', 'Evenings']) await editHotspot(editor, hotspot, { details });
  for (const active of [false, false, true]) {
    await setCityRecordActive(editor.connection, poiResource, { id: hotspot.id, active });
  }

  expect(await listAuditDetails(testServer, editor)).toEqual(
    ['created', 'edited', 'deactivated', 'reactivated'].map((change) => ({
      dataset: 'wifi',
      name: HOTSPOT.name,
      change,
    })),
  );
});

describe('the app', () => {
  test('replaces its cached catalog after an edit', async ({ editor }) => {
    const hotspot = await createHotspot(editor);
    const cachedCatalog = await getPoiCatalog(editor.connection, 'wifi');

    await editHotspot(editor, hotspot, { name: 'Library' });

    expect((await getPoiCatalog(editor.connection, 'wifi', cachedCatalog)).items).toMatchObject([{ name: 'Library' }]);
  });

  test('counts a new hotspot before the next scheduled refresh', async ({ testServer, editor }) => {
    await createHotspot(editor);

    await testServer.runDueJobs();

    const { items } = await getDashboard(editor.connection);
    expect(items.find(({ key }) => key === 'wifi').series).toEqual([{ label: 'mvp-colony', value: 1 }]);
  });

  test('does not list a deactivated contact', async ({ editor }) => {
    const { id } = await createCityRecord(editor.connection, contactResource, CONTACT);
    await createCityRecord(editor.connection, contactResource, { ...CONTACT, designation: 'Cashier' });

    await setCityRecordActive(editor.connection, contactResource, { id, active: false });

    expect((await listContacts(editor.connection)).items).toMatchObject([{ designation: 'Cashier' }]);
  });
});

test("gives a contact its department's saved letter case", async ({ editor }) => {
  await createCityRecord(editor.connection, contactResource, CONTACT);
  const input = { ...CONTACT, department: CONTACT.department.toUpperCase(), designation: 'Cashier' };

  const contact = await createCityRecord(editor.connection, contactResource, input);

  expect(contact.department).toBe(CONTACT.department);
});

test("applies a change of a department's letter case to its other contacts", async ({ editor }) => {
  const contact = await createCityRecord(editor.connection, contactResource, CONTACT);
  await createCityRecord(editor.connection, contactResource, { ...CONTACT, designation: 'Cashier' });
  const department = CONTACT.department.toUpperCase();

  await updateCityRecord(editor.connection, contactResource, contact, { ...CONTACT, department });

  expect((await listContacts(editor.connection)).items).toMatchObject([{ department }, { department }]);
});
