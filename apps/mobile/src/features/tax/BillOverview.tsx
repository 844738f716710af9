import { formatCityDate, formatRupees, getPaymentState, type TaxAccount } from '@civic/contract/phone';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { BillFreshness } from './useBillFreshness';

/** The outstanding amount, due date and fetch time of an account's bill, or the reason why it has none. */
export function BillOverview({ account, freshness }: { account: TaxAccount; freshness: BillFreshness }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { now, formatRecentTime } = useTimeFormat();
  const { bill, billStatus } = account;

  if (!bill) {
    return (
      <Text variant="label" color="warning">
        {t(billStatus === 'notFound' ? 'tax.billNotFound' : 'tax.systemUnavailable')}
      </Text>
    );
  }

  const paymentState = getPaymentState(bill, now);
  const date = bill.dueDate && formatCityDate(bill.dueDate, now, language);
  const fetchTimeText =
    differenceInMinutes(now, bill.fetchedAt) === 0
      ? t('tax.updatedJustNow')
      : t('tax.updatedAt', { time: formatRecentTime(bill.fetchedAt) });
  const paidLabel =
    bill.outstanding < 0 ? t('tax.paidInAdvance', { amount: formatRupees(-bill.outstanding) }) : t('tax.allPaid');
  const isStale = freshness === 'stale';

  return (
    <Column gap="xs">
      <Row gap="xs" justify="space-between" canWrap>
        <Text variant="title">{formatRupees(Math.max(0, bill.outstanding))}</Text>
        {paymentState === 'paid' && <Badge icon={CheckIcon} tone="success" label={paidLabel} />}
        {paymentState === 'overdue' && <Badge icon={WarningIcon} tone="danger" label={t('tax.overdue')} />}
        {paymentState === 'due' && (
          <Badge icon={CalendarBlankIcon} tone="warning" label={date ? t('tax.dueOn', { date }) : t('tax.unpaid')} />
        )}
      </Row>
      <Row gap="xs" justify="space-between" canWrap>
        <Text variant="caption" color="textMuted">
          {date && paymentState === 'overdue' ? `${t('tax.wasDueOn', { date })} · ${fetchTimeText}` : fetchTimeText}
        </Text>
        {(isStale || billStatus === 'unavailable') && (
          <Badge
            icon={ClockCounterClockwiseIcon}
            tone="neutral"
            label={t(isStale ? 'tax.stale' : 'tax.notRefreshed')}
          />
        )}
      </Row>
    </Column>
  );
}
