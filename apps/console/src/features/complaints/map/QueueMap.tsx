import type { ComplaintCluster, QueueFilters } from '@civic/contract';
import { Loader } from '@mantine/core';
import { useDebouncedState } from '@mantine/hooks';
import { type ReactElement, useState } from 'react';
import { formatCount, formatQuantity } from '../../../ui/formatQuantity';
import { LoadErrorNotice } from '../../../ui/LoadErrorNotice';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { BaseMap } from '../../city/BaseMap';
import type { ComplaintAction } from '../actions/availableActions';
import { type MapViewport, useClustersQuery } from '../queries';
import { ClusterDialog } from './ClusterDialog';
import { ClusterMarker, ComplaintMarker } from './markers';
import classes from './QueueMap.module.css';
import { ViewportController } from './ViewportController';

/** Shows the whole city in the smallest window. The map then fits itself to the matches. */
const INITIAL_ZOOM = 10;
const VIEWPORT_DEBOUNCE_MS = 150;

interface QueueMapProps {
  filters: QueueFilters;
  /** The complaint that the panel shows. */
  selectedId: string | undefined;
  onAction: (action: ComplaintAction) => void;
}

export function QueueMap({ filters, selectedId, onAction }: QueueMapProps): ReactElement {
  const [viewport, setViewport] = useDebouncedState<MapViewport | undefined>(undefined, VIEWPORT_DEBOUNCE_MS);
  const [listedCluster, setListedCluster] = useState<ComplaintCluster | null>(null);
  const query = useClustersQuery(filters, viewport);
  const selectedCluster = query.data?.find(({ sampleComplaint }) => sampleComplaint.id === selectedId);
  const isLoading = query.isPending || query.isPlaceholderData;

  return (
    <div role="group" aria-label="Map of complaints" className={classes.frame}>
      <BaseMap
        className={classes.map}
        initialZoom={INITIAL_ZOOM}
        markerPositions={query.data}
        pinPosition={selectedCluster}
      >
        <ViewportController clusters={query.data} selectedPosition={selectedCluster} onChange={setViewport} />
        {query.data?.map((cluster) =>
          cluster.complaintCount === 1 ? (
            <ComplaintMarker
              key={cluster.sampleComplaint.id}
              cluster={cluster}
              isSelected={cluster === selectedCluster}
            />
          ) : (
            <ClusterMarker key={cluster.sampleComplaint.id} cluster={cluster} onList={setListedCluster} />
          ),
        )}
      </BaseMap>
      {/* Over the map, because a notice beside it would resize the map and so start another request. */}
      <div className={classes.overlay}>
        {query.isRefetchError && <StaleDataNotice query={query} />}
        {query.isLoadingError && <LoadErrorNotice title="Can't load the map" query={query} />}
        {!query.isError && (
          <div role="status" className={classes.summary}>
            {isLoading ? (
              <>
                <Loader size={14} /> Loading complaints
              </>
            ) : (
              <MapSummary clusters={query.data} />
            )}
          </div>
        )}
      </div>
      {listedCluster && (
        <ClusterDialog
          filters={filters}
          cluster={listedCluster}
          onAction={onAction}
          onClose={() => setListedCluster(null)}
        />
      )}
    </div>
  );
}

function MapSummary({ clusters }: { clusters: ComplaintCluster[] }): ReactElement {
  const complaintCount = clusters.reduce((sum, cluster) => sum + cluster.complaintCount, 0);
  const overdueCount = clusters.reduce((sum, cluster) => sum + cluster.overdueCount, 0);
  if (complaintCount === 0) return <span>No complaints here. Zoom out or move the map.</span>;
  return (
    <>
      <span>{formatQuantity(complaintCount, 'complaint')} in view</span>
      {overdueCount > 0 && <span className={classes.overdueKey}>{formatCount(overdueCount)} overdue</span>}
    </>
  );
}
