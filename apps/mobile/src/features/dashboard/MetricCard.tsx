import type { DashboardMetric, MetricKey } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableCard } from '../../ui/Card';
import { AreaPlot } from '../../ui/charts/AreaPlot';
import { BarPlot } from '../../ui/charts/BarPlot';
import { CategoryAxis } from '../../ui/charts/CategoryAxis';
import { ProgressRing } from '../../ui/charts/ProgressRing';
import { RowPlot } from '../../ui/charts/RowPlot';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsNarrowWindow, useIsSingleColumnWindow } from '../../ui/windowSize';
import { MetricHeadline } from './MetricHeadline';
import { METRIC_TILES } from './metricTiles';
import { METRIC_COLORS, type MetricView } from './metricView';
import { useMetricView } from './useMetricView';

const PREVIEW_BAR_COUNT = 6;
const PREVIEW_HEIGHT = 64;

export function MetricCard({ metric }: { metric: DashboardMetric }): ReactElement {
  const { t } = useTranslation();
  const view = useMetricView(metric);
  const isSingleColumn = useIsSingleColumnWindow();
  const isFullWidth = isSingleColumn || metric.key === 'revenue' || metric.key === 'streetLighting';
  const hasSmallPreview = !view || metric.key === 'grievances' || metric.key === 'streetLighting';
  const isRow = isFullWidth && hasSmallPreview;

  return (
    <TouchableCard
      onPress={() => router.navigate(`/metric/${metric.key}`)}
      style={[styles.card, isRow && styles.rowCard]}
    >
      <MetricHeadline caption={t(`dashboard.${metric.key}.title`)} view={view} />
      {view ? <ChartPreview metricKey={metric.key} view={view} /> : <IconTile {...METRIC_TILES[metric.key]} />}
    </TouchableCard>
  );
}

function ChartPreview({
  metricKey,
  view: { points, fraction = 0, note },
}: {
  metricKey: MetricKey;
  view: MetricView;
}): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const color = METRIC_COLORS[metricKey];

  switch (metricKey) {
    case 'revenue': {
      const recentPoints = points.slice(-PREVIEW_BAR_COUNT);
      return (
        <Column>
          <BarPlot points={recentPoints} color={color} height={92} selectedIndex={recentPoints.length - 1} />
          <CategoryAxis points={recentPoints} />
        </Column>
      );
    }
    case 'environment':
      return <AreaPlot points={points} color={color} height={PREVIEW_HEIGHT} />;
    case 'toiletFeedback':
      return <RowPlot points={points} color={color} />;
    case 'wifi':
      return (
        <BarPlot points={points.slice(0, PREVIEW_BAR_COUNT)} color={color} height={PREVIEW_HEIGHT} selectedIndex={0} />
      );
    case 'grievances':
    case 'streetLighting':
      return (
        <Row gap="sm" canWrap>
          <ProgressRing fraction={fraction} color={color} />
          {note !== undefined && !isNarrowWindow && (
            <Text variant="caption" color="textMuted" style={styles.note}>
              {note}
            </Text>
          )}
        </Row>
      );
  }
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, justifyContent: 'space-between' },
  note: { flexGrow: 1, flexBasis: 60 },
  rowCard: { flexDirection: 'row', alignItems: 'center' },
});
