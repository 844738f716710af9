import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, Linking, Share } from 'react-native';
import type { SystemService } from '../system';

const HAPTIC_PLAYERS = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
};

export const nativeSystem: SystemService = {
  createUuid: randomUUID,
  getLanguageCode: () => getLocales()[0].languageCode,
  openSettings: () => Linking.openSettings(),
  // No canOpenURL check: it can return false for a tel: URL that opens.
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  playHaptic(type) {
    // Rejects on a phone without a vibration motor.
    HAPTIC_PLAYERS[type]().catch(() => undefined);
  },
};
