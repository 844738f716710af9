import { idParamsSchema, REOPEN_WINDOW_HOURS } from '@civic/contract';
import { subHours } from 'date-fns/subHours';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/job';
import { FORWARD_JOB_NAME, recoverExpiredLeases, retryForwarding } from './forwarding';
import { transitionComplaint } from './transitionComplaint';

export const complaintJobs: Job[] = [
  {
    name: FORWARD_JOB_NAME,
    run: (dependencies, payload) => retryForwarding(dependencies, idParamsSchema.parse(payload).id),
  },
  { name: 'recoverExpiredLeases', schedule: '* * * * *', run: recoverExpiredLeases },
  { name: 'closeResolvedComplaints', schedule: '*/10 * * * *', run: closeResolvedComplaints },
];

async function closeResolvedComplaints(dependencies: Dependencies): Promise<void> {
  const complaints = await dependencies.database
    .selectFrom('complaints')
    .select('id')
    .where('status', '=', 'Resolved')
    .where('resolvedAt', '<=', subHours(dependencies.clock.now(), REOPEN_WINDOW_HOURS))
    .execute();
  for (const { id } of complaints) {
    await transitionComplaint(dependencies, id, { actor: 'system', change: { toStatus: 'Closed' } });
  }
}
