import { Group, SegmentedControl, Text, Title } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';
import classes from './Card.module.css';

interface CardProps<View extends string> extends PropsWithChildren {
  title: string;
  subtitle: string;
  views: { value: View; label: string }[];
  view: View;
  onViewChange: (view: View) => void;
}

/** A section of the overview with a switch between its views. */
export function Card<View extends string>(props: CardProps<View>): ReactElement {
  const { title, subtitle, views, view, onViewChange, children } = props;
  return (
    <section aria-label={title} className={classes.card}>
      <Group justify="space-between" wrap="nowrap" px={18} pt={14} pb="sm">
        <div>
          <Title order={2}>{title}</Title>
          <Text size="sm" c="dimmed">
            {subtitle}
          </Text>
        </div>
        <SegmentedControl<View>
          aria-label="View"
          classNames={{ root: classes.switch, indicator: classes.switchIndicator, label: classes.switchLabel }}
          data={views}
          value={view}
          onChange={onViewChange}
        />
      </Group>
      <div>{children}</div>
    </section>
  );
}
