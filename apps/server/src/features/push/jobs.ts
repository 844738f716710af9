import type { Job } from '../../jobs/job';
import { sendPushMessages } from './deliveries';
import { deleteOldPushDeliveries, readPushReceipts } from './receipts';

export const pushJobs: Job[] = [
  { name: 'sendPushMessages', pollIntervalMs: 1_000, run: sendPushMessages },
  { name: 'readPushReceipts', schedule: '*/5 * * * *', run: readPushReceipts },
  { name: 'deleteOldPushDeliveries', schedule: '50 * * * *', run: deleteOldPushDeliveries },
];
