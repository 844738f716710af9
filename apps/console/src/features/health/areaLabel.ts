import type { StaffHealthUpdate } from '@civic/contract';

export function getAreaLabel({ area, wardNo }: StaffHealthUpdate): string {
  return area === null ? 'No area given' : `${area}, Ward ${wardNo}`;
}
