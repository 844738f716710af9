import { formatCityDate, listToiletComments, RATING_VALUES, type ToiletComment } from '@civic/contract';
import { Group, Stack, Text, Title } from '@mantine/core';
import { StarIcon } from '@phosphor-icons/react';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNow, useServices } from '../../../services';
import { getColor } from '../../../ui/cssVariables';
import { ErrorState } from '../../../ui/ErrorState';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { NextPageButton } from '../../../ui/NextPageButton';
import { UserText } from '../../../ui/UserText';

export function ToiletComments({ toiletId }: { toiletId: string }): ReactElement {
  const { connection } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['toiletComments', toiletId],
    queryFn: ({ pageParam }) => listToiletComments(connection, { toiletId, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

  return (
    <Stack gap="md">
      <Title order={3}>Residents’ comments</Title>
      {query.isPending && <ListSkeleton label="Loading comments" rowCount={2} />}
      {query.isLoadingError && (
        <ErrorState title="Can't load the comments" error={query.error} onRetry={query.refetch} />
      )}
      {query.data?.length === 0 && <Text c="dimmed">No resident has left a comment yet.</Text>}
      {query.data?.map((comment) => (
        <CommentItem key={comment.id} {...comment} />
      ))}
      <NextPageButton query={query} />
    </Stack>
  );
}

function CommentItem({ rating, comment, at }: ToiletComment): ReactElement {
  const now = useNow();

  return (
    <article>
      <Group justify="space-between">
        <Group role="img" aria-label={`${rating} of 5 stars`} gap={2} c={getColor('rating')}>
          {RATING_VALUES.map((value) => (
            <StarIcon key={value} size={16} weight={value <= rating ? 'fill' : 'regular'} />
          ))}
        </Group>
        <Text component="time" dateTime={at} size="sm" c="dimmed">
          {formatCityDate(at, now, 'en')}
        </Text>
      </Group>
      <UserText text={comment} />
    </article>
  );
}
