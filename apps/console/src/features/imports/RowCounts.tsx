import type { ImportResult } from '@civic/contract';
import type { Tone } from '@civic/theme';
import { Group, Paper, SimpleGrid, Text } from '@mantine/core';
import { EqualsIcon, type Icon, PencilSimpleIcon, PlusCircleIcon, WarningCircleIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { getToneStyle } from '../../ui/cssVariables';
import { formatCount } from '../../ui/formatQuantity';

export function RowCounts({ preview }: { preview: ImportResult }): ReactElement {
  const tiles: { label: string; count: number; tone: Tone; icon: Icon }[] = [
    { label: 'New', count: preview.createdCount, tone: 'success', icon: PlusCircleIcon },
    { label: 'Changed', count: preview.updatedCount, tone: 'info', icon: PencilSimpleIcon },
    { label: 'Unchanged', count: preview.unchangedCount, tone: 'neutral', icon: EqualsIcon },
    { label: 'With errors', count: preview.invalidCount, tone: 'danger', icon: WarningCircleIcon },
  ];
  return (
    <SimpleGrid role="list" aria-label="Rows" cols={tiles.length} spacing="sm">
      {tiles.map(({ label, count, tone, icon: TileIcon }) => (
        <Paper key={label} role="listitem" px={14} py="sm" style={getToneStyle(count > 0 ? tone : 'neutral')}>
          <Group gap={6} fw={600}>
            <TileIcon size={16} weight="bold" />
            {label}
          </Group>
          <Text fz={24} fw={700} lh={1.25}>
            {formatCount(count)}
          </Text>
        </Paper>
      ))}
    </SimpleGrid>
  );
}
