import { MAX_REOPEN_COUNT, REOPEN_WINDOW_HOURS } from '@civic/contract';
import { subHours } from 'date-fns/subHours';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';
import { notifyOwner } from '../notifications/complaintNotifications';
import { commitTransition } from './commitTransition';

const REMINDER_LEAD_HOURS = 24;

export async function closeResolvedComplaints(dependencies: Dependencies): Promise<void> {
  const complaints = await dependencies.database
    .selectFrom('complaints')
    .select('id')
    .where('status', '=', 'Resolved')
    .where('resolvedAt', '<=', subHours(dependencies.clock.now(), REOPEN_WINDOW_HOURS))
    .execute();
  for (const { id } of complaints) {
    await commitTransition(dependencies, id, { actor: 'system', change: { toStatus: 'Closed' } });
  }
}

/** Reminds each owner who can still reopen, once for each resolution. */
export async function sendClosingReminders(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const needsReminder = buildReminderCondition(now);
  for (const { id } of await database.selectFrom('complaints').select('id').where(needsReminder).execute()) {
    await database.transaction().execute(async (transaction) => {
      const complaint = await transaction
        .updateTable('complaints')
        .set({ remindedAt: now })
        .where('id', '=', id)
        .where(needsReminder)
        .returning('id')
        .executeTakeFirst();
      if (complaint) await notifyOwner({ ...dependencies, database: transaction }, id, 'closingSoon');
    });
  }
}

function buildReminderCondition(now: Date): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'complaints'>();
  return eb.and([
    eb('status', '=', 'Resolved'),
    eb('remindedAt', 'is', null),
    eb('reopenCount', '<', MAX_REOPEN_COUNT),
    eb('resolvedAt', '<=', subHours(now, REOPEN_WINDOW_HOURS - REMINDER_LEAD_HOURS)),
    eb('resolvedAt', '>', subHours(now, REOPEN_WINDOW_HOURS)),
  ]);
}
