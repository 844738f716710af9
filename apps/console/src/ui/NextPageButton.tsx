import { Button, Stack, Text } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getColor } from './cssVariables';
import { getErrorMessage } from './errorMessages';

/** Renders nothing after the last page. */
export function NextPageButton({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  if (!query.hasNextPage) return null;

  return (
    <Stack align="center" gap="sm" p="lg">
      {query.isFetchNextPageError && (
        <Text role="alert" c={getColor('danger')}>
          {getErrorMessage(query.error)}
        </Text>
      )}
      <Button variant="light" loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
        Show more
      </Button>
    </Stack>
  );
}
