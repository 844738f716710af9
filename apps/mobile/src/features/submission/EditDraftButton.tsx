import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftOfType } from '../../drafts/draft';
import { useAccount } from '../../session/useSession';
import { Button, type ButtonProps } from '../../ui/Button';
import { FORM_PATHS } from '../reporting/formValues';

interface EditDraftButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact' | 'style'> {
  draft: DraftOfType<'complaint'>;
}

export function EditDraftButton({ draft, ...buttonProps }: EditDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const { draftQueue } = useAccount();
  const navigation = useNavigation();
  const pauseMutation = useMutation({
    mutationFn: () => draftQueue.pauseDraft(draft.id),
  });

  /** If the complaint has arrived, the draft is not editable and the screen says so instead. */
  function openForm(isEditable: boolean): void {
    if (isEditable) router.push({ pathname: FORM_PATHS[draft.payload.content.kind], params: { draftId: draft.id } });
  }

  async function editDraft(): Promise<void> {
    const isEditable = await pauseMutation.mutateAsync();
    // pauseDraft can wait for a request, during which this screen can lose focus.
    if (navigation.isFocused()) openForm(isEditable);
    else draftQueue.resumeDraft(draft.id);
  }

  return (
    <Button
      icon={PencilSimpleIcon}
      label={t('drafts.edit')}
      isBusy={pauseMutation.isPending}
      onPress={editDraft}
      {...buttonProps}
    />
  );
}
