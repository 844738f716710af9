import { deliverySystemSchema, formatCityDateTime, type SystemStatus } from '@civic/contract';
import { Code, Stack, Text, Title } from '@mantine/core';
import { InfoIcon } from '@phosphor-icons/react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useNow } from '../../services';
import { getColor } from '../../ui/cssVariables';
import { Notice } from '../../ui/Notice';
import { SidePanel } from '../../ui/SidePanel';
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
    <>
      <Text size="sm" c="dimmed">
        {purpose}
      </Text>
      <Title order={2} mb="sm">
        {name}
      </Title>
      <ToneBadge {...STATE_BADGES[state]} />
    </>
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
      <Stack component="dl" gap="md" m={0}>
        <Fact label="Last success">{lastSuccessAt ? formatCityDateTime(lastSuccessAt, now, 'en') : 'None'}</Fact>
        <Fact label="Last failure">
          {lastFailure
            ? `${formatCityDateTime(lastFailure.at, now, 'en')} · ${CAUSE_LABELS[lastFailure.cause]}`
            : 'None'}
          {lastFailure && (
            <Code block mt="xs" p="sm" bg={getColor('surfaceMuted')} style={{ whiteSpace: 'pre-wrap' }}>
              {lastFailure.detail}
            </Code>
          )}
        </Fact>
      </Stack>
      {deliverySystem && backlog && (
        <Deliveries system={deliverySystem} totalCount={backlog.failedCount + backlog.waitingCount} />
      )}
    </SidePanel>
  );
}

function Fact({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <div>
      <Text component="dt" size="sm" c="dimmed">
        {label}
      </Text>
      <Text component="dd">{children}</Text>
    </div>
  );
}
