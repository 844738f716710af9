import { restoreTaxAccount, type TaxAccount } from '@civic/contract/phone';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/errorMessages';
import { useConnection } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { LinkCard } from '../../ui/LinkCard';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { AccountsPlaceholder } from './AccountsPlaceholder';
import { SavedAccountRow } from './SavedAccountRow';
import { addCachedAccount, useTaxSummaryQuery } from './taxQueries';

export function TaxAccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useTaxSummaryQuery();
  const [deletedAccount, setDeletedAccount] = useState<TaxAccount | null>(null);
  const accounts = query.data?.items ?? [];
  const canUndo =
    deletedAccount !== null && !accounts.some(({ assessmentNo }) => assessmentNo === deletedAccount.assessmentNo);

  const footer = (
    <ActionBar isPlain={!query.isPending && accounts.length === 0}>
      {canUndo && <UndoNotice key={deletedAccount.id} account={deletedAccount} />}
      <Button icon={PlusIcon} label={t('tax.addAccount')} onPress={() => router.navigate('/add-tax-account')} />
    </ActionBar>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={t('tax.accountsTitle')} />} footer={footer} onRefresh={query.refetch}>
      <StaleDataNotice query={query} />
      {accounts.length === 0 ? (
        <AccountsPlaceholder query={query} />
      ) : (
        <>
          <LinkCard
            icon={ReceiptIcon}
            tone="warning"
            title={t('tax.summaryTitle')}
            description={t('tax.summaryLinkDescription')}
            onPress={() => router.navigate('/tax-summary')}
          />
          <Section title={t('tax.savedAccounts')}>
            {accounts.map((account) => (
              <SavedAccountRow key={account.id} account={account} onDeleted={() => setDeletedAccount(account)} />
            ))}
            <Text variant="caption" color="textMuted">
              {t('tax.deleteHint')}
            </Text>
          </Section>
        </>
      )}
    </ScrollScreen>
  );
}

/** Has no timeout, so that slow readers and screen reader users can reach it. */
function UndoNotice({ account }: { account: TaxAccount }): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => restoreTaxAccount(connection, account.id),
    onSuccess: () => addCachedAccount(queryClient, account),
    onError: (error) => showToast('error', translateError(t, error)),
  });

  return (
    <Notice
      tone="info"
      icon={TrashIcon}
      message={isPending ? t('tax.restoring') : t('tax.deleted', { assessmentNo: account.assessmentNo })}
      action={isPending ? undefined : { label: t('tax.undo'), onPress: mutate }}
    />
  );
}
