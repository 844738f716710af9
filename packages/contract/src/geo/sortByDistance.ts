import { type Coordinates, getDistanceM } from './coordinates';

export type WithDistance<Item> = Item & { distanceM: number };

/** Returns `items` with their haversine distance from `origin`, nearest first. */
export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): WithDistance<Item>[] {
  return items
    .map((item) => ({ ...item, distanceM: getDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}
