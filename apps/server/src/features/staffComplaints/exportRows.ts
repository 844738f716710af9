import {
  formatCityTimestamp,
  formatMobile,
  RESOLUTION_LABELS,
  STATUS_LABELS,
  type EscalationReason,
} from '@civic/contract';
import { sql, type RawBuilder } from 'kysely';
import { ASSIGNEE_NAME } from '../complaints/queries';
import type { ComplaintRow } from '../complaints/tables';
import { FOLLOWER_COUNT } from '../following/queries';
import type { ComplaintsQuery } from './filters';

const STORED_COLUMNS = [
  'id',
  'complaintId',
  'status',
  'resolutionCode',
  'description',
  'wardNo',
  'locality',
  'landmark',
  'binId',
  'lat',
  'lng',
  'name',
  'mobile',
  'createdAt',
  'dueAt',
  'resolvedAt',
  'reopenCount',
  'rating',
] as const;

interface ExportRow extends Pick<ComplaintRow, (typeof STORED_COLUMNS)[number]> {
  categoryName: string;
  assigneeName: string | null;
  followerCount: number;
  overdueEscalatedAt: Date | null;
  reopenEscalatedAt: Date | null;
}

/** Maps the header of each column to the function that returns its cell. */
export const EXPORT_COLUMNS: Record<string, (row: ExportRow) => string | number | null> = {
  'Complaint ID': (row) => row.complaintId,
  Category: (row) => row.categoryName,
  Status: (row) => STATUS_LABELS[row.status],
  Outcome: (row) => row.resolutionCode && RESOLUTION_LABELS[row.resolutionCode],
  Description: (row) => row.description,
  Ward: (row) => row.wardNo,
  Locality: (row) => row.locality,
  Landmark: (row) => row.landmark,
  // A spreadsheet would read a bare "7-12" as a date.
  Bin: (row) => row.binId && `Bin ${row.binId}`,
  Latitude: (row) => row.lat,
  Longitude: (row) => row.lng,
  'Reported by': (row) => row.name,
  // A spreadsheet would show ten bare digits as 9.85E+09.
  Mobile: (row) => row.mobile && formatMobile(row.mobile),
  Officer: (row) => row.assigneeName,
  'Registered (IST)': (row) => formatCityTimestamp(row.createdAt),
  'Due (IST)': (row) => row.dueAt && formatCityTimestamp(row.dueAt),
  'Resolved (IST)': (row) => row.resolvedAt && formatCityTimestamp(row.resolvedAt),
  'Escalated as overdue (IST)': (row) => row.overdueEscalatedAt && formatCityTimestamp(row.overdueEscalatedAt),
  'Escalated as reopened twice (IST)': (row) => row.reopenEscalatedAt && formatCityTimestamp(row.reopenEscalatedAt),
  'Times reopened': (row) => row.reopenCount,
  Followers: (row) => row.followerCount,
  Rating: (row) => row.rating,
  Reference: (row) => row.id,
};

export function selectExportRows(query: ComplaintsQuery): Promise<ExportRow[]> {
  return query
    .select([
      ...STORED_COLUMNS,
      sql<string>`(select name from categories where code = complaints.category)`.as('categoryName'),
      ASSIGNEE_NAME,
      FOLLOWER_COUNT,
      buildEscalationTime('overdue').as('overdueEscalatedAt'),
      buildEscalationTime('secondReopen').as('reopenEscalatedAt'),
    ])
    .execute();
}

function buildEscalationTime(reason: EscalationReason): RawBuilder<Date | null> {
  return sql`(select at from complaint_escalations where complaint_uuid = complaints.id and reason = ${reason})`;
}
