import {
  formatCoordinates,
  hasPermission,
  isOpenStatus,
  type StaffComplaint,
  type StaffComplaintSummary,
} from '@civic/contract';
import { getCategoryAppearance } from '@civic/theme';
import { Button, Group, Text } from '@mantine/core';
import { PencilSimpleIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Reporter } from '../../../ui/Reporter';
import { UserText } from '../../../ui/UserText';
import { CityMap } from '../../city/CityMap';
import { useOfficial } from '../../session/officialContext';
import { CATEGORY_ICONS } from '../icons';
import { getAddressLabel } from '../labels';
import { ComplaintBadges } from './ComplaintBadges';
import { ComplaintPhotos } from './ComplaintPhotos';
import { ComplaintTimeline } from './ComplaintTimeline';
import { ForwardingNotice } from './ForwardingNotice';
import { ReopenNotice } from './ReopenNotice';

interface ComplaintDetailsProps {
  summary: StaffComplaintSummary;
  /** Undefined until the full complaint has loaded. */
  complaint: StaffComplaint | undefined;
  onCorrect: () => void;
}

export function ComplaintDetails({ summary, complaint, onCorrect }: ComplaintDetailsProps): ReactElement {
  const canCorrect = hasPermission(useOfficial(), 'assignComplaints') && isOpenStatus(summary.status);
  const { iconName } = getCategoryAppearance(summary.category);
  return (
    <>
      <ComplaintBadges complaint={summary} rating={complaint?.rating} />
      {complaint && <ReopenNotice complaint={complaint} />}
      <ForwardingNotice
        id={summary.id}
        forwardState={summary.forwardState}
        refusalStatus={complaint?.forwardRefusalStatus}
      />
      {summary.description && <UserText text={summary.description} />}
      <ComplaintPhotos summary={summary} complaint={complaint} />
      <div>
        <CityMap label="Map of the location" pinPosition={summary} pinIcon={CATEGORY_ICONS[iconName]} />
        <Group justify="space-between" gap={0} mt="sm">
          <Text fw={600}>{getAddressLabel(summary)}</Text>
          <Text size="sm" c="dimmed">
            {formatCoordinates(summary)}
          </Text>
        </Group>
        {summary.binId && <Text>Bin {summary.binId}</Text>}
        {summary.landmark && <UserText text={`Landmark: ${summary.landmark}`} />}
        {canCorrect && (
          <Button
            variant="subtle"
            size="compact-sm"
            mt="xs"
            ml={-5}
            fw={600}
            leftSection={<PencilSimpleIcon size={16} weight="bold" />}
            onClick={onCorrect}
          >
            Correct ward or category
          </Button>
        )}
      </div>
      {complaint && <Reporter name={complaint.name} mobile={complaint.mobile} />}
      {complaint && <ComplaintTimeline complaint={complaint} />}
    </>
  );
}
