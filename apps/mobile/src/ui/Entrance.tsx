import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const KEYFRAMES = {
  slide: { from: { opacity: 0, transform: [{ translateY: 80 }] }, to: { opacity: 1, transform: [{ translateY: 0 }] } },
  scale: { from: { opacity: 0, transform: [{ scale: 0.5 }] }, to: { opacity: 1, transform: [{ scale: 1 }] } },
};

/** A view that animates in once, unless the user has asked for reduced motion. */
export function Entrance({ effect, style, ...props }: ViewProps & { effect: keyof typeof KEYFRAMES }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animation = {
    animationName: KEYFRAMES[effect],
    animationDuration: 240,
    animationTimingFunction: 'ease-out',
  } as const;
  return <Animated.View style={[style, !isMotionReduced && animation]} {...props} />;
}
