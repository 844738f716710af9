import {
  areaResource,
  createCityRecord,
  createComplaint,
  getCityRecord,
  getComplaint,
  listAreas,
  listSanitationFeed,
  updateCityRecord,
} from '@civic/contract';
import { expect } from 'vitest';
import { buildComplaintRequest } from '../support/complaints';
import { waitUntilBlocked } from '../support/locks';
import { uploadTestPhoto } from '../support/photos';
import { createCitizen } from '../support/users';
import { test } from './support';

async function editArea(editor, id, changes) {
  const area = await getCityRecord(editor.connection, areaResource, id);
  return updateCityRecord(editor.connection, areaResource, area, { ...area, ...changes });
}

async function reportSanitation(citizen) {
  const { name, mobile, areaId, connection } = citizen;
  const photoIds = [(await uploadTestPhoto(citizen)).id];
  const fields = { kind: 'sanitation', category: 'garbageDump', name, mobile, areaId, photoIds };
  return createComplaint(connection, buildComplaintRequest(fields));
}

async function countFeedItems(citizen) {
  return (await listSanitationFeed(citizen.connection, {})).items.length;
}

test('offers a new area to residents who register', async ({ testServer, editor }) => {
  const neighbour = await getCityRecord(editor.connection, areaResource, 'rushikonda');

  await createCityRecord(editor.connection, areaResource, { ...neighbour, name: 'IT Hill', lat: 17.8 });

  const { items } = await listAreas(testServer.guestConnection);
  expect(items).toContainEqual(expect.objectContaining({ id: 'it-hill', name: 'IT Hill', locality: 'Rushikonda' }));
});

test('gives a new area the existing spelling of its locality', async ({ editor }) => {
  const neighbour = await getCityRecord(editor.connection, areaResource, 'rushikonda');
  const input = { ...neighbour, name: 'Hill Top', locality: 'RUSHIKONDA' };

  expect(await createCityRecord(editor.connection, areaResource, input)).toMatchObject({ locality: 'Rushikonda' });
});

test('gives an edited area the existing spelling of its locality', async ({ editor }) => {
  expect(await editArea(editor, 'pendurthi', { locality: 'mvp colony' })).toMatchObject({ locality: 'MVP Colony' });
});

test("applies a change of a locality's letter case to its other areas and their feed", async ({
  testServer,
  editor,
}) => {
  const neighbour = await createCitizen(testServer, { areaId: 'tagarapuvalasa' });
  await reportSanitation(neighbour);
  await editArea(editor, 'chittivalasa', { locality: 'Tagarapuvalasa' });

  await editArea(editor, 'chittivalasa', { locality: 'TAGARAPUVALASA' });

  expect((await getCityRecord(editor.connection, areaResource, 'tagarapuvalasa')).locality).toBe('TAGARAPUVALASA');
  expect(await countFeedItems(neighbour)).toBe(1);
});

test('refuses the name of another area in the same ward', async ({ editor }) => {
  const request = editArea(editor, 'rushikonda', { name: 'madhurawada', wardNo: 7 });

  await expect(request).rejects.toMatchObject({ fields: { name: 'duplicateRecord' } });
});

test('keeps the feed of a renamed locality', async ({ testServer, editor }) => {
  const citizen = await createCitizen(testServer, { areaId: 'kommadi' });
  await reportSanitation(citizen);

  await editArea(editor, 'kommadi', { name: 'Kommadi Junction', locality: 'Kommadi Junction' });

  expect(await countFeedItems(citizen)).toBe(1);
});

test('moves only its own complaints when an area leaves a shared locality', async ({ testServer, editor }) => {
  await editArea(editor, 'chittivalasa', { locality: 'Bheemili' });
  const movingCitizen = await createCitizen(testServer, { areaId: 'chittivalasa' });
  const stayingCitizen = await createCitizen(testServer, { areaId: 'bheemili' });
  for (const citizen of [movingCitizen, stayingCitizen, stayingCitizen]) await reportSanitation(citizen);

  await editArea(editor, 'chittivalasa', { locality: 'Chittivalasa' });

  expect([await countFeedItems(movingCitizen), await countFeedItems(stayingCitizen)]).toEqual([1, 2]);
});

test('keeps a complaint in the feed if it arrives while its locality is being renamed', async ({ testServer }) => {
  const citizen = await createCitizen(testServer, { areaId: 'paradesipalem' });
  const rename = await testServer.database.startTransaction().execute();
  await rename.updateTable('areas').set({ locality: 'Paradesi Palem' }).where('id', '=', 'paradesipalem').execute();

  const submission = reportSanitation(citizen);
  try {
    await waitUntilBlocked(testServer, 1);
  } finally {
    await rename.commit().execute();
  }
  await submission;

  expect(await countFeedItems(citizen)).toBe(1);
});

test("gives an area's new ward only to later complaints", async ({ testServer, editor }) => {
  const citizen = await createCitizen(testServer, { areaId: 'chepaluppada' });
  const earlierComplaint = await reportSanitation(citizen);

  await editArea(editor, 'chepaluppada', { wardNo: 99 });

  expect(await getComplaint(citizen.connection, earlierComplaint.id)).toMatchObject({ wardNo: 4 });
  expect(await reportSanitation(citizen)).toMatchObject({ wardNo: 99 });
});
