import type { ComplaintNotification } from '@civic/contract/phone';
import {
  type Coordinates,
  followComplaint,
  type FollowedComplaint,
  getFollowedComplaint,
  hasErrorCode,
  listFollowedComplaints,
  listSimilarComplaints,
  type SimilarComplaint,
  unfollowComplaint,
} from '@civic/contract/phone';
import {
  type QueryClient,
  skipToken,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { findCachedItem, patchPagedItems, upsertPagedItem } from '../../session/cachedData';
import { usePagedQuery } from '../../session/usePagedQuery';
import { useConnection } from '../../session/useSession';
import { NOTIFICATIONS_QUERY_KEY } from '../notifications/notificationQueries';

export const FOLLOWING_QUERY_KEY = ['following'];
const LIST_QUERY_KEY = [...FOLLOWING_QUERY_KEY, 'list'];
const SIMILAR_QUERY_KEY = [...FOLLOWING_QUERY_KEY, 'similar'];

/** `events` is absent between following a complaint and its first load. */
export type KnownComplaint = Omit<FollowedComplaint, 'events'> & Partial<Pick<FollowedComplaint, 'events'>>;

function getDetailQueryKey(id: string): string[] {
  return [...FOLLOWING_QUERY_KEY, 'detail', id];
}

/** Returns the complaint to show on a form: one that the citizen already has, else the nearest. A failure shows none. */
export function useSimilarComplaint(category: string, position: Coordinates | null): SimilarComplaint | undefined {
  const connection = useConnection();
  const query = position && category !== '' ? { category, lat: position.lat, lng: position.lng } : null;
  const { data } = useQuery({
    queryKey: [...SIMILAR_QUERY_KEY, query],
    queryFn: query ? () => listSimilarComplaints(connection, query) : skipToken,
    gcTime: 0,
  });
  return data?.items.find(({ isOwn, isFollowed }) => isOwn || isFollowed) ?? data?.items[0];
}

export function useFollowedListQuery(): UseInfiniteQueryResult<FollowedComplaint[]> {
  return usePagedQuery(LIST_QUERY_KEY, (connection, cursor) => listFollowedComplaints(connection, { cursor }));
}

/** The data is null once the citizen no longer follows the complaint. Unlike an error, null is stored. */
export function useFollowedComplaintQuery(id: string): UseQueryResult<KnownComplaint | null> {
  const connection = useConnection();
  const queryClient = useQueryClient();
  const listEntry = findCachedItem<FollowedComplaint>(queryClient, LIST_QUERY_KEY, id);
  return useQuery<KnownComplaint | null>({
    queryKey: getDetailQueryKey(id),
    async queryFn({ signal }) {
      try {
        const complaint = await getFollowedComplaint(connection, id);
        if (!signal.aborted) upsertPagedItem(queryClient, LIST_QUERY_KEY, complaint);
        return complaint;
      } catch (error) {
        if (!hasErrorCode(error, 'notFound')) throw error;
        removeFromCachedLists(queryClient, id);
        return null;
      }
    },
    initialData: listEntry?.item,
    initialDataUpdatedAt: listEntry?.dataUpdatedAt,
    staleTime: 0,
  });
}

interface FollowActions {
  startFollowing: (complaint: SimilarComplaint) => Promise<void>;
  stopFollowing: (id: string) => Promise<void>;
}

export function useFollowActions(): FollowActions {
  const connection = useConnection();
  const queryClient = useQueryClient();

  function refreshLists(): void {
    void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: SIMILAR_QUERY_KEY });
  }

  return {
    async startFollowing(complaint) {
      await followComplaint(connection, complaint.id).finally(refreshLists);
      queryClient.setQueryData<KnownComplaint>(getDetailQueryKey(complaint.id), complaint);
    },
    async stopFollowing(id) {
      await unfollowComplaint(connection, id);
      // A response that is still pending would add the complaint to the list again.
      await queryClient.cancelQueries({ queryKey: getDetailQueryKey(id) });
      removeFromCachedLists(queryClient, id);
      refreshLists();
    },
  };
}

function removeFromCachedLists(queryClient: QueryClient, id: string): void {
  patchPagedItems<FollowedComplaint>(queryClient, LIST_QUERY_KEY, (items) => items.filter((item) => item.id !== id));
  patchPagedItems<ComplaintNotification>(queryClient, NOTIFICATIONS_QUERY_KEY, (items) =>
    items.filter((item) => item.complaintUuid !== id),
  );
}
