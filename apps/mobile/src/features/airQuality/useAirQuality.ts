import { findNearestSensor, listSensors, type SensorMatch, type SensorSummary } from '@civic/contract/phone';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useNow } from '../../device/useNow';
import { CITY_QUERY_KEY } from '../../session/queryCache';
import { useConnection } from '../../session/useSession';
import { useScreenRefreshOptions } from '../city/refreshOptions';
import { type DistanceOrigin, useDistanceOrigin } from '../location/useDistanceOrigin';

const REFETCH_INTERVAL_MS = 5 * millisecondsInMinute;
/** Sensors are kilometres apart, so Home need not start the GPS at each visit. */
const MAX_FIX_AGE_MS = 15 * millisecondsInMinute;

interface AirQualityState {
  origin: DistanceOrigin;
  sensorsQuery: UseQueryResult<SensorSummary[]>;
  /** Undefined until the sensors have loaded, and if the city has none. */
  match: SensorMatch<SensorSummary> | undefined;
}

/** Chooses among every sensor on the phone, so the position is never sent, and a cached reading expires offline too. */
export function useAirQuality(): AirQualityState {
  const connection = useConnection();
  const now = useNow();
  const origin = useDistanceOrigin({ maxAgeMs: MAX_FIX_AGE_MS, canAskPermission: false });
  const sensorsQuery = useQuery({
    ...useScreenRefreshOptions(),
    queryKey: [CITY_QUERY_KEY, 'sensors'],
    queryFn: async () => (await listSensors(connection)).items,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return { origin, sensorsQuery, match: findNearestSensor(sensorsQuery.data ?? [], origin.position, now) };
}
