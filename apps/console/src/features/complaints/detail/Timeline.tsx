import { formatCityDateTime, formatCityTime, getCityDayOffset, type StaffComplaintEvent } from '@civic/contract';
import { Box, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useNow } from '../../../services';
import { PhotoGallery } from '../../../ui/PhotoGallery';
import { UserText } from '../../../ui/UserText';
import { getEventTitle } from '../labels';
import classes from './Timeline.module.css';

/** Takes `events` oldest first and shows them newest first. */
export function Timeline({ events }: { events: StaffComplaintEvent[] }): ReactElement {
  return (
    <ol aria-label="Timeline" className={classes.timeline}>
      {events.map((event, index) => <TimelineItem key={index} event={event} />).reverse()}
    </ol>
  );
}

function TimelineItem({ event }: { event: StaffComplaintEvent }): ReactElement {
  const now = useNow();
  const { at, byName, byDesignation, remark, photoUrl } = event;
  const isToday = getCityDayOffset(at, now) === 0;

  return (
    <li className={classes.event}>
      <div className={classes.heading}>
        <Text fw={600}>{getEventTitle(event)}</Text>
        <time dateTime={at} className={classes.time}>
          {isToday ? formatCityTime(at, 'en') : formatCityDateTime(at, now, 'en')}
        </time>
      </div>
      <Text size="sm" c="dimmed">
        {byName ? `By ${byName}` : 'Automatically'}
        {byDesignation && `, ${byDesignation}`}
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
