import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';

/**
 * Android detaches a covered screen's views. react-native-maps then misses the removal of markers, and leaks a map
 * renderer at each return.
 */
export function useCanMountMap(): boolean {
  return useIsFocused() || Platform.OS !== 'android';
}
