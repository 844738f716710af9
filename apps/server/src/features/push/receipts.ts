import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import type { NotNull } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { PUSH_BATCH_SIZE } from '../../integrations/pushService';
import { RECEIPT_DELAY_MINUTES } from './deliveries';
import { recordPushFailure } from './failures';

/** Expo keeps a receipt for this time. An unsent delivery expires after it too. */
const DELIVERY_RETENTION_HOURS = 24;

export async function readPushReceipts(dependencies: Dependencies): Promise<void> {
  const { database, clock, pushService } = dependencies;
  if (!pushService) return;
  const now = clock.now();
  const deliveries = await database
    .selectFrom('pushDeliveries')
    .select(['id', 'pushToken', 'attemptCount', 'ticketId'])
    .where('state', '=', 'sent')
    .where('dueAt', '<=', now)
    .where('ticketId', 'is not', null)
    .$narrowType<{ ticketId: NotNull }>()
    .limit(PUSH_BATCH_SIZE)
    .execute();
  if (deliveries.length === 0) return;

  const receipts = await pushService.getReceipts(deliveries.map(({ ticketId }) => ticketId));
  for (const delivery of deliveries) {
    const receipt = receipts.get(delivery.ticketId);
    if (!receipt) {
      const dueAt = addMinutes(now, RECEIPT_DELAY_MINUTES);
      await database.updateTable('pushDeliveries').set({ dueAt }).where('id', '=', delivery.id).execute();
    } else if (receipt.errorCode) {
      await recordPushFailure(dependencies, delivery, receipt.errorCode);
    } else {
      await database.deleteFrom('pushDeliveries').where('id', '=', delivery.id).execute();
    }
  }
  if (deliveries.length === PUSH_BATCH_SIZE) await readPushReceipts(dependencies);
}

export async function deleteOldPushDeliveries({ database, clock }: Dependencies): Promise<void> {
  await database
    .deleteFrom('pushDeliveries')
    .using('notifications')
    .whereRef('notifications.id', '=', 'notificationId')
    .where('createdAt', '<=', subHours(clock.now(), DELIVERY_RETENTION_HOURS))
    .execute();
}
