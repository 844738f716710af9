import { expect, test } from 'vitest';
import { getDistanceM, getGridDistanceM, roundToGrid } from '../src';

const GRID_POINT = roundToGrid({ lat: 17.7431, lng: 83.3381 });
/** About 20 m. */
const OFFSET_DEGREES = 0.00018;
const ORIGINS = Array.from({ length: 200 }, (_origin, index) => ({
  lat: GRID_POINT.lat + Math.sin(index) * index * 1e-5,
  lng: GRID_POINT.lng + Math.cos(index) * index * 1e-5,
}));

test('two houses in one grid cell are equally far from every origin', () => {
  const northEastHouse = { lat: GRID_POINT.lat + OFFSET_DEGREES, lng: GRID_POINT.lng + OFFSET_DEGREES };
  const southWestHouse = { lat: GRID_POINT.lat - OFFSET_DEGREES, lng: GRID_POINT.lng - OFFSET_DEGREES };

  expect(ORIGINS.map((origin) => getGridDistanceM(origin, northEastHouse))).toEqual(
    ORIGINS.map((origin) => getGridDistanceM(origin, southWestHouse)),
  );
});

test.each(['lat', 'lng'])('grid points are 50 m apart in %s', (axis) => {
  const nextGridPoint = roundToGrid({ ...GRID_POINT, [axis]: GRID_POINT[axis] + 2 * OFFSET_DEGREES });

  expect(getDistanceM(GRID_POINT, { ...GRID_POINT, [axis]: nextGridPoint[axis] })).toBeCloseTo(50, 1);
});
