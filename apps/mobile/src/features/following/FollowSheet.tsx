import type { SimilarComplaint } from '@civic/contract/phone';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { translateError } from '../../i18n/errorMessages';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useRunWhenFocused } from '../../ui/useRunWhenFocused';
import { hasProblemDetails } from '../reporting/formValues';
import type { ComplaintForm } from '../reporting/useComplaintForm';
import { FollowedSummary } from './FollowedSummary';
import { useFollowActions } from './followingQueries';

interface FollowSheetProps {
  complaint: SimilarComplaint;
  /** The form that following replaces. */
  complaintForm: ComplaintForm;
  onClose: () => void;
}

export function FollowSheet({ complaint, complaintForm, onClose }: FollowSheetProps): ReactElement {
  const { t } = useTranslation();
  const { eventReporter } = useDeviceServices();
  const runWhenFocused = useRunWhenFocused();
  const { mutate, isPending, error } = useMutation({
    mutationFn: useFollowActions().startFollowing,
    onMutate: () => eventReporter?.recordSubmit('follow'),
  });

  /** Not called if the sheet was closed during the request, so a form that the citizen returned to keeps its input. */
  function replaceForm(): void {
    onClose();
    // If this fails, the stored values are restored when the form is next opened.
    complaintForm.discardStoredValues().catch(() => undefined);
    runWhenFocused(() => router.replace(`/followed/${complaint.id}`));
    showToast('success', t('following.started'));
  }

  const footer = (
    <ActionBar
      isPlain
      hint={hasProblemDetails(complaintForm.form.getValues()) ? t('following.discardsInput') : undefined}
      errorMessage={error ? translateError(t, error) : undefined}
    >
      <Button
        label={t('following.confirm')}
        isBusy={isPending}
        onPress={() => mutate(complaint, { onSuccess: replaceForm })}
      />
      <Button variant="text" label={t('following.decline')} onPress={onClose} />
    </ActionBar>
  );

  return (
    <Sheet title={t('following.question')} onClose={onClose} footer={footer}>
      <FollowedSummary complaint={complaint} />
      <Divider />
      <Text color="textMuted">{t('following.explanation')}</Text>
    </Sheet>
  );
}
