import * as z from 'zod';
import type { Coordinates } from './coordinates';
import shorelineGeoJson from './shoreline.geo.json';

/** Where a map opens when nothing is known about the user's position. Never a complaint's position. */
export const CITY_CENTER: Coordinates = { lat: 17.7272, lng: 83.3074 };

/** The coast from south to north. © OpenStreetMap contributors (ODbL). */
export const SHORELINE: Coordinates[] = z
  .array(z.tuple([z.number(), z.number()]))
  .parse(shorelineGeoJson.coordinates)
  .map(([lng, lat]) => ({ lat, lng }));

/** SHORELINE, extended in its general direction at both ends and closed to the south-east. */
export const SEA_POLYGON: Coordinates[] = [
  { lat: 17.1, lng: 82.3 },
  ...SHORELINE,
  { lat: 18.3, lng: 84.1 },
  { lat: 17.1, lng: 84.1 },
];
