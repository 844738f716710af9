import { hasPermission } from '@civic/contract';
import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useServices } from '../../../services';
import { TitlePrefixContext } from '../../../ui/PageTitle';
import { useOfficial } from '../../session/officialContext';
import {
  ACTIVE_ALERTS_KEY,
  reloadAlerts,
  reloadQueries,
  useActiveAlertsQuery,
  useUnacknowledgedAlerts,
} from '../queries';
import { type FeedState, FeedStateContext } from './feedState';
import { openAlertStream } from './openAlertStream';

/** Keeps the alert queries current on every page, for an official who handles SOS. */
export function SosFeedProvider({ children }: PropsWithChildren): ReactNode {
  return hasPermission(useOfficial(), 'handleSos') ? <OperatorFeed>{children}</OperatorFeed> : children;
}

function OperatorFeed({ children }: PropsWithChildren): ReactElement {
  const streamState = useAlertStream();
  const { isSuccess, errorUpdatedAt, dataUpdatedAt } = useActiveAlertsQuery();
  const { length: alertCount } = useUnacknowledgedAlerts();

  function getFeedState(): FeedState {
    // Compares timestamps because a query without data resets `error` to null during each refetch.
    if (streamState === 'lost' || errorUpdatedAt > dataUpdatedAt) return 'lost';
    return isSuccess ? streamState : 'connecting';
  }

  return (
    <FeedStateContext value={getFeedState()}>
      <TitlePrefixContext value={alertCount > 0 ? `${alertCount} new SOS · ` : ''}>{children}</TitlePrefixContext>
    </FeedStateContext>
  );
}

function useAlertStream(): FeedState {
  const { connection } = useServices();
  const queryClient = useQueryClient();
  const [streamState, setStreamState] = useState<FeedState>('connecting');

  useEffect(
    () =>
      openAlertStream(connection.baseUrl, {
        onEvent(name, isFirstEvent) {
          setStreamState('live');
          // Reloading at each heartbeat too limits the delay of an alert whose event was lost.
          if (name === 'alertChanged' || isFirstEvent) reloadAlerts(queryClient);
          else void reloadQueries(queryClient, ACTIVE_ALERTS_KEY);
        },
        onDisconnect() {
          setStreamState('lost');
          // This request still finds alerts if only the stream is broken, and reveals an ended session or permission.
          void reloadQueries(queryClient, ACTIVE_ALERTS_KEY);
        },
      }),
    [connection, queryClient],
  );
  return streamState;
}
