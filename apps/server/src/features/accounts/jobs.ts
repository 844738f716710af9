import { idParamsSchema } from '@civic/contract';
import { deleteExpiredRateLimits } from '../../http/rateLimit';
import type { Job } from '../../jobs/job';
import { deleteExpiredPasswordResets, RESET_MAIL_JOB_NAME, sendResetCode } from './passwordReset';
import { deleteExpiredSessions } from './sessions';

export const accountJobs: Job[] = [
  {
    name: RESET_MAIL_JOB_NAME,
    run: (dependencies, payload, signal) => sendResetCode(dependencies, idParamsSchema.parse(payload).id, signal),
  },
  { name: 'deleteExpiredSessions', schedule: '20 * * * *', run: deleteExpiredSessions },
  { name: 'deleteExpiredPasswordResets', schedule: '25 * * * *', run: deleteExpiredPasswordResets },
  { name: 'deleteExpiredRateLimits', schedule: '*/15 * * * *', run: deleteExpiredRateLimits },
];
