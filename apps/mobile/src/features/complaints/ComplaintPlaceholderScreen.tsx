import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/goBack';
import { HaloIcon } from '../../ui/HaloIcon';
import { QueryPlaceholder, type QueryStatus } from '../../ui/QueryPlaceholder';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { CardSkeleton, Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { StateMessage } from '../../ui/StateMessage';

interface ComplaintPlaceholderScreenProps {
  query: QueryStatus & { isFetching: boolean };
  /** For a query that succeeds with null when the user has lost access to the complaint. */
  unavailableMessage?: string;
}

/** Shown for a complaint of which the phone has nothing. */
export function ComplaintPlaceholderScreen({
  query,
  unavailableMessage,
}: ComplaintPlaceholderScreenProps): ReactElement {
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
    <ScrollScreen header={<ScreenHeader title={t('complaints.detailTitle')} />} onRefresh={query.refetch}>
      <QueryPlaceholder query={query} errorTitle={t('complaints.detailFailed')} skeleton={skeleton}>
        {query.isFetching || unavailableMessage === undefined ? (
          skeleton
        ) : (
          <StateMessage
            isCentered
            illustration={<HaloIcon icon={TrayIcon} tone="warning" />}
            title={t('complaints.unavailable')}
            message={unavailableMessage}
          >
            <Button variant="secondary" label={t('common.close')} onPress={goBack} />
          </StateMessage>
        )}
      </QueryPlaceholder>
    </ScrollScreen>
  );
}
