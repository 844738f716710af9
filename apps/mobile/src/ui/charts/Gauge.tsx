import { pointRadial } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Entrance } from '../Entrance';
import { useColors } from '../theme';
import { buildArcPath } from './arcPath';

const WIDTH = 280;
const HEIGHT = 154;
const ARC = { outerRadius: 132, thickness: 14 };
const SEGMENT_INSET_ANGLE = 0.012;

interface GaugeProps {
  /** The colours of equal segments, from left to right. */
  segmentFills: readonly string[];
  /** The marker's position from 0 to 1. */
  fraction: number;
  /** The figure inside the arc. */
  children: ReactNode;
}

export function Gauge({ segmentFills, fraction, children }: GaugeProps): ReactElement {
  const colors = useColors();
  const [markerX, markerY] = pointRadial(getAngle(fraction), ARC.outerRadius - ARC.thickness / 2);

  return (
    <View style={styles.gauge}>
      <Entrance aria-hidden effect="scale" style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} ${-WIDTH / 2} ${WIDTH} ${HEIGHT}`}>
          {segmentFills.map((fill, index) => {
            const startAngle = getAngle(index / segmentFills.length) + SEGMENT_INSET_ANGLE;
            const endAngle = getAngle((index + 1) / segmentFills.length) - SEGMENT_INSET_ANGLE;
            return <Path key={index} d={buildArcPath({ ...ARC, startAngle, endAngle })} fill={fill} />;
          })}
          <Circle cx={markerX} cy={markerY} r={11} fill={colors.surface} stroke={colors.text} strokeWidth={4} />
        </Svg>
      </Entrance>
      {children}
    </View>
  );
}

function getAngle(fraction: number): number {
  return Math.PI * (fraction - 0.5);
}

const styles = StyleSheet.create({
  gauge: {
    width: WIDTH,
    maxWidth: '100%',
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 10,
  },
});
