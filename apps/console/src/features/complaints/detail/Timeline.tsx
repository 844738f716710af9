import { formatCityDateTime, formatCityTime, getCityDayOffset, type StaffComplaint } from '@civic/contract';
import { Box, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useNow } from '../../../services';
import { PhotoGallery } from '../../../ui/PhotoGallery';
import { UserText } from '../../../ui/UserText';
import classes from './Timeline.module.css';
import { listTimelineEntries, type TimelineEntry } from './timelineEntries';

/** Shows the newest entry first. */
export function Timeline({ complaint }: { complaint: StaffComplaint }): ReactElement {
  const entries = listTimelineEntries(complaint);
  return (
    <ol aria-label="Timeline" className={classes.timeline}>
      {entries.map((entry, index) => <TimelineItem key={index} entry={entry} />).reverse()}
    </ol>
  );
}

function TimelineItem({ entry }: { entry: TimelineEntry }): ReactElement {
  const now = useNow();
  const { at, title, cause, remark, photoUrl } = entry;
  const isToday = getCityDayOffset(at, now) === 0;

  return (
    <li className={classes.event}>
      <div className={classes.heading}>
        <Text fw={600}>{title}</Text>
        <time dateTime={at} className={classes.time}>
          {isToday ? formatCityTime(at, 'en') : formatCityDateTime(at, now, 'en')}
        </time>
      </div>
      <Text size="sm" c="dimmed">
        {cause}
      </Text>
      {remark && <UserText text={remark} />}
      {photoUrl && (
        <Box w={168} mt="xs">
          <PhotoGallery title="Officer's photo" photoUrls={[photoUrl]} />
        </Box>
      )}
    </li>
  );
}
