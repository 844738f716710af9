import { deliverySystemSchema, formatCityDateTime, type SystemStatus } from '@civic/contract';
import { Code } from '@mantine/core';
import { InfoIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { useNow } from '../../services';
import { getColor } from '../../ui/cssVariables';
import { Notice } from '../../ui/Notice';
import { PropertyList } from '../../ui/PropertyList';
import { PanelHeading, SidePanel } from '../../ui/SidePanel';
import { ToneBadge } from '../../ui/ToneBadge';
import { Deliveries } from './Deliveries';
import { CAUSE_LABELS, STATE_BADGES } from './labels';
import { SYSTEMS } from './systems';

export function SystemPanel({ status, onClose }: { status: SystemStatus; onClose: () => void }): ReactElement {
  const { system, state, lastSuccessAt, lastFailure, backlog } = status;
  const { name, purpose, outageEffect } = SYSTEMS[system];
  const deliverySystem = deliverySystemSchema.safeParse(system).data;
  const now = useNow();

  const header = (
    <PanelHeading caption={purpose} title={name}>
      <ToneBadge {...STATE_BADGES[state]} />
    </PanelHeading>
  );

  return (
    <SidePanel label="System details" header={header} onClose={onClose}>
      {state === 'failing' && (
        <Notice tone="warning" title="While it fails">
          {outageEffect}
        </Notice>
      )}
      {state === 'notConfigured' && (
        <Notice tone="info" icon={InfoIcon} title="Turned off on this server">
          {outageEffect} To turn it on, ask the city&apos;s engineer to set EXPO_ACCESS_TOKEN.
        </Notice>
      )}
      <PropertyList
        properties={[
          ['Last success', lastSuccessAt && formatCityDateTime(lastSuccessAt, now, 'en')],
          [
            'Last failure',
            lastFailure && `${formatCityDateTime(lastFailure.at, now, 'en')}\n${CAUSE_LABELS[lastFailure.cause]}`,
          ],
        ]}
      />
      {lastFailure && (
        <Code block flex="none" p="md" bdrs="md" bg={getColor('surfaceMuted')} style={{ whiteSpace: 'pre-wrap' }}>
          {lastFailure.detail}
        </Code>
      )}
      {deliverySystem && backlog && (
        <Deliveries
          system={deliverySystem}
          totalCount={backlog.failedCount + backlog.waitingCount}
          heldBackCount={backlog.heldBackCount}
        />
      )}
    </SidePanel>
  );
}
