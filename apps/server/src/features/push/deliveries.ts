import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { PUSH_BATCH_SIZE, type PushMessage, REQUEST_FAILED } from '../../integrations/pushService';
import { type Delivery, recordPushFailure } from './failures';

/** Expo advises this delay between sending a message and reading its receipt. */
export const RECEIPT_DELAY_MINUTES = 15;

/** Sends the oldest PUSH_BATCH_SIZE deliveries that are due. One call to Expo ends in time for a shutdown. */
export async function sendPushMessages(dependencies: Dependencies): Promise<void> {
  const { database, logger, pushService } = dependencies;
  if (!pushService) return;
  const deliveries = await claimPendingDeliveries(dependencies);
  if (deliveries.length === 0) return;

  const tickets = await pushService.sendMessages(deliveries.map(({ message }) => message)).catch((error: unknown) => {
    logger.warn({ err: error }, 'Sending push messages failed');
    return [];
  });
  const ticketIdsByDeliveryId: Record<string, string> = {};
  for (const [index, delivery] of deliveries.entries()) {
    const ticket = tickets[index] ?? { errorCode: REQUEST_FAILED };
    if ('errorCode' in ticket) await recordPushFailure(dependencies, delivery, ticket.errorCode);
    else ticketIdsByDeliveryId[delivery.id] = ticket.ticketId;
  }
  await sql`
    update push_deliveries set ticket_id = ${JSON.stringify(ticketIdsByDeliveryId)}::jsonb ->> id::text
    where id = any(${Object.keys(ticketIdsByDeliveryId)})
  `.execute(database);
}

/** Commits the `sent` state before the call, so that neither a concurrent job nor a retried one sends a message again. */
async function claimPendingDeliveries({
  database,
  clock,
}: Dependencies): Promise<(Delivery & { message: PushMessage })[]> {
  const now = clock.now();
  const rows = await database
    .with('due', (query) =>
      query
        .selectFrom('pushDeliveries')
        .select('id')
        .where('state', '=', 'pending')
        .where('dueAt', '<=', now)
        .orderBy('dueAt')
        .limit(PUSH_BATCH_SIZE)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .with('claimed', (query) =>
      query
        .updateTable('pushDeliveries')
        .set({ state: 'sent', dueAt: addMinutes(now, RECEIPT_DELAY_MINUTES), errorCode: null })
        .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
        .where('id', 'in', (eb) => eb.selectFrom('due').select('id'))
        .returningAll(),
    )
    .selectFrom('claimed')
    .innerJoin('notifications', 'notifications.id', 'notificationId')
    .innerJoin('users', 'users.uid', 'notifications.uid')
    .select(['claimed.id', 'pushToken', 'attemptCount', 'notificationId'])
    .select(['audience', 'complaintUuid', 'texts', 'users.uid', 'language'])
    .orderBy('notifications.sequenceNo')
    .execute();

  return rows.map(({ id, pushToken, attemptCount, notificationId, audience, complaintUuid, texts, uid, language }) => ({
    id,
    pushToken,
    attemptCount,
    message: { pushToken, ...texts[language], data: { id: notificationId, audience, complaintUuid, uid } },
  }));
}
