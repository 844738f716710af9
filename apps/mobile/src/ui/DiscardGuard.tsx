import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  /** Whether the form opened with changes from an earlier visit. */
  hasRestoredChanges?: boolean;
  onDiscard?: () => Promise<void>;
}

/** Asks before going back discards a form's changes. Needs a FormProvider. */
export function DiscardGuard({ hasRestoredChanges = false, onDiscard }: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const [backAction, setBackAction] = useState<NavigationAction>();

  usePreventRemove(isDirty || hasRestoredChanges, ({ data: { action } }) => {
    // Any other action is the app's own, after a submission.
    if (action.type === 'GO_BACK' || action.type === 'POP') setBackAction(action);
    else navigation.dispatch(action);
  });

  if (!backAction) return null;
  return (
    <ConfirmSheet
      title={t('drafts.discardTitle')}
      message={t('drafts.discardMessage')}
      confirmLabel={t('drafts.confirmDiscard')}
      onConfirm={async () => {
        await onDiscard?.();
        navigation.dispatch(backAction);
      }}
      onClose={() => setBackAction(undefined)}
    />
  );
}
