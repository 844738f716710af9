import type { SystemService } from '../../src/device/system';

/** Reports each hand-over to another app, such as "openUrl tel:112", to `onAction` instead of making it. */
export function createFakeSystem(onAction: (description: string) => void): SystemService {
  return {
    createUuid: () => crypto.randomUUID(),
    getLanguageCode: () => 'en',
    openSettings: () => Promise.resolve(onAction('openSettings')),
    openUrl: (url) => Promise.resolve(onAction(`openUrl ${url}`)),
    copyText: (text) => Promise.resolve(onAction(`copyText ${text}`)),
    shareText: (text) => Promise.resolve(onAction(`shareText ${text}`)),
    announceText: () => undefined,
    playHaptic: () => undefined,
  };
}
