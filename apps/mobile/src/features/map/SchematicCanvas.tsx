import { type Area, type Coordinates, findNearestArea } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { useAreasQuery } from '../city/cityQueries';
import { SchematicLabels } from './SchematicLabels';
import { SchematicTerrain } from './SchematicTerrain';
import { convertToCoordinates, panViewport, type Point, type Viewport, zoomViewport } from './viewport';

const NO_AREAS: Area[] = [];

interface SchematicCanvasProps {
  viewport: Viewport;
  onViewportChange: (update: (current: Viewport) => Viewport) => void;
  /** If false, the map is a picture that ignores touches. */
  isInteractive: boolean;
  /** The area that contains this position is tinted, and its label has priority. */
  highlight?: Coordinates | null;
  /** Labels keep clear of these. */
  markerCenters: Point[];
  /** The height that another view covers at the bottom. */
  bottomInset?: number;
  onPress?: (position: Coordinates) => void;
  /** Markers and controls. */
  children: ReactNode;
}

/** Draws the localities and the coast, and turns layout and gestures into viewport changes. It fills its parent. */
export function SchematicCanvas(props: SchematicCanvasProps): ReactElement {
  const {
    viewport,
    onViewportChange,
    isInteractive,
    highlight,
    markerCenters,
    bottomInset = 0,
    onPress,
    children,
  } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const areas = useAreasQuery().data ?? NO_AREAS;
  const highlightedArea = highlight ? findNearestArea(areas, highlight) : null;

  function resizeMap({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onViewportChange((current) => ({ ...current, width: layout.width, height: layout.height }));
  }

  const moveGesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX: x, changeY: y }) => onViewportChange((current) => panViewport(current, { x, y }))),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onViewportChange((current) => zoomViewport(current, scaleChange))),
  );
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => onPress?.(convertToCoordinates(viewport, point)));

  const map = (
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.land]} onLayout={resizeMap}>
      {viewport.width > 0 && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <SchematicTerrain viewport={viewport} areas={areas} highlightedArea={highlightedArea} />
          <SchematicLabels
            viewport={viewport}
            areas={areas}
            highlightedArea={highlightedArea}
            markerCenters={markerCenters}
            bottomInset={bottomInset}
          />
        </View>
      )}
      {isInteractive && (
        <GestureDetector gesture={tapGesture}>
          <View role="img" aria-label={t('location.map')} collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      )}
      {children}
      <Text
        aria-hidden
        variant="caption"
        color="textMuted"
        allowFontScaling={false}
        style={[styles.credit, { bottom: bottomInset }]}
      >
        {t('location.schematicCredit')}
      </Text>
    </View>
  );

  // This detector contains the markers, so that a drag can start on one of them.
  return isInteractive ? <GestureDetector gesture={moveGesture}>{map}</GestureDetector> : map;
}

const useStyles = createThemedStyles((colors) => ({
  land: { backgroundColor: colors.mapLand, overflow: 'hidden' },
  credit: {
    position: 'absolute',
    left: 0,
    // Above every marker.
    zIndex: 10,
    pointerEvents: 'none',
    marginLeft: spacing.sm,
    marginBottom: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
    fontSize: 10,
    backgroundColor: colors.surface,
  },
}));
