import type { StaffHealthQuery, staffHealthUpdatePageSchema } from '@civic/contract';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Tables } from '../../database/tables';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';
import { buildResidentCondition } from './search';

/** Every field that any audience sees. The route's response schema selects its audience's fields. */
type EntryPage = z.input<typeof staffHealthUpdatePageSchema>;

export const ENTRY_COLUMNS = [
  'healthUpdates.id',
  'healthUpdates.uid',
  'age',
  'symptoms',
  'otherSymptom',
  // pg would parse a date as midnight in the time zone of the process.
  sql<string>`to_char(quarantine_start, 'YYYY-MM-DD')`.as('quarantineStart'),
  'healthUpdates.updatedAt',
] as const;

/** The cursor of the officials' list. */
export const SORT_KEY_CURSOR = sql<string>`has_breathlessness || '.' || sequence_no`.as('cursor');

const selectHistoryRows = prepareQuery((database, { uid, cursor }: Placeholders<{ uid: string; cursor?: string }>) => {
  const ownEntries = database.selectFrom('healthUpdates').where('healthUpdates.uid', '=', uid);
  let query = ownEntries.orderBy('sequenceNo', 'desc');
  if (cursor) query = query.where('sequenceNo', '<', ownEntries.select('sequenceNo').where('id', '=', cursor));
  return buildPageQuery(query);
});

export async function selectHealthHistory(
  database: Database,
  uid: string,
  cursor: string | undefined,
): Promise<EntryPage> {
  return createPage(await selectHistoryRows(database, { uid, cursor }));
}

export async function selectLatestHealthUpdates(
  database: Database,
  { wardNo, search, cursor }: StaffHealthQuery,
): Promise<EntryPage> {
  let query = database
    .selectFrom('healthUpdates')
    .where('isLatest', '=', true)
    .orderBy('hasBreathlessness', 'desc')
    .orderBy('sequenceNo', 'desc');
  if (cursor) {
    query = query.where(sql<SqlBool>`(has_breathlessness, sequence_no) < (${sql.join(cursor.split('.'))})`);
  }
  if (wardNo) {
    const residentUids = database
      .selectFrom('users')
      .innerJoin('areas', 'areas.id', 'users.areaId')
      .select('uid')
      .where('areas.wardNo', '=', wardNo);
    // Given a join, the planner scans the whole city's entries for a ward that has few.
    query = query.where(sql<SqlBool>`health_updates.uid = any(array(${residentUids}))`);
  }
  const pageQuery = buildPageQuery(query).select(SORT_KEY_CURSOR);
  return createPage(await (search ? pageQuery.where(buildResidentCondition(search)) : pageQuery).execute());
}

function buildPageQuery(
  orderedQuery: SelectQueryBuilder<Tables, 'healthUpdates', object>,
): SelectQueryBuilder<Tables, 'healthUpdates', EntryPage['items'][number]> {
  return orderedQuery
    .innerJoin('users', 'users.uid', 'healthUpdates.uid')
    .leftJoin('areas', 'areas.id', 'users.areaId')
    .select([...ENTRY_COLUMNS, 'users.name', 'users.mobile', 'areas.name as area', 'areas.wardNo'])
    .limit(PAGE_QUERY_LIMIT);
}
