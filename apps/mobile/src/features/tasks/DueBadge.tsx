import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Badge } from '../../ui/Badge';

/** Examples: "2 h overdue", "In 40 min", "In 3 days". */
export function DueBadge({ dueAt }: { dueAt: string }): ReactElement {
  const { t } = useTranslation();
  const { now, formatTimeDistance } = useTimeFormat();
  const duration = formatTimeDistance(dueAt);
  if (new Date(dueAt) < now) return <Badge icon={ClockIcon} tone="danger" label={t('tasks.overdueBy', { duration })} />;
  return <Badge icon={ClockIcon} tone="neutral" label={t('tasks.dueIn', { duration })} />;
}
