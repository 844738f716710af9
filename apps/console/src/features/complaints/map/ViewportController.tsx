import type { ComplaintCluster, Coordinates } from '@civic/contract';
import { latLngBounds, type Map as LeafletMap, point } from 'leaflet';
import { useEffect, useRef } from 'react';
import { useMap, useMapEvent } from 'react-leaflet';
import type { MapViewport } from '../queries';

/** Keeps markers clear of the map's edges and controls. */
const PADDING = point(60, 60);
const MAX_INITIAL_ZOOM = 15;

interface ViewportControllerProps {
  clusters: ComplaintCluster[] | undefined;
  selectedPosition: Coordinates | undefined;
  onChange: (viewport: MapViewport) => void;
}

/** Reports what the map shows, and fits the map to the first `clusters` that it receives. */
export function ViewportController({ clusters, selectedPosition, onChange }: ViewportControllerProps): null {
  const map = useMap();
  const hasFitted = useRef(false);

  useEffect(() => {
    const reportViewport = (): void => onChange(getViewport(map));
    reportViewport();
    map.on('moveend', reportViewport);
    return () => void map.off('moveend', reportViewport);
  }, [map, onChange]);

  useEffect(() => {
    if (hasFitted.current || !clusters) return;
    hasFitted.current = true;
    if (clusters.length > 0) fitClusters(map, clusters, MAX_INITIAL_ZOOM);
  }, [map, clusters]);

  // Opening the panel narrows the map.
  useMapEvent('resize', () => {
    if (selectedPosition) map.panInside(selectedPosition, { padding: PADDING, animate: false });
  });
  return null;
}

export function fitClusters(map: LeafletMap, clusters: ComplaintCluster[], maxZoom?: number): void {
  const corners = clusters.flatMap(({ bounds }) => [
    { lat: bounds.south, lng: bounds.west },
    { lat: bounds.north, lng: bounds.east },
  ]);
  map.fitBounds(latLngBounds(corners), { padding: PADDING, maxZoom, animate: false });
}

function getViewport(map: LeafletMap): MapViewport {
  const bounds = map.getBounds();
  return {
    south: bounds.getSouth(),
    west: bounds.getWest(),
    north: bounds.getNorth(),
    east: bounds.getEast(),
    zoom: Math.round(map.getZoom()),
  };
}
