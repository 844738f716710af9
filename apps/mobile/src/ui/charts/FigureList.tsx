import { spacing } from '@civic/theme';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Row } from '../layout';
import { Text } from '../Text';
import type { ChartPoint } from './chartData';

/** A chart's figures as text. */
export function FigureList({ points }: { points: readonly ChartPoint[] }): ReactElement {
  return (
    <View role="list">
      {points.map(({ label, valueText }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row accessible role="listitem" justify="space-between" canWrap style={styles.row}>
            <Text color="textMuted">{label}</Text>
            <Text variant="bodyStrong" align="right">
              {valueText}
            </Text>
          </Row>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { columnGap: spacing.md, paddingVertical: spacing.md } });
