import { useMutation } from '@tanstack/react-query';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** The next action of an empty state that only the city can fill. */
export function RefreshButton({ onRefresh }: { onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({ mutationFn: () => onRefresh() });

  return (
    <Button
      variant="secondary"
      icon={ArrowClockwiseIcon}
      label={t('common.checkAgain')}
      isBusy={isPending}
      onPress={mutate}
    />
  );
}
