import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { PUSH_BATCH_SIZE, type PushMessage, REQUEST_FAILED } from '../../integrations/pushService';
import { enqueueJob } from '../../jobs/job';
import { type Delivery, recordPushFailure } from './failures';

export const SEND_PUSH_JOB_NAME = 'sendPushMessages';
/** Expo advises this delay between sending a message and reading its receipt. */
export const RECEIPT_DELAY_MINUTES = 15;

// The lock skips a token that a concurrent sign-out deletes, which would otherwise violate the foreign key.
const insertDeliveries = prepareQuery(
  (database, { notificationIds, now }: Placeholders<{ notificationIds: string[]; now: Date }>) =>
    database
      .insertInto('pushDeliveries')
      .columns(['notificationId', 'pushToken', 'dueAt'])
      .expression(
        sql`
        select notifications.id, push_token, ${now}
        from notifications join sessions using (uid) join push_tokens on session_token_hash = token_hash
        where notifications.id = any(${notificationIds})
        for key share of push_tokens
      `,
      )
      .returning('id'),
);

/** Only writes rows, so that no failure of the push service can affect the caller's transaction. */
export async function enqueuePushDeliveries(
  { database, clock, pushService }: Dependencies,
  notificationIds: string[],
): Promise<void> {
  if (!pushService) return;
  const now = clock.now();
  const [delivery] = await insertDeliveries(database, { notificationIds, now });
  if (delivery) await enqueueJob(database, { name: SEND_PUSH_JOB_NAME, id: delivery.id, runAt: now });
}

/** Sends every pending delivery that is due, and stops at the first call that fails. */
export async function sendPushMessages(dependencies: Dependencies): Promise<void> {
  const { database, logger, pushService } = dependencies;
  if (!pushService) return;
  const deliveries = await claimPendingDeliveries(dependencies);
  if (deliveries.length === 0) return;

  const tickets = await pushService.sendMessages(deliveries.map(({ message }) => message)).catch((error: unknown) => {
    logger.warn({ err: error }, 'Sending push messages failed');
    return [];
  });
  for (const [index, delivery] of deliveries.entries()) {
    const ticket = tickets[index] ?? { errorCode: REQUEST_FAILED };
    if ('errorCode' in ticket) await recordPushFailure(dependencies, delivery, ticket.errorCode);
    else await database.updateTable('pushDeliveries').set(ticket).where('id', '=', delivery.id).execute();
  }
  if (tickets.length === PUSH_BATCH_SIZE) await sendPushMessages(dependencies);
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
