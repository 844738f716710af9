import * as z from 'zod';

const EARTH_RADIUS_M = 6_371_000;
export const METRES_PER_LATITUDE_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** A GPS fix whose accuracy radius exceeds this shows a warning. */
export const MAX_ACCURATE_RADIUS_M = 100;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

// z.coerce.number() would read an empty parameter as 0.
const numberParameterSchema = z.string().trim().min(1).transform(Number);

export const coordinatesQuerySchema = z.object({
  lat: numberParameterSchema.pipe(coordinatesSchema.shape.lat),
  lng: numberParameterSchema.pipe(coordinatesSchema.shape.lng),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance between `from` and `to` in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Returns the box around the circle of `radiusM` at `centre`. */
export function getBoundingBox(centre: Coordinates, radiusM: number): BoundingBox {
  const latMargin = radiusM / METRES_PER_LATITUDE_DEGREE;
  const lngMargin = latMargin / Math.cos(convertToRadians(centre.lat));
  return {
    south: centre.lat - latMargin,
    west: centre.lng - lngMargin,
    north: centre.lat + latMargin,
    east: centre.lng + lngMargin,
  };
}

/** Five decimal places are about one metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
