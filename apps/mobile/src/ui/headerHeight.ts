import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

export const MIN_HEADER_HEIGHT = 60;

const heightStore = createStore(() => MIN_HEADER_HEIGHT);

/** Returns the height of the focused screen's header, which a subtitle, Telugu or large text increases. */
export function useHeaderHeight(): number {
  return useStore(heightStore);
}

/** Returns the `onLayout` handler through which a header reports its height. */
export function useHeaderLayoutHandler(): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(MIN_HEADER_HEIGHT);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    heightStore.setState(height);
    return () => heightStore.setState(MIN_HEADER_HEIGHT);
  }, [height, isFocused]);
  return ({ nativeEvent }) => setHeight(Math.max(MIN_HEADER_HEIGHT, nativeEvent.layout.height));
}
