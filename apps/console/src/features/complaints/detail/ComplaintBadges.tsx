import { formatCityDateTime, isOpenStatus, isOverdue, type StaffComplaintSummary } from '@civic/contract';
import { Group } from '@mantine/core';
import { ClockIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { useNow } from '../../../services';
import { ToneBadge } from '../../../ui/ToneBadge';
import { formatDueTime } from '../formatDueTime';
import { StatusBadge } from '../StatusBadge';

export function ComplaintBadges({ complaint }: { complaint: StaffComplaintSummary }): ReactElement {
  return (
    <Group gap={6}>
      <StatusBadge status={complaint.status} />
      {isOpenStatus(complaint.status) && <DueBadge complaint={complaint} />}
    </Group>
  );
}

function DueBadge({ complaint }: { complaint: StaffComplaintSummary }): ReactElement | null {
  const now = useNow();
  const { dueAt } = complaint;
  if (dueAt === null) return null;
  if (isOverdue(complaint, now)) return <ToneBadge tone="danger" icon={ClockIcon} label={formatDueTime(dueAt, now)} />;
  return <ToneBadge tone="neutral" icon={ClockIcon} label={`Due ${formatCityDateTime(dueAt, now, 'en')}`} />;
}
