import { findNearestArea, geocodePosition, getCityConfig, listAreas, listCategories } from '@civic/contract';
import { expect } from 'vitest';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

test('serves the city configuration to guests', async ({ testServer }) => {
  const config = await getCityConfig(testServer.guestConnection);

  expect(config).toMatchObject({ cityName: 'Visakhapatnam', emergencyNumber: '112' });
});

test('lists an area for each of the 98 wards to guests', async ({ testServer }) => {
  const { items } = await listAreas(testServer.guestConnection);

  expect(new Set(items.map((area) => area.wardNo)).size).toBe(98);
  expect(items).toContainEqual(expect.objectContaining({ name: 'MVP Colony', nameTelugu: 'ఎంవీపీ కాలనీ', wardNo: 18 }));
});

test('lists the categories with their due hours', async ({ testServer }) => {
  const { items } = await listCategories((await createCitizen(testServer)).connection);

  expect(items).toContainEqual(expect.objectContaining({ code: 'pothole', kind: 'issue', dueHours: 72 }));
  expect(items).toContainEqual(expect.objectContaining({ code: 'newRoad', kind: 'request', dueHours: null }));
});

test('geocodes a position to the nearest area', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);

  const { address } = await geocodePosition(connection, { lat: 17.7431, lng: 83.3381 });

  expect(address).toEqual({ formatted: 'MVP Colony, Ward 18', suburb: 'Ward 18', postcode: '530017' });
});

test('chooses the same area as the app across the city and beyond its edge', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);
  const { items: areas } = await listAreas(connection);
  const positions = areas.flatMap(({ lat, lng }) =>
    [0.004, -0.02, 0.07].map((offset) => ({ lat: lat + offset, lng: lng - offset })),
  );

  const results = await Promise.all(positions.map((position) => geocodePosition(connection, position)));

  expect(results.map(({ areaId }) => areaId)).toEqual(
    positions.map((position) => findNearestArea(areas, position)?.id ?? null),
  );
});

test('returns no address outside the city', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);

  const result = await geocodePosition(connection, { lat: 17.385, lng: 78.4867 });

  expect(result).toEqual({ address: null, areaId: null, wardNo: null });
});

test('rejects an empty coordinate instead of reading it as 0', async ({ testServer }) => {
  const { connection } = await createCitizen(testServer);

  const request = geocodePosition(connection, { lat: '', lng: 83.3 });

  await expect(request).rejects.toMatchObject({ status: 400, fields: { lat: 'invalid' } });
});
