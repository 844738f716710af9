import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLockService } from '../wakeLock';

export const nativeWakeLock: WakeLockService = {
  acquireLock() {
    const tag = randomUUID();
    // On Android both calls reject if the app has no activity, and so no screen to keep on.
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  },
};
