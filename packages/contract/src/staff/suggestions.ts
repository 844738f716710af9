import type { Officer, OfficerWorkload } from './assignment';

interface ComplaintScope {
  wardNo: number | null;
  /** The department of the complaint's category. */
  department: string | undefined;
}

/**
 * Orders the active officers by the complaint's department, then whether they can sign in, then the complaint's ward,
 * then the fewest open complaints.
 */
export function rankOfficers(officers: OfficerWorkload[], { wardNo, department }: ComplaintScope): Officer[] {
  return officers
    .filter(({ active }) => active)
    .map((officer) => ({
      ...officer,
      isInDepartment: department !== undefined && officer.department?.toLowerCase() === department.toLowerCase(),
      isInWard: wardNo !== null && officer.wardNos.includes(wardNo),
    }))
    .sort(
      (a, b) =>
        Number(b.isInDepartment) - Number(a.isInDepartment) ||
        Number(a.isInvited) - Number(b.isInvited) ||
        Number(b.isInWard) - Number(a.isInWard) ||
        a.openComplaintCount - b.openComplaintCount,
    );
}

/** Nobody is suggested from another department. */
export function findSuggestedOfficer(rankedOfficers: Officer[]): Officer | undefined {
  return rankedOfficers.find(({ isInDepartment }) => isInDepartment);
}

/** Returns an officer's uid, or undefined, for each complaint. Each suggestion adds to that officer's workload. */
export function suggestOfficers(officers: OfficerWorkload[], complaints: ComplaintScope[]): (string | undefined)[] {
  const workloads = officers.map((officer) => ({ ...officer }));
  return complaints.map((complaint) => {
    const suggestedUid = findSuggestedOfficer(rankOfficers(workloads, complaint))?.uid;
    const workload = workloads.find(({ uid }) => uid === suggestedUid);
    if (workload) workload.openComplaintCount++;
    return suggestedUid;
  });
}
