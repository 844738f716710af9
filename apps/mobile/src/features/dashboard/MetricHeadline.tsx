import { spacing } from '@civic/theme';
import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { MetricView } from './metricView';

export function MetricHeadline({ caption, view }: { caption: string; view: MetricView | null }): ReactElement {
  const { t } = useTranslation();
  const change = view?.change;

  return (
    <Column style={styles.headline}>
      <Row gap="sm" canWrap justify="space-between">
        <Text variant="label" color="textMuted">
          {caption}
        </Text>
        {change && (
          <Badge
            icon={change.isIncrease ? TrendUpIcon : TrendDownIcon}
            tone={change.isIncrease ? 'success' : 'warning'}
            label={change.text}
          />
        )}
      </Row>
      <Row canWrap align="baseline" style={styles.line}>
        {view && <Text variant="title">{view.figure}</Text>}
        <Text variant="caption" color="textMuted">
          {view?.qualifier ?? t('dashboard.noData')}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ headline: { flexShrink: 1, gap: spacing.xs }, line: { columnGap: spacing.xs + 2 } });
