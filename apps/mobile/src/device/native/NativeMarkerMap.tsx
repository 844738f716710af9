import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import {
  getDegreesPerPoint,
  getZoomLevel,
  type MapCamera,
  type MapMarker,
  type MarkerMapProps,
  type StreetMapProps,
} from '../map';
import { useCanMountMap } from './useCanMountMap';
import { useMapLoadTimeout } from './useMapLoadTimeout';
import { useMountOrder } from './useMountOrder';

const CAMERA_ANIMATION_MS = 300;
const MARKER_DRAW_TIME_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeMarkerMap(props: MarkerMapProps & StreetMapProps): ReactElement | null {
  const { camera, insets, onCameraChange, onUnavailable } = props;
  const markers = useMountOrder(props.markers);
  const canMount = useCanMountMap();
  const handleMapLoaded = useMapLoadTimeout(onUnavailable);
  const colorScheme = useColorScheme();
  const { width } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const mapRef = useRef<MapView>(null);
  // Until the Android map is ready, it ignores camera commands, and a change of padding crashes it.
  const [isReady, setIsReady] = useState(false);
  // A remounted map returns to where the user left it, unless `camera` has changed since.
  const [lastMovement, setLastMovement] = useState({ requestedCamera: camera, visibleCamera: camera });
  const targetRegion = convertToRegion(
    lastMovement.requestedCamera === camera ? lastMovement.visibleCamera : camera,
    width,
  );
  const moveToTarget = useEffectEvent(() => mapRef.current?.animateToRegion(targetRegion, durationMs));

  useEffect(() => {
    if (isReady) moveToTarget();
  }, [isReady, camera]);

  function handleRegionChange({ latitude, longitude, longitudeDelta }: Region): void {
    const visibleCamera = { lat: latitude, lng: longitude, zoom: getZoomLevel(longitudeDelta / width) };
    if (isReady) setLastMovement({ requestedCamera: camera, visibleCamera });
    onCameraChange(visibleCamera);
  }

  if (!canMount) {
    if (isReady) setIsReady(false);
    return null;
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={targetRegion}
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={handleMapLoaded}
      onRegionChangeComplete={handleRegionChange}
    >
      {markers.map((marker) => (
        <NativeMarker key={`${colorScheme} ${marker.key}`} marker={marker} />
      ))}
    </MapView>
  );
}

/** Google Maps copies a marker's view to a bitmap for as long as it tracks that view, which slows panning. */
function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [isDrawing, setIsDrawing] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), MARKER_DRAW_TIME_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={{ latitude: marker.position.lat, longitude: marker.position.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={isDrawing}
      onPress={marker.onPress}
    >
      {/* Android sizes the bitmap by the first native child, so this view must not be flattened away. */}
      <View collapsable={false}>{marker.view}</View>
    </Marker>
  );
}

/** The map fits the whole region in view, so a flat region lets the width alone decide the zoom level. */
function convertToRegion({ lat, lng, zoom }: MapCamera, width: number): Region {
  const longitudeDelta = width * getDegreesPerPoint(zoom);
  return { latitude: lat, longitude: lng, latitudeDelta: longitudeDelta / 10, longitudeDelta };
}
