import { STATUS_LABELS, type ComplaintStatus } from '@civic/contract';
import { statusAppearances } from '@civic/theme';
import type { ReactElement } from 'react';
import { ToneBadge } from '../../ui/ToneBadge';
import { STATUS_ICONS } from './icons';

export function StatusBadge({ status }: { status: ComplaintStatus }): ReactElement {
  const { tone, iconName } = statusAppearances[status];
  return <ToneBadge tone={tone} icon={STATUS_ICONS[iconName]} label={STATUS_LABELS[status]} />;
}
