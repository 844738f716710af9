import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { TouchableCard } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { CardSkeleton, ListSkeleton } from '../../ui/Skeleton';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { useColors } from '../../ui/theme';
import { AccountHeading } from './AccountHeading';
import { AccountsPlaceholder } from './AccountsPlaceholder';
import { BillOverview } from './BillOverview';
import { useTaxSummaryQuery } from './taxQueries';
import { TotalDue } from './TotalDue';
import { useBillFreshness } from './useBillFreshness';

export function TaxSummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const query = useTaxSummaryQuery();
  const getFreshness = useBillFreshness(query);
  const summary = query.data;
  const isEmpty = summary?.items.length === 0;
  const addAction = { icon: PlusIcon, label: t('tax.addAccount'), onPress: () => router.navigate('/add-tax-account') };

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('tax.summaryTitle')} actions={!isEmpty && <IconButton {...addAction} />} />}
      footer={
        isEmpty && (
          <ActionBar isPlain>
            <Button {...addAction} />
          </ActionBar>
        )
      }
      onRefresh={query.refetch}
    >
      <StaleDataNotice query={query} />
      {summary && !isEmpty ? (
        <TotalDue summary={summary} />
      ) : (
        <AccountsPlaceholder query={query} skeleton={<SummarySkeleton />} />
      )}
      {summary?.items.map((account) => (
        <TouchableCard key={account.id} onPress={() => router.navigate(`/tax-bill/${account.id}`)}>
          <AccountHeading account={account} trailing={<CaretRightIcon size={20} color={colors.text} />} />
          <BillOverview account={account} freshness={getFreshness(account)} />
        </TouchableCard>
      ))}
    </ScrollScreen>
  );
}

function SummarySkeleton(): ReactElement {
  return (
    <>
      <CardSkeleton height={168} />
      <ListSkeleton rowCount={3} />
    </>
  );
}
