import { type ReactElement, useEffect } from 'react';
import Animated, { Easing, ReduceMotion, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import { HOLD_DURATION_MS } from './useHold';

const STROKE_WIDTH = 4;
/** The ring is information, not decoration: with reduced motion it would be full from the start. */
const TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Fills clockwise within HOLD_DURATION_MS of mounting. */
export function HoldRing({ size }: { size: number }): ReactElement {
  const colors = useColors();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - STROKE_WIDTH / 2, strokeWidth: STROKE_WIDTH, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - progress.get()) }));

  return (
    <Svg width={size} height={size} style={{ transform: [{ rotate: '-90deg' }] }}>
      <Circle {...circle} stroke={colors.dangerTint} />
      <AnimatedCircle
        {...circle}
        stroke={colors.danger}
        strokeDasharray={circumference}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
