import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { useCanMountMap } from './useCanMountMap';

const MAP_LOAD_TIMEOUT_MS = 25_000;

/** Returns the handler for `onMapLoaded`. Maps have no error callback, and Apple Maps never reports a load. */
export function useMapLoadTimeout(onTimeout: () => void): () => void {
  const [hasLoaded, setHasLoaded] = useState(Platform.OS !== 'android');
  // Google Maps is paused while another app or a permission dialog is in front.
  const [isPaused, setIsPaused] = useState(false);
  const isLoading = useCanMountMap() && !hasLoaded && !isPaused;
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsPaused(state !== 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => handleTimeout(), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  return () => setHasLoaded(true);
}
