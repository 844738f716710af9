import { type CityFigures, getCityFigures } from '@civic/contract';
import { Skeleton } from '@mantine/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../../../services';
import { ErrorState } from '../../../ui/ErrorState';
import { Page, ResultsCard } from '../../../ui/Page';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { ImportButton } from '../../imports/ImportButton';
import { CITY_DATA_QUERY_KEY, useRefreshCityData } from '../queries';
import classes from './CityFigures.module.css';
import { LightingCard } from './LightingCard';
import { RevenueCard } from './RevenueCard';

export function CityFiguresPage(): ReactElement {
  const { connection } = useServices();
  const refreshCityData = useRefreshCityData();
  const query = useQuery({ queryKey: [CITY_DATA_QUERY_KEY, 'figures'], queryFn: () => getCityFigures(connection) });

  return (
    <Page
      title="City figures"
      description="Residents see these on the app’s dashboard. Its other charts are computed."
      actions={<ImportButton dataset="metrics" onImported={refreshCityData} />}
    >
      {query.isRefetchError && <StaleDataNotice query={query} />}
      <FigureCards query={query} />
    </Page>
  );
}

function FigureCards({ query }: { query: UseQueryResult<CityFigures> }): ReactElement {
  if (query.isPending) {
    return (
      <div role="status" aria-label="Loading the figures" className={classes.cards}>
        <Skeleton height={480} />
        <Skeleton height={280} />
      </div>
    );
  }
  if (!query.data) {
    return (
      <ResultsCard>
        <ErrorState title="Can't load the figures" error={query.error} onRetry={query.refetch} />
      </ResultsCard>
    );
  }
  return (
    <div className={classes.cards}>
      <RevenueCard figures={query.data.revenue} />
      <LightingCard counts={query.data.streetLighting} />
    </div>
  );
}
