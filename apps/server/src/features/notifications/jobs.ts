import { subDays } from 'date-fns/subDays';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/job';

const RETENTION_DAYS = 90;

export const notificationJobs: Job[] = [
  { name: 'deleteOldNotifications', schedule: '40 21 * * *', run: deleteOldNotifications },
];

async function deleteOldNotifications({ database, clock }: Dependencies): Promise<void> {
  await database.deleteFrom('notifications').where('createdAt', '<=', subDays(clock.now(), RETENTION_DAYS)).execute();
}
