import { formatCityDateTime, type WardBoundaries } from '@civic/contract';
import { Skeleton, Stack, Text, Title } from '@mantine/core';
import { PolygonIcon } from '@phosphor-icons/react';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNow } from '../../services';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { formatQuantity } from '../../ui/formatQuantity';
import { AreaCheck } from './AreaCheck';
import { WardMap } from './WardMap';

interface CurrentBoundariesProps {
  query: UseQueryResult<WardBoundaries>;
  emptyAction: ReactElement;
}

export function CurrentBoundaries({ query, emptyAction }: CurrentBoundariesProps): ReactElement {
  const now = useNow();

  if (query.isPending) {
    return (
      <Stack role="status" aria-label="Loading ward boundaries" flex={1}>
        <Skeleton height={22} width={120} />
        <Skeleton height={14} width="60%" />
        <Skeleton flex={1} radius="md" />
      </Stack>
    );
  }
  if (!query.data) return <ErrorState title="Can't load ward boundaries" error={query.error} onRetry={query.refetch} />;
  const { wards, updatedAt } = query.data;
  if (updatedAt === null) {
    return (
      <EmptyState
        icon={PolygonIcon}
        title="No ward boundaries yet"
        message="For now a complaint gets the ward of the nearest area, which is often wrong near a ward’s edge. Upload the wards as GeoJSON to make it exact."
      >
        {emptyAction}
      </EmptyState>
    );
  }
  return (
    <>
      <div>
        <Title order={2}>{formatQuantity(wards.length, 'ward')}</Title>
        <Text c="dimmed">
          Uploaded {formatCityDateTime(updatedAt, now, 'en')}. A new complaint gets the ward that its pin lies in.
        </Text>
      </div>
      <WardMap wards={wards} />
      <AreaCheck wards={wards} />
    </>
  );
}
