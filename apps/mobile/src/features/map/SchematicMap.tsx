import type { Area, Coordinates } from '@civic/contract';
import { spacing } from '@civic/theme';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { useAreasQuery } from '../city/cityQueries';
import { SchematicLabels } from './SchematicLabels';
import { SchematicTerrain } from './SchematicTerrain';
import { convertToCoordinates, panViewport, projectToPlane, type Viewport, zoomViewport } from './viewport';

const INITIAL_METRES_PER_POINT = 10;
const ZOOM_STEP = 2;
const NO_AREAS: Area[] = [];

interface SchematicMapProps {
  initialCenter: Coordinates;
  highlight?: Coordinates | null;
  /** If absent, the map is a picture that ignores touches. */
  onPress?: (position: Coordinates) => void;
  renderMarkers: (viewport: Viewport) => ReactNode;
}

/** A map of the localities and the coast that needs no network. It fills its parent. */
export function SchematicMap({ initialCenter, highlight, onPress, renderMarkers }: SchematicMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const areas = useAreasQuery().data ?? NO_AREAS;
  const [viewport, setViewport] = useState<Viewport>({
    center: projectToPlane(initialCenter),
    metresPerPoint: INITIAL_METRES_PER_POINT,
    width: 0,
    height: 0,
  });

  function resizeMap({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewport((current) => ({ ...current, width: layout.width, height: layout.height }));
  }

  function zoomMap(factor: number): void {
    setViewport((current) => zoomViewport(current, factor));
  }

  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .onChange(({ changeX: x, changeY: y }) => setViewport((current) => panViewport(current, { x, y }))),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => zoomMap(scaleChange)),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .onStart((point) => onPress?.(convertToCoordinates(viewport, point))),
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.land]} onLayout={resizeMap}>
      {viewport.width > 0 && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <SchematicTerrain viewport={viewport} areas={areas} highlight={highlight} />
          <SchematicLabels viewport={viewport} areas={areas} />
          <Text variant="caption" color="textMuted" allowFontScaling={false} style={styles.credit}>
            {t('location.schematicCredit')}
          </Text>
        </View>
      )}
      {onPress && (
        <GestureDetector gesture={gesture}>
          <View role="img" aria-label={t('location.map')} collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      )}
      {viewport.width > 0 && renderMarkers(viewport)}
      {onPress && (
        <Column gap="sm" style={styles.zoomButtons}>
          <IconButton
            variant="floating"
            icon={PlusIcon}
            label={t('location.zoomIn')}
            onPress={() => zoomMap(ZOOM_STEP)}
          />
          <IconButton
            variant="floating"
            icon={MinusIcon}
            label={t('location.zoomOut')}
            onPress={() => zoomMap(1 / ZOOM_STEP)}
          />
        </Column>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  land: { backgroundColor: colors.mapLand, overflow: 'hidden' },
  credit: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    borderTopRightRadius: spacing.sm,
    fontSize: 10,
    backgroundColor: colors.surface,
  },
  zoomButtons: { position: 'absolute', top: spacing.lg, right: spacing.lg },
}));
