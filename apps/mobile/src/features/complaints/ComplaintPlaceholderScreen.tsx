import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder, type QueryStatus } from '../../ui/QueryPlaceholder';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { CardSkeleton, Skeleton, SkeletonBlock } from '../../ui/Skeleton';

/** Shown for a complaint of which the phone has nothing. */
export function ComplaintPlaceholderScreen({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock width="70%" height={32} />
      <SkeletonBlock height={132} />
      <CardSkeleton />
      <CardSkeleton height={180} />
    </Skeleton>
  );
  return (
    <ScrollScreen header={<ScreenHeader title={t('complaints.detailTitle')} />}>
      <QueryPlaceholder query={query} errorTitle={t('complaints.detailFailed')} skeleton={skeleton} />
    </ScrollScreen>
  );
}
