import { idParamsSchema } from '@civic/contract';
import type { Job } from '../../jobs/job';
import { closeResolvedComplaints, sendClosingReminders } from './closing';
import { escalateOverdueComplaints } from './escalation';
import { FORWARD_JOB_NAME, recoverExpiredLeases, retryForwarding } from './forwarding';

export const complaintJobs: Job[] = [
  {
    name: FORWARD_JOB_NAME,
    run: (dependencies, payload) => retryForwarding(dependencies, idParamsSchema.parse(payload).id),
  },
  { name: 'recoverExpiredLeases', schedule: '* * * * *', runsAtStartup: true, run: recoverExpiredLeases },
  { name: 'escalateOverdueComplaints', schedule: '* * * * *', run: escalateOverdueComplaints },
  { name: 'sendClosingReminders', schedule: '*/10 * * * *', run: sendClosingReminders },
  { name: 'closeResolvedComplaints', schedule: '*/10 * * * *', run: closeResolvedComplaints },
];
