import type { StaffComplaint } from '@civic/contract';
import { Box } from '@mantine/core';
import type { ReactElement } from 'react';
import { PhotoGallery } from '../../../ui/PhotoGallery';
import { Timeline, TimelineItem } from '../../../ui/Timeline';
import { UserText } from '../../../ui/UserText';
import { listTimelineEntries } from './timelineEntries';

export function ComplaintTimeline({ complaint }: { complaint: StaffComplaint }): ReactElement {
  const items = listTimelineEntries(complaint).map(({ at, title, cause, remark, photoUrl }, index) => (
    <TimelineItem key={index} at={at} title={title} caption={cause}>
      {remark && <UserText text={remark} />}
      {photoUrl && (
        <Box w={168} mt="xs">
          <PhotoGallery title="Officer's photo" photoUrls={[photoUrl]} />
        </Box>
      )}
    </TimelineItem>
  ));
  return <Timeline>{items.toReversed()}</Timeline>;
}
