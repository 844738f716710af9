import {
  convertTeluguDigits,
  hasPermission,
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

type ComplaintsQuery = SelectQueryBuilder<Tables, 'complaints', object>;

export async function selectQueuePage(
  dependencies: Dependencies,
  official: User,
  { view, wardNo, category, status, search, cursor }: QueueQuery,
): Promise<z.input<typeof staffComplaintPageSchema>> {
  let query = buildViewQuery(dependencies, official, view);
  if (wardNo) query = query.where('wardNo', '=', wardNo);
  if (category) query = query.where('category', '=', category);
  if (status) query = query.where('status', '=', status);
  if (search) query = query.where(buildSearchCondition(search));

  const rows = await (view === 'all' ? orderByNewest(query, cursor) : orderByDueTime(query, cursor))
    .select([...SUMMARY_COLUMNS, 'uid', 'assignedTo', 'forwardState'])
    .select((eb) =>
      eb.selectFrom('users').select('users.name').whereRef('users.uid', '=', 'assignedTo').as('assigneeName'),
    )
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(rows.map(addPhotoUrls));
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
    eb('searchVector', '@@', sql<string>`plainto_tsquery('simple', ${search})`),
  ]);
}

function orderByNewest(query: ComplaintsQuery, cursor: string | undefined): ComplaintsQuery {
  const orderedQuery = query.orderBy('sequenceNo', 'desc');
  if (!cursor) return orderedQuery;
  return orderedQuery.where(sql<SqlBool>`sequence_no < (select sequence_no from complaints where id = ${cursor})`);
}

function orderByDueTime(query: ComplaintsQuery, cursor: string | undefined): ComplaintsQuery {
  const orderedQuery = query.orderBy('dueOrder').orderBy('sequenceNo');
  if (!cursor) return orderedQuery;
  return orderedQuery.where(
    sql<SqlBool>`(due_order, sequence_no) > (select due_order, sequence_no from complaints where id = ${cursor})`,
  );
}
