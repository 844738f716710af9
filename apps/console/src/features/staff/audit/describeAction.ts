import {
  type AuditDetails,
  type AuditEntry,
  type Category,
  formatCityDate,
  type Official,
  parseCityIsoDate,
  STATUS_LABELS,
  type SystemName,
} from '@civic/contract';
import { formatList } from '../../../ui/formatList';
import { formatQuantity } from '../../../ui/formatQuantity';
import { DATASET_LABELS } from '../../imports/labels';
import { formatPermissions, formatWorkload } from '../labels';

export interface DescriptionContext {
  now: Date;
  categories: Category[];
  officials: Official[];
}

/** The other fields' names are words already. */
const FIELD_NOUNS: Record<string, string> = { wardNos: 'wards', mobile: 'mobile number' };

const RECORD_NOUNS: Record<AuditDetails<'saveCityRecord'>['dataset'], string> = {
  bins: 'bin',
  wifi: 'Wi-Fi hotspot',
  callbox: 'call box',
  toilet: 'toilet',
  keyLocation: 'key location',
  contacts: 'contact',
  areas: 'area',
  categories: 'category',
  metrics: 'figure',
};

const DELIVERY_NOUNS: Partial<Record<SystemName, string>> = {
  commandCentre: 'SOS alert',
  grievance: 'complaint',
  mail: 'email',
  push: 'push notification',
};

/** Returns the rest of a sentence that starts with the name of the actor of `entry`. */
export function describeAction(entry: AuditEntry, context: DescriptionContext): string {
  const { action, details } = entry;
  const subject = entry.subjectName ?? 'a resident';
  switch (action) {
    case 'addOfficial':
      return `added ${subject} with ${formatPermissions(details.permissions)}`;
    case 'editOfficial':
      return `changed the ${formatList(details.fieldNames.map((name) => FIELD_NOUNS[name] ?? name))} of ${subject}`;
    case 'changePermissions':
      return describePermissionChange(details, subject);
    case 'changeOfficialEmail':
      return `changed the email of ${subject} from ${details.before} to ${details.after}`;
    case 'resendInvitation':
      return `sent ${subject} a new invitation`;
    case 'deactivateOfficial':
      return `deactivated ${subject}${describeHandover(details)}`;
    case 'reactivateOfficial':
      return `reactivated ${subject}`;
    case 'issueAdministratorCode':
      return `issued a code that sets the password of ${subject}`;
    case 'listHealthUpdates':
      return `${details.hasSearch ? 'searched' : 'viewed'} the health updates of ${details.wardNo ? `Ward ${details.wardNo}` : 'all wards'}`;
    case 'readHealthHistory':
      return `read the health history of ${subject}`;
    case 'exportComplaints':
      return describeExport(details, context);
    case 'hideFeedPhoto':
      return `hid a photo of ${details.complaintId ?? 'a complaint'} from the feed`;
    case 'showFeedPhoto':
      return `put a photo of ${details.complaintId ?? 'a complaint'} back in the feed`;
    case 'saveCityRecord':
      return describeRecordChange(details);
    case 'importCityData':
      return describeImport(details);
    case 'replaceWardBoundaries':
      if (details.wardCount === 0) return 'removed the ward boundaries';
      return `uploaded the boundaries of ${formatQuantity(details.wardCount, 'ward')}`;
    case 'retryDeliveries':
      return `retried the delivery of ${formatQuantity(details.deliveryCount, DELIVERY_NOUNS[details.system] ?? 'request')}`;
  }
}

function describePermissionChange({ before, after }: AuditDetails<'changePermissions'>, subject: string): string {
  const granted = after.filter((permission) => !before.includes(permission));
  const revoked = before.filter((permission) => !after.includes(permission));
  if (granted.length === 0) return `took ${formatPermissions(revoked)} away from ${subject}`;
  const grant = `gave ${formatPermissions(granted)} to ${subject}`;
  return revoked.length === 0 ? grant : `${grant}, and took away ${formatPermissions(revoked)}`;
}

function describeHandover(details: AuditDetails<'deactivateOfficial'>): string {
  const workload = formatWorkload(details);
  if (workload === '') return '';
  return details.successorName
    ? `, and handed ${workload} to ${details.successorName}`
    : `, leaving ${workload} unassigned`;
}

function describeRecordChange({ dataset, name, change }: AuditDetails<'saveCityRecord'>): string {
  // A figure has no inactive state.
  const verb = dataset === 'metrics' && change === 'deactivated' ? 'removed' : change;
  return `${verb} the ${RECORD_NOUNS[dataset]} “${name}”`;
}

function describeImport({ dataset, createdCount, updatedCount }: AuditDetails<'importCityData'>): string {
  const rowCounts = [formatQuantity(createdCount, 'new row'), formatQuantity(updatedCount, 'changed row')];
  return `imported ${DATASET_LABELS[dataset]}: ${formatList(rowCounts)}`;
}

function describeExport(
  details: AuditDetails<'exportComplaints'>,
  { now, categories, officials }: DescriptionContext,
): string {
  const { view, wardNo, category, status, officerUid, from, to, hasSearch } = details;
  const filters = [
    wardNo && `Ward ${wardNo}`,
    category && (categories.find(({ code }) => code === category)?.name ?? 'one category'),
    status && STATUS_LABELS[status],
    officerUid && `assigned to ${officials.find(({ uid }) => uid === officerUid)?.name ?? 'one officer'}`,
    from && `from ${formatCityDate(parseCityIsoDate(from), now, 'en')}`,
    to && `until ${formatCityDate(parseCityIsoDate(to), now, 'en')}`,
    hasSearch && 'matching a search',
  ].filter(Boolean);
  const description = `exported ${view === 'mine' ? 'their own' : view} complaints`;
  return filters.length === 0 ? description : `${description} (${filters.join(', ')})`;
}
