import { CheckCircleIcon, EyeSlashIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { ToneBadge } from '../../../ui/ToneBadge';

export function ActivationBadge({ active }: { active: boolean }): ReactElement {
  return active ? (
    <ToneBadge tone="success" icon={CheckCircleIcon} label="Active" />
  ) : (
    <ToneBadge tone="neutral" icon={EyeSlashIcon} label="Inactive" />
  );
}
