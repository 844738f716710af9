import type { Dependencies } from '../../src/dependencies';
import { createDemoUsers } from './accounts';
import { createDemoComplaints } from './complaints';

/** Does nothing if the database already has a user. */
export async function loadDemoData(dependencies: Dependencies): Promise<void> {
  const existingUser = await dependencies.database.selectFrom('users').select('uid').limit(1).executeTakeFirst();
  if (existingUser) return;
  const getUser = await createDemoUsers(dependencies);
  await createDemoComplaints(dependencies, getUser);
}
