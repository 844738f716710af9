import type { Overview } from '@civic/contract';
import { Box, Button, Skeleton } from '@mantine/core';
import { ChartBarIcon } from '@phosphor-icons/react';
import { lazy, type ReactElement, Suspense } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { formatCount } from '../../../ui/formatQuantity';
import { Card } from '../Card';
import { useOverviewFilters } from '../overviewFilters';
import { buildTrendViewProps, CHART_HEIGHT_PX, type TrendViewProps } from './trendRows';
import { TrendTable } from './TrendTable';

// The chart library is large and no other page uses it.
const TrendChart = lazy<(props: TrendViewProps) => ReactElement>(() =>
  import('./TrendChart').catch(() => ({ default: ChartLoadError })),
);

export function Trend({ overview }: { overview: Overview }): ReactElement {
  const { filters, changeFilters } = useOverviewFilters();
  const { receivedCount, resolvedCount } = overview.city;

  return (
    <Card
      title="Received and resolved"
      subtitle={`${formatCount(receivedCount)} received and ${formatCount(resolvedCount)} resolved in this period`}
      views={[
        { value: 'chart', label: 'Chart' },
        { value: 'table', label: 'Table' },
      ]}
      view={filters.trend}
      onViewChange={(trend) => changeFilters({ trend })}
    >
      <TrendContent overview={overview} isTable={filters.trend === 'table'} />
    </Card>
  );
}

function TrendContent({ overview, isTable }: { overview: Overview; isTable: boolean }): ReactElement {
  if (overview.city.receivedCount + overview.city.resolvedCount === 0) {
    return (
      <EmptyState icon={ChartBarIcon} title="Nothing in this period" message="No complaint was received or resolved." />
    );
  }
  const viewProps = buildTrendViewProps(overview);
  if (isTable) return <TrendTable {...viewProps} />;
  return (
    <Box px={18} pt="sm" pb="lg">
      <Suspense fallback={<Skeleton role="status" aria-label="Loading the chart" height={CHART_HEIGHT_PX} />}>
        <TrendChart {...viewProps} />
      </Suspense>
    </Box>
  );
}

/** A deployment removes the chunk that an older page asks for, so only a reload can load the chart. */
function ChartLoadError(): ReactElement {
  return (
    <EmptyState
      icon={ChartBarIcon}
      tone="warning"
      title="Can't load the chart"
      message="The console may have been updated. Reload, or choose Table for the same figures."
    >
      <Button onClick={() => window.location.reload()}>Reload</Button>
    </EmptyState>
  );
}
