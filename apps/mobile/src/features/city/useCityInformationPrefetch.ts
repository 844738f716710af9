import { millisecondsInDay } from 'date-fns/constants';
import { useContactsQuery } from '../contacts/useContactsQuery';
import { useDashboardQuery } from '../dashboard/useDashboardQuery';
import { usePoisQuery } from '../nearby/poiQueries';
import { useToiletRatingsQuery } from '../toilets/toiletRatings';

const DAILY_REFRESH = { enabled: true, staleTime: millisecondsInDay };

/** Stores city information for offline use, whether or not its screens are ever opened. */
export function useCityInformationPrefetch(): void {
  const callBoxQuery = usePoisQuery(['callbox'], DAILY_REFRESH);
  const contactsQuery = useContactsQuery(DAILY_REFRESH);

  // On a slow network, what an emergency needs does not share the connection with the rest.
  const deferredRefresh = { ...DAILY_REFRESH, enabled: !callBoxQuery.isPending && !contactsQuery.isPending };
  usePoisQuery(['wifi', 'toilet', 'keyLocation'], deferredRefresh);
  useToiletRatingsQuery(deferredRefresh);
  useDashboardQuery(deferredRefresh);
}
