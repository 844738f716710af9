import type { Poi } from '@civic/contract/phone';
import { type ReactNode, useState } from 'react';
import { RatingSheet } from './RatingSheet';

/** Gives a screen one sheet for all of its rows. A list recycles its rows, so they cannot hold the sheet's state. */
export function useRatingSheet(): { ratingSheet: ReactNode; openRatingSheet: (toilet: Poi) => void } {
  const [state, setState] = useState<{ toilet: Poi; isOpen: boolean }>();

  return {
    ratingSheet: state && (
      <RatingSheet
        key={state.toilet.id}
        {...state}
        onClose={() => setState({ ...state, isOpen: false })}
        // A slow response can arrive after the sheet has been opened for another toilet.
        onRated={() => setState((current) => (current?.toilet.id === state.toilet.id ? undefined : current))}
      />
    ),
    openRatingSheet: (toilet) => setState({ toilet, isOpen: true }),
  };
}
