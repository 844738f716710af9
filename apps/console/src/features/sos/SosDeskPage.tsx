import { OPEN_SOS_STATUSES } from '@civic/contract';
import { Flex } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Navigate, useLocation, useParams } from 'react-router';
import { PageTitle } from '../../ui/PageTitle';
import { AlertDetails } from './detail/AlertDetails';
import { AlertPlaceholder } from './detail/AlertPlaceholder';
import { AlertColumn } from './list/AlertColumn';
import { AlertMap } from './map/AlertMap';
import { useActiveAlertsQuery, useAlertQuery } from './queries';
import classes from './SosDeskPage.module.css';

export function SosDeskPage(): ReactElement {
  const { id } = useParams();
  const { search } = useLocation();
  const { ref: overlayRef, height: overlayHeightPx } = useElementSize<HTMLDivElement>();
  const activeAlerts = useActiveAlertsQuery().data ?? [];
  const alertQuery = useAlertQuery(id);
  const selectedAlert = activeAlerts.find((alert) => alert.id === id) ?? alertQuery.data;
  const firstOpenAlert = activeAlerts.find(({ status }) => OPEN_SOS_STATUSES.includes(status));

  return (
    <Flex h="100%">
      <PageTitle title="SOS desk" />
      {/* The selection is in the URL, so a new alert never replaces the one under the operator's pointer. */}
      {!id && firstOpenAlert && <Navigate to={{ pathname: `/sos/${firstOpenAlert.id}`, search }} replace />}
      <AlertColumn />
      <div className={classes.mapArea}>
        <div ref={overlayRef} className={classes.overlay}>
          {id && (
            <section aria-label="Alert details" className={classes.details}>
              {selectedAlert ? (
                <AlertDetails key={id} alert={selectedAlert} />
              ) : (
                <AlertPlaceholder query={alertQuery} />
              )}
            </section>
          )}
        </div>
        <AlertMap activeAlerts={activeAlerts} selectedAlert={selectedAlert} coveredHeightPx={overlayHeightPx} />
      </div>
    </Flex>
  );
}
