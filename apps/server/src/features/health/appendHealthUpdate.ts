import { type CreateHealthUpdateRequest, getMaxQuarantineStart, type healthUpdateSchema } from '@civic/contract';
import type * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { createIdConflictError, createInputError } from '../../http/RequestError';
import { lockActiveUser } from '../accounts/lockActiveUser';
import { ENTRY_COLUMNS } from './queries';

/** Adds an entry to the history of `uid`. A repeat of `request.id` changes nothing and returns the first entry. */
export function appendHealthUpdate(
  { database, clock }: Dependencies,
  uid: string,
  request: CreateHealthUpdateRequest,
): Promise<z.input<typeof healthUpdateSchema>> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, uid);
    const existingEntry = await transaction
      .selectFrom('healthUpdates')
      .select(ENTRY_COLUMNS)
      .where('id', '=', request.id)
      .where('uid', '=', uid)
      .executeTakeFirst();
    if (existingEntry) return existingEntry;

    const now = clock.now();
    if (request.quarantineStart > getMaxQuarantineStart(now))
      throw createInputError({ quarantineStart: 'invalidDate' });

    await transaction
      .updateTable('healthUpdates')
      .set({ isLatest: false })
      .where('uid', '=', uid)
      .where('isLatest', '=', true)
      .execute();
    return transaction
      .insertInto('healthUpdates')
      .values({ ...request, otherSymptom: request.otherSymptom || null, uid, updatedAt: now, isLatest: true })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(ENTRY_COLUMNS)
      .executeTakeFirstOrThrow(() => createIdConflictError(request.id));
  });
}
