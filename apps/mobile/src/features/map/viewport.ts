import { CITY_CENTER, convertToRadians, type Coordinates } from '@civic/contract/phone';

const METRES_PER_LAT_DEGREE = 111_195;
export const METRES_PER_LNG_DEGREE = METRES_PER_LAT_DEGREE * Math.cos(convertToRadians(CITY_CENTER.lat));
const MIN_METRES_PER_POINT = 1;
const MAX_METRES_PER_POINT = 160;

export interface Point {
  x: number;
  y: number;
}

/** The part of the map plane that a view of `width` by `height` points shows. */
export interface Viewport {
  center: Point;
  metresPerPoint: number;
  width: number;
  height: number;
}

/** Projects onto the map plane: metres east (x) and south (y) of the city centre. */
export function projectToPlane({ lat, lng }: Coordinates): Point {
  return { x: (lng - CITY_CENTER.lng) * METRES_PER_LNG_DEGREE, y: (CITY_CENTER.lat - lat) * METRES_PER_LAT_DEGREE };
}

export function convertToViewPoint({ center, metresPerPoint, width, height }: Viewport, position: Coordinates): Point {
  const { x, y } = projectToPlane(position);
  return { x: (x - center.x) / metresPerPoint + width / 2, y: (y - center.y) / metresPerPoint + height / 2 };
}

export function convertToCoordinates({ center, metresPerPoint, width, height }: Viewport, point: Point): Coordinates {
  return {
    lat: CITY_CENTER.lat - (center.y + (point.y - height / 2) * metresPerPoint) / METRES_PER_LAT_DEGREE,
    lng: CITY_CENTER.lng + (center.x + (point.x - width / 2) * metresPerPoint) / METRES_PER_LNG_DEGREE,
  };
}

/** Moves the map's content by `offset` view points. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const { center, metresPerPoint } = viewport;
  return { ...viewport, center: { x: center.x - offset.x * metresPerPoint, y: center.y - offset.y * metresPerPoint } };
}

export function zoomViewport(viewport: Viewport, factor: number): Viewport {
  const metresPerPoint = Math.min(
    MAX_METRES_PER_POINT,
    Math.max(MIN_METRES_PER_POINT, viewport.metresPerPoint / factor),
  );
  return { ...viewport, metresPerPoint };
}
