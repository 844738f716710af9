import type { ComplaintSummary } from '@civic/contract/phone';
import type { TFunction } from 'i18next';

export function getIdLabel(t: TFunction, { complaintId, forwardState }: ComplaintSummary): string {
  return complaintId ?? t(forwardState === 'refused' ? 'complaints.idRefused' : 'complaints.idPending');
}
