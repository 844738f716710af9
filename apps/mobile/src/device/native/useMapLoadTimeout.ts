import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

const MAP_LOAD_TIMEOUT_MS = 25_000;

/** Returns the handler for `onMapLoaded`. Maps have no error callback, and Apple Maps never reports a load. */
export function useMapLoadTimeout(onTimeout: () => void): () => void {
  const [isLoading, setIsLoading] = useState(Platform.OS === 'android');
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => handleTimeout(), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);
  return () => setIsLoading(false);
}
