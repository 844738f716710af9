import { millisecondsInDay } from 'date-fns/constants';
import { useContactsQuery } from '../contacts/useContactsQuery';
import { useDashboardQuery } from '../dashboard/useDashboardQuery';
import { usePoisQuery } from '../nearby/poiQueries';
import { useToiletRatingsQuery } from '../toilets/toiletRatings';

const DAILY_REFRESH_OPTIONS = { enabled: true, staleTime: millisecondsInDay };

/** Stores city information for offline use, whether or not its screens are ever opened. */
export function useCityInformationPrefetch(): void {
  const callBoxQuery = usePoisQuery(['callbox'], DAILY_REFRESH_OPTIONS);
  const contactsQuery = useContactsQuery(DAILY_REFRESH_OPTIONS);

  // Call boxes and contacts serve emergencies, so they do not share bandwidth with the other queries.
  const deferredOptions = { ...DAILY_REFRESH_OPTIONS, enabled: !callBoxQuery.isPending && !contactsQuery.isPending };
  usePoisQuery(['wifi', 'toilet', 'keyLocation'], deferredOptions);
  useToiletRatingsQuery(deferredOptions);
  useDashboardQuery(deferredOptions);
}
