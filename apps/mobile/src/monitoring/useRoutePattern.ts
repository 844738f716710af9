import { useSegments } from 'expo-router';

/** Returns the current route's file path without its groups, such as "/complaint/[id]". It has no parameter value. */
export function useRoutePattern(): string {
  const segments = useSegments().filter((segment) => !segment.startsWith('('));
  return `/${segments.join('/')}`;
}
