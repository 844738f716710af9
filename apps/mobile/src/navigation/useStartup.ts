import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';
import { useDeviceServices } from '../device/deviceServices';
import { restoreLanguage } from '../i18n/i18n';
import { openSessionStore, type SessionState } from '../session/sessionStore';
import { FONT_SOURCES } from '../ui/fonts';

/** Returns undefined until the session, the language and the fonts have loaded from the phone. */
export function useStartup(): StoreApi<SessionState> | undefined {
  const deviceServices = useDeviceServices();
  const [result, setResult] = useState<{ sessionStore?: StoreApi<SessionState>; error?: Error }>({});

  useEffect(() => {
    // If a font fails to load, text uses the system font.
    const fontLoad = loadFonts(FONT_SOURCES).catch(() => undefined);
    void Promise.all([openSessionStore(deviceServices), restoreLanguage(deviceServices), fontLoad])
      .then(([sessionStore]) => setResult({ sessionStore }))
      .catch((cause: unknown) => setResult({ error: new Error('App start-up failed', { cause }) }))
      .finally(hideSplashScreen);
  }, [deviceServices]);

  // The crash screen's retry mounts a new store, which must be the only one that sends drafts.
  useEffect(() => () => result.sessionStore?.getState().closeStore(), [result]);

  if (result.error) throw result.error;
  return result.sessionStore;
}
