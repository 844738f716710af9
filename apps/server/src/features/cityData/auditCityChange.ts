import type { PoiKind } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { recordAuditEvent } from '../audit/recordAuditEvent';

export interface AuditSubject {
  dataset: 'bins' | PoiKind | 'contacts' | 'areas' | 'categories' | 'metrics';
  name: string;
}

export type CityChange = 'created' | 'edited' | 'deactivated' | 'reactivated';

export function auditCityChange(
  dependencies: Dependencies,
  actorUid: string,
  details: AuditSubject & { change: CityChange },
): Promise<void> {
  return recordAuditEvent(dependencies, { actorUid, action: 'saveCityRecord', subjectUids: [], details });
}
