import type { OfficialState } from '@civic/contract';
import type { Tone } from '@civic/theme';
import { CheckCircleIcon, EnvelopeSimpleIcon, type Icon, ProhibitIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { ToneBadge } from '../../ui/ToneBadge';
import { STATE_LABELS } from './labels';

const STATE_APPEARANCE: Record<OfficialState, { tone: Tone; icon: Icon }> = {
  active: { tone: 'success', icon: CheckCircleIcon },
  invited: { tone: 'info', icon: EnvelopeSimpleIcon },
  deactivated: { tone: 'neutral', icon: ProhibitIcon },
};

export function StateBadge({ state }: { state: OfficialState }): ReactElement {
  return <ToneBadge {...STATE_APPEARANCE[state]} label={STATE_LABELS[state]} />;
}
