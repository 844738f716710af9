import type { OverviewFigures } from '@civic/contract';
import { ActionIcon, Anchor, Group, Popover, Skeleton, Text } from '@mantine/core';
import { ArrowRightIcon, InfoIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { getColor } from '../../ui/cssVariables';
import { IconTile } from '../../ui/IconTile';
import { FIGURE_CARDS, type FigureCardContent } from './figureCardContent';
import classes from './FigureCards.module.css';
import { FIGURES, formatFigure } from './figures';
import { getQueuePath } from './queuePath';

export function FigureCards({ figures }: { figures: OverviewFigures }): ReactElement {
  return (
    <div className={classes.cards}>
      {FIGURE_CARDS.map((content) => (
        <FigureCard key={content.name} content={content} figures={figures} />
      ))}
    </div>
  );
}

export function FigureCardsSkeleton(): ReactElement {
  return (
    <div className={classes.cards}>
      {FIGURE_CARDS.map(({ name }) => (
        <div key={name} className={classes.card}>
          <Skeleton height={34} width={34} />
          <Skeleton height={14} width="60%" mt="md" />
          <Skeleton height={28} width="40%" mt="md" />
          <Skeleton height={12} width="50%" mt="md" />
        </div>
      ))}
    </div>
  );
}

function FigureCard({ content, figures }: { content: FigureCardContent; figures: OverviewFigures }): ReactElement {
  const { name, icon, tone, definition, unit, getCaption, emptyCaption, queueView } = content;
  const { label } = FIGURES[name];
  const value = formatFigure(name, figures);

  return (
    <div role="group" aria-label={label} className={classes.card}>
      <Group justify="space-between" mb="sm">
        <IconTile icon={icon} size={34} tone={tone} />
        <Definition label={label} definition={definition} />
      </Group>
      <Text fw={600} c="dimmed">
        {label}
      </Text>
      <div className={classes.value}>
        {value ?? <span className={classes.noValue}>No data</span>}
        {value && unit && <span className={classes.unit}> {unit}</span>}
      </div>
      <Text size="sm" c="dimmed">
        {queueView ? (
          <Anchor component={Link} to={getQueuePath({ view: queueView })} inherit fw={600}>
            {getCaption(figures)} <ArrowRightIcon size={12} weight="bold" style={{ verticalAlign: -1 }} />
          </Anchor>
        ) : value ? (
          getCaption(figures)
        ) : (
          emptyCaption
        )}
      </Text>
    </div>
  );
}

function Definition({ label, definition }: { label: string; definition: string }): ReactElement {
  return (
    <Popover width={300} position="bottom" shadow="md" withArrow trapFocus returnFocus>
      <Popover.Target>
        <ActionIcon variant="subtle" c={getColor('textMuted')} aria-label={`Definition of ${label}`}>
          <InfoIcon size={18} />
        </ActionIcon>
      </Popover.Target>
      <Popover.Dropdown>
        <Text fw={700}>{label}</Text>
        <Text>{definition}</Text>
      </Popover.Dropdown>
    </Popover>
  );
}
