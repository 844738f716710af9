import type { ComplaintEvent, ComplaintSummary } from '@civic/contract/phone';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { DetailRow } from '../../ui/DetailRow';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useAddressLabel, useCategoryName } from '../city/cityLabels';
import { ComplaintPhotos } from './ComplaintPhotos';
import { StatusBadge } from './StatusBadge';
import { useDueText } from './useDueText';

interface ComplaintOverviewProps {
  complaint: ComplaintSummary;
  events: ComplaintEvent[] | undefined;
  followerCount: number | undefined;
  descriptionLabel: string;
  /** The rating, shown below the photos. */
  children: ReactNode;
}

export function ComplaintOverview({
  complaint,
  events = [],
  followerCount = 0,
  descriptionLabel,
  children,
}: ComplaintOverviewProps): ReactElement {
  const { t } = useTranslation();
  const categoryName = useCategoryName(complaint);
  const addressLabel = useAddressLabel(complaint);
  const dueText = useDueText(complaint);
  const subject = complaint.binId
    ? t('bins.name', { binId: complaint.binId })
    : t(`complaints.kinds.${complaint.kind}`);
  const hasDescription = complaint.description !== '';
  const hasDetailRows = dueText !== null || followerCount > 0;
  // After a reopen, the earlier resolution's photo no longer shows a result.
  const resolution =
    complaint.resolvedAt === null ? undefined : events.findLast(({ toStatus }) => toStatus === 'Resolved');
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {categoryName}
        </Text>
        <Row gap="xs" justify="space-between" canWrap>
          <Text variant="caption" color="textMuted">{`${subject} · ${addressLabel}`}</Text>
          <StatusBadge status={complaint.status} />
        </Row>
      </Column>
      <ComplaintPhotos photoUrls={complaint.photoUrls} resolutionPhotoUrl={resolution?.photoUrl ?? null} />
      {children}
      {(hasDescription || hasDetailRows) && (
        <Card>
          {hasDescription && (
            <Column gap="xs">
              <Text variant="caption" color="textMuted">
                {descriptionLabel}
              </Text>
              <Text isUserText selectable>
                {complaint.description}
              </Text>
            </Column>
          )}
          {hasDescription && hasDetailRows && <Divider />}
          {dueText && <DetailRow icon={ClockIcon} {...dueText} />}
          {followerCount > 0 && (
            <DetailRow icon={UsersThreeIcon} text={t('following.followerCount', { count: followerCount })} />
          )}
        </Card>
      )}
    </>
  );
}
