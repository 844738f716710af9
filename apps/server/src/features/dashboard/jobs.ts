import type { Dependencies } from '../../dependencies';
import type { Job } from '../../jobs/job';
import { computeDailyAqi, countGrievanceOutcomes, countHotspotsByArea, countToiletRatings } from './aggregates';
import { saveMetric } from './saveMetric';

export const dashboardJobs: Job[] = [
  { name: 'refreshDashboard', schedule: '*/5 * * * *', runsAtStartup: true, run: refreshDashboard },
];

/** Recomputes the metrics that come from our own tables. Officials supply revenue and street lighting. */
export async function refreshDashboard(dependencies: Dependencies): Promise<void> {
  await saveMetric(dependencies, 'grievances', await countGrievanceOutcomes(dependencies));
  await saveMetric(dependencies, 'toiletFeedback', await countToiletRatings(dependencies));
  await saveMetric(dependencies, 'environment', await computeDailyAqi(dependencies));
  await saveMetric(dependencies, 'wifi', await countHotspotsByArea(dependencies));
}
