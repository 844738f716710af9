import { millisecondsInSecond } from 'date-fns/constants';
import { Gauge, Registry } from 'prom-client';
import type { Dependencies } from '../../dependencies';
import { findOldestUnacknowledgedTime } from '../sos/queries';
import { selectSystemStatuses } from '../systemStatus/statuses';

/** Each scrape gets a new registry, so a value that cannot be read is absent instead of stale or zero. */
export async function collectDatabaseMetrics(dependencies: Dependencies): Promise<Registry> {
  const registry = new Registry();
  const databaseUp = addGauge(registry, 'civic_database_up', '1 if this scrape could read the database, otherwise 0.');
  try {
    await addSosMetrics(dependencies, registry);
    await addSystemMetrics(dependencies, registry);
    databaseUp.set(1);
  } catch (error) {
    dependencies.logger.warn({ err: error }, 'Reading metrics from the database failed');
    databaseUp.set(0);
  }
  return registry;
}

async function addSosMetrics({ database, clock }: Dependencies, registry: Registry): Promise<void> {
  const createdAt = await findOldestUnacknowledgedTime(database);
  const help = 'Age of the oldest alert that no operator has acknowledged, or 0.';
  addGauge(registry, 'civic_sos_oldest_unacknowledged_age_seconds', help).set(getAgeSeconds(createdAt, clock.now()));
}

async function addSystemMetrics(dependencies: Dependencies, registry: Registry): Promise<void> {
  function addSystemGauge(name: string, help: string): Gauge {
    return addGauge(registry, name, help, ['system']);
  }

  const statuses = await selectSystemStatuses(dependencies);
  const failingGauge = addSystemGauge(
    'civic_system_failing',
    '1 if the latest call to the system failed, otherwise 0.',
  );
  const lastSuccessGauge = addSystemGauge(
    'civic_system_last_success_timestamp_seconds',
    'Time of the latest successful call.',
  );
  const waitingGauge = addSystemGauge('civic_deliveries_waiting', 'Deliveries that jobs keep attempting.');
  const oldestAgeGauge = addSystemGauge(
    'civic_deliveries_oldest_age_seconds',
    'Age of the oldest waiting delivery, or 0.',
  );
  const failedGauge = addSystemGauge('civic_deliveries_failed', 'Deliveries that only an official can retry.');

  for (const { system, state, lastSuccessAt, backlog } of statuses) {
    failingGauge.set({ system }, Number(state === 'failing'));
    if (lastSuccessAt) lastSuccessGauge.set({ system }, lastSuccessAt.getTime() / millisecondsInSecond);
    if (!backlog) continue;
    waitingGauge.set({ system }, backlog.waitingCount);
    oldestAgeGauge.set({ system }, getAgeSeconds(backlog.oldestQueuedAt, dependencies.clock.now()));
    failedGauge.set({ system }, backlog.failedCount);
  }
}

function addGauge(registry: Registry, name: string, help: string, labelNames: string[] = []): Gauge {
  return new Gauge({ name, help, labelNames, registers: [registry] });
}

function getAgeSeconds(since: Date | null, now: Date): number {
  return since === null ? 0 : Math.max(0, now.getTime() - since.getTime()) / millisecondsInSecond;
}
