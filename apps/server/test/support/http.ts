import { getAuthorizationHeaders } from '@civic/contract';

/** Returns the raw Response, for tests of what the contract's client would hide or cannot send. */
export function fetchRaw(connection, path, init = {}) {
  const headers = { ...getAuthorizationHeaders(connection), ...init.headers };
  return fetch(connection.baseUrl + path, { ...init, headers });
}

export function postRawJson(connection, path, body) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return fetchRaw(connection, path, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: text });
}
