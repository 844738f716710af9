import type { SmsService } from '../../src/device/sms';
import type { FakeSettingsStore } from './fakeSettings';

/** Reports each message to `onAction` instead of opening a composer. */
export function createFakeSms(settings: FakeSettingsStore, onAction: (description: string) => void): SmsService {
  return {
    openComposer: (phoneNumber, text) =>
      settings.getState().sms === 'available'
        ? Promise.resolve(onAction(`openComposer ${phoneNumber} ${text}`))
        : Promise.reject(new Error('No messaging application available')),
  };
}
