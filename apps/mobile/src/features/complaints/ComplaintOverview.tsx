import type { ComplaintEvent, ComplaintSummary } from '@civic/contract';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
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
  descriptionLabel: string;
}

/** The title, status, photos, description and due time. */
export function ComplaintOverview({ complaint, events = [], descriptionLabel }: ComplaintOverviewProps): ReactElement {
  const { t } = useTranslation();
  const categoryName = useCategoryName(complaint);
  const addressLabel = useAddressLabel(complaint);
  const dueText = useDueText(complaint);
  const subject = complaint.binId
    ? t('bins.name', { binId: complaint.binId })
    : t(`complaints.kinds.${complaint.kind}`);
  const hasDescription = complaint.description !== '';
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
      {(hasDescription || dueText) && (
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
          {hasDescription && dueText && <Divider />}
          {dueText && <DetailRow icon={ClockIcon} {...dueText} />}
        </Card>
      )}
    </>
  );
}
