import { sql } from 'kysely';

/** The complaints of the whole city, of one ward or of one officer. Only the key of `dimension` can be set. */
export interface Group {
  dimension: 'city' | 'ward' | 'officer';
  wardNo: number | null;
  assignedTo: string | null;
}

export const GROUPING_SETS = sql`grouping sets ((), ward_no, assigned_to)`;

/** Selects the fields of `Group` in a query that is grouped by GROUPING_SETS. */
export const GROUP_COLUMNS = sql`
  case when grouping(ward_no) = 0 then 'ward' when grouping(assigned_to) = 0 then 'officer' else 'city' end as dimension,
  ward_no,
  assigned_to
`;

export function getGroupKey({ dimension, wardNo, assignedTo }: Group): string {
  return `${dimension}:${wardNo ?? assignedTo}`;
}
