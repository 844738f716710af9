import type { ReactElement } from 'react';
import { getErrorMessage } from './errorMessages';
import { Notice, NoticeButton } from './Notice';

interface LoadErrorNoticeProps {
  title: string;
  query: { error: Error | null; refetch: () => unknown };
}

/** An `ErrorState` for a small part of a page. */
export function LoadErrorNotice({ title, query }: LoadErrorNoticeProps): ReactElement {
  return (
    <Notice tone="danger" title={title} action={<NoticeButton onClick={() => query.refetch()}>Retry</NoticeButton>}>
      {getErrorMessage(query.error)}
    </Notice>
  );
}
