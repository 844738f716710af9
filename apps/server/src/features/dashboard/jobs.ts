import type { Dependencies } from '../../dependencies';
import { enqueueJob, type Job } from '../../jobs/job';
import { computeDailyAqi, countGrievanceOutcomes, countHotspotsByArea, countToiletRatings } from './aggregates';
import { saveMetric } from './saveMetric';

export const dashboardJobs: Job[] = [
  { name: 'refreshDashboard', schedule: '*/5 * * * *', runsAtStartup: true, run: refreshDashboard },
  { name: 'refreshWifiMetric', run: refreshWifiMetric },
];

/** Recomputes the metrics that come from our own tables. Officials supply revenue and street lighting. */
export async function refreshDashboard(dependencies: Dependencies): Promise<void> {
  await saveMetric(dependencies, 'grievances', await countGrievanceOutcomes(dependencies));
  await saveMetric(dependencies, 'toiletFeedback', await countToiletRatings(dependencies));
  await saveMetric(dependencies, 'environment', await computeDailyAqi(dependencies));
  await refreshWifiMetric(dependencies);
}

/** Call this in the transaction that changes hotspots or areas, so that the dashboard follows at once. */
export function enqueueWifiMetricRefresh({ database, clock }: Dependencies): Promise<void> {
  return enqueueJob(database, { name: 'refreshWifiMetric', id: 'wifi', runAt: clock.now() });
}

async function refreshWifiMetric(dependencies: Dependencies): Promise<void> {
  await saveMetric(dependencies, 'wifi', await countHotspotsByArea(dependencies));
}
