import { useEffect, useState } from 'react';
import { useServices } from '../../../services';

/** Audio that is allowed also reports as blocked while it starts. */
const AUDIO_STARTUP_MS = 1_000;

export function useIsSoundBlocked(): boolean {
  const { alarm } = useServices();
  const [isBlocked, setIsBlocked] = useState(false);
  useEffect(() => alarm.subscribe(() => setIsBlocked(alarm.isBlocked())), [alarm]);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocked(alarm.isBlocked()), AUDIO_STARTUP_MS);
    return () => clearTimeout(timer);
  }, [alarm]);
  return isBlocked;
}
