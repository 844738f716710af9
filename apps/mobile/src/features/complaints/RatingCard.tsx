import { type Complaint, rateComplaint, type Rating } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { useConnection } from '../../session/useSession';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { StarPicker } from '../../ui/StarPicker';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { cacheComplaint } from './complaintCache';

/** A tap sends the rating, and a later tap replaces it. */
export function RatingCard({ complaint }: { complaint: Complaint }): ReactElement {
  const { t } = useTranslation();
  const { eventReporter } = useDeviceServices();
  const connection = useConnection();
  const queryClient = useQueryClient();
  const { mutate, variables, status } = useMutation({
    mutationFn: (rating: Rating) => rateComplaint(connection, complaint.id, { rating }),
    onMutate: () => eventReporter?.recordSubmit('rating'),
    onSuccess: (ratedComplaint) => cacheComplaint(queryClient, ratedComplaint),
    // Requests of one scope run in order, so the last tap wins.
    scope: { id: `rating.${complaint.id}` },
  });
  const question = t(complaint.resolutionCode === 'fixed' ? 'rating.workQuestion' : 'rating.handlingQuestion');
  const isUnsent = status === 'pending' || status === 'error';
  useAnnouncement(status === 'success' ? t('rating.thanks') : undefined);

  return (
    <Card style={{ gap: 0, paddingBottom: spacing.md }}>
      <Text role="heading" variant="bodyStrong" align="center">
        {question}
      </Text>
      <StarPicker label={question} size={32} value={isUnsent ? variables : complaint.rating} onChange={mutate} />
      {status === 'error' && (
        <Column style={{ paddingVertical: spacing.xs }}>
          <Notice
            tone="danger"
            message={t('rating.failed')}
            action={{ label: t('common.retry'), onPress: () => mutate(variables) }}
          />
        </Column>
      )}
      {(status === 'pending' || (!isUnsent && complaint.rating !== null)) && (
        <Text variant="caption" color="textMuted" align="center">
          {t(isUnsent ? 'rating.sending' : 'rating.thanks')}
        </Text>
      )}
    </Card>
  );
}
