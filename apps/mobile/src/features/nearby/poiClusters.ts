import type { Coordinates, Poi } from '@civic/contract/phone';
import Supercluster from 'supercluster';
import { getDegreesPerPoint, type MapCamera, TILE_SIZE_POINTS } from '../../device/map';

const CLUSTER_RADIUS_POINTS = 50;
const MAX_CLUSTER_ZOOM = 16;
/** A map reports its zoom level inexactly, and clusters change at whole levels. */
const ZOOM_MARGIN = 0.2;

export interface PoiCluster {
  clusterId: number;
  position: Coordinates;
  poiCount: number;
}

export interface ClusterIndex {
  /** Returns the clusters and single points up to `radiusPoints` from the camera's centre along each axis. */
  listItems: (camera: MapCamera, radiusPoints: number) => (Poi | PoiCluster)[];
  /** Returns the camera at which `cluster` splits. */
  getClusterCamera: (cluster: PoiCluster) => MapCamera;
  /** Returns the camera, at `minZoom` or closer, at which `poi` is in no cluster. */
  getPoiCamera: (poi: Poi, minZoom: number) => MapCamera;
}

/** Returns `position`, moved directly away from `pin` if they are under `minDistancePoints` apart at `zoom`. */
export function offsetFromPin(
  position: Coordinates,
  pin: Coordinates,
  zoom: number,
  minDistancePoints: number,
): Coordinates {
  const lngPerPoint = getDegreesPerPoint(zoom);
  const latPerPoint = lngPerPoint * Math.cos((pin.lat * Math.PI) / 180);
  const x = (position.lng - pin.lng) / lngPerPoint;
  const y = (position.lat - pin.lat) / latPerPoint;
  if (Math.hypot(x, y) >= minDistancePoints) return position;
  const angle = Math.atan2(y, x);
  return {
    lat: pin.lat + Math.sin(angle) * minDistancePoints * latPerPoint,
    lng: pin.lng + Math.cos(angle) * minDistancePoints * lngPerPoint,
  };
}

export function buildClusterIndex(pois: readonly Poi[]): ClusterIndex {
  const index = new Supercluster<{ poi: Poi }, object>({
    extent: TILE_SIZE_POINTS,
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  index.load(
    pois.map((poi) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [poi.lng, poi.lat] },
      properties: { poi },
    })),
  );

  function listItems({ lat, lng, zoom }: MapCamera, radiusPoints: number): (Poi | PoiCluster)[] {
    const radiusDegrees = radiusPoints * getDegreesPerPoint(zoom);
    const features = index.getClusters(
      [lng - radiusDegrees, lat - radiusDegrees, lng + radiusDegrees, lat + radiusDegrees],
      Math.floor(zoom),
    );
    return features.map(({ properties, geometry }) => {
      if ('poi' in properties) return properties.poi;
      const [clusterLng = lng, clusterLat = lat] = geometry.coordinates;
      return {
        clusterId: properties.cluster_id,
        position: { lat: clusterLat, lng: clusterLng },
        poiCount: properties.point_count,
      };
    });
  }

  return {
    listItems,
    getClusterCamera: ({ clusterId, position }) => ({
      ...position,
      zoom: index.getClusterExpansionZoom(clusterId) + ZOOM_MARGIN,
    }),
    getPoiCamera({ id, lat, lng }, minZoom) {
      for (let zoom = Math.max(minZoom, Math.floor(minZoom) + ZOOM_MARGIN); zoom < MAX_CLUSTER_ZOOM + 2; zoom++) {
        const camera = { lat, lng, zoom };
        if (listItems(camera, 1).some((item) => 'id' in item && item.id === id)) return camera;
      }
      return { lat, lng, zoom: minZoom };
    },
  };
}
