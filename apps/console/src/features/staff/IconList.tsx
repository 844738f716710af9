import { Group, Stack, Text } from '@mantine/core';
import type { Icon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile';

export interface IconListItem {
  icon: Icon;
  label: string;
  description: string;
}

export function IconList({ items }: { items: IconListItem[] }): ReactElement {
  return (
    <Stack component="ul" gap="md" m={0} p={0}>
      {items.map(({ icon, label, description }) => (
        <Group key={label} component="li" align="flex-start" wrap="nowrap">
          <IconTile icon={icon} size={38} />
          <div>
            <Text fw={600}>{label}</Text>
            <Text size="sm" c="dimmed">
              {description}
            </Text>
          </div>
        </Group>
      ))}
    </Stack>
  );
}
