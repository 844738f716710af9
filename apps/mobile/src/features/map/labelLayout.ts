import type { Point } from './viewport';

export const LABEL_WIDTH = 104;
/** Two lines of text. */
export const LABEL_HEIGHT = 36;
export const MARKER_RADIUS = 22;
/** Most names fill only this much of their label. */
const TYPICAL_TEXT_SIZE = { width: 72, height: LABEL_HEIGHT / 2 };

/**
 * Each label's point is the middle of its top edge. A label that a marker would cover moves below that marker.
 * One that still overlaps a marker, or an earlier label, is omitted.
 */
export function layOutLabels<Label extends Point>(labels: Label[], markerCenters: Point[]): Label[] {
  const visibleLabels: Label[] = [];
  for (const initialLabel of labels) {
    const marker = findOverlappingMarker(initialLabel, markerCenters);
    const label = marker ? { ...initialLabel, y: marker.y + MARKER_RADIUS } : initialLabel;
    const hasOverlappingLabel = visibleLabels.some(
      ({ x, y }) => Math.abs(label.x - x) < LABEL_WIDTH && Math.abs(label.y - y) < LABEL_HEIGHT,
    );
    if (!hasOverlappingLabel && !findOverlappingMarker(label, markerCenters)) visibleLabels.push(label);
  }
  return visibleLabels;
}

function findOverlappingMarker(label: Point, markerCenters: Point[]): Point | undefined {
  return markerCenters.find(
    ({ x, y }) =>
      Math.abs(label.x - x) < TYPICAL_TEXT_SIZE.width / 2 + MARKER_RADIUS &&
      label.y < y + MARKER_RADIUS &&
      label.y + TYPICAL_TEXT_SIZE.height > y - MARKER_RADIUS,
  );
}
