import type { Coordinates, Ring } from '@civic/contract';

/** About 9 m, which is one pixel at zoom level 14. */
const TOLERANCE_DEGREES = 0.00008;
/** The algorithm is quadratic at worst, so it runs on sections of this many edges. */
const SECTION_EDGE_COUNT = 200;

/** Drops the vertices of `ring` that a map would not show, and rounds the others to about 1 m. */
export function simplifyRing(ring: Coordinates[]): Ring {
  // GeoJSON repeats the first vertex at the end, but some exports leave that out. A second repeat is dropped.
  const closedRing = ring.concat(ring.slice(0, 1));
  const vertices = ring.slice(0, 1);
  for (let index = 0; index < ring.length; index += SECTION_EDGE_COUNT) {
    vertices.push(...simplifyLine(closedRing.slice(index, index + SECTION_EDGE_COUNT + 1)).slice(1));
  }
  return vertices.map(({ lat, lng }) => [Number(lat.toFixed(5)), Number(lng.toFixed(5))]);
}

/** The Ramer–Douglas–Peucker algorithm. */
function simplifyLine(line: Coordinates[]): Coordinates[] {
  const [start, end] = [line[0], line.at(-1)];
  if (!start || !end || line.length < 3) return line;
  const distances = line.map((vertex) => getDistanceToSegment(vertex, start, end));
  const maxDistance = Math.max(...distances);
  if (maxDistance <= TOLERANCE_DEGREES) return [start, end];
  const splitIndex = distances.indexOf(maxDistance);
  return [...simplifyLine(line.slice(0, splitIndex + 1)), ...simplifyLine(line.slice(splitIndex)).slice(1)];
}

/** Measures in degrees on a flat map. */
function getDistanceToSegment(point: Coordinates, start: Coordinates, end: Coordinates): number {
  const [segmentX, segmentY] = [end.lng - start.lng, end.lat - start.lat];
  const [pointX, pointY] = [point.lng - start.lng, point.lat - start.lat];
  const projection = (pointX * segmentX + pointY * segmentY) / (segmentX ** 2 + segmentY ** 2 || 1);
  const fraction = Math.min(Math.max(projection, 0), 1);
  return Math.hypot(pointX - fraction * segmentX, pointY - fraction * segmentY);
}
