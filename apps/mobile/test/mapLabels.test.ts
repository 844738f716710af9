import { layOutLabels, MARKER_RADIUS } from '../src/features/map/labelLayout';

const LABEL = { x: 100, y: 100 };

test('keeps the position of a label that is clear of the markers', () => {
  expect(layOutLabels([LABEL], [{ x: 300, y: 100 }])).toEqual([LABEL]);
});

test('moves a covered label below its marker', () => {
  expect(layOutLabels([LABEL], [{ x: 110, y: 105 }])).toEqual([{ x: 100, y: 105 + MARKER_RADIUS }]);
});

test('omits a moved label that another marker covers', () => {
  const markerCenters = [105, 150].map((y) => ({ x: 110, y }));

  expect(layOutLabels([LABEL], markerCenters)).toEqual([]);
});

test('omits a label that overlaps an earlier one', () => {
  expect(layOutLabels([LABEL, { x: 150, y: 110 }], [])).toEqual([LABEL]);
});
