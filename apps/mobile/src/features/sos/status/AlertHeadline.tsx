import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../device/useIsOnline';
import { HaloIcon } from '../../../ui/HaloIcon';
import { IconTile } from '../../../ui/IconTile';
import { StateMessage } from '../../../ui/StateMessage';
import { useCityConfig } from '../../city/cityQueries';
import { PHASE_APPEARANCES } from '../appearance';
import { getPhase, type LocalAlert } from '../delivery/localAlert';
import { useIsShortWindow } from '../useIsShortWindow';
import { useSosState } from '../useSos';

export function AlertHeadline({ alert }: { alert: LocalAlert }): ReactElement {
  const { t } = useTranslation();
  const { emergencyNumber: phoneNumber } = useCityConfig();
  const { isSessionRevoked } = useSosState();
  const isOnline = useIsOnline();
  const Illustration = useIsShortWindow() ? IconTile : HaloIcon;
  const phase = getPhase(alert);

  function getMessage(): string {
    if (phase === 'notDelivered' && isSessionRevoked) return t('sos.signedOutMessage', { phoneNumber });
    if (phase === 'retrying' && !isOnline) return t('sos.offlineMessage', { phoneNumber });
    const message = t(`sos.phases.${phase}.message`, { phoneNumber });
    return alert.receipt?.outcome ? `${t(`sos.outcomes.${alert.receipt.outcome}`)} ${message}` : message;
  }

  return (
    <StateMessage
      illustration={<Illustration key={phase} {...PHASE_APPEARANCES[phase]} />}
      title={t(`sos.phases.${phase}.title`)}
      message={getMessage()}
    />
  );
}
