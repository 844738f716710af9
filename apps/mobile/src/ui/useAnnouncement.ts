import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDeviceServices } from '../device/deviceServices';

/** Has the screen reader speak `message` whenever it comes into view or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const { system } = useDeviceServices();
  // Covered screens and other tabs stay mounted.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused) system.announceText(message);
  }, [message, isFocused, system]);
}
