import { MAX_ACTIVE_SOS_ALERT_COUNT } from '@civic/contract';
import { CloudSlashIcon, ShieldCheckIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { Notice } from '../../../ui/Notice';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { useFeedState } from '../live/feedState';
import { useActiveAlertsQuery } from '../queries';
import { AlertList } from './AlertList';

export function ActiveAlerts(): ReactElement {
  const query = useActiveAlertsQuery();
  const feedState = useFeedState();
  const alerts = query.data ?? [];

  if (alerts.length > 0) {
    return (
      <>
        {query.isRefetchError && <StaleDataNotice query={query} />}
        <AlertList label="Active alerts" alerts={alerts} />
        {alerts.length === MAX_ACTIVE_SOS_ALERT_COUNT && (
          <Notice tone="warning" title={`Showing the ${MAX_ACTIVE_SOS_ALERT_COUNT} most urgent alerts`}>
            History has all of them.
          </Notice>
        )}
      </>
    );
  }
  if (feedState === 'lost') {
    return (
      <EmptyState
        icon={CloudSlashIcon}
        tone="danger"
        title="Can't check for alerts"
        message="There may be alerts that you cannot see. Check this computer's connection. The console keeps trying."
      />
    );
  }
  if (feedState === 'connecting') return <ListSkeleton label="Loading alerts" rowCount={4} />;
  return (
    <EmptyState
      icon={ShieldCheckIcon}
      tone="success"
      title="No active alerts"
      message="A new alert appears here at once and sounds an alarm on every page."
    />
  );
}
