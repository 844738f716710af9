import { type BillLine, formatRupees, getUnpaidAmount } from '@civic/contract/phone';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsNarrowWindow } from '../../ui/windowSize';
import { AMOUNT_NAMES, formatLineLabel } from './taxLabels';

/** With large text three columns would split the amounts, so each amount gets a line. */
const MIN_TABLE_WINDOW_WIDTH = 310;

/** Takes `lines` oldest first and shows them newest first. */
export function BillTable({ lines }: { lines: BillLine[] }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsNarrowWindow(MIN_TABLE_WINDOW_WIDTH);
  const rows = lines.map((line, index) => (
    <Fragment key={index}>
      {!isStacked && <Divider />}
      <Column accessible aria-label={formatLineLabel(t, line)}>
        {isStacked ? <StackedRow line={line} /> : <TableRow line={line} />}
        <UnpaidAmount line={line} />
      </Column>
    </Fragment>
  ));

  return (
    <Card>
      {!isStacked && <TableHeader />}
      {rows.reverse()}
    </Card>
  );
}

function TableHeader(): ReactElement {
  const { t } = useTranslation();

  return (
    <Row aria-hidden gap="xs">
      <Text variant="captionStrong" color="textMuted" style={styles.yearCell}>
        {t('tax.year')}
      </Text>
      {AMOUNT_NAMES.map((name) => (
        <Text key={name} variant="captionStrong" color="textMuted" style={styles.amountCell}>
          {t(`tax.${name}`)}
        </Text>
      ))}
    </Row>
  );
}

function TableRow({ line }: { line: BillLine }): ReactElement {
  return (
    <Row gap="xs">
      <Text variant="bodyStrong" style={styles.yearCell}>
        {line.year}
      </Text>
      <Text style={styles.amountCell}>{formatRupees(line.demand)}</Text>
      <Text style={styles.amountCell}>{formatRupees(line.paid)}</Text>
    </Row>
  );
}

function StackedRow({ line }: { line: BillLine }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Text variant="bodyStrong">{line.year}</Text>
      {AMOUNT_NAMES.map((name) => (
        <Row key={name} justify="space-between" canWrap>
          <Text variant="caption" color="textMuted">
            {t(`tax.${name}`)}
          </Text>
          <Text>{formatRupees(line[name])}</Text>
        </Row>
      ))}
    </>
  );
}

function UnpaidAmount({ line }: { line: BillLine }): ReactElement | null {
  const { t } = useTranslation();
  const amount = getUnpaidAmount(line);

  if (amount <= 0) return null;
  return (
    <Text variant="captionStrong" color="warning">
      {t('tax.amountDue', { amount: formatRupees(amount) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  yearCell: { flex: 4 },
  amountCell: { flex: 5, textAlign: 'right' },
});
