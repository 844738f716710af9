import {
  type DeliverySystem,
  deliverySystemSchema,
  hasPermission,
  MAX_LISTED_DELIVERY_COUNT,
  type QueuedDelivery,
  type RetryDeliveriesRequest,
  type User,
} from '@civic/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { auditRetry } from './auditRetry';
import { DELIVERY_QUEUES } from './deliveryQueues';

export interface Backlog {
  system: DeliverySystem;
  waitingCount: number;
  oldestQueuedAt: Date | null;
  failedCount: number;
  heldBackCount: number;
}

type DeliveryRow = Omit<QueuedDelivery, 'queuedAt'> & { queuedAt: Date };

const IS_HELD_BACK = sql`(subject = 'alert' and is_failed and refusal_status is null)`;

export async function selectBacklogs(database: Database): Promise<Backlog[]> {
  const queries = deliverySystemSchema.options.map(
    (system) => sql`
      select
        ${system} as system,
        count(*) filter (where not is_failed)::integer as waiting_count,
        min(queued_at) filter (where not is_failed) as oldest_queued_at,
        count(*) filter (where is_failed)::integer as failed_count,
        count(*) filter (where ${IS_HELD_BACK})::integer as held_back_count
      from (${DELIVERY_QUEUES[system].query}) as deliveries
    `,
  );
  const { rows } = await sql<Backlog>`${sql.join(queries, sql` union all `)}`.execute(database);
  return rows;
}

export async function selectDeliveries(
  database: Database,
  reader: User,
  system: DeliverySystem,
): Promise<DeliveryRow[]> {
  const { query, readPermission } = DELIVERY_QUEUES[system];
  const { rows } = await sql<DeliveryRow>`
    select *, ${IS_HELD_BACK} as is_held_back from (${query}) as deliveries
    order by is_failed desc, queued_at, id limit ${MAX_LISTED_DELIVERY_COUNT}
  `.execute(database);
  const canReadRecords = readPermission !== undefined && hasPermission(reader, readPermission);
  return canReadRecords ? rows : rows.map((row) => ({ ...row, address: null }));
}

/** Returns the number of retried deliveries, which is 0 if `id` has been delivered in the meantime. */
export function requeueDeliveries(
  dependencies: Dependencies,
  actor: User,
  system: DeliverySystem,
  { id }: RetryDeliveriesRequest,
): Promise<number> {
  const { query, requeue } = DELIVERY_QUEUES[system];
  const isSelected = id === undefined ? sql`not ${IS_HELD_BACK}` : sql`id = ${id}`;
  return auditRetry(dependencies, { actor, system }, async (transactionDependencies) => {
    const { rows } = await sql<{ id: string }>`
      select id from (${query}) as deliveries where ${isSelected} order by queued_at, id
    `.execute(transactionDependencies.database);
    return requeue(
      transactionDependencies,
      rows.map((row) => row.id),
    );
  });
}
