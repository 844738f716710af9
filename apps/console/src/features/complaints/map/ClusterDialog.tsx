import type { ComplaintCluster, QueueFilters } from '@civic/contract';
import { useDidUpdate } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';
import { Dialog } from '../../../ui/Dialog';
import type { ComplaintAction } from '../actions/availableActions';
import { useQueueQuery } from '../queries';
import { QueueResults } from '../queue/QueueResults';
import classes from './QueueMap.module.css';

interface ClusterDialogProps {
  filters: QueueFilters;
  cluster: ComplaintCluster;
  onAction: (action: ComplaintAction) => void;
  onClose: () => void;
}

/** Lists the complaints of one marker. It closes when a row opens the panel or another dialog. */
export function ClusterDialog({ filters, cluster, onAction, onClose }: ClusterDialogProps): ReactElement {
  const query = useQueueQuery(filters, cluster.bounds);
  useDidUpdate(onClose, [useLocation().key]);

  function startAction(action: ComplaintAction): void {
    onClose();
    onAction(action);
  }

  return (
    <Dialog title="Complaints at this spot" size={900} onClose={onClose}>
      <div className={classes.clusterList}>
        <QueueResults query={query} onAction={startAction} />
      </div>
    </Dialog>
  );
}
