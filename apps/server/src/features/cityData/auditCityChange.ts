import type { AuditDetails } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { recordAuditEvent } from '../audit/recordAuditEvent';

export type AuditSubject = Omit<AuditDetails<'saveCityRecord'>, 'change'>;
export type CityChange = AuditDetails<'saveCityRecord'>['change'];

export function auditCityChange(
  dependencies: Dependencies,
  actorUid: string,
  details: AuditDetails<'saveCityRecord'>,
): Promise<void> {
  return recordAuditEvent(dependencies, { actorUid, action: 'saveCityRecord', subjectUids: [], details });
}
