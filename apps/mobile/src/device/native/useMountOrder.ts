import { useState } from 'react';
import type { MapMarker } from '../map';

/**
 * Returns `markers` with the mounted ones first, in their previous order. On Android, react-native-maps overwrites its
 * record of the marker at the index of an insertion, and that marker can then never be removed.
 */
export function useMountOrder(markers: readonly MapMarker[]): MapMarker[] {
  const [mountedKeys, setMountedKeys] = useState<string[]>([]);
  const markersByKey = new Map(markers.map((marker) => [marker.key, marker]));
  const orderedMarkers = [...new Set([...mountedKeys, ...markersByKey.keys()])].flatMap(
    (key) => markersByKey.get(key) ?? [],
  );
  const orderedKeys = orderedMarkers.map(({ key }) => key);

  if (orderedKeys.join() !== mountedKeys.join()) setMountedKeys(orderedKeys);
  return orderedMarkers;
}
