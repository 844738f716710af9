import type { DeliverySubject, DeliverySystem, Permission } from '@civic/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { RESET_MAIL_JOB_NAME } from '../accounts/passwordReset';
import { clearRefusals, enqueueForwarding } from '../complaints/forwarding';
import { EMAIL_CHANGE_JOB_NAME } from '../officials/emailChangeNotice';
import { INVITATION_JOB_NAME } from '../officials/invitations';
import { requeueAlerts } from '../sos/requeueAlerts';

interface DeliveryQueue {
  /** Selects the waiting and the failed deliveries, with the columns of `QueuedDelivery`. */
  query: RawBuilder<unknown>;
  /** Allows reading the records that the queue delivers. */
  readPermission?: Permission;
  /** Makes the deliveries `ids` due now and returns their number. `dependencies.database` is a transaction. */
  requeue: (dependencies: Dependencies, ids: string[]) => Promise<number>;
}

/** A mail has no record of its own: its job is the delivery. */
const MAIL_SUBJECTS_BY_JOB_NAME: Record<string, DeliverySubject> = {
  [RESET_MAIL_JOB_NAME]: 'resetCode',
  [INVITATION_JOB_NAME]: 'invitation',
  [EMAIL_CHANGE_JOB_NAME]: 'emailChangeNotice',
};

const alertQueue: DeliveryQueue = {
  // A refused alert that has ended is shown only on the SOS desk, because nothing would remove it from this list.
  query: sql`
    select
      id::text,
      case when alert_id is null then 'alert' else 'alertUpdate' end as subject,
      forward_state = 'refused' as is_failed,
      case when alert_id is null then created_at else greatest(created_at, located_at, false_alarm_reported_at) end
        as queued_at,
      forward_failure_count as attempt_count, forward_refusal_status as refusal_status, null as error_code, address
    from sos_alerts
    where forward_state = 'pending' or (forward_state = 'refused' and status in ('Sent', 'Acknowledged'))
  `,
  readPermission: 'handleSos',
  requeue: requeueAlerts,
};

const complaintQueue: DeliveryQueue = {
  query: sql`
    select
      id::text, 'complaint' as subject, forward_state = 'refused' as is_failed, created_at as queued_at,
      forward_failure_count as attempt_count, forward_refusal_status as refusal_status, null as error_code, address
    from complaints
    where forward_state = 'pending' or forward_state = 'refused'
  `,
  readPermission: 'assignComplaints',
  async requeue(dependencies, ids) {
    await clearRefusals(dependencies, ids);
    await enqueueForwarding(dependencies.database, ids, dependencies.clock.now());
    return ids.length;
  },
};

const mailQueue: DeliveryQueue = {
  query: sql`
    select
      id::text, subject, attempts >= max_attempts and locked_at is null as is_failed, created_at as queued_at,
      attempts as attempt_count, null as refusal_status, null as error_code, null as address
    from graphile_worker.jobs
    join json_each_text(${JSON.stringify(MAIL_SUBJECTS_BY_JOB_NAME)}) as subjects (task_identifier, subject)
      using (task_identifier)
    where key is not null -- A job loses its key when a newer mail supersedes it.
  `,
  async requeue({ database, clock }, ids) {
    const { rows } = await sql`
      select from graphile_worker.reschedule_jobs(${ids}, run_at => ${clock.now()}, attempts => 0)
    `.execute(database);
    return rows.length;
  },
};

const pushQueue: DeliveryQueue = {
  query: sql`
    select
      push_deliveries.id::text, 'notification' as subject, state = 'failed' as is_failed, created_at as queued_at,
      attempt_count, null as refusal_status, error_code, null as address
    from push_deliveries join notifications on notifications.id = notification_id
    where state in ('pending', 'failed')
  `,
  async requeue({ database, clock }, ids) {
    const now = clock.now();
    const { numUpdatedRows } = await database
      .updateTable('pushDeliveries')
      .set({ state: 'pending', dueAt: now, attemptCount: 0 })
      .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))))
      .where('state', '!=', 'sent')
      .executeTakeFirst();
    return Number(numUpdatedRows);
  },
};

export const DELIVERY_QUEUES: Record<DeliverySystem, DeliveryQueue> = {
  commandCentre: alertQueue,
  grievance: complaintQueue,
  mail: mailQueue,
  push: pushQueue,
};
