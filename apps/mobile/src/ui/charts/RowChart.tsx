import { type ColorName, MIN_TOUCH_TARGET, radius, spacing } from '@civic/theme';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { createThemedStyles, useColors } from '../theme';
import { Touchable } from '../Touchable';
import { buildValueAxis, type ChartPoint, formatNumber } from './chartData';
import { AxisLabel, ChartReadout } from './ChartText';
import { Meter } from './Meter';

interface RowChartProps {
  points: readonly ChartPoint[];
  color: ColorName;
  /** What the value axis counts. */
  unitLabel: string;
}

/** Horizontal bars, for categories with long names. Touching a row shows its `valueText`. */
export function RowChart({ points, color, unitLabel }: RowChartProps): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedPoint = points[selectedIndex] ?? points[0];
  if (!selectedPoint) return null;
  const { ticks, maxValue } = buildValueAxis(points);

  return (
    <Column gap="sm">
      <ChartReadout {...selectedPoint} />
      <View role="radiogroup" aria-label={unitLabel}>
        {points.map((point, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={point === selectedPoint}
            aria-label={`${point.label}, ${point.valueText}`}
            onPress={() => setSelectedIndex(index)}
            style={[styles.row, point === selectedPoint && styles.selectedRow]}
          >
            <Row gap="md" justify="space-between">
              <Text variant="label">{point.label}</Text>
              {point.value !== null && <Text variant="label">{formatNumber(point.value)}</Text>}
            </Row>
            <Meter fraction={(point.value ?? 0) / maxValue} fill={colors[point.color ?? color]} height={12} />
          </Touchable>
        ))}
      </View>
      <Row aria-hidden style={styles.axis}>
        <AxisLabel text={formatNumber(0)} style={styles.originLabel} />
        {ticks.slice(1).map((tick) => (
          <View key={tick} style={styles.tickInterval}>
            <AxisLabel text={formatNumber(tick)} style={{ textAlign: 'right' }} />
          </View>
        ))}
      </Row>
      <AxisLabel text={unitLabel} style={{ textAlign: 'center' }} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radius.control,
  },
  selectedRow: { backgroundColor: colors.background },
  axis: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.border },
  originLabel: { position: 'absolute', left: spacing.xs },
  tickInterval: { flex: 1, paddingRight: spacing.xs, borderRightWidth: 1, borderColor: colors.border },
}));
