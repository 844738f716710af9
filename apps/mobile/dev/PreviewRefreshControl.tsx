import { type ReactElement, useRef, useState } from 'react';
import {
  ActivityIndicator,
  type GestureResponderEvent,
  type RefreshControlProps,
  StyleSheet,
  View,
} from 'react-native';

const MIN_DRAG_DISTANCE = 10;
const TRIGGER_DISTANCE = 64;
const INDICATOR_SIZE = 40;

/**
 * Pull to refresh with a mouse or a finger, drawn like Android's. react-native-web's own control has no gesture and no
 * indicator. Its ScrollView passes itself as `children`, with its `style`.
 */
export function PreviewRefreshControl(props: RefreshControlProps): ReactElement {
  const { refreshing, onRefresh, tintColor, progressBackgroundColor, style, children } = props;
  const containerRef = useRef<View>(null);
  /** Null if the press began while the content was scrolled. */
  const startPointRef = useRef<{ pageX: number; pageY: number }>(null);
  const [pullDistance, setPullDistance] = useState(0);
  const indicatorDistance = refreshing ? TRIGGER_DISTANCE : Math.min(pullDistance, TRIGGER_DISTANCE);

  function recordStartPoint({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    startPointRef.current = isScrolledToTop(containerRef.current) ? { pageX, pageY } : null;
    return false;
  }

  /** Returns 0 unless the drag is mainly downwards. */
  function getPullDistance({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): number {
    if (!startPointRef.current) return 0;
    const distance = pageY - startPointRef.current.pageY;
    return distance > Math.abs(pageX - startPointRef.current.pageX) ? distance : 0;
  }

  function endPull(): void {
    if (pullDistance >= TRIGGER_DISTANCE) onRefresh?.();
    setPullDistance(0);
  }

  const indicatorStyle = {
    top: indicatorDistance - INDICATOR_SIZE,
    opacity: indicatorDistance / TRIGGER_DISTANCE,
    backgroundColor: progressBackgroundColor,
  };
  return (
    <View
      ref={containerRef}
      testID="pull-to-refresh"
      style={[style, styles.container]}
      onStartShouldSetResponderCapture={recordStartPoint}
      onMoveShouldSetResponderCapture={(event) => !refreshing && getPullDistance(event) > MIN_DRAG_DISTANCE}
      onResponderMove={(event) => setPullDistance(getPullDistance(event))}
      onResponderRelease={endPull}
      onResponderTerminate={() => setPullDistance(0)}
    >
      {children}
      {/* Receives the release, which would otherwise click the card under the pointer. */}
      {pullDistance > 0 && <View style={StyleSheet.absoluteFill} />}
      {indicatorDistance > 0 && (
        <ActivityIndicator
          aria-label={refreshing ? 'Refreshing' : 'Pull to refresh'}
          animating={refreshing}
          hidesWhenStopped={false}
          color={tintColor}
          style={[styles.indicator, indicatorStyle]}
        />
      )}
    </View>
  );
}

/** In a browser, the ref of a View is its element. */
function isScrolledToTop(container: unknown): boolean {
  return container instanceof HTMLElement && container.firstElementChild?.scrollTop === 0;
}

const styles = StyleSheet.create({
  container: { userSelect: 'none' },
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderRadius: INDICATOR_SIZE / 2,
    boxShadow: '0 1px 6px rgba(0, 0, 0, 0.35)',
  },
});
