import type { ComplaintStatus } from '@civic/contract/phone';
import { statusAppearances, type StatusIconName } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import type { IconTileProps } from '../../ui/IconTile';

const ICONS: Record<StatusIconName, Icon> = {
  ArrowCounterClockwise: ArrowCounterClockwiseIcon,
  Check: CheckIcon,
  Checks: ChecksIcon,
  Tray: TrayIcon,
  User: UserIcon,
  Wrench: WrenchIcon,
};

export function getStatusTile(status: ComplaintStatus): IconTileProps {
  const { iconName, tone } = statusAppearances[status];
  return { icon: ICONS[iconName], tone };
}

export function StatusBadge({ status }: { status: ComplaintStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...getStatusTile(status)} label={t(`complaints.statuses.${status}`)} />;
}
