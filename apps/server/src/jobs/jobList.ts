import { accountJobs } from '../features/accounts/jobs';
import { airQualityJobs } from '../features/airQuality/jobs';
import { complaintJobs } from '../features/complaints/jobs';
import { dashboardJobs } from '../features/dashboard/jobs';
import { notificationJobs } from '../features/notifications/jobs';
import { officialJobs } from '../features/officials/jobs';
import { overviewJobs } from '../features/overview/jobs';
import { photoJobs } from '../features/photos/jobs';
import { pushJobs } from '../features/push/jobs';
import { sosJobs } from '../features/sos/jobs';
import { taxJobs } from '../features/tax/jobs';
import type { Job } from './job';

export const JOBS: Job[] = [
  ...accountJobs,
  ...officialJobs,
  ...complaintJobs,
  ...notificationJobs,
  ...pushJobs,
  ...photoJobs,
  ...sosJobs,
  ...taxJobs,
  ...airQualityJobs,
  ...dashboardJobs,
  ...overviewJobs,
];
