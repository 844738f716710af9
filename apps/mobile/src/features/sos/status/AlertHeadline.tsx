import { radius, spacing, type Tone } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../device/useIsOnline';
import { Entrance } from '../../../ui/Entrance';
import { HaloIcon } from '../../../ui/HaloIcon';
import { StateMessage } from '../../../ui/StateMessage';
import { useColors, useToneColors } from '../../../ui/theme';
import { useCityConfig } from '../../city/cityQueries';
import { PHASE_APPEARANCES } from '../appearance';
import { getPhase, type LocalAlert } from '../delivery/localAlert';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { useSosState } from '../useSos';

export function AlertHeadline({ alert }: { alert: LocalAlert }): ReactElement {
  const { t } = useTranslation();
  const { emergencyNumber: phoneNumber } = useCityConfig();
  const { isSessionRevoked } = useSosState();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactLayout();
  const Illustration = isCompact ? DiscIcon : HaloIcon;
  const phase = getPhase(alert);

  function getMessage(): string {
    if (phase === 'notDelivered' && isSessionRevoked) return t('sos.signedOutMessage', { phoneNumber });
    if (phase === 'retrying' && !isOnline) return t('sos.offlineMessage', { phoneNumber });
    const message = t(`sos.phases.${phase}.message`, { phoneNumber });
    return alert.receipt?.outcome ? `${t(`sos.outcomes.${alert.receipt.outcome}`)} ${message}` : message;
  }

  return (
    <StateMessage
      isCompact={isCompact}
      illustration={<Illustration key={phase} {...PHASE_APPEARANCES[phase]} />}
      title={t(`sos.phases.${phase}.title`)}
      message={getMessage()}
    />
  );
}

function DiscIcon({ icon: CenterIcon, tone }: { icon: Icon; tone: Tone }): ReactElement {
  const { surface } = useColors();
  const { foreground: backgroundColor } = useToneColors(tone);
  return (
    <Entrance aria-hidden effect="scale" style={{ backgroundColor, padding: spacing.lg, borderRadius: radius.pill }}>
      <CenterIcon size={32} weight="bold" color={surface} />
    </Entrance>
  );
}
