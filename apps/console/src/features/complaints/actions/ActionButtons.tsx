import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useOfficial } from '../../session/officialContext';
import { type ActionKind, type ActionTriggerProps, getAvailableActions } from './availableActions';

const ACTION_LABELS: Record<ActionKind, string> = {
  assign: 'Assign',
  reassign: 'Reassign',
  startWork: 'Start work',
  resolve: 'Resolve',
};

export function ActionButtons({ complaint, onAction }: ActionTriggerProps): ReactElement[] {
  const actionKinds = getAvailableActions(useOfficial(), complaint);
  const primaryKind = actionKinds.find((kind) => kind !== 'reassign');
  return actionKinds.map((kind) => (
    <Button
      key={kind}
      flex={1}
      px={0}
      variant={kind === primaryKind ? 'filled' : 'light'}
      onClick={() => onAction({ kind, complaint })}
    >
      {ACTION_LABELS[kind]}
    </Button>
  ));
}
