import { expect, test } from 'vitest';
import { findNearestArea, getDistanceM } from '../src';

const METRES_PER_LATITUDE_DEGREE = 111_195;
const position = { lat: 17.7, lng: 83.3 };

function buildAreaToNorth(distanceM) {
  return { lat: position.lat + distanceM / METRES_PER_LATITUDE_DEGREE, lng: position.lng };
}

test('measures one degree of longitude at 60 degrees north as half a degree of latitude', () => {
  expect(getDistanceM({ lat: 60, lng: 10 }, { lat: 60, lng: 11 })).toBeCloseTo(METRES_PER_LATITUDE_DEGREE / 2, -1);
});

test('finds the nearest area', () => {
  const areas = [900, 300, 600].map(buildAreaToNorth);

  expect(findNearestArea(areas, position)).toBe(areas[1]);
});

test.each([
  [7_999, true],
  [8_001, false],
])('an area %i m away is matched: %s', (distanceM, expected) => {
  expect(findNearestArea([buildAreaToNorth(distanceM)], position) !== null).toBe(expected);
});
