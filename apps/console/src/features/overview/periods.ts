import type { OverviewPeriod } from '@civic/contract';

export const PERIODS: Record<OverviewPeriod, { label: string; bucketLabel: 'Day' | 'Week' | 'Month' }> = {
  '7days': { label: '7 days', bucketLabel: 'Day' },
  '30days': { label: '30 days', bucketLabel: 'Day' },
  '12weeks': { label: '12 weeks', bucketLabel: 'Week' },
  '12months': { label: '12 months', bucketLabel: 'Month' },
};
