import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { getZoomLevel, type MapCamera } from '../../device/map';
import { METRES_PER_LNG_DEGREE } from '../map/viewport';
import type { ClusterIndex } from './poiClusters';
import type { NearbyState } from './useNearby';

const MIN_ZOOM = 9;
const MAX_ZOOM = 17.2;
const OVERVIEW_POI_COUNT = 3;
const MIN_OVERVIEW_RADIUS_M = 300;
/** The overview's radius on screen, as a fraction of the window's height. */
const OVERVIEW_RADIUS_FRACTION = 0.12;

interface NearbyCamera {
  /** The target of the latest `moveCamera` call. */
  camera: MapCamera;
  /** `camera`, or where the user has since moved the map. */
  visibleCamera: MapCamera;
  setVisibleCamera: (camera: MapCamera) => void;
  moveCamera: (camera: MapCamera) => void;
  showOverview: () => void;
}

/** Moves the map when the selection, the origin or the points change. Otherwise it keeps the user's pan and zoom. */
export function useNearbyCamera(nearby: NearbyState, clusterIndex: ClusterIndex): NearbyCamera {
  const { origin, selectedPoi } = nearby;
  const overviewCamera = getOverviewCamera(nearby, useWindowDimensions().height * OVERVIEW_RADIUS_FRACTION);
  const [camera, setCamera] = useState(overviewCamera);
  const [visibleCamera, setVisibleCamera] = useState(overviewCamera);

  function moveCamera(target: MapCamera): void {
    const nextCamera = limitZoom(target);
    setCamera(nextCamera);
    setVisibleCamera(nextCamera);
  }

  const subject = selectedPoi?.id ?? origin.position;
  const [previousInputs, setPreviousInputs] = useState({ subject, clusterIndex });
  if (subject !== previousInputs.subject || clusterIndex !== previousInputs.clusterIndex) {
    setPreviousInputs({ subject, clusterIndex });
    moveCamera(selectedPoi ? clusterIndex.getPoiCamera(selectedPoi, visibleCamera.zoom) : overviewCamera);
  }

  return { camera, visibleCamera, setVisibleCamera, moveCamera, showOverview: () => moveCamera(overviewCamera) };
}

/** Centres the origin, and fits its nearest few points within `radiusPoints`. */
function getOverviewCamera({ origin, nearbyPois, nearestPoi }: NearbyState, radiusPoints: number): MapCamera {
  const outermostPoi = nearbyPois.slice(0, OVERVIEW_POI_COUNT).at(-1) ?? nearestPoi;
  const radiusDegrees = Math.max(MIN_OVERVIEW_RADIUS_M, outermostPoi?.distanceM ?? 0) / METRES_PER_LNG_DEGREE;
  return limitZoom({ ...origin.position, zoom: getZoomLevel(radiusDegrees / radiusPoints) });
}

function limitZoom({ lat, lng, zoom }: MapCamera): MapCamera {
  return { lat, lng, zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom)) };
}
