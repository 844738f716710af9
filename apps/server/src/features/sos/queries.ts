import {
  convertTeluguDigits,
  MAX_ACTIVE_SOS_ALERT_COUNT,
  mobileSchema,
  OPEN_SOS_STATUSES,
  type Page,
  SOS_CANCEL_WINDOW_MS,
  sosAlertSchema,
  type SosHistoryQuery,
  type User,
} from '@civic/contract';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { subHours } from 'date-fns/subHours';
import { type SelectQueryBuilder, sql } from 'kysely';
import type * as z from 'zod';
import type { Database } from '../../database/connection';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';
import { createPage, PAGE_QUERY_LIMIT } from '../../http/pagination';
import { createNotFoundError } from '../../http/RequestError';
import type { SosAlertRow } from './tables';

/** A cancellation may have been forced, so operators keep seeing the alert for this long. */
const CANCELLED_VISIBILITY_HOURS = 1;
/** The search vector has spaces in place of these characters. */
const WORD_SEPARATORS = /[./\p{Pd}]/gu;

export type StaffAlertRow = SosAlertRow & { acknowledgedByName: string | null; closedByName: string | null };

export type OwnAlert = z.input<typeof sosAlertSchema>;

const selectOwnAlert = prepareQuery((database, { id, uid }: Placeholders<{ id: string; uid: string }>) =>
  database
    .selectFrom('sosAlerts')
    .select(sosAlertSchema.omit({ cancelRemainingMs: true }).keyof().options)
    .where('id', '=', id)
    .where('uid', '=', uid),
);

export async function getOwnAlert({ database, clock }: Dependencies, citizen: User, id: string): Promise<OwnAlert> {
  const [alert] = await selectOwnAlert(database, { id, uid: citizen.uid });
  if (!alert) throw createNotFoundError('Alert', id);
  const remainingMs = SOS_CANCEL_WINDOW_MS - differenceInMilliseconds(clock.now(), alert.createdAt);
  return { ...alert, cancelRemainingMs: alert.status === 'Sent' ? Math.max(0, remainingMs) : 0 };
}

export async function getStaffAlert(database: Database, id: string): Promise<StaffAlertRow> {
  const alert = await buildStaffQuery(database).where('id', '=', id).executeTakeFirst();
  if (!alert) throw createNotFoundError('Alert', id);
  return alert;
}

/** The alert that has waited longest for an acknowledgement is first, so the limit never hides it. */
export function selectActiveAlerts({ database, clock }: Dependencies): Promise<StaffAlertRow[]> {
  const cancelledSince = subHours(clock.now(), CANCELLED_VISIBILITY_HOURS);
  return buildStaffQuery(database)
    .where((eb) =>
      eb.or([
        eb('status', 'in', OPEN_SOS_STATUSES),
        eb('status', '=', 'Cancelled').and('createdAt', '>', cancelledSince),
      ]),
    )
    .orderBy(sql`array_position(array['Sent', 'Acknowledged', 'Cancelled'], status)`)
    .orderBy('sequenceNo')
    .limit(MAX_ACTIVE_SOS_ALERT_COUNT)
    .execute();
}

/** Returns the `createdAt` of the alert that has waited longest for an acknowledgement, or null if none waits. */
export async function findOldestUnacknowledgedTime(database: Database): Promise<Date | null> {
  const query = database.selectFrom('sosAlerts').select('createdAt').where('status', '=', 'Sent');
  return (await query.orderBy('sequenceNo').limit(1).executeTakeFirst())?.createdAt ?? null;
}

export async function selectAlertHistory(
  database: Database,
  { cursor, search }: SosHistoryQuery,
): Promise<Page<StaffAlertRow>> {
  let query = buildStaffQuery(database).orderBy('sequenceNo', 'desc').limit(PAGE_QUERY_LIMIT);
  if (cursor) {
    query = query.where('sequenceNo', '<', sql<string>`(select sequence_no from sos_alerts where id = ${cursor})`);
  }
  if (search) {
    const terms = mobileSchema.safeParse(search).data ?? convertTeluguDigits(search).replace(WORD_SEPARATORS, ' ');
    query = query.where('searchVector', '@@', sql<string>`plainto_tsquery('simple', ${terms})`);
  }
  return createPage(await query.execute());
}

function buildStaffQuery(database: Database): SelectQueryBuilder<Tables, 'sosAlerts', StaffAlertRow> {
  return database
    .selectFrom('sosAlerts')
    .selectAll()
    .select((eb) => [
      eb.selectFrom('users').select('users.name').whereRef('users.uid', '=', 'acknowledgedBy').as('acknowledgedByName'),
      eb.selectFrom('users').select('users.name').whereRef('users.uid', '=', 'closedBy').as('closedByName'),
    ]);
}
