import { type ComplaintSummary, isOpenStatus } from '@civic/contract/phone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useDrafts } from '../../drafts/useDrafts';
import { TouchableCard } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useCategoryName } from '../city/cityLabels';
import { DraftCard } from '../complaints/ComplaintCards';
import { useComplaintList } from '../complaints/complaintQueries';
import { ProgressSteps } from '../complaints/ProgressSteps';
import { StatusBadge } from '../complaints/StatusBadge';
import { useDueText } from '../complaints/useDueText';

/** The newest unsent complaint, else the progress of the newest open one. */
export function LatestComplaint(): ReactElement | null {
  const draft = useDrafts('complaint').at(-1);
  const { items } = useComplaintList('all');
  const complaint = items.find(({ status }) => isOpenStatus(status));
  if (draft) return <DraftCard draft={draft} />;
  return complaint ? <ProgressCard complaint={complaint} /> : null;
}

function ProgressCard({ complaint }: { complaint: ComplaintSummary }): ReactElement {
  const categoryName = useCategoryName(complaint);
  const dueText = useDueText(complaint);

  return (
    <TouchableCard onPress={() => router.navigate(`/complaint/${complaint.id}`)}>
      <Column gap="xs">
        <Row gap="xs" justify="space-between" canWrap>
          <Text variant="bodyStrong">{categoryName}</Text>
          <StatusBadge status={complaint.status} />
        </Row>
        {dueText && (
          <Text variant="caption" color={dueText.color ?? 'textMuted'}>
            {dueText.text}
          </Text>
        )}
      </Column>
      <ProgressSteps status={complaint.status} />
    </TouchableCard>
  );
}
