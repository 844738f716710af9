import { CITY_TIME_ZONE, type EscalationReason, RESOLUTION_LABELS, STATUS_LABELS } from '@civic/contract';
import { type Expression, sql } from 'kysely';
import { ASSIGNEE_NAME } from '../complaints/queries';
import { FOLLOWER_COUNT } from '../following/queries';
import type { ComplaintsQuery } from './filters';

export interface ExportRow {
  id: string;
  cells: (string | number | null)[];
}

/** Maps the header of each column to the expression of its cell. */
export const EXPORT_COLUMNS: Record<string, Expression<unknown>> = {
  'Complaint ID': sql`complaint_id`,
  Category: sql`(select name from categories where code = complaints.category)`,
  Status: buildLabel(sql`status`, STATUS_LABELS),
  Outcome: buildLabel(sql`resolution_code`, RESOLUTION_LABELS),
  Description: sql`description`,
  Ward: sql`ward_no`,
  Locality: sql`locality`,
  Landmark: sql`landmark`,
  // A spreadsheet would read a bare "7-12" as a date.
  Bin: sql`'Bin ' || bin_id`,
  Latitude: sql`lat`,
  Longitude: sql`lng`,
  'Reported by': sql`name`,
  // A spreadsheet would show ten bare digits as 9.85E+09.
  Mobile: sql`left(mobile, 5) || ' ' || substr(mobile, 6)`,
  Officer: ASSIGNEE_NAME.expression,
  'Registered (IST)': buildCityTimestamp(sql`created_at`),
  'Due (IST)': buildCityTimestamp(sql`due_at`),
  'Resolved (IST)': buildCityTimestamp(sql`resolved_at`),
  'Escalated as overdue (IST)': buildCityTimestamp(buildEscalationTime('overdue')),
  'Escalated as reopened twice (IST)': buildCityTimestamp(buildEscalationTime('secondReopen')),
  'Times reopened': sql`reopen_count`,
  Followers: FOLLOWER_COUNT.expression,
  Rating: sql`rating`,
  Reference: sql`id`,
};

/** PostgreSQL formats the cells and sends them as one array, because Node's single thread limits concurrent exports. */
export function selectExportRows(query: ComplaintsQuery): Promise<ExportRow[]> {
  const cells = sql<ExportRow['cells']>`json_build_array(${sql.join(Object.values(EXPORT_COLUMNS))})`;
  return query.select(['id', cells.as('cells')]).execute();
}

function buildLabel(code: Expression<unknown>, labelsByCode: Record<string, string>): Expression<string | null> {
  return sql`${JSON.stringify(labelsByCode)}::jsonb ->> ${code}`;
}

/** Example: "2027-01-05 14:10:00", which a spreadsheet reads as a date and time in every locale. */
function buildCityTimestamp(instant: Expression<unknown>): Expression<string | null> {
  return sql`to_char(${instant} at time zone ${CITY_TIME_ZONE}, 'YYYY-MM-DD HH24:MI:SS')`;
}

function buildEscalationTime(reason: EscalationReason): Expression<Date | null> {
  return sql`(select at from complaint_escalations where complaint_uuid = complaints.id and reason = ${reason})`;
}
