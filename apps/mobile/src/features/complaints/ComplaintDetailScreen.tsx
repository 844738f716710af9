import { type ComplaintSummary } from '@civic/contract/phone';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { IconButton } from '../../ui/IconButton';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { useAddressLabel, useCategoryName } from '../city/cityLabels';
import { findCachedSummary } from './complaintCache';
import { ComplaintOverview } from './ComplaintOverview';
import { ComplaintPlaceholderScreen } from './ComplaintPlaceholderScreen';
import { useComplaintQuery } from './complaintQueries';
import { getIdLabel } from './idLabel';
import { LocationCard } from './LocationCard';
import { RatingCard } from './RatingCard';
import { ReopenBar } from './ReopenBar';
import { Timeline } from './Timeline';

export function ComplaintDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const queryClient = useQueryClient();
  const complaintQuery = useComplaintQuery(id);
  const { data: cachedDetail, isError } = complaintQuery;
  // A list item has everything but the timeline, so the screen opens without waiting. It can be the newer of the two.
  const listEntry = findCachedSummary(queryClient, id);
  const isDetailOutdated = cachedDetail && listEntry && listEntry.item.updatedAt > cachedDetail.updatedAt;
  const complaint = isDetailOutdated ? undefined : cachedDetail;
  const summary = complaint ?? listEntry?.item;
  if (!summary) return <ComplaintPlaceholderScreen query={complaintQuery} />;

  const { dataUpdatedAt } = listEntry && !cachedDetail ? listEntry : complaintQuery;
  return (
    <ScrollScreen
      header={<ScreenHeader title={getIdLabel(t, summary)} actions={<ShareButton complaint={summary} />} />}
      footer={<ReopenBar complaint={summary} />}
      onRefresh={complaintQuery.refetch}
    >
      <StaleDataNotice query={{ isError, dataUpdatedAt }} />
      <ComplaintOverview
        complaint={summary}
        events={complaint?.events}
        followerCount={complaint?.followerCount}
        descriptionLabel={t('complaints.yourReport')}
      >
        {complaint && complaint.resolvedAt !== null && <RatingCard key={complaint.id} complaint={complaint} />}
      </ComplaintOverview>
      <Timeline events={cachedDetail?.events} escalations={cachedDetail?.escalations} query={complaintQuery} />
      <LocationCard complaint={summary} />
    </ScrollScreen>
  );
}

function ShareButton({ complaint }: { complaint: ComplaintSummary }): ReactElement {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const lines = [
    complaint.complaintId,
    useCategoryName(complaint),
    useAddressLabel(complaint),
    t(`complaints.statuses.${complaint.status}`),
  ];
  const text = lines.filter((line) => line !== null).join('\n');
  return <IconButton icon={ShareNetworkIcon} label={t('complaints.share')} onPress={() => system.shareText(text)} />;
}
