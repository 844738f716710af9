import type { Official, OfficialState, Permission } from '@civic/contract';
import { HeartbeatIcon, type Icon, MapPinIcon, SirenIcon, TrayIcon, UsersIcon } from '@phosphor-icons/react';
import { formatList } from '../../ui/formatList';
import { formatQuantity } from '../../ui/formatQuantity';

export const PERMISSION_DETAILS: Record<Permission, { label: string; description: string; icon: Icon }> = {
  assignComplaints: {
    label: 'Assign complaints',
    description: 'Sees every complaint and who sent it. Assigns and exports them.',
    icon: TrayIcon,
  },
  handleSos: {
    label: 'Answer SOS',
    description: 'Hears new alerts, and sees each caller’s name, number and position.',
    icon: SirenIcon,
  },
  readHealth: {
    label: 'Read health updates',
    description: 'Sees the symptoms of residents in quarantine. Every view is logged.',
    icon: HeartbeatIcon,
  },
  editCityData: {
    label: 'Edit city data',
    description: 'Changes bins, places, contacts, figures, categories and wards.',
    icon: MapPinIcon,
  },
  manageStaff: {
    label: 'Manage staff',
    description: 'Adds and deactivates officials, and can give anyone any permission.',
    icon: UsersIcon,
  },
};

export const STATE_LABELS: Record<OfficialState, string> = {
  active: 'Active',
  invited: 'Invited',
  deactivated: 'Deactivated',
};

/** Example: “Answer SOS” and “Manage staff”. */
export function formatPermissions(permissions: Permission[]): string {
  return formatList(permissions.map((permission) => `“${PERMISSION_DETAILS[permission].label}”`)) || 'no permissions';
}

/** Example: "6 open tasks and 1 bin". Empty if both counts are 0. */
export function formatWorkload({ openTaskCount, binCount }: Pick<Official, 'openTaskCount' | 'binCount'>): string {
  return formatList([
    ...(openTaskCount > 0 ? [formatQuantity(openTaskCount, 'open task')] : []),
    ...(binCount > 0 ? [formatQuantity(binCount, 'bin')] : []),
  ]);
}
