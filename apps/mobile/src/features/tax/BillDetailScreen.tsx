import type { BillLine } from '@civic/contract/phone';
import { router, useLocalSearchParams } from 'expo-router';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { HaloIcon } from '../../ui/HaloIcon';
import { IconButton } from '../../ui/IconButton';
import { QueryPlaceholder, type QueryStatus } from '../../ui/QueryPlaceholder';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { CardSkeleton, Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { AccountHeading } from './AccountHeading';
import { BillChart } from './BillChart';
import { BillOverview } from './BillOverview';
import { BillTable } from './BillTable';
import { PaymentBar } from './PaymentBar';
import { useTaxSummaryQuery } from './taxQueries';
import { useBillFreshness } from './useBillFreshness';

export function BillDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Every return from the payment portal refreshes the bill.
  const query = useTaxSummaryQuery({ refetchOnWindowFocus: 'always' });
  const getFreshness = useBillFreshness(query);
  const account = query.data?.items.find((item) => item.id === id);
  const bill = account?.bill;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('tax.billTitle')} />}
      footer={bill && bill.outstanding > 0 && <PaymentBar />}
      onRefresh={query.refetch}
    >
      <StaleDataNotice query={query} />
      {account ? (
        <Card>
          <AccountHeading account={account} trailing={<CopyButton assessmentNo={account.assessmentNo} />} />
          <BillOverview account={account} freshness={getFreshness(account)} />
        </Card>
      ) : (
        <BillPlaceholder query={query} />
      )}
      {bill && <YearlyFigures lines={bill.lines} />}
    </ScrollScreen>
  );
}

/** The payment URL carries no assessment number, so the user pastes it into the portal. */
function CopyButton({ assessmentNo }: { assessmentNo: string }): ReactElement {
  const { t } = useTranslation();
  const { system } = useDeviceServices();

  return (
    <IconButton
      icon={CopyIcon}
      label={t('tax.copyNumber')}
      onPress={() => system.copyText(assessmentNo).then(() => showToast('success', t('tax.numberCopied')))}
    />
  );
}

function YearlyFigures({ lines }: { lines: BillLine[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('tax.byYear')}>
      {lines.length === 0 ? (
        <Text color="textMuted">{t('tax.noLines')}</Text>
      ) : (
        <>
          <BillChart key={lines.length} lines={lines} />
          <BillTable lines={lines} />
        </>
      )}
    </Section>
  );
}

function BillPlaceholder({ query }: { query: QueryStatus }): ReactElement {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton>
      <CardSkeleton height={138} />
      <SkeletonBlock width="40%" height={24} />
      <CardSkeleton height={260} />
    </Skeleton>
  );

  return (
    <QueryPlaceholder query={query} errorTitle={t('tax.loadFailed')} skeleton={skeleton}>
      <StateMessage
        isCentered
        illustration={<HaloIcon icon={ReceiptIcon} tone="primary" />}
        title={t('tax.accountMissingTitle')}
        message={t('tax.accountMissingMessage')}
      >
        <Button label={t('tax.showAccounts')} onPress={() => router.dismissTo('/tax-accounts')} />
      </StateMessage>
    </QueryPlaceholder>
  );
}
