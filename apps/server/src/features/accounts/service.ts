import { type FieldErrors, type RegisterRequest, type SignInRequest, type User, userSchema } from '@civic/contract';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createInputError, RequestError } from '../../http/RequestError';
import { findArea } from '../city/queries';
import { hashPassword, verifyPassword } from './passwords';
import type { AccountTables } from './tables';

export async function createCitizen({ database, clock }: Dependencies, request: RegisterRequest): Promise<User> {
  const { password, ...profile } = request;
  if (!(await findArea(database, profile.areaId))) throw createInputError({ areaId: 'unknownArea' });

  const passwordHash = await hashPassword(password);
  const row = await database
    .insertInto('users')
    .values({ ...profile, passwordHash, role: 'citizen', createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) throw await createDuplicateAccountError(database, request);
  return userSchema.parse(row);
}

/** An unknown identifier, a wrong password and a deactivated account get the same error. */
export async function verifyCredentials({ database }: Dependencies, request: SignInRequest): Promise<User> {
  const row = await findUserByIdentifier(database, request.identifier);
  const isPasswordValid = await verifyPassword(row?.passwordHash, request.password);
  if (!isPasswordValid || !row?.active) throw new RequestError('invalidCredentials', 'Invalid identifier or password');
  return userSchema.parse(row);
}

async function createDuplicateAccountError(database: Database, request: RegisterRequest): Promise<RequestError> {
  const fields: FieldErrors = {};
  if (await findUserByIdentifier(database, request.username)) fields.username = 'usernameTaken';
  if (await findUserByIdentifier(database, request.email)) fields.email = 'emailTaken';
  const message = `Another account has the same ${Object.keys(fields).join(' and ')}`;
  return new RequestError(fields.username ? 'usernameTaken' : 'emailTaken', message, fields);
}

function findUserByIdentifier(
  database: Database,
  identifier: string,
): Promise<Selectable<AccountTables['users']> | undefined> {
  const column = identifier.includes('@') ? 'email' : 'username';
  return database
    .selectFrom('users')
    .selectAll()
    .where(sql`lower(${sql.ref(column)})`, '=', identifier.toLowerCase())
    .executeTakeFirst();
}
