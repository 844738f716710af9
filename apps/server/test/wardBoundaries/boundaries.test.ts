import {
  createComplaint,
  geocodePosition,
  getWardBoundaries,
  previewWardBoundaries,
  removeWardBoundaries,
  replaceWardBoundaries,
} from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { fetchRaw } from '../support/http';
import { buildGeoJson } from '../support/importFiles';
import { test } from '../support/imports';
import { createCitizen } from '../support/users';

/** The nearest area is MVP Colony, in ward 18. Ward 17 has the area Adarsh Nagar. */
const POSITION = { lat: 17.7431, lng: 83.3381 };
const DISTANT_POSITION = { lat: 17.69, lng: 83.2 };

function buildSquare(radius, { lat, lng } = POSITION) {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => [lng + x * radius, lat + y * radius]);
}

function buildWard(ward, ...rings) {
  return [{ ward }, 'Polygon', rings];
}

function uploadWards({ connection }, ...features) {
  return replaceWardBoundaries(connection, { file: new Blob([buildGeoJson(...features)]), wardProperty: 'ward' });
}

async function getAddress({ connection }, position = POSITION) {
  return (await geocodePosition(connection, position)).address?.formatted;
}

describe('geocoding', () => {
  test.for([
    ['a polygon', [buildWard('Ward 17', buildSquare(0.01))]],
    [
      '3D positions',
      [
        buildWard(
          17,
          buildSquare(0.01).map((position) => [...position, 0]),
        ),
      ],
    ],
    ['a MultiPolygon', [[{ ward: 17 }, 'MultiPolygon', [[buildSquare(0.01, DISTANT_POSITION)], [buildSquare(0.01)]]]]],
    ['several features', [buildWard(17, buildSquare(0.01)), buildWard(17, buildSquare(0.01, DISTANT_POSITION))]],
    ['a larger ward around it', [buildWard(16, buildSquare(0.02)), buildWard(17, buildSquare(0.01))]],
  ])('uses the containing ward with %s, and its area', async ([, features], { editor }) => {
    await uploadWards(editor, ...features);

    expect(await getAddress(editor)).toBe('Adarsh Nagar, Ward 17');
  });

  test.for([
    ['in a hole', [buildSquare(0.01), buildSquare(0.001)]],
    [
      'inside the bounding box only',
      [
        [
          [83.33, 17.73],
          [83.34, 17.73],
          [83.33, 17.75],
          [83.33, 17.73],
        ],
      ],
    ],
  ])('uses the nearest area for a position %s', async ([, rings], { editor }) => {
    await uploadWards(editor, buildWard(17, ...rings));

    expect(await getAddress(editor)).toBe('MVP Colony, Ward 18');
  });

  test('names the nearest locality in a ward without an area', async ({ editor }) => {
    await uploadWards(editor, buildWard(120, buildSquare(0.01)));

    expect(await getAddress(editor)).toBe('MVP Colony, Ward 120');
  });

  test('finds an address in a ward more than 8 km from every area', async ({ editor }) => {
    await uploadWards(editor, buildWard(17, buildSquare(0.5)), buildWard(18, buildSquare(0.01)));

    expect(await getAddress(editor, { lat: 18.2, lng: 83 })).toBe('Adarsh Nagar, Ward 17');
  });

  test('gives a new complaint the containing ward', async ({ editor, testServer }) => {
    const { connection } = await createCitizen(testServer);
    await uploadWards(editor, buildWard(17, buildSquare(0.01)));

    const complaint = await createComplaint(connection, {
      id: randomUUID(),
      kind: 'issue',
      category: 'pothole',
      description: 'A deep pothole at the junction.',
      ...POSITION,
    });

    expect(complaint).toMatchObject({ wardNo: 17, locality: 'Adarsh Nagar' });
  });

  test('uses the nearest area again after the boundaries are removed', async ({ editor }) => {
    await uploadWards(editor, buildWard(17, buildSquare(0.01)));

    await removeWardBoundaries(editor.connection);

    expect(await getAddress(editor)).toBe('MVP Colony, Ward 18');
  });
});

describe('replacing', () => {
  test('counts wards, not features', async ({ editor }) => {
    const result = await uploadWards(editor, ...[17, '017', 18].map((ward) => buildWard(ward, buildSquare(0.01))));

    expect(result).toEqual({ wardCount: 2 });
  });

  test('audits the number of wards', async ({ editor }) => {
    await uploadWards(editor, buildWard(17, buildSquare(0.01)), buildWard(17, buildSquare(0.01, DISTANT_POSITION)));

    expect(await editor.selectRows('auditEvents')).toMatchObject([
      { action: 'replaceWardBoundaries', details: { wardCount: 1 } },
    ]);
  });

  test('keeps one of several concurrent uploads', async ({ editor }) => {
    await Promise.all([16, 17, 18].map((ward) => uploadWards(editor, buildWard(ward, buildSquare(0.01)))));

    expect((await getWardBoundaries(editor.connection)).wards).toHaveLength(1);
  });

  test.for([
    ['Feature 1 is not a polygon', [{ ward: 1 }, 'Point', [83.33, 17.74]]],
    ['No feature has the property “ward”', [{ number: 1 }, 'Polygon', [buildSquare(0.01)]]],
    ['Feature 1 has no value', buildWard(null, buildSquare(0.01))],
    ['not a ward number', buildWard('East', buildSquare(0.01))],
    ['swapped', buildWard(1, buildSquare(0.01, { lat: 83.33, lng: 17.74 }))],
    ['outside the city', buildWard(1, buildSquare(0.01, { lat: 17.36, lng: 78.47 }))],
    ['not in degrees', buildWard(1, buildSquare(500, { lat: 1_963_000, lng: 747_000 }))],
  ])('refuses a file with "%s" and keeps the boundaries', async ([expectedText, feature], { editor }) => {
    await uploadWards(editor, buildWard(17, buildSquare(0.01)));

    await expect(uploadWards(editor, feature)).rejects.toThrow(expectedText);

    expect(await getAddress(editor)).toBe('Adarsh Nagar, Ward 17');
  });
});

describe('previewing', () => {
  function previewProperties({ connection }, properties) {
    return previewWardBoundaries(connection, {
      file: new Blob([buildGeoJson([properties, 'Polygon', [buildSquare(0.01)]])]),
    });
  }

  test.for([
    [{ name: 'East', number: '17' }, 'number'],
    [{ OBJECTID: 1, WARD_NO: 17 }, 'WARD_NO'],
    [{ OBJECTID: 1, number: 17 }, null],
  ])('for the properties %j suggests %s', async ([properties, wardProperty], { editor }) => {
    expect(await previewProperties(editor, properties)).toMatchObject({ wardProperty });
  });

  test('saves nothing', async ({ editor }) => {
    await previewProperties(editor, { ward: 17 });

    expect(await getWardBoundaries(editor.connection)).toEqual({ wards: [], updatedAt: null });
  });
});

describe('drawing', () => {
  test('simplifies a circle of 5,000 vertices to a few dozen', async ({ editor }) => {
    const angles = Array.from({ length: 5_000 }, (_, index) => (index / 5_000) * 2 * Math.PI);
    await uploadWards(
      editor,
      buildWard(
        17,
        angles.map((angle) => [83.33 + Math.cos(angle) / 100, 17.74 + Math.sin(angle) / 100]),
      ),
    );

    const [[ring]] = (await getWardBoundaries(editor.connection)).wards[0].polygons;

    expect(ring.length).toBeGreaterThan(20);
    expect(ring.length).toBeLessThan(60);
  });

  test('does not send unchanged boundaries again', async ({ editor }) => {
    await uploadWards(editor, buildWard(17, buildSquare(0.01)));
    const { headers } = await fetchRaw(editor.connection, '/staff/ward-boundaries', { method: 'HEAD' });

    const response = await fetchRaw(editor.connection, '/staff/ward-boundaries', {
      cache: 'no-cache',
      headers: { 'If-None-Match': headers.get('ETag') },
    });

    expect(response.status).toBe(304);
  });
});
