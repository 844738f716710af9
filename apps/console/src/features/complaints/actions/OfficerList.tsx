import type { Officer } from '@civic/contract';
import { Radio, Text } from '@mantine/core';
import { StarIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { ToneBadge } from '../../../ui/ToneBadge';
import classes from './OfficerList.module.css';

interface OfficerListProps {
  officers: Officer[];
  suggestedUid: string | undefined;
  selectedUid: string | undefined;
  onSelect: (uid: string) => void;
}

export function OfficerList({ officers, suggestedUid, selectedUid, onSelect }: OfficerListProps): ReactElement {
  if (officers.length === 0) {
    return (
      <Text role="status" c="dimmed" ta="center" py="xl">
        No officer matches. Try a surname or a department.
      </Text>
    );
  }
  return (
    <div role="radiogroup" aria-label="Officer">
      {officers.map(({ uid, name, designation, department, isInWard, isInvited, openComplaintCount }) => (
        <label key={uid} className={classes.officer}>
          <Radio name="officerUid" checked={uid === selectedUid} onChange={() => onSelect(uid)} />
          <div className={classes.identity}>
            <Text fw={600}>{name}</Text>
            <Text size="sm" c="dimmed">
              {[designation, department, isInWard && 'This ward', isInvited && 'Invited'].filter(Boolean).join(' · ')}
            </Text>
          </div>
          {uid === suggestedUid && <ToneBadge tone="success" icon={StarIcon} label="Suggested" />}
          <span className={classes.workload}>{openComplaintCount} open</span>
        </label>
      ))}
    </div>
  );
}
