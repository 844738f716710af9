import {
  type BoundingBox,
  getBoundingBox,
  getGridDistanceM,
  POSITION_GRID_M,
  SIMILAR_RADIUS_M,
  type similarComplaintListSchema,
  type SimilarComplaintsQuery,
} from '@civic/contract';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import { buildBoxCondition } from '../../database/distance';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import { ANONYMOUS_COLUMNS } from './queries';

const MAX_RESULT_COUNT = 5;
/** The box contains every position whose grid point is in range, so the exact position never decides a result. */
const BOX_RADIUS_M = SIMILAR_RADIUS_M + POSITION_GRID_M;

const selectCandidates = prepareQuery(
  (database, { uid, category, ...box }: Placeholders<BoundingBox & { uid: string; category: string }>) =>
    database
      .selectFrom('complaints')
      .select([...ANONYMOUS_COLUMNS, 'lat', 'lng'])
      .select([
        sql<boolean>`uid = ${uid}`.as('isOwn'),
        sql<boolean>`exists(select from complaint_followers where complaint_uuid = id and uid = ${uid})`.as(
          'isFollowed',
        ),
      ])
      .where('resolvedAt', 'is', null)
      .where('category', '=', category)
      .where(buildBoxCondition(box))
      .orderBy('sequenceNo'),
);

export async function selectSimilarComplaints(
  database: Database,
  uid: string,
  { category, ...origin }: SimilarComplaintsQuery,
): Promise<z.input<typeof similarComplaintListSchema>> {
  const rows = await selectCandidates(database, { uid, category, ...getBoundingBox(origin, BOX_RADIUS_M) });
  const items = rows
    .map((row) => ({ ...row, distanceM: getGridDistanceM(origin, row) }))
    .filter(({ distanceM }) => distanceM <= SIMILAR_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_RESULT_COUNT);
  return { items, nextCursor: null };
}
