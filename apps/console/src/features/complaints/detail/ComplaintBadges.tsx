import {
  formatCityDateTime,
  isOpenStatus,
  isOverdue,
  RATING_VALUES,
  type StaffComplaintSummary,
} from '@civic/contract';
import { Group } from '@mantine/core';
import { ClockIcon, StarIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { useNow } from '../../../services';
import { ToneBadge } from '../../../ui/ToneBadge';
import { FollowerBadge } from '../FollowerBadge';
import { formatDueTime } from '../formatDueTime';
import { StatusBadge } from '../StatusBadge';

interface ComplaintBadgesProps {
  complaint: StaffComplaintSummary;
  rating: number | null | undefined;
}

export function ComplaintBadges({ complaint, rating }: ComplaintBadgesProps): ReactElement {
  return (
    <Group gap={6}>
      <StatusBadge status={complaint.status} />
      {isOpenStatus(complaint.status) && <DueBadge complaint={complaint} />}
      <FollowerBadge followerCount={complaint.followerCount} />
      {rating && <ToneBadge tone="warning" icon={StarIcon} label={`Rated ${rating} of ${RATING_VALUES.length}`} />}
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
