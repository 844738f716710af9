import { type HealthUpdate, type HealthUpdateContent, listHealthUpdates } from '@civic/contract/phone';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { DraftOfType } from '../../drafts/draft';
import { useDrafts } from '../../drafts/useDrafts';
import { usePagedQuery } from '../../session/usePagedQuery';
import { HISTORY_QUERY_KEY } from './healthCache';

interface HealthHistory {
  /** The entries that the server has, newest first. */
  query: UseInfiniteQueryResult<HealthUpdate[]>;
  /** Newest first. */
  drafts: DraftOfType<'healthUpdate'>[];
  /** The user's newest values, sent or not. */
  latestContent: HealthUpdateContent | HealthUpdate | undefined;
}

export function useHealthHistory(): HealthHistory {
  const query = usePagedQuery(HISTORY_QUERY_KEY, (connection, cursor) => listHealthUpdates(connection, { cursor }));
  const drafts = useDrafts('healthUpdate')
    // After a lost response the server lists an entry whose draft is still waiting for its retry.
    .filter((draft) => !query.data?.some(({ id }) => id === draft.id))
    .reverse();

  return { query, drafts, latestContent: drafts[0]?.payload.content ?? query.data?.[0] };
}
