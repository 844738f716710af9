import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/errorMessages';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  /** Shown above `message`. */
  children?: ReactNode;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Asks before a destructive action, and shows the action's progress and failure. */
export function ConfirmSheet({
  title,
  message,
  children,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm, onSuccess: onClose });
  const footer = (
    <ActionBar isPlain errorMessage={error ? translateError(t, error) : undefined}>
      <Button variant="danger" label={confirmLabel} isBusy={isPending} onPress={mutate} />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </ActionBar>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
      <Text color="textMuted">{message}</Text>
    </Sheet>
  );
}
