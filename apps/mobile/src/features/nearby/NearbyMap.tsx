import type { Poi } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import { type ComponentType, type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { type MapMarker, type MarkerMapProps, type StreetMapProps } from '../../device/map';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { ZoomButtons } from '../map/ZoomButtons';
import { ClusterPin, PoiPin, PositionDot } from './MapPins';
import { buildClusterIndex, type ClusterIndex, offsetFromPin, type PoiCluster } from './poiClusters';
import type { NearbyState } from './useNearby';
import { useNearbyCamera } from './useNearbyCamera';

/** Markers exist this many window widths from the centre, so that a short pan shows no empty map. */
const MARKER_RADIUS_FRACTION = 0.7;
/** The radius of a highlighted pin and that of a cluster of up to 99 points. */
const PIN_CLEARANCE_POINTS = 47;
const NO_POIS: Poi[] = [];

interface NearbyMapProps extends StreetMapProps, Pick<MarkerMapProps, 'insets'> {
  MarkerMap: ComponentType<MarkerMapProps & StreetMapProps>;
  nearby: NearbyState;
}

/** Shows the selected point, or else an overview of the origin and its nearest points. */
export function NearbyMap({ MarkerMap, nearby, insets, onUnavailable }: NearbyMapProps): ReactElement {
  const { origin, poisQuery, nearestPoi, selectedPoi, selectPoi } = nearby;
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const clusterIndex = useClusterIndex(poisQuery.pois, nearestPoi?.id);
  const { camera, visibleCamera, moveCamera, showOverview, setVisibleCamera } = useNearbyCamera(nearby, clusterIndex);

  const items = clusterIndex
    .listItems(visibleCamera, width * MARKER_RADIUS_FRACTION)
    // The deferred index can still hold a point that has just become the nearest.
    .filter((item) => 'clusterId' in item || item.id !== nearestPoi?.id);
  const isSelectedPinShown = items.some((item) => 'id' in item && item.id === selectedPoi?.id);
  const prominentPins = [nearestPoi, isSelectedPinShown ? selectedPoi : undefined].filter((poi) => poi !== undefined);

  function showOwnPosition(): void {
    selectPoi(undefined);
    showOverview();
    void origin.requestFix();
  }

  function createPoiMarker(poi: Poi): MapMarker {
    const isHighlighted = poi.id === (selectedPoi ?? nearestPoi)?.id;
    return {
      key: `${poi.id} ${isHighlighted}`,
      position: poi,
      label: poi.name,
      zIndex: isHighlighted ? 2 : 1,
      view: <PoiPin kind={poi.kind} isHighlighted={isHighlighted} />,
      onPress: () => selectPoi(poi.id),
    };
  }

  function createClusterMarker(cluster: PoiCluster): MapMarker {
    const { clusterId, poiCount } = cluster;
    // Clustering leaves no room for the nearest point's pin, or for the larger size of a selected one.
    let { position } = cluster;
    for (const pin of prominentPins) position = offsetFromPin(position, pin, visibleCamera.zoom, PIN_CLEARANCE_POINTS);
    return {
      key: `${clusterId} ${poiCount}`,
      position,
      label: t('nearby.cluster', { poiCount }),
      zIndex: 1,
      view: <ClusterPin poiCount={poiCount} />,
      onPress: () => moveCamera(clusterIndex.getClusterCamera(cluster)),
    };
  }

  const markers = items.map((item) => ('clusterId' in item ? createClusterMarker(item) : createPoiMarker(item)));
  if (nearestPoi) markers.push(createPoiMarker(nearestPoi));
  if (origin.fix)
    markers.push({
      key: 'fix',
      position: origin.fix,
      label: t('nearby.ownPosition'),
      zIndex: 0,
      view: <PositionDot />,
    });

  return (
    <>
      <MarkerMap
        camera={camera}
        markers={markers}
        insets={insets}
        onCameraChange={setVisibleCamera}
        onUnavailable={onUnavailable}
      />
      <Column gap="sm" justify="flex-end" style={[styles.controls, insets]}>
        <ZoomButtons
          onZoom={(levelChange) => moveCamera({ ...visibleCamera, zoom: visibleCamera.zoom + levelChange })}
        />
        <IconButton
          variant="floating"
          icon={GpsFixIcon}
          label={t('location.useMyLocation')}
          onPress={showOwnPosition}
        />
      </Column>
    </>
  );
}

/** Leaves out the nearest point, which always has a pin of its own. */
function useClusterIndex(pois: readonly Poi[], nearestId: string | undefined): ClusterIndex {
  const clusteredPois = useMemo(() => pois.filter(({ id }) => id !== nearestId), [pois, nearestId]);
  // Clustering thousands of points takes a slow phone several frames, so the list renders first.
  const deferredPois = useDeferredValue(clusteredPois, NO_POIS);
  return useMemo(() => buildClusterIndex(deferredPois), [deferredPois]);
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    right: spacing.md,
    paddingVertical: spacing.sm,
    // On a short map the buttons continue in a second column, to the left of the first.
    flexWrap: 'wrap-reverse',
    pointerEvents: 'box-none',
  },
});
