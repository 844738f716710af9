import {
  addCityDays,
  type AuditQuery,
  hasPermission,
  type Page,
  parseCityIsoDate,
  type Role,
  type User,
} from '@civic/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';

/** An action on one account has one subject. This is the expression of `audit_events_subject_index`. */
const FIRST_SUBJECT_UID = sql<string>`subject_uids[1]`;

export async function selectAuditPage(database: Database, reader: User, query: AuditQuery): Promise<Page<object>> {
  // A resident's name in this log reveals that they have health updates.
  const visibleRoles: Role[] = hasPermission(reader, 'readHealth') ? ['official', 'citizen'] : ['official'];
  const rows = await database
    .selectFrom('auditEvents')
    .leftJoin('users as actor', 'actor.uid', 'actorUid')
    .leftJoin('users as subject', (join) =>
      join
        .on('subject.uid', '=', FIRST_SUBJECT_UID)
        .on(sql`cardinality(subject_uids)`, '=', 1)
        .on('subject.role', 'in', visibleRoles),
    )
    .select(['sequenceNo as id', 'at', 'action', 'details', 'actorUid'])
    .select(['actor.name as actorName', 'subject.name as subjectName'])
    .where('sequenceNo', 'in', buildKeyQuery(database, query))
    .orderBy('at', 'desc')
    .orderBy('sequenceNo', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return createPage(rows);
}

/** Selects the `sequenceNo` of every event that can be on the page. */
function buildKeyQuery(database: Database, { action, officialUid, from, to, cursor }: AuditQuery): Expression<string> {
  let query = database
    .selectFrom('auditEvents')
    .select('sequenceNo')
    .orderBy('at', 'desc')
    .orderBy('sequenceNo', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (action) query = query.where('action', '=', action);
  if (from) query = query.where('at', '>=', parseCityIsoDate(from));
  if (to) query = query.where('at', '<', addCityDays(parseCityIsoDate(to), 1));
  if (cursor) {
    query = query.where(
      sql<SqlBool>`(at, sequence_no) < (select at, sequence_no from audit_events where sequence_no = ${cursor})`,
    );
  }
  if (!officialUid) return sql`${query}`;

  // A resident's uid must match nothing: a match would reveal their health updates.
  const subjectUid = sql<string>`(select uid from users where uid = ${officialUid} and role = 'official')`;
  // Each side reads one index in order. With OR, PostgreSQL would sort all of the official's events.
  return sql`(${query.where('actorUid', '=', officialUid)} union ${query.where(FIRST_SUBJECT_UID, '=', subjectUid)})`;
}
