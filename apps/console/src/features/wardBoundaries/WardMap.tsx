import type { WardOutline } from '@civic/contract';
import { type LatLngBounds, latLngBounds } from 'leaflet';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useMap, useMapEvent } from 'react-leaflet';
import { BaseMap } from '../city/BaseMap';
import classes from './WardBoundaries.module.css';

/** Shows the whole of `wards`. */
export function WardMap({ wards }: { wards: WardOutline[] }): ReactElement {
  const bounds = useMemo(() => latLngBounds(wards.flatMap(({ polygons }) => polygons.flat(2))), [wards]);
  return (
    <div role="group" aria-label="Map of the wards" className={classes.mapFrame}>
      <BaseMap className={classes.map} initialZoom={10} zoomSnap={0.25} featuredWards={wards}>
        <ViewFit bounds={bounds} />
      </BaseMap>
    </div>
  );
}

function ViewFit({ bounds }: { bounds: LatLngBounds }): null {
  const map = useMap();
  useEffect(() => void map.fitBounds(bounds, { animate: false }), [map, bounds]);
  useMapEvent('resize', () => map.fitBounds(bounds, { animate: false }));
  return null;
}
