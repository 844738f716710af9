import type { WardOutline } from '@civic/contract';
import { type LatLngBounds, latLngBounds } from 'leaflet';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useMap } from 'react-leaflet';
import { BaseMap } from '../city/BaseMap';
import classes from './WardBoundaries.module.css';

/** Shows the whole of `wards`. */
export function WardMap({ wards }: { wards: WardOutline[] }): ReactElement {
  const bounds = useMemo(() => latLngBounds(wards.flatMap(({ polygons }) => polygons.flat(2))), [wards]);
  return (
    <div role="group" aria-label="Map of the wards" className={classes.mapFrame}>
      <BaseMap
        className={classes.map}
        initialCenter={bounds.getCenter()}
        initialZoom={10}
        zoomSnap={0.25}
        pinPosition={undefined}
        featuredWards={wards}
      >
        <ViewFit bounds={bounds} />
      </BaseMap>
    </div>
  );
}

function ViewFit({ bounds }: { bounds: LatLngBounds }): null {
  const map = useMap();
  useEffect(() => {
    // The notices beside the map change its size, and Leaflet watches only the window's.
    const observer = new ResizeObserver(() => map.invalidateSize().fitBounds(bounds, { animate: false }));
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, bounds]);
  return null;
}
