import { mobileSchema, type Official, officialStateSchema, PERMISSIONS, queueQuerySchema } from '@civic/contract';
import * as z from 'zod';
import { matchesSearch } from '../../../ui/matchesSearch';
import { type UrlFilters, useUrlFilters } from '../../../ui/useUrlFilters';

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

function isSearchMatch({ name, username, email, mobile, designation, department }: Official, search: string): boolean {
  const fields = [name, username, email, mobile, designation, department];
  return matchesSearch(fields, mobileSchema.safeParse(search).data ?? search);
}
