import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export const STACK_SCREEN_OPTIONS = {
  // Each screen draws its own header.
  headerShown: false,
  // By default iOS 26 goes back at a swipe from anywhere, so a drag along a chart or an SOS type would close its screen.
  fullScreenGestureEnabled: false,
};

export function StackLayout(): ReactElement {
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
