import { expect, test } from 'vitest';
import { findLabelSpan, isInsideWard } from '../src';

function buildSquare(min, max) {
  return [
    [min, min],
    [min, max],
    [max, max],
    [max, min],
    [min, min],
  ];
}

const WARD_WITH_HOLE = { wardNo: 1, polygons: [[buildSquare(0, 10), buildSquare(1, 7)]] };

test.for([
  [8, true],
  [5, false],
  [11, false],
])('a ward with a hole contains longitude %d: %s', ([lng, expected]) => {
  expect(isInsideWard(WARD_WITH_HOLE, { lat: 5, lng })).toBe(expected);
});

test('places the label beside a hole', () => {
  expect(findLabelSpan(WARD_WITH_HOLE)).toEqual({ lat: 5, west: 7, east: 10 });
});
