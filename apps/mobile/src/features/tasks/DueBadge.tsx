import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../device/useNow';
import { Badge } from '../../ui/Badge';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Examples: "2 h overdue", "In 40 min", "In 3 days". */
export function DueBadge({ dueAt }: { dueAt: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const duration = formatDuration(t, Math.abs(differenceInMinutes(dueAt, now)));
  if (new Date(dueAt) < now) return <Badge icon={ClockIcon} tone="danger" label={t('tasks.overdueBy', { duration })} />;
  return <Badge icon={ClockIcon} tone="neutral" label={t('tasks.dueIn', { duration })} />;
}

function formatDuration(t: TFunction, minutes: number): string {
  if (minutes < MINUTES_PER_HOUR) return t('tasks.minutes', { duration: Math.max(1, minutes) });
  if (minutes < 2 * MINUTES_PER_DAY) return t('tasks.hours', { duration: Math.round(minutes / MINUTES_PER_HOUR) });
  return t('tasks.days', { duration: Math.round(minutes / MINUTES_PER_DAY) });
}
