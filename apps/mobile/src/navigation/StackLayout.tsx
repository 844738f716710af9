import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Each screen draws its own header. */
export function StackLayout(): ReactElement {
  // By default iOS 26 goes back at a swipe from anywhere, so a drag along a chart would close its screen.
  return <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />;
}
