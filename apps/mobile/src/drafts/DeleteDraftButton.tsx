import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../session/useSession';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

/** Grows to fill the free space of its row. */
export function DeleteDraftButton({ draftId, onDeleted }: { draftId: string; onDeleted?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { draftQueue } = useAccount();
  const canHaveArrived = useStore(draftQueue.store, ({ drafts }) =>
    drafts.some(({ id, attemptState, refusal }) => id === draftId && attemptState !== 'unattempted' && !refusal),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={TrashIcon}
        label={t('drafts.delete')}
        onPress={() => setIsConfirming(true)}
        style={{ flexGrow: 1 }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('drafts.deleteTitle')}
          message={t('drafts.deleteMessage')}
          confirmLabel={t('drafts.confirmDelete')}
          onConfirm={() => draftQueue.deleteDraft(draftId).then(onDeleted)}
          onClose={() => setIsConfirming(false)}
        >
          {canHaveArrived && <Notice tone="warning" message={t('drafts.mayHaveArrived')} />}
        </ConfirmSheet>
      )}
    </>
  );
}
