import type { Job } from '../../jobs/job';
import { SEND_PUSH_JOB_NAME, sendPushMessages } from './deliveries';
import { deleteOldPushDeliveries, readPushReceipts } from './receipts';

export const pushJobs: Job[] = [
  // Each change queues this job at once. The schedule picks up the retries.
  { name: SEND_PUSH_JOB_NAME, schedule: '* * * * *', run: sendPushMessages },
  { name: 'readPushReceipts', schedule: '*/5 * * * *', run: readPushReceipts },
  { name: 'deleteOldPushDeliveries', schedule: '50 * * * *', run: deleteOldPushDeliveries },
];
