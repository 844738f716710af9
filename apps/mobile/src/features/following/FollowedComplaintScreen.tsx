import { isOpenStatus } from '@civic/contract/phone';
import { useLocalSearchParams } from 'expo-router';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { DetailRow } from '../../ui/DetailRow';
import { goBack } from '../../ui/goBack';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { useRunWhenFocused } from '../../ui/useRunWhenFocused';
import { ComplaintPlaceholderScreen } from '../complaints/ComplaintPlaceholderScreen';
import { Timeline } from '../complaints/Timeline';
import { PushOffer } from '../notifications/PushOffer';
import { FollowedSummary } from './FollowedSummary';
import { useFollowActions, useFollowedComplaintQuery } from './followingQueries';

export function FollowedComplaintScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFollowedComplaintQuery(id);
  const complaint = query.data;
  if (!complaint) return <ComplaintPlaceholderScreen query={query} unavailableMessage={t('following.ended')} />;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('following.title')} />}
      footer={<UnfollowBar id={id} />}
      onRefresh={query.refetch}
    >
      <StaleDataNotice query={query} />
      <Card>
        <FollowedSummary complaint={complaint} />
      </Card>
      {isOpenStatus(complaint.status) && <PushOffer />}
      <Timeline events={complaint.events} query={query} />
      <Card>
        <DetailRow icon={ShieldCheckIcon} color="textMuted" text={t('following.privacy')} />
      </Card>
    </ScrollScreen>
  );
}

function UnfollowBar({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { stopFollowing } = useFollowActions();
  const runWhenFocused = useRunWhenFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ActionBar>
      <Button variant="secondary" label={t('following.stop')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('following.stopTitle')}
          message={t('following.stopMessage')}
          confirmLabel={t('following.stopConfirm')}
          onConfirm={() => stopFollowing(id).then(() => runWhenFocused(goBack))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ActionBar>
  );
}
