import { CloudSlashIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { useNow } from '../services';
import { formatDuration } from './formatDuration';
import { Notice, NoticeButton } from './Notice';

interface StaleDataNoticeProps {
  query: { dataUpdatedAt: number; isFetching: boolean; refetch: () => unknown };
}

export function StaleDataNotice({ query }: StaleDataNoticeProps): ReactElement {
  const age = formatDuration(useNow().getTime() - query.dataUpdatedAt);
  const retryButton = (
    <NoticeButton loading={query.isFetching} onClick={() => query.refetch()}>
      Retry
    </NoticeButton>
  );
  return (
    <Notice tone="warning" icon={CloudSlashIcon} title="Can't refresh" action={retryButton}>
      Last updated {age} ago.
    </Notice>
  );
}
