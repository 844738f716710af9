import type { ColorName } from '@civic/theme';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Entrance } from '../Entrance';
import { useColors } from '../theme';
import { buildArcPath } from './arcPath';

const SIZE = 64;
const RING = { outerRadius: SIZE / 2, thickness: 11, startAngle: 0 };

/** `fraction` is from 0 to 1. */
export function ProgressRing({ fraction, color }: { fraction: number; color: ColorName }): ReactElement {
  const colors = useColors();

  return (
    <Entrance aria-hidden effect="scale">
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Path d={buildArcPath({ ...RING, endAngle: 2 * Math.PI })} fill={colors.surfaceMuted} />
        <Path d={buildArcPath({ ...RING, endAngle: 2 * Math.PI * fraction })} fill={colors[color]} />
      </Svg>
    </Entrance>
  );
}
