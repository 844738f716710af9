import { MIN_TOUCH_TARGET } from '@civic/theme';
import { memo, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getDegreesPerPoint,
  getZoomLevel,
  type MapCamera,
  type MapMarker,
  type MarkerMapProps,
} from '../../device/map';
import { Touchable } from '../../ui/Touchable';
import { SchematicCanvas } from './SchematicCanvas';
import {
  convertToCoordinates,
  convertToViewPoint,
  METRES_PER_LNG_DEGREE,
  panViewport,
  projectToPlane,
  type Viewport,
} from './viewport';

/** The camera is reported once the viewport has been still for this long. */
const CAMERA_REPORT_DELAY_MS = 80;

export function SchematicMarkerMap({ camera, markers, insets, onCameraChange }: MarkerMapProps): ReactElement {
  // The distance from the view's centre down to the centre of its uncovered part.
  const centerOffset = (insets.top - insets.bottom) / 2;
  const [viewport, setViewport] = useState(() => createViewport(camera, { width: 0, height: 0 }, centerOffset));
  const [appliedCamera, setAppliedCamera] = useState(camera);
  if (camera !== appliedCamera) {
    setAppliedCamera(camera);
    setViewport(createViewport(camera, viewport, centerOffset));
  }

  const reportCamera = useEffectEvent(() => onCameraChange(getCamera(viewport, centerOffset)));
  useEffect(() => {
    const timer = setTimeout(() => reportCamera(), CAMERA_REPORT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [viewport]);

  return (
    <SchematicCanvas
      isInteractive
      viewport={viewport}
      onViewportChange={setViewport}
      markerCenters={markers.map(({ position }) => convertToViewPoint(viewport, position))}
      bottomInset={insets.bottom}
    >
      {viewport.width > 0 &&
        markers.map((marker) => <SchematicMarker key={marker.key} marker={marker} viewport={viewport} />)}
    </SchematicCanvas>
  );
}

function SchematicMarker({ marker, viewport }: { marker: MapMarker; viewport: Viewport }): ReactElement {
  const { x, y } = convertToViewPoint(viewport, marker.position);

  return (
    <View style={[styles.marker, { transform: [{ translateX: x }, { translateY: y }], zIndex: marker.zIndex }]}>
      <MarkerButton marker={marker} />
    </View>
  );
}

/** Memoised, because a drag moves every marker in every frame. */
const MarkerButton = memo(function MarkerButton({
  marker: { label, onPress, view },
}: {
  marker: MapMarker;
}): ReactElement {
  return (
    <Touchable aria-label={label} disabled={!onPress} onPress={onPress} style={styles.button}>
      {view}
    </Touchable>
  );
});

function createViewport(
  camera: MapCamera,
  { width, height }: Pick<Viewport, 'width' | 'height'>,
  centerOffset: number,
): Viewport {
  const metresPerPoint = getDegreesPerPoint(camera.zoom) * METRES_PER_LNG_DEGREE;
  return panViewport({ center: projectToPlane(camera), metresPerPoint, width, height }, { x: 0, y: centerOffset });
}

function getCamera(viewport: Viewport, centerOffset: number): MapCamera {
  const center = convertToCoordinates(viewport, { x: viewport.width / 2, y: viewport.height / 2 + centerOffset });
  return { ...center, zoom: getZoomLevel(viewport.metresPerPoint / METRES_PER_LNG_DEGREE) };
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: -MIN_TOUCH_TARGET / 2, top: -MIN_TOUCH_TARGET / 2 },
  button: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
