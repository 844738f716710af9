import { formatCoordinates, formatMobile } from '@civic/contract/phone';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../../i18n/useTimeFormat';
import { Card } from '../../../ui/Card';
import { DetailRow } from '../../../ui/DetailRow';
import { TYPE_ICONS } from '../appearance';
import { findUnsentFix, hasFreshFix, type LocalAlert } from '../delivery/localAlert';

export function AlertDetailsCard({ alert }: { alert: LocalAlert }): ReactElement {
  const { t } = useTranslation();
  const { type, name, mobile } = alert.receipt ?? alert;
  return (
    <Card>
      <DetailRow icon={TYPE_ICONS[type]} text={t(`sos.types.${type}`)} />
      <PositionRow alert={alert} />
      <DetailRow icon={UserIcon} text={mobile === null ? name : `${name} · ${formatMobile(mobile)}`} />
    </Card>
  );
}

function PositionRow({ alert }: { alert: LocalAlert }): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useTimeFormat();
  const { fix, receipt } = alert;
  if (!fix) return <DetailRow icon={MapPinIcon} text={t('sos.noLocation')} />;

  const coordinates = formatCoordinates(fix);
  const text =
    fix.accuracyM === null ? coordinates : t('sos.position', { coordinates, accuracyM: Math.ceil(fix.accuracyM) });
  const time = formatRecentTime(new Date(fix.takenAtMs));
  const ageLabel = hasFreshFix(alert) ? undefined : t('sos.lastKnownAt', { time });
  const label = receipt && findUnsentFix(alert) ? t('sos.locationNotSent') : ageLabel;
  return <DetailRow icon={MapPinIcon} label={label} text={text} />;
}
