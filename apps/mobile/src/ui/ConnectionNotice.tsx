import { useMutation, useQueryClient } from '@tanstack/react-query';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../device/useIsOnline';
import { Notice } from './Notice';

/** While the phone is online, offers to repeat the failed queries. Reconnecting repeats them by itself. */
export function ConnectionNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' }),
  });

  return (
    <Notice
      tone="warning"
      icon={CloudSlashIcon}
      message={isPending ? t('common.retrying') : message}
      action={isOnline && !isPending ? { label: t('common.retry'), onPress: mutate } : undefined}
    />
  );
}
