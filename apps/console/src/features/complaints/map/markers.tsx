import { type ComplaintCluster, getDistanceM } from '@civic/contract';
import { getCategoryAppearance } from '@civic/theme';
import { Box } from '@mantine/core';
import type { ReactElement } from 'react';
import { useMap } from 'react-leaflet';
import { Link, useLocation } from 'react-router';
import { formatQuantity } from '../../../ui/formatQuantity';
import { HtmlMarker } from '../../city/HtmlMarker';
import { useCategoryName } from '../../city/queries';
import { CATEGORY_ICONS } from '../icons';
import classes from './QueueMap.module.css';
import { fitClusters } from './ViewportController';

/** The markers of complaints this close together overlap at every zoom level. */
const MIN_SEPARABLE_DISTANCE_M = 30;
const COUNT_FORMAT = new Intl.NumberFormat('en', { notation: 'compact' });

export function ComplaintMarker({
  cluster,
  isSelected,
}: {
  cluster: ComplaintCluster;
  isSelected: boolean;
}): ReactElement {
  const { search } = useLocation();
  const { id, complaintId, category } = cluster.sampleComplaint;
  const CategoryIcon = CATEGORY_ICONS[getCategoryAppearance(category).iconName];
  const isOverdue = cluster.overdueCount > 0;
  const label = [useCategoryName(category), complaintId, isOverdue && 'Overdue'].filter(Boolean).join(' · ');

  return (
    <HtmlMarker position={cluster} isOnTop={isSelected}>
      <Link
        to={{ pathname: `/complaints/${id}`, search }}
        title={label}
        aria-current={isSelected}
        data-overdue={isOverdue}
        className={classes.pin}
      >
        <CategoryIcon weight="bold" />
      </Link>
    </HtmlMarker>
  );
}

interface ClusterMarkerProps {
  cluster: ComplaintCluster;
  /** Called instead of zooming in if that cannot separate the complaints. */
  onList: (cluster: ComplaintCluster) => void;
}

export function ClusterMarker({ cluster, onList }: ClusterMarkerProps): ReactElement {
  const map = useMap();
  const { complaintCount, overdueCount, bounds } = cluster;
  const label = `${formatQuantity(complaintCount, 'complaint')}, ${overdueCount} overdue`;

  function openCluster(): void {
    const diagonalM = getDistanceM({ lat: bounds.south, lng: bounds.west }, { lat: bounds.north, lng: bounds.east });
    if (diagonalM < MIN_SEPARABLE_DISTANCE_M || map.getZoom() === map.getMaxZoom()) return onList(cluster);
    fitClusters(map, [cluster]);
    // Zooming removes this marker, which has the focus.
    map.getContainer().focus();
  }

  return (
    <HtmlMarker position={cluster}>
      <Box
        component="button"
        type="button"
        title={label}
        aria-label={label}
        className={classes.cluster}
        style={{ '--overdue-fraction': overdueCount / complaintCount, '--magnitude': Math.log10(complaintCount) }}
        onClick={openCluster}
      >
        <span>{COUNT_FORMAT.format(complaintCount)}</span>
      </Box>
    </HtmlMarker>
  );
}
