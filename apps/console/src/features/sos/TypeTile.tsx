import type { StaffSosAlert } from '@civic/contract';
import { Center } from '@mantine/core';
import type { ReactElement } from 'react';
import { getToneStyle } from '../../ui/cssVariables';
import { STATUS_APPEARANCES, TYPE_ICONS } from './appearance';

export function TypeTile({ alert, size }: { alert: StaffSosAlert; size: number }): ReactElement {
  const TypeIcon = TYPE_ICONS[alert.type];
  return (
    <Center w={size} h={size} flex="none" bdrs="md" style={getToneStyle(STATUS_APPEARANCES[alert.status].tone)}>
      <TypeIcon size={size * 0.55} weight="duotone" />
    </Center>
  );
}
