import type { Tone } from '@civic/theme';
import { Text, Title } from '@mantine/core';
import type { Icon } from '@phosphor-icons/react';
import type { ReactElement, ReactNode } from 'react';
import { getToneStyle } from './cssVariables';
import classes from './EmptyState.module.css';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  message: string;
  tone?: Tone;
  headingLevel?: 1 | 2;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  headingLevel = 2,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <div className={classes.state} role={tone === 'danger' ? 'alert' : 'status'}>
      <div className={classes.circle} style={getToneStyle(tone)}>
        <div className={classes.card}>
          <IconTile icon={icon} size={44} tone={tone} />
          <div className={classes.lines} />
        </div>
      </div>
      <Title order={headingLevel}>{title}</Title>
      <Text c="dimmed" maw={360} mb="sm">
        {message}
      </Text>
      {children}
    </div>
  );
}
