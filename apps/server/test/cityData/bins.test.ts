import {
  binResource,
  createCityRecord,
  listBinOfficers,
  listCityRecords,
  lookUpBin,
  setCityRecordActive,
  updateCityRecord,
} from '@civic/contract';
import { expect } from 'vitest';
import { getItemIds } from '../support/complaints';
import { sendConcurrently } from '../support/concurrency';
import { createCitizen, createOfficial } from '../support/users';
import { BIN, test } from './support';

function createBin(editor, overrides = {}) {
  return createCityRecord(editor.connection, binResource, { ...BIN, ...overrides });
}

test('gives a new bin a QR payload that the app finds it by', async ({ testServer, editor }) => {
  const { qrPayload } = await createBin(editor, { id: 'Z2/18.a' });

  const bin = await lookUpBin((await createCitizen(testServer)).connection, qrPayload);

  expect(bin).toMatchObject({ id: 'Z2/18.a', wardNo: 18 });
});

test("refuses a number that is another bin's QR payload", async ({ testServer, editor }) => {
  await createBin(editor, { id: '101' });
  await testServer.database.updateTable('bins').set({ qrPayload: '102' }).execute();

  await expect(createBin(editor, { id: '102' })).rejects.toMatchObject({ fields: { id: 'duplicateRecord' } });
});

test('keeps the QR payload when a bin moves to another ward', async ({ editor }) => {
  const bin = await createBin(editor, { id: '18/032' });

  const movedBin = await updateCityRecord(editor.connection, binResource, bin, {
    ...bin,
    wardNo: 19,
    qrPayload: 'other',
  });

  expect(movedBin).toMatchObject({ wardNo: 19, qrPayload: bin.qrPayload });
});

test("refuses to change a bin's number", async ({ editor }) => {
  const request = updateCityRecord(editor.connection, binResource, await createBin(editor), { ...BIN, id: '18-033' });

  await expect(request).rejects.toMatchObject({ fields: { id: 'immutable' } });
});

test('refuses a number that residents would type like an existing one', async ({ editor }) => {
  await createBin(editor);

  await expect(createBin(editor, { id: 'bin 18032' })).rejects.toMatchObject({ fields: { id: 'duplicateRecord' } });
});

test('creates one bin from concurrent requests for one number', async ({ editor }) => {
  expect(await sendConcurrently(3, () => createBin(editor))).toEqual(['accepted', 'invalidInput', 'invalidInput']);
});

test.for([
  [{ lat: 83.3388, lng: 17.7435 }, 'swappedCoordinates'],
  [{ lat: 17.385, lng: 78.4867 }, 'outsideCity'],
])('refuses the position %j as %s', async ([position, expectedCode], { editor }) => {
  await expect(createBin(editor, position)).rejects.toMatchObject({ fields: { position: expectedCode } });
});

test.for([{ role: 'citizen' }, { active: false }])(
  'refuses an officer with %j',
  async (profile, { testServer, editor }) => {
    const { uid } = await createOfficial(testServer, profile);

    await expect(createBin(editor, { officerUid: uid })).rejects.toMatchObject({
      fields: { officerUid: 'unknownOfficer' },
    });
  },
);

test('offers only active officials as officers', async ({ testServer, editor }) => {
  await createOfficial(testServer, { name: 'K. Raju', wardNos: [7] });
  await createOfficial(testServer, { active: false });
  await createCitizen(testServer);

  const { items } = await listBinOfficers(editor.connection);

  expect(items).toMatchObject([{ name: 'G. Murthy' }, { name: 'K. Raju', wardNos: [7] }]);
});

test('refuses the label of a deactivated bin', async ({ testServer, editor }) => {
  const { id, qrPayload } = await createBin(editor);

  await setCityRecordActive(editor.connection, binResource, { id, active: false });

  const lookup = lookUpBin((await createCitizen(testServer)).connection, qrPayload);
  await expect(lookup).rejects.toMatchObject({ code: 'binNotFound' });
});

test.for([
  [{ search: 'bin 18 0' }, ['18-001']],
  [{ wardNo: 19 }, ['19-001', '19-002']],
  [{ officerUid: 'none', status: 'active' }, ['19-001']],
  [{ status: 'inactive' }, ['19-002']],
])('filters bins by %j', async ([filters, expectedIds], { editor }) => {
  await createBin(editor, { id: '18-001', officerUid: editor.uid });
  await createBin(editor, { id: '19-001', wardNo: 19 });
  await createBin(editor, { id: '19-002', wardNo: 19 });
  await setCityRecordActive(editor.connection, binResource, { id: '19-002', active: false });

  expect(getItemIds(await listCityRecords(editor.connection, binResource, filters))).toEqual(expectedIds);
});

test("lists one officer's bins with the officer's name", async ({ editor }) => {
  await createBin(editor, { id: '18-001', officerUid: editor.uid });
  await createBin(editor, { id: '18-002' });

  const { items } = await listCityRecords(editor.connection, binResource, { officerUid: editor.uid });

  expect(items).toMatchObject([{ id: '18-001', officerName: 'G. Murthy' }]);
});
