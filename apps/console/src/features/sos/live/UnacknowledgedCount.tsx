import { VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';
import { useUnacknowledgedAlerts } from '../queries';
import classes from './UnacknowledgedCount.module.css';

export function UnacknowledgedCount(): ReactElement | null {
  const { length: alertCount } = useUnacknowledgedAlerts();
  if (alertCount === 0) return null;
  return (
    <span className={classes.count}>
      {alertCount}
      <VisuallyHidden> unacknowledged</VisuallyHidden>
    </span>
  );
}
