import type { MetricKey } from '@civic/contract/phone';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../ui/Grid';
import { Column } from '../../ui/layout';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { CardSkeleton, Skeleton } from '../../ui/Skeleton';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { useScreenRefreshOptions } from '../city/refreshOptions';
import { MetricCard } from './MetricCard';
import { MetricLink } from './MetricLink';
import { useDashboardQuery } from './useDashboardQuery';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const dashboardQuery = useDashboardQuery(useScreenRefreshOptions());

  function renderCard(metricKey: MetricKey): ReactNode {
    const metric = dashboardQuery.data?.find(({ key }) => key === metricKey);
    return metric && <MetricCard metric={metric} />;
  }

  const skeleton = (
    <Skeleton>
      <CardLayout renderCard={(metricKey) => <CardSkeleton height={metricKey === 'revenue' ? 210 : 150} />} />
    </Skeleton>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={t('dashboard.title')} />} onRefresh={dashboardQuery.refetch}>
      <QueryPlaceholder query={dashboardQuery} errorTitle={t('dashboard.loadFailed')} skeleton={skeleton}>
        <StaleDataNotice query={dashboardQuery} />
        <CardLayout renderCard={renderCard} />
        <MetricLink metricKey="toiletFeedback" />
      </QueryPlaceholder>
    </ScrollScreen>
  );
}

function CardLayout({ renderCard }: { renderCard: (metricKey: MetricKey) => ReactNode }): ReactElement {
  return (
    <Column gap="md">
      {renderCard('revenue')}
      <Grid columnCount={2} minColumnWidth={130}>
        {renderCard('grievances')}
        {renderCard('environment')}
        {renderCard('toiletFeedback')}
        {renderCard('wifi')}
      </Grid>
      {renderCard('streetLighting')}
    </Column>
  );
}
