import {
  getOfficialChanges,
  type OfficialChanges,
  type OfficialEdit,
  type OfficialRequest,
  type User,
} from '@civic/contract';
import type { Database } from '../../database/connection';
import { isUniqueViolation } from '../../database/errors';
import type { Dependencies } from '../../dependencies';
import { createInputError, RequestError } from '../../http/RequestError';
import { deletePasswordReset } from '../accounts/passwordReset';
import { isPortalUsername } from '../accounts/portalAccounts';
import { findUserByIdentifier } from '../accounts/queries';
import { selectCategories, selectWardNos } from '../city/queries';
import { changeOfficial, recordStaffAction, rejectLastAdministrator, type StaffAction } from './changeOfficial';
import { queueEmailChangeNotice } from './emailChangeNotice';
import { queueInvitation } from './invitations';

/** Returns the new official's uid. */
export async function insertOfficial(
  dependencies: Dependencies,
  actor: User,
  request: OfficialRequest,
): Promise<string> {
  const columns = await validateFields(dependencies, request);
  return dependencies.database.transaction().execute(async (transaction) => {
    const { uid, permissions } = await transaction
      .insertInto('users')
      .values({ ...columns, role: 'official', createdAt: dependencies.clock.now() })
      .returning(['uid', 'permissions'])
      .executeTakeFirstOrThrow()
      .catch(rejectTakenIdentifier);
    const transactionDependencies = { ...dependencies, database: transaction };
    await queueInvitation(transactionDependencies, uid);
    await recordStaffAction(
      transactionDependencies,
      { actor, uid },
      { action: 'addOfficial', details: { permissions } },
    );
    return uid;
  });
}

export async function updateOfficial(
  poolDependencies: Dependencies,
  action: StaffAction,
  request: OfficialEdit,
): Promise<void> {
  const { uid } = action;
  const edit = await validateFields(poolDependencies, request);
  await changeOfficial(poolDependencies, uid, async (dependencies, official) => {
    const { database } = dependencies;
    const changes = getOfficialChanges(official, edit);
    if (Object.keys(changes).length === 0) return;
    await database.updateTable('users').set(changes).where('uid', '=', uid).execute().catch(rejectTakenIdentifier);

    const { email, permissions, ...profile } = changes;
    const fieldNames = Object.keys(profile);
    if (fieldNames.length > 0) {
      await recordStaffAction(dependencies, action, { action: 'editOfficial', details: { fieldNames } });
    }
    if (permissions) {
      if (!permissions.includes('manageStaff')) await rejectLastAdministrator(database, official);
      const details = { before: official.permissions, after: permissions };
      await recordStaffAction(dependencies, action, { action: 'changePermissions', details });
    }
    if (email) {
      const details = { before: official.email, after: email };
      await recordStaffAction(dependencies, action, { action: 'changeOfficialEmail', details });
      await deletePasswordReset(database, uid);
      // An invitation's address is changed because it was mistyped, so the previous one may be a stranger's.
      if (official.passwordHash === null) await queueInvitation(dependencies, uid);
      else await queueEmailChangeNotice(dependencies, uid);
    }
  });
}

/** Checks what the contract's schema cannot, and returns `fields` with the department as the categories spell it. */
async function validateFields<Fields extends OfficialChanges>(
  dependencies: Dependencies,
  fields: Fields,
): Promise<Fields> {
  const { database } = dependencies;
  const { username, wardNos, department } = fields;
  if (wardNos) {
    const knownWardNos = new Set(await selectWardNos(database));
    if (!wardNos.every((wardNo) => knownWardNos.has(wardNo))) throw createInputError({ wardNos: 'invalidWardNo' });
  }
  // A local account would keep the portal's user of that name from signing in.
  if (username && !(await findUserByIdentifier(database, username))) {
    if (await isPortalUsername(dependencies, username)) throw createDuplicateIdentifierError('username');
  }
  return department ? { ...fields, department: await normalizeDepartment(database, department) } : fields;
}

/** The console filters and groups officials by the exact text of their department. */
async function normalizeDepartment(database: Database, department: string): Promise<string> {
  const knownDepartments = (await selectCategories(database)).map((category) => category.department);
  return knownDepartments.find((name) => name.toLowerCase() === department.toLowerCase()) ?? department;
}

function rejectTakenIdentifier(error: unknown): never {
  if (isUniqueViolation(error, 'users_username_key')) throw createDuplicateIdentifierError('username');
  throw isUniqueViolation(error, 'users_email_key') ? createDuplicateIdentifierError('email') : error;
}

function createDuplicateIdentifierError(fieldName: 'username' | 'email'): RequestError {
  const code = `${fieldName}Taken` as const;
  return new RequestError(code, `Another account has the same ${fieldName}`, { [fieldName]: code });
}
