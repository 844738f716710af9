import { router, useNavigation } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftOfType } from '../../drafts/draft';
import { useAccount } from '../../session/useSession';
import { Button, type ButtonProps } from '../../ui/Button';
import { useSubmission } from '../../ui/useSubmission';
import { FORM_PATHS } from '../reporting/formValues';

interface EditDraftButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact' | 'style'> {
  draft: DraftOfType<'complaint'>;
}

export function EditDraftButton({ draft, ...buttonProps }: EditDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const { draftQueue } = useAccount();
  const navigation = useNavigation();
  const { startSubmission, isPending } = useSubmission(editDraft);

  /** If the complaint has arrived, the draft is not editable and the screen says so instead. */
  function openForm(isEditable: boolean): void {
    if (isEditable) router.push({ pathname: FORM_PATHS[draft.payload.content.kind], params: { draftId: draft.id } });
  }

  async function editDraft(): Promise<void> {
    const isEditable = await draftQueue.pauseDraft(draft.id);
    // pauseDraft can wait for a request, during which this screen can lose focus.
    if (navigation.isFocused()) openForm(isEditable);
    else draftQueue.resumeDraft(draft.id);
  }

  return (
    <Button
      icon={PencilSimpleIcon}
      label={t('drafts.edit')}
      isBusy={isPending}
      onPress={startSubmission}
      {...buttonProps}
    />
  );
}
