import { Flex, Group, Text, Title } from '@mantine/core';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import classes from './Page.module.css';
import { PageTitle } from './PageTitle';

interface PageProps extends PropsWithChildren {
  title: string;
  /** Replaces `title` in the browser's tab. Null leaves it to the panel. */
  documentTitle?: string | null;
  description?: string;
  /** Controls beside the title. */
  actions?: ReactNode;
  /** A `SidePanel`. */
  panel?: ReactNode;
}

export function Page({ title, documentTitle = title, description, actions, panel, children }: PageProps): ReactElement {
  return (
    <Flex h="100%">
      {documentTitle && <PageTitle title={documentTitle} />}
      <div className={classes.content}>
        <Group justify="space-between" align="flex-start" wrap="nowrap" gap="lg">
          <div>
            {/* As tall as a button, so that the title is at the same height on every page. */}
            <Title order={1} lh="42px">
              {title}
            </Title>
            {description && (
              <Text c="dimmed" mt={-4}>
                {description}
              </Text>
            )}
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
