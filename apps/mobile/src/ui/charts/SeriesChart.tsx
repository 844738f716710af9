import { type ColorName, spacing } from '@civic/theme';
import { type ComponentType, type ReactElement, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { Column, Row } from '../layout';
import { createThemedStyles } from '../theme';
import { CategoryAxis } from './CategoryAxis';
import { buildValueAxis, type ChartPoint, formatNumber } from './chartData';
import { AxisLabel, ChartReadout } from './ChartText';
import type { SeriesPlotProps } from './Plot';

const PLOT_HEIGHT = 160;
const VALUE_AXIS_WIDTH = 34;
const TICK_HEIGHT = 24;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeriesChartProps {
  /** BarPlot or AreaPlot. */
  plot: ComponentType<SeriesPlotProps>;
  points: readonly ChartPoint[];
  color: ColorName;
  /** What the value axis counts. */
  unitLabel: string;
}

/** A plot with labelled axes. Touching or dragging selects a point, initially the last, and shows its value. */
export function SeriesChart({ plot: SeriesPlot, points, color, unitLabel }: SeriesChartProps): ReactElement | null {
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(1);
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const selectedIndex = Math.max(0, Math.min(touchedIndex, points.length - 1));
  const selectedPoint = points[selectedIndex];
  if (!selectedPoint) return null;
  const { ticks, maxValue } = buildValueAxis(points);

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    setTouchedIndex(Math.floor((nativeEvent.locationX / plotWidth) * points.length));
  }

  return (
    <Column gap="md">
      <ChartReadout {...selectedPoint} />
      <AxisLabel text={unitLabel} style={{ textAlign: 'left' }} />
      <View>
        {ticks.map((tick) => (
          <Row
            key={tick}
            aria-hidden
            style={[styles.tick, { top: PLOT_HEIGHT * (1 - tick / maxValue) - TICK_HEIGHT / 2 }]}
          >
            <AxisLabel text={formatNumber(tick)} style={styles.tickLabel} />
            <View style={styles.gridLine} />
          </Row>
        ))}
        <View
          accessible
          role="slider"
          aria-label={unitLabel}
          aria-valuetext={`${selectedPoint.label}, ${selectedPoint.valueText}`}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            setTouchedIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedPoint}
          onResponderMove={selectTouchedPoint}
          style={styles.touchArea}
        >
          <SeriesPlot
            points={points}
            color={color}
            height={PLOT_HEIGHT}
            maxValue={maxValue}
            selectedIndex={selectedIndex}
          />
          <CategoryAxis points={points} />
        </View>
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tick: { position: 'absolute', left: 0, right: 0, height: TICK_HEIGHT },
  tickLabel: { minWidth: VALUE_AXIS_WIDTH, paddingRight: spacing.sm, textAlign: 'right' },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
  // `locationX` is relative to the touched view, so no child may receive touches.
  touchArea: { marginLeft: VALUE_AXIS_WIDTH, pointerEvents: 'box-only' },
}));
