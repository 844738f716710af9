import type { Coordinates } from '@civic/contract';
import type { ComponentType } from 'react';

export interface PinMapProps {
  /** Read at mount. Change the component's `key` to move the map. */
  initialCenter: Coordinates;
  pin: Coordinates | null;
  /** If absent, the map is a picture that ignores touches. */
  onPinChange?: (pin: Coordinates) => void;
}

export interface StreetMapProps {
  /** Called if the map's tiles do not load. */
  onUnavailable: () => void;
}

/** Each map fills its parent. */
export interface MapService {
  PinMap: ComponentType<PinMapProps & StreetMapProps>;
}
