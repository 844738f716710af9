import { Group, UnstyledButton } from '@mantine/core';
import { BroadcastIcon, CloudSlashIcon, SpeakerHighIcon, SpeakerSlashIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { useServices } from '../../../services';
import { ToneBadge } from '../../../ui/ToneBadge';
import { useFeedState } from '../live/feedState';
import { useIsSoundBlocked } from '../live/useIsSoundBlocked';

export function FeedIndicators(): ReactElement {
  const { alarm } = useServices();
  const feedState = useFeedState();
  const isSoundBlocked = useIsSoundBlocked();
  return (
    <Group gap={6} wrap="nowrap">
      {feedState === 'live' && <ToneBadge tone="success" icon={BroadcastIcon} label="Live" />}
      {feedState === 'lost' && <ToneBadge tone="danger" icon={CloudSlashIcon} label="Offline" />}
      <UnstyledButton display="flex" bdrs="xl" onClick={() => alarm.playSound('newAlert', { isRepeating: false })}>
        {isSoundBlocked ? (
          <ToneBadge tone="warning" icon={SpeakerSlashIcon} label="Sound off" />
        ) : (
          <ToneBadge tone="primary" icon={SpeakerHighIcon} label="Test sound" />
        )}
      </UnstyledButton>
    </Group>
  );
}
