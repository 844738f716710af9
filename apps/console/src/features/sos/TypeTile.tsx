import type { StaffSosAlert } from '@civic/contract';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile';
import { STATUS_APPEARANCES, TYPE_ICONS } from './appearance';

export function TypeTile({ alert, size }: { alert: StaffSosAlert; size: number }): ReactElement {
  return <IconTile icon={TYPE_ICONS[alert.type]} size={size} tone={STATUS_APPEARANCES[alert.status].tone} />;
}
