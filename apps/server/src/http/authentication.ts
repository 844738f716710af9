import { hasPermission, type Permission, type Role, type User } from '@civic/contract';
import { parseCookie } from 'cookie';
import type { CookieOptions, Request } from 'express';
import type { Dependencies } from '../dependencies';
import { findSessionUser } from '../features/accounts/sessions';
import { RequestError } from './RequestError';

export const SESSION_COOKIE_NAME = 'civic_session';

export function getSessionCookieOptions({ isCookieSecure }: Dependencies): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: isCookieSecure };
}

/** Returns the app's bearer token, else the console's cookie token. */
function readSessionToken(request: Request): string | undefined {
  const { authorization, cookie = '' } = request.headers;
  if (authorization !== undefined) return /^Bearer (\S+)$/i.exec(authorization)?.[1];
  // SameSite still sends the cookie with requests from sibling subdomains, which other departments may run.
  const isCrossOrigin = ['same-site', 'cross-site'].includes(request.get('Sec-Fetch-Site') ?? '');
  return isCrossOrigin ? undefined : parseCookie(cookie)[SESSION_COOKIE_NAME];
}

export function requireSessionToken(request: Request): string {
  const token = readSessionToken(request);
  if (token === undefined) throw new RequestError('invalidSession', 'Session token is missing');
  return token;
}

export async function requireUser(dependencies: Dependencies, request: Request): Promise<User> {
  const user = await findSessionUser(dependencies, requireSessionToken(request));
  if (!user) throw new RequestError('invalidSession', 'Session token is unknown, expired or revoked');
  return user;
}

export async function requireRole(dependencies: Dependencies, request: Request, role: Role): Promise<User> {
  const user = await requireUser(dependencies, request);
  if (user.role !== role) throw new RequestError('forbidden', `Route requires role=${role}`);
  return user;
}

export async function requirePermission(
  dependencies: Dependencies,
  request: Request,
  permission: Permission,
): Promise<User> {
  const user = await requireRole(dependencies, request, 'official');
  if (!hasPermission(user, permission)) throw new RequestError('forbidden', `Route requires permission=${permission}`);
  return user;
}
