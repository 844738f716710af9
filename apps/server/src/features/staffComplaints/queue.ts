import {
  convertTeluguDigits,
  hasPermission,
  isOpenStatus,
  mobileSchema,
  type QueueCounts,
  type QueueQuery,
  type QueueView,
  type staffComplaintPageSchema,
  type User,
} from '@civic/contract';
import { type Expression, expressionBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type * as z from 'zod';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';
import { addPhotoUrls, SUMMARY_COLUMNS } from '../complaints/queries';
import { FOLLOWER_COUNT } from '../following/queries';

/** How many complaints a search reads in order before it turns to the full-text index. */
export const SEARCH_SCAN_ROW_COUNT = 20_000;

/** PostgreSQL reads "road.Please" and "drain/road" as one word. `search_vector` splits at the same characters. */
const WORD_SEPARATORS = /[./-]/g;

type ComplaintsQuery = SelectQueryBuilder<Tables, 'complaints', object>;
type QueuePage = z.input<typeof staffComplaintPageSchema>;

export async function selectQueuePage(
  dependencies: Dependencies,
  official: User,
  { view, wardNo, category, status, search, cursor }: QueueQuery,
): Promise<QueuePage> {
  // PostgreSQL would read every open complaint to find that none has this status.
  if (view !== 'all' && status && !isOpenStatus(status)) return createPage([]);

  let query = buildViewQuery(dependencies, official, view);
  if (wardNo) query = query.where('wardNo', '=', wardNo);
  if (category) query = query.where('category', '=', category);
  if (status) query = query.where('status', '=', status);
  if (search) query = query.where(buildSearchCondition(search));

  if (view !== 'all') return selectPage(orderByDueTime(query, cursor));
  if (cursor) query = query.where('sequenceNo', '<', buildStartSequenceNo(cursor));
  return search ? selectNewestMatches(query, cursor) : selectPage(query.orderBy('sequenceNo', 'desc'));
}

export async function countQueueViews(dependencies: Dependencies, official: User): Promise<QueueCounts> {
  async function countView(view: QueueView): Promise<number> {
    const query = buildViewQuery(dependencies, official, view).select(sql<number>`count(*)::integer`.as('rowCount'));
    return (await query.executeTakeFirstOrThrow()).rowCount;
  }
  return {
    open: await countView('open'),
    unassigned: await countView('unassigned'),
    overdue: await countView('overdue'),
    mine: await countView('mine'),
  };
}

/** An official without `assignComplaints` sees only their own complaints, in every view. */
function buildViewQuery({ database, clock }: Dependencies, official: User, view: QueueView): ComplaintsQuery {
  let query = database.selectFrom('complaints');
  if (view !== 'all') query = query.where('resolvedAt', 'is', null);
  if (view === 'unassigned') query = query.where('assignedTo', 'is', null);
  if (view === 'overdue') query = query.where('dueOrder', '<', clock.now());
  const isOwnOnly = view === 'mine' || !hasPermission(official, 'assignComplaints');
  return isOwnOnly ? query.where('assignedTo', '=', official.uid) : query;
}

function buildSearchCondition(search: string): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'complaints'>();
  const mobile = mobileSchema.safeParse(search).data;
  if (mobile) return eb('mobile', '=', mobile);

  const complaintId = convertTeluguDigits(search)
    .toUpperCase()
    .replace(/[\s\p{Pd}]+/gu, '-');
  return eb.or([
    eb(eb.fn('upper', ['complaintId']), '=', complaintId),
    eb('searchVector', '@@', sql<string>`plainto_tsquery('simple', ${search.replace(WORD_SEPARATORS, ' ')})`),
  ]);
}

/**
 * Reading in order finds frequent words soonest, and the full-text index finds rare ones. PostgreSQL cannot tell that
 * frequent words are rare together, and would read the whole table in order, so that attempt is bounded here.
 */
async function selectNewestMatches(query: ComplaintsQuery, cursor: string | undefined): Promise<QueuePage> {
  const isInScanRange = sql<SqlBool>`sequence_no > ${buildStartSequenceNo(cursor)} - ${SEARCH_SCAN_ROW_COUNT}`;
  const page = await selectPage(query.where(isInScanRange).orderBy('sequenceNo', 'desc'));
  if (page.nextCursor !== null) return page;
  // No index has this order, so PostgreSQL finds every match first and then sorts.
  return selectPage(query.orderBy(sql`sequence_no + 0`, 'desc'));
}

function buildStartSequenceNo(cursor: string | undefined): Expression<string> {
  if (!cursor) return sql`(select max(sequence_no) from complaints)`;
  return sql`(select sequence_no from complaints where id = ${cursor})`;
}

function orderByDueTime(query: ComplaintsQuery, cursor: string | undefined): ComplaintsQuery {
  const orderedQuery = query.orderBy('dueOrder').orderBy('sequenceNo');
  if (!cursor) return orderedQuery;
  return orderedQuery.where(
    sql<SqlBool>`(due_order, sequence_no) > (select due_order, sequence_no from complaints where id = ${cursor})`,
  );
}

async function selectPage(orderedQuery: ComplaintsQuery): Promise<QueuePage> {
  const rows = await orderedQuery
    .select([...SUMMARY_COLUMNS, 'uid', 'assignedTo', FOLLOWER_COUNT])
    .select((eb) =>
      eb.selectFrom('users').select('users.name').whereRef('users.uid', '=', 'assignedTo').as('assigneeName'),
    )
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(rows.map(addPhotoUrls));
}
