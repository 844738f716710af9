import type { Coordinates } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { SchematicCanvas } from './SchematicCanvas';
import { projectToPlane, type Viewport, zoomViewport } from './viewport';
import { ZoomButtons } from './ZoomButtons';

const INITIAL_METRES_PER_POINT = 10;

interface SchematicMapProps {
  initialCenter: Coordinates;
  highlight?: Coordinates | null;
  /** If absent, the map is a picture that ignores touches. */
  onPress?: (position: Coordinates) => void;
  renderMarkers: (viewport: Viewport) => ReactNode;
}

/** A map of the localities and the coast that needs no network. It fills its parent. */
export function SchematicMap({ initialCenter, highlight, onPress, renderMarkers }: SchematicMapProps): ReactElement {
  const [viewport, setViewport] = useState<Viewport>({
    center: projectToPlane(initialCenter),
    metresPerPoint: INITIAL_METRES_PER_POINT,
    width: 0,
    height: 0,
  });

  return (
    <SchematicCanvas
      viewport={viewport}
      onViewportChange={setViewport}
      isInteractive={onPress !== undefined}
      highlight={highlight}
      onPress={onPress}
    >
      {viewport.width > 0 && renderMarkers(viewport)}
      {onPress && (
        <Column gap="sm" style={styles.zoomButtons}>
          <ZoomButtons onZoom={(levelChange) => setViewport((current) => zoomViewport(current, 2 ** levelChange))} />
        </Column>
      )}
    </SchematicCanvas>
  );
}

const styles = StyleSheet.create({ zoomButtons: { position: 'absolute', top: spacing.lg, right: spacing.lg } });
