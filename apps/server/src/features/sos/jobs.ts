import { idParamsSchema } from '@civic/contract';
import type { Job } from '../../jobs/job';
import { FORWARD_JOB_NAME, forwardPendingAlert } from './forwarding';
import { switchToReservedPool } from './reservedPool';

export const sosJobs: Job[] = [
  {
    name: FORWARD_JOB_NAME,
    isUrgent: true,
    run: (dependencies, payload) =>
      forwardPendingAlert(switchToReservedPool(dependencies), idParamsSchema.parse(payload).id),
  },
];
