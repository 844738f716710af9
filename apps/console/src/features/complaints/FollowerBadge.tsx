import { VisuallyHidden } from '@mantine/core';
import { UsersThreeIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { ToneBadge } from '../../ui/ToneBadge';

export function FollowerBadge({ followerCount }: { followerCount: number }): ReactElement | null {
  if (followerCount === 0) return null;
  const description = `other ${followerCount === 1 ? 'resident has' : 'residents have'} this problem too`;
  return (
    <span title={`${followerCount} ${description}`}>
      <ToneBadge tone="neutral" icon={UsersThreeIcon} label={String(followerCount)} />
      <VisuallyHidden> {description}</VisuallyHidden>
    </span>
  );
}
