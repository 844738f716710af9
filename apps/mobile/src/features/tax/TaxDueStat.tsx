import { formatRupees, type TaxSummary } from '@civic/contract/phone';
import { millisecondsInHour } from 'date-fns/constants';
import { min as getEarliestDate } from 'date-fns/min';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { FigureSkeleton, StatCard } from '../../ui/StatCard';
import { Text } from '../../ui/Text';
import { type TaxSummaryQuery, useTaxSummaryQuery } from './taxQueries';
import { useBillFreshness } from './useBillFreshness';

/** Home opens often, and each summary costs one tax system request for each account. */
const HOME_STALE_TIME_MS = millisecondsInHour;

export function TaxDueStat(): ReactElement {
  const { t } = useTranslation();
  const query = useTaxSummaryQuery({ staleTime: HOME_STALE_TIME_MS });

  return (
    <StatCard label={t('tax.taxDue')} onPress={() => router.navigate('/tax-summary')}>
      <TotalFigure query={query} />
    </StatCard>
  );
}

function TotalFigure({ query }: { query: TaxSummaryQuery }): ReactElement {
  const { t } = useTranslation();
  const { data: summary, isPending } = query;

  if (isPending) return <FigureSkeleton />;
  if (summary?.items.length === 0) {
    return (
      <Text variant="bodyStrong" color="primary">
        {t('tax.addAccount')}
      </Text>
    );
  }
  if (!summary || summary.missingBillCount === summary.items.length) {
    return (
      <Text variant="label" color="textMuted">
        {t('tax.notAvailable')}
      </Text>
    );
  }
  return (
    <>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {formatRupees(summary.totalOutstanding)}
      </Text>
      <TotalQualifier query={query} summary={summary} />
    </>
  );
}

/** Says why the total may be wrong: it lacks a bill, or its oldest bill is not current. */
function TotalQualifier({ query, summary }: { query: TaxSummaryQuery; summary: TaxSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { now, formatRecentTime } = useTimeFormat();
  const freshnessValues = summary.items.map(useBillFreshness(query));
  const fetchedAt = getEarliestDate(summary.items.flatMap(({ bill }) => bill?.fetchedAt ?? []));
  const isRecent = now.getTime() - fetchedAt.getTime() < HOME_STALE_TIME_MS;
  const isIncomplete = summary.missingBillCount > 0;

  if (isIncomplete || freshnessValues.includes('stale')) {
    return (
      <Text variant="captionStrong" color="warning">
        {t(isIncomplete ? 'tax.incomplete' : 'tax.stale')}
      </Text>
    );
  }
  if (isRecent && !freshnessValues.includes('cached')) return null;
  return (
    <Text variant="caption" color="textMuted">
      {t('tax.asOf', { time: formatRecentTime(fetchedAt) })}
    </Text>
  );
}
