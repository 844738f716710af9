import {
  convertToRadians,
  getGridDistanceM,
  METRES_PER_LATITUDE_DEGREE,
  POSITION_GRID_M,
  SIMILAR_RADIUS_M,
  type similarComplaintListSchema,
  type SimilarComplaintsQuery,
} from '@civic/contract';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import { ANONYMOUS_COLUMNS } from './queries';

const MAX_RESULT_COUNT = 5;
/** The box contains every position whose grid point is in range, so the exact position never decides a result. */
const BOX_MARGIN_DEGREES = (SIMILAR_RADIUS_M + POSITION_GRID_M) / METRES_PER_LATITUDE_DEGREE;

export async function selectSimilarComplaints(
  database: Database,
  uid: string,
  { category, ...origin }: SimilarComplaintsQuery,
): Promise<z.input<typeof similarComplaintListSchema>> {
  const lngMargin = BOX_MARGIN_DEGREES / Math.cos(convertToRadians(origin.lat));
  const rows = await database
    .selectFrom('complaints')
    .select([...ANONYMOUS_COLUMNS, 'lat', 'lng'])
    .select([
      sql<boolean>`uid = ${uid}`.as('isOwn'),
      sql<boolean>`exists(select from complaint_followers where complaint_uuid = id and uid = ${uid})`.as('isFollowed'),
    ])
    .where('resolvedAt', 'is', null)
    .where('category', '=', category)
    .where((eb) => eb.between('lat', origin.lat - BOX_MARGIN_DEGREES, origin.lat + BOX_MARGIN_DEGREES))
    .where((eb) => eb.between('lng', origin.lng - lngMargin, origin.lng + lngMargin))
    .orderBy('sequenceNo')
    .execute();

  const items = rows
    .map((row) => ({ ...row, distanceM: getGridDistanceM(origin, row) }))
    .filter(({ distanceM }) => distanceM <= SIMILAR_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_RESULT_COUNT);
  return { items, nextCursor: null };
}
