import type { SystemName } from '@civic/contract';
import {
  BellIcon,
  EnvelopeSimpleIcon,
  type Icon,
  IdentificationCardIcon,
  ReceiptIcon,
  SirenIcon,
  TrayIcon,
  WindIcon,
} from '@phosphor-icons/react';

export const SYSTEM_STATUS_PATH = '/settings/system-status';

interface SystemDescription {
  name: string;
  icon: Icon;
  purpose: string;
  /** What residents and officials notice while the system fails. */
  outageEffect: string;
}

export const SYSTEMS: Record<SystemName, SystemDescription> = {
  commandCentre: {
    name: 'Command centre',
    icon: SirenIcon,
    purpose: 'Receives SOS alerts',
    outageEffect: 'Alerts still reach the SOS desk. Operators must pass them on themselves.',
  },
  grievance: {
    name: 'Grievance system',
    icon: TrayIcon,
    purpose: 'Issues complaint IDs',
    outageEffect: 'Complaints are still accepted and worked on. Their IDs follow later.',
  },
  portal: {
    name: 'Citizen portal',
    icon: IdentificationCardIcon,
    purpose: 'Checks first sign-ins',
    outageEffect: 'Portal users cannot sign in for the first time. Existing accounts still work.',
  },
  tax: {
    name: 'Tax system',
    icon: ReceiptIcon,
    purpose: 'Supplies tax bills',
    outageEffect: 'Residents see their last fetched bills and cannot add a tax account.',
  },
  sensors: {
    name: 'Sensor feed',
    icon: WindIcon,
    purpose: 'Supplies air quality',
    outageEffect: 'After 2 hours the app shows no recent air quality reading.',
  },
  mail: {
    name: 'Mail',
    icon: EnvelopeSimpleIcon,
    purpose: 'Sends password codes',
    outageEffect: 'Password reset codes and staff invitations do not arrive.',
  },
  push: {
    name: 'Push notifications',
    icon: BellIcon,
    purpose: 'Sends updates to phones',
    outageEffect: 'Phones are not alerted. Notifications still appear inside the app.',
  },
};
