import { formatCityDateTime, formatCityTime, getCityDayOffset } from '@civic/contract';
import { Text } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { useNow } from '../services';
import classes from './Timeline.module.css';

/** `children` are `TimelineItem`s, newest first. */
export function Timeline({ children }: PropsWithChildren): ReactElement {
  return (
    <ol aria-label="Timeline" className={classes.timeline}>
      {children}
    </ol>
  );
}

interface TimelineItemProps extends PropsWithChildren {
  at: string;
  title: string;
  caption: string;
}

export function TimelineItem({ at, title, caption, children }: TimelineItemProps): ReactElement {
  const now = useNow();
  const isToday = getCityDayOffset(at, now) === 0;

  return (
    <li className={classes.event}>
      <div className={classes.heading}>
        <Text fw={600}>{title}</Text>
        <time dateTime={at} className={classes.time}>
          {isToday ? formatCityTime(at, 'en') : formatCityDateTime(at, now, 'en')}
        </time>
      </div>
      <Text size="sm" c="dimmed" mb={2}>
        {caption}
      </Text>
      {children}
    </li>
  );
}
