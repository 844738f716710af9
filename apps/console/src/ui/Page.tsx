import { Flex, Group, Text, Title } from '@mantine/core';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import classes from './Page.module.css';

interface PageProps extends PropsWithChildren {
  title: string;
  description?: string;
  /** Controls beside the title. */
  actions?: ReactNode;
  /** A `SidePanel`. */
  panel?: ReactNode;
}

export function Page({ title, description, actions, panel, children }: PageProps): ReactElement {
  return (
    <Flex h="100%">
      <div className={classes.content}>
        <Group justify="space-between" align={description ? 'flex-start' : 'center'} wrap="nowrap" gap="lg">
          <div>
            <Title order={1}>{title}</Title>
            {description && <Text c="dimmed">{description}</Text>}
          </div>
          <Group justify="flex-end" wrap="nowrap" gap="sm" flex={1}>
            {actions}
          </Group>
        </Group>
        {children}
      </div>
      {panel}
    </Flex>
  );
}

/** The scrolling card of a `Page`. Changing its `key` resets the scroll position. */
export function ResultsCard({ children }: PropsWithChildren): ReactElement {
  return <div className={classes.results}>{children}</div>;
}
