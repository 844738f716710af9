import { type Insertable, sql, type Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import { encodeRows } from '../../database/dialect';
import { isUniqueViolation } from '../../database/errors';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import { createIdConflictError } from '../../http/RequestError';
import type { ComplaintTables } from './tables';

export type ComplaintUpdate = Updateable<ComplaintTables['complaints']>;
export type NewEvent = Insertable<ComplaintTables['complaintEvents']>;

const EVENT_COLUMNS = [
  'complaintUuid',
  'requestId',
  'at',
  'byUid',
  'fromStatus',
  'toStatus',
  'assignedTo',
  'remark',
  'resolutionCode',
  'photoId',
] as const;

const updateWithEvents = prepareQuery(
  (transaction, { id, eventsJson, ...columns }: Placeholders<ComplaintUpdate & { id: string; eventsJson: string }>) => {
    const eventRows = sql`
      select ${sql.join(EVENT_COLUMNS.map((name) => sql.ref(name)))}
      from json_populate_recordset(null::complaint_events, ${eventsJson})
    `;
    return transaction
      .with('events', (query) => query.insertInto('complaintEvents').columns(EVENT_COLUMNS).expression(eventRows))
      .updateTable('complaints')
      .set(columns)
      .where('id', '=', id);
  },
);

/** For `transitionComplaint`. Throws `idConflict` if the `requestId` of one of `events` is already stored. */
export async function storeStatusChange(
  transaction: Database,
  id: string,
  columns: ComplaintUpdate,
  events: NewEvent[],
): Promise<void> {
  try {
    await updateWithEvents(transaction, { id, eventsJson: encodeRows(events), ...columns });
  } catch (error) {
    const requestId = events.find((event) => event.requestId)?.requestId;
    if (requestId && isUniqueViolation(error, 'complaint_events_request_key')) throw createIdConflictError(requestId);
    throw error;
  }
}
