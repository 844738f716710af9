import { type AssessmentOwner, createTaxAccount } from '@civic/contract/phone';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { useConnection } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/goBack';
import { Column, Divider } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TileRow } from '../../ui/TileRow';
import { showToast } from '../../ui/toast';
import { useRunWhenFocused } from '../../ui/useRunWhenFocused';
import { translateLookupError } from './taxLabels';
import { addCachedAccount, invalidateTaxSummary } from './taxQueries';
import { TAX_TILES } from './taxTiles';

/** Shows the owner that a look-up found. On confirmation it saves the account and leaves the form. */
export function ConfirmOwnerSheet({ owner, onClose }: { owner: AssessmentOwner; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { eventReporter } = useDeviceServices();
  const connection = useConnection();
  const queryClient = useQueryClient();
  const runWhenFocused = useRunWhenFocused();
  const { ownerName, ...key } = owner;
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => createTaxAccount(connection, key),
    onMutate: () => eventReporter?.recordSubmit('taxAccount'),
    async onSuccess(account) {
      await addCachedAccount(queryClient, account);
      showToast('success', t('tax.saved'));
    },
    onError: () => invalidateTaxSummary(queryClient),
  });

  function saveAccount(): void {
    // This callback runs only while the sheet is mounted, so a form that the user returned to stays open.
    mutate(undefined, {
      onSuccess() {
        onClose();
        runWhenFocused(goBack);
      },
    });
  }

  const footer = (
    <ActionBar isPlain errorMessage={error ? translateLookupError(t, error) : undefined}>
      <Button label={t('tax.confirmSave')} isBusy={isPending} onPress={saveAccount} />
      <Button variant="text" label={t('tax.changeNumber')} isDisabled={isPending} onPress={onClose} />
    </ActionBar>
  );

  return (
    <Sheet title={t('tax.confirmTitle')} onClose={onClose} footer={footer}>
      <Column accessible>
        <Text variant="caption" color="textMuted">
          {t('tax.owner')}
        </Text>
        <Text variant="title">{ownerName}</Text>
      </Column>
      <Divider />
      <TileRow {...TAX_TILES[key.type]} title={t(`tax.types.${key.type}`)} description={key.assessmentNo} />
    </Sheet>
  );
}
