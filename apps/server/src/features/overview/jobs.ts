import { overviewPeriodSchema } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/job';
import { refreshSnapshot } from './snapshots';

export const overviewJobs: Job[] = [
  { name: 'refreshOverview', schedule: '*/5 * * * *', runsAtStartup: true, run: refreshOverview },
];

async function refreshOverview(dependencies: Pick<Dependencies, 'database' | 'clock'>): Promise<void> {
  for (const period of overviewPeriodSchema.options) await refreshSnapshot(dependencies, period);
}
