import type { SimilarComplaint } from '@civic/contract/phone';
import { radius, spacing } from '@civic/theme';
import { router } from 'expo-router';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsNarrowWindow, useIsSingleColumnWindow } from '../../ui/windowSize';
import { formatDistance } from '../location/formatDistance';
import type { ComplaintForm } from '../reporting/useComplaintForm';
import { useSimilarComplaint } from './followingQueries';
import { FollowSheet } from './FollowSheet';

/** Offers an open complaint near the form's position. Submitting never waits for it. */
export function SimilarComplaintHint({ complaintForm }: { complaintForm: ComplaintForm }): ReactElement {
  const { form, isEditingDraft } = complaintForm;
  const [category, location] = useWatch({ control: form.control, name: ['category', 'location'] });
  // Following would leave the draft in the queue.
  const complaint = useSimilarComplaint(category, isEditingDraft ? null : location);
  // A better GPS fix can change `complaint` while the sheet is open.
  const [selectedComplaint, setSelectedComplaint] = useState<SimilarComplaint | null>(null);

  function openComplaint(similarComplaint: SimilarComplaint): void {
    const { id, isOwn, isFollowed } = similarComplaint;
    Keyboard.dismiss();
    if (isOwn) router.navigate(`/complaint/${id}`);
    else if (isFollowed) router.navigate(`/followed/${id}`);
    else setSelectedComplaint(similarComplaint);
  }

  return (
    <>
      {complaint && <HintCard complaint={complaint} onPress={() => openComplaint(complaint)} />}
      {selectedComplaint && (
        <FollowSheet
          complaint={selectedComplaint}
          complaintForm={complaintForm}
          onClose={() => setSelectedComplaint(null)}
        />
      )}
    </>
  );
}

function getRelation({ isOwn, isFollowed }: SimilarComplaint): 'own' | 'followed' | 'other' {
  if (isOwn) return 'own';
  return isFollowed ? 'followed' : 'other';
}

function HintCard({ complaint, onPress }: { complaint: SimilarComplaint; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeDistance } = useTimeFormat();
  const styles = useStyles();
  const colors = useColors();
  const isNarrowWindow = useIsNarrowWindow();
  const isSingleColumn = useIsSingleColumnWindow();
  const relation = getRelation(complaint);
  const title = t(`following.hints.${relation}`, { distance: formatDistance(t, complaint.distanceM) });
  useAnnouncement(title);

  return (
    <Touchable onPress={onPress} style={[styles.card, !isSingleColumn && styles.row]}>
      {!isNarrowWindow && <UsersThreeIcon size={28} weight="duotone" color={colors.info} />}
      <Column isFlexible={!isSingleColumn}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {t('following.hintStatus', {
            status: t(`complaints.statuses.${complaint.status}`),
            duration: formatTimeDistance(complaint.createdAt),
          })}
        </Text>
      </Column>
      <Text variant="label" color="info" style={!isSingleColumn && styles.action}>
        {t(relation === 'other' ? 'following.meToo' : 'following.view')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.infoTint,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  action: { maxWidth: '35%', textAlign: 'right' },
}));
