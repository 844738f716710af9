import type { Rating } from '@civic/contract/phone';
import {
  hasErrorCode,
  MAX_TOILET_COMMENT_LENGTH,
  type Poi,
  rateToilet,
  type ToiletFeedbackRequest,
  toiletFeedbackRequestSchema,
} from '@civic/contract/phone';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { translateError } from '../../i18n/errorMessages';
import { useConnection } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { createResolver } from '../../ui/fields/createResolver';
import { TextField } from '../../ui/fields/TextField';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { StarPicker } from '../../ui/StarPicker';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { cacheToiletRating } from './toiletRatings';

const formSchema = toiletFeedbackRequestSchema.pick({ comment: true });

interface RatingSheetProps {
  toilet: Poi;
  /** The component stays mounted while closed, which keeps the stars and the typed comment. */
  isOpen: boolean;
  onClose: () => void;
  onRated: () => void;
}

export function RatingSheet({ toilet, isOpen, onClose, onRated }: RatingSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const connection = useConnection();
  const queryClient = useQueryClient();
  const { system, eventReporter } = useDeviceServices();
  const [rating, setRating] = useState<Rating | null>(null);
  const form = useForm({ resolver: createResolver(formSchema), defaultValues: { comment: '' } });
  const {
    mutate,
    isPending,
    error,
    variables: previousFeedback,
  } = useMutation({
    mutationFn: (feedback: ToiletFeedbackRequest) => rateToilet(connection, toilet.id, feedback),
    onMutate: () => eventReporter?.recordSubmit('rating'),
    onSuccess(toiletRating) {
      cacheToiletRating(queryClient, toiletRating);
      onRated();
      showToast('success', t('rating.thanks'));
    },
  });
  if (!isOpen) return null;

  const submitForm = form.handleSubmit(({ comment }) => {
    if (!rating) return;
    // The server ignores a repeated `id`, so changed values need a new one.
    const isRepeat = previousFeedback?.rating === rating && previousFeedback.comment === comment;
    mutate({ id: isRepeat ? previousFeedback.id : system.createUuid(), rating, comment });
  });
  const errorMessage = hasErrorCode(error, 'notFound') ? t('toilets.removed') : translateError(t, error);
  const footer = (
    <ActionBar
      isPlain
      hint={rating ? undefined : t('toilets.missingRating')}
      errorMessage={error ? errorMessage : undefined}
    >
      <Button label={t('toilets.submit')} isDisabled={!rating} isBusy={isPending} onPress={submitForm} />
    </ActionBar>
  );

  return (
    <FormProvider {...form}>
      <Sheet title={toilet.name} onClose={onClose} footer={footer}>
        <Column>
          <StarPicker label={t('toilets.question')} size={40} value={rating} onChange={setRating} />
          <Text variant="bodyStrong" color={rating ? 'text' : 'textMuted'} align="center">
            {rating ? t(`toilets.ratingNames.stars${rating}`) : t('toilets.question')}
          </Text>
        </Column>
        <TextField
          multiline
          name="comment"
          label={t('toilets.comment')}
          note={t('common.optional')}
          hint={t('toilets.commentHint')}
          maxCharacterCount={MAX_TOILET_COMMENT_LENGTH}
        />
      </Sheet>
    </FormProvider>
  );
}
