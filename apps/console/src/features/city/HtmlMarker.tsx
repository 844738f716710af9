import type { Coordinates } from '@civic/contract';
import { divIcon } from 'leaflet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';

/** Leaflet stacks markers by their vertical position in pixels, plus an offset. */
const TOP_Z_INDEX_OFFSET = 1_000;

interface HtmlMarkerProps {
  position: Coordinates;
  isOnTop?: boolean;
  children: ReactNode;
}

/** Renders `children` on the map with their top left corner at `position`. */
export function HtmlMarker({ position, isOnTop, children }: HtmlMarkerProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const [icon] = useState(() => divIcon({ html: element, className: '', iconSize: [0, 0] }));
  return (
    <Marker
      position={position}
      icon={icon}
      interactive={false}
      keyboard={false}
      zIndexOffset={isOnTop ? TOP_Z_INDEX_OFFSET : 0}
    >
      {createPortal(children, element)}
    </Marker>
  );
}
