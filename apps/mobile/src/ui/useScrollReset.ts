import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Returns the ref of a scroll view that returns to its top when `resetKey` changes. */
export function useScrollReset<Instance extends ScrollView>(resetKey: string | undefined): RefObject<Instance | null> {
  const scrollRef = useRef<Instance>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);
  return scrollRef;
}
