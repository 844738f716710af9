import { accountJobs } from '../features/accounts/jobs';
import { complaintJobs } from '../features/complaints/jobs';
import { photoJobs } from '../features/photos/jobs';
import { sosJobs } from '../features/sos/jobs';
import type { Job } from './job';

export const JOBS: Job[] = [...accountJobs, ...complaintJobs, ...photoJobs, ...sosJobs];
