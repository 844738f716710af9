import { formatRupees, type TaxSummary } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { Coastline } from '../../ui/Coastline';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';

/** The total, followed by a notice for each reason why it may be wrong. */
export function TotalDue({ summary }: { summary: TaxSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { items, totalOutstanding, missingBillCount } = summary;
  const accountCount = items.length;
  const billCount = accountCount - missingBillCount;
  const isPartial = billCount > 0 && missingBillCount > 0;
  const hasEarlierAmounts = items.some(({ bill, billStatus }) => bill && billStatus === 'unavailable');

  return (
    <>
      <Card isFlush style={styles.card}>
        <Column accessible gap="xs" style={styles.figures}>
          <Text variant="label" color="onHeaderMuted">
            {isPartial
              ? t('tax.partialTotalDue', { billCount, accountCount })
              : t('tax.totalDue', { count: accountCount })}
          </Text>
          <Text variant={billCount > 0 ? 'display' : 'title'} color="onHeader">
            {billCount > 0 ? formatRupees(totalOutstanding) : t('tax.notAvailable')}
          </Text>
        </Column>
        <Coastline style={styles.coastline} />
      </Card>
      {isPartial && <Notice tone="warning" message={t('tax.missingBills', { count: missingBillCount })} />}
      {hasEarlierAmounts && <Notice tone="warning" message={t('tax.earlierAmounts')} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.header },
  figures: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  // The text overlaps the picture's empty sky, and the card crops its sea.
  coastline: { marginTop: -28, marginBottom: -22 },
}));
