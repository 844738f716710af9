import type { Dependencies } from '../../src/dependencies';
import { refreshDashboard } from '../../src/features/dashboard/jobs';
import { createDemoUsers } from './accounts';
import { createDemoBins } from './bins';
import { createDemoCityInformation } from './cityInformation';
import { createDemoComplaints } from './complaints';
import { createDemoHealthUpdates } from './healthUpdates';
import { createDemoSosAlerts } from './sosAlerts';
import { createDemoTaxAccounts } from './taxAccounts';

/** Does nothing if the database already has a user. */
export async function loadDemoData(dependencies: Dependencies): Promise<void> {
  const existingUser = await dependencies.database.selectFrom('users').select('uid').limit(1).executeTakeFirst();
  if (existingUser) return;
  const getUser = await createDemoUsers(dependencies);
  await createDemoBins(dependencies, getUser);
  await createDemoComplaints(dependencies, getUser);
  await createDemoSosAlerts(dependencies, getUser);
  await createDemoTaxAccounts(dependencies, getUser);
  await createDemoHealthUpdates(dependencies, getUser);
  await createDemoCityInformation(dependencies, getUser);
  await refreshDashboard(dependencies);
}
