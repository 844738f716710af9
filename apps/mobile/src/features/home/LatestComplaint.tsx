import { type ComplaintStatus, type ComplaintSummary, isOpenStatus } from '@civic/contract';
import { radius } from '@civic/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDrafts } from '../../drafts/useDrafts';
import { TouchableCard } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useCategoryName } from '../city/cityLabels';
import { DraftCard } from '../complaints/ComplaintCards';
import { useComplaintList } from '../complaints/complaintQueries';
import { StatusBadge } from '../complaints/StatusBadge';
import { useDueText } from '../complaints/useDueText';

const PROGRESS_STEPS: ComplaintStatus[] = ['Registered', 'Assigned', 'InProgress', 'Resolved'];

/** The newest unsent complaint, else the progress of the newest open one. */
export function LatestComplaint(): ReactElement | null {
  const draft = useDrafts('complaint').at(-1);
  const { items, listQuery } = useComplaintList('all');
  const complaint = items.find(({ status }) => isOpenStatus(status));
  if (draft) return <DraftCard draft={draft} />;
  if (!complaint) return null;
  return (
    <>
      <StaleDataNotice query={listQuery} />
      <ProgressCard complaint={complaint} />
    </>
  );
}

function ProgressCard({ complaint }: { complaint: ComplaintSummary }): ReactElement {
  const colors = useColors();
  const categoryName = useCategoryName(complaint);
  const dueText = useDueText(complaint);
  // A reopened complaint without an officer is back at the first step.
  const stepIndex = Math.max(0, PROGRESS_STEPS.indexOf(complaint.status));
  return (
    <TouchableCard onPress={() => router.navigate(`/complaint/${complaint.id}`)}>
      <Column>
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
      <Row gap="xs">
        {PROGRESS_STEPS.map((step, index) => (
          <View
            key={step}
            style={[styles.step, { backgroundColor: index <= stepIndex ? colors.primary : colors.surfaceMuted }]}
          />
        ))}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ step: { flex: 1, height: 6, borderRadius: radius.pill } });
