import { type ComplaintSummary, isOpenStatus, isOverdue } from '@civic/contract/phone';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../i18n/useTimeFormat';

/** Returns null for a complaint that is no longer open or has no due time. */
export function useDueText(
  complaint: Pick<ComplaintSummary, 'status' | 'dueAt'>,
): { text: string; color?: 'danger' } | null {
  const { t } = useTranslation();
  const { now, formatDeadline } = useTimeFormat();
  if (complaint.dueAt === null || !isOpenStatus(complaint.status)) return null;

  const time = formatDeadline(complaint.dueAt);
  if (isOverdue(complaint, now)) return { text: t('complaints.overdue', { time }), color: 'danger' };
  return { text: t('complaints.expectedBy', { time }) };
}
