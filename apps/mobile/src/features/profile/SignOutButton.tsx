import { spacing } from '@civic/theme';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftCount } from '../../drafts/useDrafts';
import { useSession } from '../../session/useSession';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Notice } from '../../ui/Notice';
import { useHasActiveAlert, useUnsentCancellationCount } from '../sos/useSos';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { endSession } = useSession();
  const unsentCount = useDraftCount() + useUnsentCancellationCount();
  const hasActiveAlert = useHasActiveAlert();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={SignOutIcon}
        label={t('profile.signOut')}
        onPress={() => setIsConfirming(true)}
        style={{ marginVertical: spacing.md }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('profile.signOutTitle')}
          message={t('profile.signOutMessage')}
          confirmLabel={t('profile.confirmSignOut')}
          onConfirm={endSession}
          onClose={() => setIsConfirming(false)}
        >
          {hasActiveAlert && <Notice tone="danger" message={t('profile.activeAlertWarning')} />}
          {unsentCount > 0 && <Notice tone="warning" message={t('profile.unsentWarning', { count: unsentCount })} />}
        </ConfirmSheet>
      )}
    </>
  );
}
