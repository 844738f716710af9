import { deleteAccountRequestSchema } from '@civic/contract/phone';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraftCount } from '../../drafts/useDrafts';
import { useSession } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { CurrentPasswordField } from '../accounts/accountFields';
import { useAccountForm } from '../accounts/useAccountForm';
import { useHasActiveAlert } from '../sos/useSos';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { eraseAccount } = useSession();
  const hasActiveAlert = useHasActiveAlert();
  const draftCount = useDraftCount();
  const { form, submitForm, isSubmitting, errorMessage } = useAccountForm({
    schema: deleteAccountRequestSchema,
    defaultValues: { password: '' },
    async sendRequest(request) {
      await eraseAccount(request);
      showToast('success', t('accountDeletion.done'));
    },
  });
  const footer = (
    <ActionBar isPlain errorMessage={errorMessage}>
      <Button variant="danger" label={t('accountDeletion.confirm')} isBusy={isSubmitting} onPress={submitForm} />
    </ActionBar>
  );

  return (
    <Sheet title={t('accountDeletion.confirmTitle')} onClose={onClose} footer={footer}>
      {hasActiveAlert && <Notice tone="danger" message={t('accountDeletion.activeAlertWarning')} />}
      {draftCount > 0 && <Notice tone="warning" message={t('accountDeletion.unsentWarning', { count: draftCount })} />}
      <Text color="textMuted">{t('accountDeletion.confirmMessage')}</Text>
      <FormProvider {...form}>
        <CurrentPasswordField hint={t('profile.passwordCheckHint')} onSubmit={submitForm} />
      </FormProvider>
    </Sheet>
  );
}
