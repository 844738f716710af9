import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { assignToDemoOfficer, createCitizen, reportIssue } from './api';
import { createIssue, getQueueRows, getTimelineEvents, signInToConsole } from './console';

/** The options of `createIssue` for a complaint in the locality feed of MVP Colony. */
export const SANITATION_FIELDS = {
  kind: 'sanitation',
  category: 'streetNotSwept',
  areaId: 'mvp-colony',
  name: 'Lakshmi Rao',
  mobile: '9000000017',
  photoNames: ['garbageDump'],
};

/** Opens the panel of a complaint beside a queue that lists only that complaint. */
async function openComplaintUrl(page, serverUrl, username, { id, complaintId }) {
  await signInToConsole(page, serverUrl, username, `complaints/${id}?search=${complaintId}`);
  await getTimelineEvents(page).first().waitFor();
  await expect(getQueueRows(page)).toHaveCount(1);
}

/** Creates an issue and opens it as the supervisor. */
export async function openNewIssue(page, serverUrl, options = {}) {
  const complaint = await createIssue(serverUrl, options);
  await openComplaintUrl(page, serverUrl, 'supervisor', complaint);
  return complaint;
}

/** Creates an issue, assigns it to the demo officer (S. Naidu) and opens it as `username`. */
export async function openAssignedIssue(page, serverUrl, username) {
  const complaint = await createIssue(serverUrl);
  await assignToDemoOfficer(serverUrl, complaint);
  await openComplaintUrl(page, serverUrl, username, complaint);
  return complaint;
}

/** Creates an issue for each entry of `fieldSets`, and lists only those, newest first, to the supervisor. */
export async function openNewIssueList(page, serverUrl, fieldSets) {
  const citizen = await createCitizen(serverUrl);
  const keyword = `lane${randomUUID().slice(0, 8)}`;
  const complaints = [];
  for (const fields of fieldSets) {
    complaints.push(await reportIssue(citizen, { description: `At the end of ${keyword}`, ...fields }));
  }
  await signInToConsole(page, serverUrl, 'supervisor', `complaints?search=${keyword}`);
  await getQueueRows(page).first().waitFor();
  return complaints.reverse();
}
