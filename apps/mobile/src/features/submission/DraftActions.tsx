import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDraftButton } from '../../drafts/DeleteDraftButton';
import type { DraftOfType } from '../../drafts/draft';
import { useAccount } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { goBack } from '../../ui/ScreenHeader';
import { FORM_PATHS } from '../reporting/formValues';

export function DraftActions({ draft, canEdit }: { draft: DraftOfType<'complaint'>; canEdit: boolean }): ReactElement {
  const { t } = useTranslation();
  const { draftQueue } = useAccount();
  const navigation = useNavigation();
  const editing = useMutation({
    mutationFn: () => draftQueue.pauseDraft(draft.id),
  });

  /** If the complaint has arrived, the draft is not editable and the screen says so instead. */
  function openForm(isEditable: boolean): void {
    if (isEditable) router.push({ pathname: FORM_PATHS[draft.payload.content.kind], params: { draftId: draft.id } });
  }

  async function editDraft(): Promise<void> {
    const isEditable = await editing.mutateAsync();
    // The look-up can outlast the user's stay on this screen.
    if (navigation.isFocused()) openForm(isEditable);
    else draftQueue.resumeDraft(draft.id);
  }

  return (
    <Row gap="sm" canWrap>
      {canEdit && (
        <Button
          isCompact
          variant="secondary"
          icon={PencilSimpleIcon}
          label={t('drafts.edit')}
          isBusy={editing.isPending}
          onPress={editDraft}
          style={{ flexGrow: 1 }}
        />
      )}
      <DeleteDraftButton draftId={draft.id} onDeleted={goBack} />
    </Row>
  );
}
