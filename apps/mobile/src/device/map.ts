import type { Coordinates } from '@civic/contract/phone';
import type { ComponentType, ReactElement } from 'react';

/** The width of the whole world at zoom level 0. Each further level doubles it. */
export const TILE_SIZE_POINTS = 256;

export interface PinMapProps {
  /** Read at mount. Change the component's `key` to move the map. */
  initialCenter: Coordinates;
  pin: Coordinates | null;
  /** If absent, the map is static and ignores touches. */
  onPinChange?: (pin: Coordinates) => void;
}

export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapMarker {
  /** Must change whenever `view` does: a street map draws each marker once. */
  key: string;
  position: Coordinates;
  /** Read by screen readers. */
  label: string;
  /** Centred on `position`. */
  view: ReactElement;
  zIndex: number;
  onPress?: () => void;
}

/** A map that is as wide as the window. */
export interface MarkerMapProps {
  /** The map moves here whenever this is a new object. In between, the user can move it. */
  camera: MapCamera;
  markers: readonly MapMarker[];
  /** The heights that other views cover. The camera is centred on the rest. */
  insets: { top: number; bottom: number };
  /** Called when a movement has ended. */
  onCameraChange: (camera: MapCamera) => void;
}

export interface StreetMapProps {
  /** Called if the map's tiles do not load. */
  onUnavailable: () => void;
}

/** Each map fills its parent. */
export interface MapService {
  PinMap: ComponentType<PinMapProps & StreetMapProps>;
  MarkerMap: ComponentType<MarkerMapProps & StreetMapProps>;
}

/** Returns the degrees of longitude in one view point. */
export function getDegreesPerPoint(zoom: number): number {
  return 360 / (TILE_SIZE_POINTS * 2 ** zoom);
}

export function getZoomLevel(degreesPerPoint: number): number {
  return Math.log2(getDegreesPerPoint(0) / degreesPerPoint);
}
