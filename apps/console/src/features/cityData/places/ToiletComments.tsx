import { formatCityDate, listToiletComments, RATING_VALUES, type ToiletComment } from '@civic/contract';
import { Group, Stack, Text, Title } from '@mantine/core';
import { StarIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { useNow } from '../../../services';
import { getColor } from '../../../ui/cssVariables';
import { ErrorState } from '../../../ui/ErrorState';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { NextPageButton } from '../../../ui/NextPageButton';
import { UserText } from '../../../ui/UserText';
import { usePagedQuery } from '../../../usePagedQuery';

export function ToiletComments({ toiletId }: { toiletId: string }): ReactElement {
  const query = usePagedQuery({
    queryKey: ['toiletComments', toiletId],
    fetchPage: (connection, cursor) => listToiletComments(connection, { toiletId, cursor }),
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
