import { type OfficerWorkload, type StaffComplaintSummary, suggestOfficers } from '@civic/contract';
import { useState } from 'react';
import { useCategories } from '../../city/queries';

export interface PlannedRow {
  complaint: StaffComplaintSummary;
  department: string | undefined;
  /** Undefined leaves the complaint as it is. */
  officer: OfficerWorkload | undefined;
  suggestedUid: string | undefined;
}

export interface AssignmentPlan {
  /** The rows that need the supervisor's choice come first. */
  rows: PlannedRow[];
  hasRowChoices: boolean;
  /** The officer who replaces the suggestions. */
  commonUid: string | undefined;
  setRowOfficer: (id: string, officerUid: string | undefined) => void;
  setCommonOfficer: (officerUid: string | undefined) => void;
}

/** Only unassigned complaints get a suggestion, so that selecting a whole page takes no work from its officer. */
export function useAssignmentPlan(complaints: StaffComplaintSummary[], officers: OfficerWorkload[]): AssignmentPlan {
  const departments = new Map(useCategories().map(({ code, department }) => [code, department]));
  const [commonUid, setCommonUid] = useState<string>();
  const [chosenUids, setChosenUids] = useState(new Map<string, string | undefined>());

  const unassignedComplaints = complaints.filter(({ assignedTo }) => assignedTo === null);
  const scopes = unassignedComplaints.map(({ wardNo, category }) => ({
    wardNo,
    department: departments.get(category),
  }));
  const suggestedUids = suggestOfficers(officers, scopes);

  function planRow(complaint: StaffComplaintSummary): PlannedRow {
    const suggestedUid = suggestedUids[unassignedComplaints.indexOf(complaint)];
    const officerUid = chosenUids.has(complaint.id) ? chosenUids.get(complaint.id) : (commonUid ?? suggestedUid);
    const officer = officers.find(({ uid }) => uid === officerUid && uid !== complaint.assignedTo);
    return { complaint, department: departments.get(complaint.category), officer, suggestedUid };
  }

  return {
    rows: complaints.map(planRow).sort((a, b) => Number(isChoiceNeeded(b)) - Number(isChoiceNeeded(a))),
    hasRowChoices: chosenUids.size > 0,
    commonUid,
    setRowOfficer: (id, officerUid) => setChosenUids(new Map(chosenUids).set(id, officerUid)),
    setCommonOfficer(officerUid) {
      setCommonUid(officerUid);
      setChosenUids(new Map());
    },
  };
}

/** Whether the complaint has neither an officer nor a suggestion. */
function isChoiceNeeded({ complaint, suggestedUid }: PlannedRow): boolean {
  return complaint.assignedTo === null && suggestedUid === undefined;
}
