import { listToiletRatings, type ToiletRating } from '@civic/contract/phone';
import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDatasetPersister } from '../../session/useDatasetPersister';
import { useConnection } from '../../session/useSession';
import type { RefreshOptions } from '../city/refreshOptions';

const RATINGS_QUERY_KEY = ['toiletRatings'];

/** A toilet that nobody has rated is absent. */
type RatingsByToiletId = Record<string, Omit<ToiletRating, 'toiletId'>>;

export function useToiletRatingsQuery(refreshOptions: RefreshOptions): UseQueryResult<RatingsByToiletId> {
  const connection = useConnection();
  return useQuery<RatingsByToiletId>({
    ...refreshOptions,
    queryKey: RATINGS_QUERY_KEY,
    async queryFn() {
      const { items } = await listToiletRatings(connection);
      return Object.fromEntries(items.map(({ toiletId, ...rating }) => [toiletId, rating]));
    },
    persister: useDatasetPersister(),
  });
}

/** Shows a toilet's new rating at once. The refetch replaces any in-flight response, and the stored copy. */
export function cacheToiletRating(queryClient: QueryClient, { toiletId, ...rating }: ToiletRating): void {
  queryClient.setQueryData<RatingsByToiletId>(
    RATINGS_QUERY_KEY,
    (ratings) => ratings && { ...ratings, [toiletId]: rating },
  );
  void queryClient.invalidateQueries({ queryKey: RATINGS_QUERY_KEY });
}

/** Highest average first, then most ratings. Unrated toilets come last, and ties keep their order. */
export function sortByRating<Toilet extends { id: string }>(
  toilets: readonly Toilet[],
  ratings: RatingsByToiletId,
): Toilet[] {
  return [...toilets].sort((firstToilet, secondToilet) => {
    const [first, second] = [ratings[firstToilet.id], ratings[secondToilet.id]];
    return (
      (second?.averageRating ?? 0) - (first?.averageRating ?? 0) ||
      (second?.ratingCount ?? 0) - (first?.ratingCount ?? 0)
    );
  });
}
