import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import type { OfficialEdit } from './edits';
import {
  type DeactivationRequest,
  type Official,
  officialListSchema,
  type OfficialRequest,
  officialSchema,
} from './schemas';

/** A deactivation takes a few milliseconds for each open task. */
const DEACTIVATION_TIMEOUT_MS = 60_000;

function getOfficialPath(uid: string): string {
  return `/staff/officials/${encodeURIComponent(uid)}`;
}

/** Lists every official by name, the deactivated ones last. */
export function listOfficials(connection: Connection): Promise<Page<Official>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/officials' }, officialListSchema);
}

/** Mails the official a code with which they set their password. */
export function addOfficial(connection: Connection, body: OfficialRequest): Promise<Official> {
  return sendRequest(connection, { method: 'POST', path: '/staff/officials', body }, officialSchema);
}

export function editOfficial(connection: Connection, uid: string, body: OfficialEdit): Promise<Official> {
  return sendRequest(connection, { method: 'POST', path: getOfficialPath(uid), body }, officialSchema);
}

export function resendInvitation(connection: Connection, uid: string): Promise<Official> {
  return sendRequest(connection, { method: 'POST', path: `${getOfficialPath(uid)}/invitation` }, officialSchema);
}

export function deactivateOfficial(connection: Connection, uid: string, body: DeactivationRequest): Promise<Official> {
  const path = `${getOfficialPath(uid)}/deactivate`;
  return sendRequest(connection, { method: 'POST', path, body, timeoutMs: DEACTIVATION_TIMEOUT_MS }, officialSchema);
}

export function reactivateOfficial(connection: Connection, uid: string): Promise<Official> {
  return sendRequest(connection, { method: 'POST', path: `${getOfficialPath(uid)}/reactivate` }, officialSchema);
}
