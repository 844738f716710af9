import { formatCoordinates, type StaffComplaint, type StaffComplaintSummary } from '@civic/contract';
import { getCategoryAppearance } from '@civic/theme';
import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { PhotoGallery } from '../../../ui/PhotoGallery';
import { UserText } from '../../../ui/UserText';
import { CityMap } from '../../city/CityMap';
import { CATEGORY_ICONS } from '../icons';
import { getAddressLabel } from '../labels';
import { ComplaintBadges } from './ComplaintBadges';
import { ForwardingNotice } from './ForwardingNotice';
import { ReopenNotice } from './ReopenNotice';
import { Reporter } from './Reporter';
import { Timeline } from './Timeline';

interface ComplaintDetailsProps {
  summary: StaffComplaintSummary;
  /** Undefined until the full complaint has loaded. */
  complaint: StaffComplaint | undefined;
}

export function ComplaintDetails({ summary, complaint }: ComplaintDetailsProps): ReactElement {
  const { iconName } = getCategoryAppearance(summary.category);
  return (
    <>
      <ComplaintBadges complaint={summary} />
      {complaint && <ReopenNotice complaint={complaint} />}
      <ForwardingNotice forwardState={summary.forwardState} refusalStatus={complaint?.forwardRefusalStatus} />
      {summary.description && <UserText text={summary.description} />}
      {summary.photoUrls.length > 0 && <PhotoGallery title="Citizen's photo" photoUrls={summary.photoUrls} />}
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
      </div>
      {complaint && <Reporter name={complaint.name} mobile={complaint.mobile} />}
      {complaint && <Timeline events={complaint.events} />}
    </>
  );
}
