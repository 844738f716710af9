import { router } from 'expo-router';

/** A screen that a link has opened may be the only one on the stack. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
