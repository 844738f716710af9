import { mobileSchema, type Official, officialStateSchema, PERMISSIONS, queueQuerySchema } from '@civic/contract';
import * as z from 'zod';
import { type UrlFilters, useUrlFilters } from '../useUrlFilters';

const staffFiltersSchema = queueQuerySchema.pick({ search: true, wardNo: true }).extend({
  state: officialStateSchema.optional(),
  department: z.string().min(1).optional(),
  permission: z.enum(PERMISSIONS).optional(),
});

type StaffFilters = z.infer<typeof staffFiltersSchema>;

export function useStaffFilters(): UrlFilters<StaffFilters> {
  return useUrlFilters(staffFiltersSchema);
}

export function filterOfficials(officials: Official[], filters: StaffFilters): Official[] {
  const { state, wardNo, department, permission, search } = filters;
  return officials.filter(
    (official) =>
      (!state || official.state === state) &&
      (!wardNo || official.wardNos.includes(wardNo)) &&
      (!department || official.department === department) &&
      (!permission || official.permissions.includes(permission)) &&
      (!search || isSearchMatch(official, search)),
  );
}

/** Every term must occur. Full stops separate terms, so "S.Naidu" finds "S. Naidu". */
function isSearchMatch({ name, username, email, mobile, designation, department }: Official, search: string): boolean {
  const searchableText = [name, username, email, mobile, designation, department].join(' ').toLowerCase();
  const terms = (mobileSchema.safeParse(search).data ?? search).toLowerCase().split(/[\s.]+/);
  return terms.every((term) => searchableText.includes(term));
}
