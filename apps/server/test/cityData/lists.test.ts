import {
  contactResource,
  createCityRecord,
  getCityRecord,
  listCityRecords,
  poiResource,
  rateToilet,
  setCityRecordActive,
} from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { MAX_SEARCH_ID_COUNT } from '../../src/features/cityData/queries';
import { buildFeedback, createPoi } from '../support/cityInformation';
import { getItemIds } from '../support/complaints';
import { createCitizen } from '../support/users';
import { CONTACT, test } from './support';

function listPois(editor, query) {
  return listCityRecords(editor.connection, poiResource, query);
}

test('pages through records that share a name without a gap or a repeat', async ({ testServer, editor }) => {
  const pois = [await createPoi(testServer), await createPoi(testServer), await createPoi(testServer)];

  const firstPage = await listPois(editor, { pageSize: 2 });
  const secondPage = await listPois(editor, { pageSize: 2, cursor: firstPage.nextCursor });

  expect([firstPage, secondPage].flatMap(getItemIds)).toEqual(pois.map(({ id }) => id).sort());
  expect(secondPage).toMatchObject({ nextCursor: null, totalCount: 3 });
});

test('orders names without regard to letter case', async ({ testServer, editor }) => {
  for (const name of ['beach', 'AKC Colony', 'Abid Nagar', 'Zoo']) await createPoi(testServer, { name });

  expect((await listPois(editor)).items.map(({ name }) => name)).toEqual(['Abid Nagar', 'AKC Colony', 'beach', 'Zoo']);
});

test('continues from a cursor whose record no longer matches the filters', async ({ testServer, editor }) => {
  for (const name of ['A', 'B', 'C']) await createPoi(testServer, { name });
  const { nextCursor } = await listPois(editor, { status: 'active', pageSize: 1 });
  await setCityRecordActive(editor.connection, poiResource, { id: nextCursor, active: false });

  expect((await listPois(editor, { status: 'active', cursor: nextCursor })).items).toMatchObject([{ name: 'C' }]);
});

test.for([
  [{ search: 'GATE beach' }, ['Beach Road']],
  [{ search: 'పార్కు' }, ['శివాజీ పార్కు']],
  [{ search: '%' }, ['Library']],
  [{ search: '\\' }, []],
  [{ kind: 'toilet' }, ['Library']],
])('filters places by %j', async ([filters, expectedNames], { testServer, editor }) => {
  await createPoi(testServer, { name: 'Beach Road', details: 'At the gate' });
  await createPoi(testServer, { name: 'శివాజీ పార్కు' });
  await createPoi(testServer, { name: 'Library', details: '100% free', kind: 'toilet' });

  expect((await listPois(editor, filters)).items.map(({ name }) => name)).toEqual(expectedNames);
});

test('ignores the case of a letter outside ASCII', async ({ testServer, editor }) => {
  const { id } = await createPoi(testServer, { name: 'BEACH CAFÉ' });

  expect(getItemIds(await listPois(editor, { search: 'café' }))).toEqual([id]);
});

test.for([MAX_SEARCH_ID_COUNT, MAX_SEARCH_ID_COUNT + 2])(
  'counts all %i matches of a search',
  async (matchCount, { testServer, editor }) => {
    const gate = { kind: 'wifi', name: 'Gate', lat: 17.7, lng: 83.3 };
    await testServer.database.insertInto('pois').values(Array(matchCount).fill(gate)).execute();
    await createPoi(testServer, { name: 'Library' });

    expect(await listPois(editor, { search: 'gate' })).toMatchObject({ totalCount: matchCount });
  },
);

test('finds a contact by a phone number without separators', async ({ editor }) => {
  const { id } = await createCityRecord(editor.connection, contactResource, CONTACT);
  await createCityRecord(editor.connection, contactResource, { ...CONTACT, phone: '112' });

  expect(getItemIds(await listCityRecords(editor.connection, contactResource, { search: '08912561234' }))).toEqual([
    id,
  ]);
});

test('lists each toilet with its own rating', async ({ testServer, editor }) => {
  const toilet = await createPoi(testServer, { kind: 'toilet', name: 'Market' });
  await createPoi(testServer, { kind: 'toilet', name: 'Park' });
  for (const rating of [2, 5]) {
    await rateToilet((await createCitizen(testServer)).connection, toilet.id, buildFeedback({ rating }));
  }

  expect((await listPois(editor)).items).toMatchObject([
    { name: 'Market', averageRating: 3.5, ratingCount: 2 },
    { name: 'Park', averageRating: null, ratingCount: 0 },
  ]);
});

test.for([
  ['an unknown', randomUUID(), 'notFound'],
  ['a malformed', 'abc', 'invalidInput'],
])('refuses %s id', async ([, id, code], { editor }) => {
  await expect(getCityRecord(editor.connection, poiResource, id)).rejects.toMatchObject({ code });
});

test('refuses a malformed cursor', async ({ editor }) => {
  await expect(listPois(editor, { cursor: 'abc' })).rejects.toMatchObject({ fields: { cursor: 'invalid' } });
});
