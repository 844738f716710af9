import type { Job } from '../../jobs/job';
import { deleteExpiredSessions } from './sessions';

export const accountJobs: Job[] = [
  { name: 'deleteExpiredSessions', schedule: '20 * * * *', run: deleteExpiredSessions },
];
