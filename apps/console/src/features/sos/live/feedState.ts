import { createContext, use } from 'react';

/** `live` means that the event stream is open and the latest reload of the active alerts succeeded. */
export type FeedState = 'connecting' | 'live' | 'lost';

/** Null for an official who does not handle SOS. */
export const FeedStateContext = createContext<FeedState | null>(null);

export function useFeedState(): FeedState | null {
  return use(FeedStateContext);
}
