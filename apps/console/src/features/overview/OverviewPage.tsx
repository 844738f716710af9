import { formatCityDate, formatCityDateTime, type Overview, overviewPeriodSchema } from '@civic/contract';
import { Skeleton } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNow } from '../../services';
import { ErrorState } from '../../ui/ErrorState';
import { Page, ResultsCard } from '../../ui/Page';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { ViewChips } from '../../ui/ViewChips';
import { Breakdown } from './breakdown/Breakdown';
import { FigureCards, FigureCardsSkeleton } from './FigureCards';
import { useOverviewFilters } from './overviewFilters';
import classes from './OverviewPage.module.css';
import { PERIODS } from './periods';
import { useOverviewQuery } from './queries';
import { Trend } from './trend/Trend';

export function OverviewPage(): ReactElement {
  const now = useNow();
  const { filters, formatChanges } = useOverviewFilters();
  const query = useOverviewQuery(filters.period);
  const periodViews = overviewPeriodSchema.options.map((period) => ({
    label: PERIODS[period].label,
    to: { search: formatChanges({ period }) },
    isCurrent: period === filters.period,
  }));

  return (
    <Page title="Overview" description={describePeriod(query.data, now)}>
      <ViewChips views={periodViews} />
      {query.isRefetchError && <StaleDataNotice query={query} />}
      <OverviewContent query={query} />
    </Page>
  );
}

function describePeriod(overview: Overview | undefined, now: Date): string {
  if (!overview) return 'How the city is handling complaints.';
  const firstDay = formatCityDate(overview.firstDay, now, 'en');
  const computedAt = formatCityDateTime(overview.computedAt, now, 'en');
  return `Open and overdue are as of now. The other figures cover ${firstDay} to ${computedAt}.`;
}

function OverviewContent({ query }: { query: UseQueryResult<Overview> }): ReactElement {
  if (query.isPending) {
    return (
      <div role="status" aria-label="Loading the overview" className={classes.skeleton}>
        <FigureCardsSkeleton />
        <Skeleton height="100%" radius="md" />
      </div>
    );
  }
  if (!query.data) {
    return (
      <ResultsCard>
        <ErrorState title="Can't load the overview" error={query.error} onRetry={query.refetch} />
      </ResultsCard>
    );
  }
  return (
    <div className={classes.scrollArea} aria-busy={query.isPlaceholderData}>
      <FigureCards figures={query.data.city} />
      <Trend overview={query.data} />
      <Breakdown overview={query.data} />
    </div>
  );
}
