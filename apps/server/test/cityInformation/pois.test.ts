import { getPoiCatalog, listNearbyPois } from '@civic/contract';
import { expect } from 'vitest';
import { createPoi, getPositionAtDistance, ORIGIN, updatePoi } from '../support/cityInformation';
import { fetchRaw } from '../support/http';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

async function listNearbyHotspots(testServer) {
  return (await listNearbyPois((await createCitizen(testServer)).connection, 'wifi', ORIGIN)).items;
}

test('lists points by distance', async ({ testServer }) => {
  await createPoi(testServer, { name: 'Far', ...getPositionAtDistance(1_100) });
  await createPoi(testServer, { name: 'Near', ...getPositionAtDistance(240) });

  expect(await listNearbyHotspots(testServer)).toMatchObject([
    { name: 'Near', distanceM: 240 },
    { name: 'Far', distanceM: 1_100 },
  ]);
});

test.for([
  ['4,999.9 m north', 1, getPositionAtDistance(4_999.9)],
  ['5,000.1 m north', 0, getPositionAtDistance(5_000.1)],
  ['4,999 m west', 1, { lng: ORIGIN.lng - 0.0472 }],
  ['5,002 m west', 0, { lng: ORIGIN.lng - 0.04723 }],
])('a point %s gives a list of length %i', async ([, expectedLength, position], { testServer }) => {
  await createPoi(testServer, position);

  expect(await listNearbyHotspots(testServer)).toHaveLength(expectedLength);
});

test.for([{ active: false }, { kind: 'callbox' }])(
  'omits a point with %j from nearby hotspots',
  async (overrides, { testServer }) => {
    await createPoi(testServer, overrides);

    expect(await listNearbyHotspots(testServer)).toEqual([]);
  },
);

test('pages through equally distant points without a gap or repeat', async ({ testServer }) => {
  for (let index = 0; index < 25; index++) await createPoi(testServer, getPositionAtDistance(100 * (index % 2)));
  const { connection } = await createCitizen(testServer);

  const firstPage = await listNearbyPois(connection, 'wifi', ORIGIN);
  const lastPage = await listNearbyPois(connection, 'wifi', ORIGIN, firstPage.nextCursor);

  expect(lastPage).toMatchObject({ items: { length: 5 }, nextCursor: null });
  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(25);
});

test('the catalog holds the active points at any distance', async ({ testServer }) => {
  await createPoi(testServer, { name: 'Distant', ...getPositionAtDistance(20_000) });
  await createPoi(testServer, { active: false });

  const catalog = await getPoiCatalog((await createCitizen(testServer)).connection, 'wifi');

  expect(catalog.items).toMatchObject([{ name: 'Distant' }]);
});

test('sends no items if the catalog is unchanged', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);
  await createPoi(testServer);
  const { version } = await getPoiCatalog(connection, 'wifi');

  const response = await fetchRaw(connection, `/pois/catalog?kind=wifi&knownVersion=${version}`);

  expect(await response.json()).toEqual({ version, items: null });
});

test.for([
  [{ name: 'Sector 4 park' }, ['Sector 4 park']],
  [{ name: 'Renamed' }, ['Renamed']],
  [{ active: false }, []],
])('after the update %j a cached catalog becomes %j', async ([columns, expectedNames], { testServer }) => {
  const { connection } = await createCitizen(testServer);
  const poi = await createPoi(testServer, { name: 'Sector 4 park' });
  const cachedCatalog = await getPoiCatalog(connection, 'wifi');
  await updatePoi(testServer, poi, columns);

  const { items } = await getPoiCatalog(connection, 'wifi', cachedCatalog);

  expect(items.map(({ name }) => name)).toEqual(expectedNames);
});

test.for([
  ['/pois?kind=bin&lat=17.7&lng=83.3', { kind: 'invalid' }],
  ['/pois?kind=wifi&lat=91&lng=', { lat: 'invalid', lng: 'invalid' }],
  ['/pois/catalog', { kind: 'required' }],
])('rejects %s', async ([path, fields], { testServer }) => {
  const response = await fetchRaw((await createCitizen(testServer)).connection, path);

  expect((await response.json()).error).toMatchObject({ code: 'invalidInput', fields });
});
