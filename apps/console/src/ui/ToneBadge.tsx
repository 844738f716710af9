import type { Tone } from '@civic/theme';
import type { Icon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { getToneStyle } from './cssVariables';
import classes from './ToneBadge.module.css';

interface ToneBadgeProps {
  tone: Tone;
  icon: Icon;
  label: string;
}

export function ToneBadge({ tone, icon: BadgeIcon, label }: ToneBadgeProps): ReactElement {
  return (
    <span className={classes.badge} style={getToneStyle(tone)}>
      <BadgeIcon size={14} weight="bold" />
      {label}
    </span>
  );
}
