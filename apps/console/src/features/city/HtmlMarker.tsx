import type { Coordinates } from '@civic/contract';
import { divIcon } from 'leaflet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';

/** Renders `children` on the map with their top left corner at `position`. */
export function HtmlMarker({ position, children }: { position: Coordinates; children: ReactNode }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const [icon] = useState(() => divIcon({ html: element, className: '', iconSize: [0, 0] }));
  return (
    <Marker position={position} icon={icon} interactive={false} keyboard={false}>
      {createPortal(children, element)}
    </Marker>
  );
}
