import type { Tone } from '@civic/theme';
import { type ButtonProps, Button } from '@mantine/core';
import { type Icon, WarningCircleIcon } from '@phosphor-icons/react';
import type { ReactElement, ReactNode } from 'react';
import { getToneStyle } from './cssVariables';
import classes from './Notice.module.css';

interface NoticeProps {
  tone: Tone;
  title: string;
  icon?: Icon;
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  icon: NoticeIcon = WarningCircleIcon,
  action,
  children,
}: NoticeProps): ReactElement {
  return (
    <div role={tone === 'danger' ? 'alert' : 'status'} className={classes.notice} style={getToneStyle(tone)}>
      <NoticeIcon weight="bold" className={classes.icon} />
      <div className={classes.content}>
        <div className={classes.title}>{title}</div>
        {children && <div className={classes.message}>{children}</div>}
      </div>
      {action && <div className={classes.action}>{action}</div>}
    </div>
  );
}

export function NoticeButton(props: ButtonProps & { autoFocus?: boolean; onClick: () => unknown }): ReactElement {
  return <Button variant="default" size="xs" {...props} />;
}
