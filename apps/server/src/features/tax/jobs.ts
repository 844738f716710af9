import type { Job } from '../../jobs/job';
import { purgeDeletedTaxAccounts } from './accounts';

export const taxJobs: Job[] = [
  { name: 'purgeDeletedTaxAccounts', schedule: '50 * * * *', run: purgeDeletedTaxAccounts },
];
