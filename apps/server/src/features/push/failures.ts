import { addMinutes } from 'date-fns/addMinutes';
import type { Dependencies } from '../../dependencies';
import { REQUEST_FAILED } from '../../integrations/pushService';

const TRANSIENT_ERROR_CODES = [REQUEST_FAILED, 'MessageRateExceeded'];
/** The delay doubles from 1 minute, so the last attempt is about 2 hours after the first. */
const MAX_ATTEMPT_COUNT = 8;

export interface Delivery {
  id: string;
  pushToken: string;
  attemptCount: number;
}

/** Handles the error of a call, a ticket or a receipt. */
export async function recordPushFailure(
  { database, clock }: Dependencies,
  { id, pushToken, attemptCount }: Delivery,
  errorCode: string,
): Promise<void> {
  if (errorCode === 'DeviceNotRegistered') {
    await database.deleteFrom('pushTokens').where('pushToken', '=', pushToken).execute();
    return;
  }
  const canRetry = TRANSIENT_ERROR_CODES.includes(errorCode) && attemptCount < MAX_ATTEMPT_COUNT;
  const dueAt = addMinutes(clock.now(), 2 ** (attemptCount - 1));
  await database
    .updateTable('pushDeliveries')
    .set({ state: canRetry ? 'pending' : 'failed', dueAt, errorCode, ticketId: null })
    .where('id', '=', id)
    .execute();
}
