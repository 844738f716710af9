import { type BillLine, formatRupees, getUnpaidAmount } from '@civic/contract/phone';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { formatLineLabel } from './taxLabels';

/** Takes `lines` oldest first and shows them newest first. */
export function BillTable({ lines }: { lines: BillLine[] }): ReactElement {
  const { t } = useTranslation();
  const rows = lines.map((line, index) => (
    <Fragment key={index}>
      <Divider />
      <TableRow line={line} />
    </Fragment>
  ));

  return (
    <Card>
      <Row aria-hidden gap="xs">
        <Text variant="captionStrong" color="textMuted" style={styles.yearCell}>
          {t('tax.year')}
        </Text>
        <Text variant="captionStrong" color="textMuted" style={styles.amountCell}>
          {t('tax.demand')}
        </Text>
        <Text variant="captionStrong" color="textMuted" style={styles.amountCell}>
          {t('tax.paid')}
        </Text>
      </Row>
      {rows.reverse()}
    </Card>
  );
}

function TableRow({ line }: { line: BillLine }): ReactElement {
  const { t } = useTranslation();
  const unpaidAmount = getUnpaidAmount(line);

  return (
    <Column accessible aria-label={formatLineLabel(t, line)}>
      <Row gap="xs">
        <Text variant="bodyStrong" style={styles.yearCell}>
          {line.year}
        </Text>
        <Text style={styles.amountCell}>{formatRupees(line.demand)}</Text>
        <Text style={styles.amountCell}>{formatRupees(line.paid)}</Text>
      </Row>
      {unpaidAmount > 0 && (
        <Text variant="captionStrong" color="warning">
          {t('tax.amountDue', { amount: formatRupees(unpaidAmount) })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  yearCell: { flex: 4 },
  amountCell: { flex: 5, textAlign: 'right' },
});
