import { Group, Skeleton, Stack } from '@mantine/core';
import type { ReactElement } from 'react';

export function ListSkeleton({ label, rowCount }: { label: string; rowCount: number }): ReactElement {
  return (
    <Stack role="status" aria-label={label} gap="xl" py="sm">
      {Array.from({ length: rowCount }, (_, index) => (
        <Group key={index} align="flex-start">
          <Skeleton circle height={18} />
          <Stack flex={1} gap="sm">
            <Skeleton height={14} width="55%" />
            <Skeleton height={10} width="80%" />
          </Stack>
        </Group>
      ))}
    </Stack>
  );
}
