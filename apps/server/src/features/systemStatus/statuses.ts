import { type FailureCause, type SystemName, systemNameSchema, type SystemState } from '@civic/contract';
import { subMinutes } from 'date-fns/subMinutes';
import type { Dependencies } from '../../dependencies';
import { type Backlog, selectBacklogs } from './deliveries';

/** A healthy system takes a delivery within seconds. */
const MAX_NORMAL_WAIT_MINUTES = 1;

interface SystemActivity {
  lastSuccessAt: Date | null;
  lastFailure: { at: Date; cause: FailureCause; detail: string } | null;
  backlog: Backlog | null;
}

type SystemStatusRow = SystemActivity & { system: SystemName; state: SystemState };

export async function selectSystemStatuses(dependencies: Dependencies): Promise<SystemStatusRow[]> {
  const { database, clock, callRecorder, pushService } = dependencies;
  await callRecorder.flushCalls();
  const calls = await database.selectFrom('latestSystemCalls').selectAll().execute();
  const backlogs = await selectBacklogs(database);

  return systemNameSchema.options.map((system) => {
    if (system === 'push' && pushService === null) {
      return { system, state: 'notConfigured', lastSuccessAt: null, lastFailure: null, backlog: null };
    }
    const success = calls.find((call) => call.system === system && call.isSuccess);
    const failure = calls.find((call) => call.system === system && !call.isSuccess);
    const activity = {
      lastSuccessAt: success?.at ?? null,
      lastFailure: failure?.cause ? { ...failure, cause: failure.cause } : null,
      backlog: backlogs.find((backlog) => backlog.system === system) ?? null,
    };
    return { system, state: getSystemState(activity, clock.now()), ...activity };
  });
}

function getSystemState({ lastSuccessAt, lastFailure, backlog }: SystemActivity, now: Date): SystemState {
  if (lastFailure && (!lastSuccessAt || lastFailure.at > lastSuccessAt)) return 'failing';
  if (backlog?.failedCount) return 'hasFailedDeliveries';
  if (backlog?.oldestQueuedAt && backlog.oldestQueuedAt < subMinutes(now, MAX_NORMAL_WAIT_MINUTES)) return 'delayed';
  return lastSuccessAt ? 'working' : 'unused';
}
