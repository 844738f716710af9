import type { CityRecord } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { createInputError } from '../../http/RequestError';
import { enqueueWifiMetricRefresh } from '../dashboard/jobs';
import { auditCityChange, type AuditSubject, type CityChange } from './auditCityChange';
import { createEditConflictError, runCityEdit } from './editing';
import { getRecord } from './queries';
import type { FieldChecks, RecordStore } from './recordStore';

export function createRecord<Row extends CityRecord, Input>(
  dependencies: Dependencies,
  store: RecordStore<Row, Input>,
  { actorUid, input }: { actorUid: string; input: Input },
): Promise<Row> {
  return runCityEdit(dependencies, async (context) => {
    enforceFieldChecks(await store.checkFields(context.database, input, null));
    const { id } = await store.insert(context.database, input);
    const record = await getRecord(context, store, id);
    await publishChange(context, actorUid, store.getAuditSubject(record), 'created');
    return record;
  });
}

/** Refuses to change a record whose version is no longer `version`. A repeat of an accepted request succeeds. */
export function updateRecord<Row extends CityRecord, Input>(
  dependencies: Dependencies,
  store: RecordStore<Row, Input>,
  { actorUid, id, version, input }: { actorUid: string; id: string; version: string; input: Input },
): Promise<Row> {
  return runCityEdit(dependencies, async (context) => {
    const previousRecord = await getRecord(context, store, id);
    enforceFieldChecks(await store.checkFields(context.database, input, previousRecord));
    await store.update(context.database, id, input);
    const record = await getRecord(context, store, id);
    if (record.version === previousRecord.version) return record;
    // The error rolls the update back.
    if (previousRecord.version !== version) throw createEditConflictError(id);
    await publishChange(context, actorUid, store.getAuditSubject(record), 'edited');
    return record;
  });
}

export function setRecordActive<Row extends CityRecord, Input>(
  dependencies: Dependencies,
  store: Required<RecordStore<Row, Input>>,
  { actorUid, id, active }: { actorUid: string; id: string; active: boolean },
): Promise<Row> {
  return runCityEdit(dependencies, async (context) => {
    const record = await getRecord(context, store, id);
    if (record.active === active) return record;
    await store.updateActivation(context.database, id, { active });
    await publishChange(context, actorUid, store.getAuditSubject(record), active ? 'reactivated' : 'deactivated');
    return getRecord(context, store, id);
  });
}

function enforceFieldChecks(checks: FieldChecks): void {
  const failures = Object.entries(checks).flatMap(([name, code]) => (code ? [[name, code] as const] : []));
  if (failures.length > 0) throw createInputError(Object.fromEntries(failures));
}

async function publishChange(
  context: Dependencies,
  actorUid: string,
  subject: AuditSubject,
  change: CityChange,
): Promise<void> {
  await auditCityChange(context, actorUid, { ...subject, change });
  if (subject.dataset === 'wifi' || subject.dataset === 'areas') await enqueueWifiMetricRefresh(context);
}
