import {
  type DashboardMetric,
  GRIEVANCE_WINDOW_DAYS,
  METRIC_KEYS,
  type MetricKey,
  TOILET_RATING_WINDOW_DAYS,
} from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Card } from '../../ui/Card';
import { AreaPlot } from '../../ui/charts/AreaPlot';
import { BarPlot } from '../../ui/charts/BarPlot';
import type { ChartPoint } from '../../ui/charts/chartData';
import { FigureList } from '../../ui/charts/FigureList';
import { ProgressRing } from '../../ui/charts/ProgressRing';
import { RowChart } from '../../ui/charts/RowChart';
import { SeriesChart } from '../../ui/charts/SeriesChart';
import { HaloIcon } from '../../ui/HaloIcon';
import { Column, Row } from '../../ui/layout';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { CardSkeleton, Skeleton } from '../../ui/Skeleton';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { useScreenRefreshOptions } from '../city/refreshOptions';
import { MetricHeadline } from './MetricHeadline';
import { MetricLink } from './MetricLink';
import { METRIC_TILES } from './metricTiles';
import { METRIC_COLORS, type MetricView } from './metricView';
import { useDashboardQuery } from './useDashboardQuery';
import { useMetricView } from './useMetricView';

const MAX_CHART_ROW_COUNT = 8;
const DESCRIPTION_VALUES = { grievanceDays: GRIEVANCE_WINDOW_DAYS, ratingDays: TOILET_RATING_WINDOW_DAYS };

export function MetricDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ metricKey: string }>();
  const dashboardQuery = useDashboardQuery(useScreenRefreshOptions());
  const metricKey = METRIC_KEYS.find((key) => key === parameters.metricKey);
  if (!metricKey) return <Redirect href="/dashboard" />;
  const metric = dashboardQuery.data?.find(({ key }) => key === metricKey);

  const skeleton = (
    <Skeleton>
      <CardSkeleton height={130} />
      <CardSkeleton height={300} />
    </Skeleton>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t(`dashboard.${metricKey}.title`)} />}
      onRefresh={dashboardQuery.refetch}
    >
      <QueryPlaceholder query={dashboardQuery} errorTitle={t('dashboard.loadFailed')} skeleton={skeleton}>
        <StaleDataNotice query={dashboardQuery} />
        {metric && <MetricDetails metric={metric} />}
        <MetricLink metricKey={metricKey} />
      </QueryPlaceholder>
    </ScrollScreen>
  );
}

function MetricDetails({ metric }: { metric: DashboardMetric }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTimeFormat();
  const view = useMetricView(metric);
  const { key, updatedAt } = metric;

  if (!view || !updatedAt) {
    const illustration = <HaloIcon {...METRIC_TILES[key]} />;
    return (
      <StateMessage
        isCentered
        illustration={illustration}
        title={t('dashboard.noData')}
        message={t('dashboard.noDataMessage')}
      />
    );
  }

  return (
    <>
      <Card accessible>
        <Row gap="md">
          <Column isFlexible>
            <MetricHeadline caption={t('dashboard.updated', { time: formatDateTime(updatedAt) })} view={view} />
          </Column>
          {view.fraction !== undefined && <ProgressRing fraction={view.fraction} color={METRIC_COLORS[key]} />}
        </Row>
        <Text variant="caption" color="textMuted">
          {t(`dashboard.${key}.description`, DESCRIPTION_VALUES)}
        </Text>
      </Card>
      <MetricChart metricKey={key} view={view} />
    </>
  );
}

function MetricChart({
  metricKey,
  view: { points, unitLabel },
}: {
  metricKey: MetricKey;
  view: MetricView;
}): ReactElement {
  const color = METRIC_COLORS[metricKey];

  if (metricKey === 'revenue' || metricKey === 'environment') {
    return (
      <>
        <Card>
          <SeriesChart
            plot={metricKey === 'revenue' ? BarPlot : AreaPlot}
            points={points}
            color={color}
            unitLabel={unitLabel}
          />
        </Card>
        <FigureSection points={[...points].reverse()} />
      </>
    );
  }

  return (
    <>
      <Card>
        <RowChart points={points.slice(0, MAX_CHART_ROW_COUNT)} color={color} unitLabel={unitLabel} />
      </Card>
      {points.length > MAX_CHART_ROW_COUNT && <FigureSection points={points} />}
    </>
  );
}

function FigureSection({ points }: { points: ChartPoint[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('dashboard.allFigures')}>
      <Card style={{ paddingVertical: spacing.xs }}>
        <FigureList points={points} />
      </Card>
    </Section>
  );
}
