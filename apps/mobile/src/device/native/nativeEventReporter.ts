import { systemClock } from '@civic/contract/phone';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { EventReporter } from '../../monitoring/EventReporter';

/** Returns null without `url`. Otherwise it also starts recording uncaught errors. */
export function createNativeEventReporter(url: string | undefined): EventReporter | null {
  if (!url) return null;
  const eventReporter = new EventReporter({
    url,
    fetch,
    clock: systemClock,
    runtime: { appVersion: Constants.expoConfig?.version, platform: Platform.OS, osVersion: String(Platform.Version) },
    file: new File(Paths.cache, 'events.json'),
  });

  // React Native's handler ends the process after a fatal error.
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    eventReporter.recordCrash(isFatal ? 'fatal' : 'nonFatal', error);
    previousHandler(error, isFatal);
  });
  return eventReporter;
}
