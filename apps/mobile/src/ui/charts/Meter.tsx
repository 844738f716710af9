import { radius } from '@civic/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  fill: string;
  height?: number;
}

/** A horizontal bar on a track. */
export function Meter({ fraction, fill, height = 6 }: MeterProps): ReactElement {
  const shape = { height, borderRadius: radius.pill };

  return (
    <View style={[shape, { backgroundColor: useColors().surfaceMuted, overflow: 'hidden' }]}>
      <View style={[shape, { width: `${fraction * 100}%`, backgroundColor: fill }]} />
    </View>
  );
}
