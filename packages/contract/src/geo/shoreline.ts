import type { Coordinates } from './coordinates';

/** Where a map opens when nothing is known about the user's position. Never a complaint's position. */
export const CITY_CENTER: Coordinates = { lat: 17.7272, lng: 83.3074 };

/** The coast from south to north. © OpenStreetMap contributors (ODbL). */
export const SHORELINE: Coordinates[] = [
  { lat: 17.5, lng: 83.009 },
  { lat: 17.533, lng: 83.089 },
  { lat: 17.56, lng: 83.162 },
  { lat: 17.573, lng: 83.172 },
  { lat: 17.59, lng: 83.213 },
  { lat: 17.612, lng: 83.238 },
  { lat: 17.624, lng: 83.248 },
  { lat: 17.636, lng: 83.245 },
  { lat: 17.651, lng: 83.263 },
  { lat: 17.661, lng: 83.283 },
  { lat: 17.676, lng: 83.295 },
  { lat: 17.686, lng: 83.298 },
  { lat: 17.697, lng: 83.303 },
  { lat: 17.726, lng: 83.346 },
  { lat: 17.738, lng: 83.344 },
  { lat: 17.757, lng: 83.355 },
  { lat: 17.777, lng: 83.385 },
  { lat: 17.792, lng: 83.39 },
  { lat: 17.81, lng: 83.41 },
  { lat: 17.823, lng: 83.416 },
  { lat: 17.849, lng: 83.413 },
  { lat: 17.861, lng: 83.424 },
  { lat: 17.873, lng: 83.445 },
  { lat: 17.891, lng: 83.457 },
  { lat: 17.904, lng: 83.458 },
  { lat: 17.945, lng: 83.52 },
];

/** SHORELINE, extended in its general direction at both ends and closed to the south-east. */
export const SEA_POLYGON: Coordinates[] = [
  { lat: 15.5, lng: 80.3 },
  { lat: 17.1, lng: 82.3 },
  ...SHORELINE,
  { lat: 18.3, lng: 84.1 },
  { lat: 20, lng: 86.4 },
  { lat: 15.5, lng: 86.4 },
];
