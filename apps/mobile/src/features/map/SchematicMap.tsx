import type { Coordinates } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { SchematicCanvas } from './SchematicCanvas';
import { convertToViewPoint, type Point, projectToPlane, type Viewport, zoomViewport } from './viewport';
import { ZoomButtons } from './ZoomButtons';

const INITIAL_METRES_PER_POINT = 10;
const PIN_SIZE = { width: 34, height: 42 };

interface SchematicMapProps {
  initialCenter: Coordinates;
  pin: Coordinates | null;
  /** If absent, the map is a picture that ignores touches. */
  onPress?: (position: Coordinates) => void;
}

/** A map of the localities and the coast that needs no network. It fills its parent. */
export function SchematicMap({ initialCenter, pin, onPress }: SchematicMapProps): ReactElement {
  const [viewport, setViewport] = useState<Viewport>({
    center: projectToPlane(initialCenter),
    metresPerPoint: INITIAL_METRES_PER_POINT,
    width: 0,
    height: 0,
  });
  const pinTip = pin && convertToViewPoint(viewport, pin);

  return (
    <SchematicCanvas
      viewport={viewport}
      onViewportChange={setViewport}
      isInteractive={onPress !== undefined}
      highlight={pin}
      markerCenters={pinTip ? [{ x: pinTip.x, y: pinTip.y - PIN_SIZE.height / 2 }] : []}
      onPress={onPress}
    >
      {viewport.width > 0 && pinTip && <PinMarker tip={pinTip} />}
      {onPress && (
        <Column gap="sm" style={styles.zoomButtons}>
          <ZoomButtons onZoom={(levelChange) => setViewport((current) => zoomViewport(current, 2 ** levelChange))} />
        </Column>
      )}
    </SchematicCanvas>
  );
}

function PinMarker({ tip }: { tip: Point }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.marker, { left: tip.x - PIN_SIZE.width / 2, top: tip.y - PIN_SIZE.height }]}>
      <Svg {...PIN_SIZE}>
        <Path
          d="M17 41C9 33 2 25 2 16a15 15 0 0 1 30 0c0 9-7 17-15 25z"
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2}
        />
        <Circle cx={17} cy={16} r={5.5} fill={colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
