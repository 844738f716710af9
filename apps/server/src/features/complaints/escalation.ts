import type { EscalationReason } from '@civic/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import type { Dependencies } from '../../dependencies';
import { notifySupervisors } from '../notifications/complaintNotifications';

/** Bounds one run of the job. The next run continues with the rest. */
const MAX_ESCALATIONS_PER_RUN = 500;

/** Does nothing if the complaint was escalated for `reason` before. `dependencies.database` is a transaction. */
export async function escalateComplaint(
  dependencies: Dependencies,
  complaintUuid: string,
  reason: EscalationReason,
): Promise<void> {
  const escalation = await dependencies.database
    .insertInto('complaintEscalations')
    .values({ complaintUuid, reason, at: dependencies.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('reason')
    .executeTakeFirst();
  if (escalation) await notifySupervisors(dependencies, complaintUuid, reason);
}

/** For an escalation that went to the wrong ward or had the wrong due time. The job repeats it when it is due. */
export async function withdrawOverdueEscalation(transaction: Database, complaintUuid: string): Promise<void> {
  await transaction
    .deleteFrom('complaintEscalations')
    .where((eb) => eb.and({ complaintUuid, reason: 'overdue' }))
    .execute();
}

export async function escalateOverdueComplaints(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const complaints = await buildUnescalatedQuery(database, now)
    .orderBy('dueOrder', 'desc')
    .limit(MAX_ESCALATIONS_PER_RUN)
    .execute();
  for (const { id } of complaints) {
    await database.transaction().execute(async (transaction) => {
      // The complaint may have been resolved, or given a later due time, since it was selected.
      const complaint = await buildUnescalatedQuery(transaction, now)
        .where('id', '=', id)
        .forShare()
        .executeTakeFirst();
      if (complaint) await escalateComplaint({ ...dependencies, database: transaction }, id, 'overdue');
    });
  }
}

function buildUnescalatedQuery(
  database: Database,
  now: Date,
): SelectQueryBuilder<Tables, 'complaints', { id: string }> {
  return database
    .selectFrom('complaints')
    .select('id')
    .where('resolvedAt', 'is', null)
    .where('dueOrder', '<', now)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb.selectFrom('complaintEscalations').whereRef('complaintUuid', '=', 'id').where('reason', '=', 'overdue'),
        ),
      ),
    );
}
