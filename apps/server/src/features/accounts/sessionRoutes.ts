import { registerRequestSchema, sessionSchema, signInRequestSchema, userSchema } from '@civic/contract';
import type { Request, Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { getSessionCookieOptions, requireSessionToken, SESSION_COOKIE_NAME } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { enforceRateLimit, getClientAddress } from '../../http/rateLimit';
import { RequestError } from '../../http/RequestError';
import { sendJson } from '../../http/sendJson';
import { lockVerifiedUser, type SignInAttempt, verifyAppCredentials, verifyLocalCredentials } from './credentials';
import { ACCOUNT_LIMITS, ADDRESS_LIMITS } from './rateLimits';
import { createCitizen } from './registration';
import { createSession, deleteSession } from './sessions';
import type { UserRow } from './tables';

export function addSessionRoutes(router: Router, dependencies: Dependencies): void {
  const cookieOptions = getSessionCookieOptions(dependencies);

  /** The lock keeps a sign-in that races with a password reset from creating a session after the revocation. */
  function startSession(verifiedUser: UserRow, clientType: 'app' | 'console'): Promise<string> {
    return dependencies.database.transaction().execute(async (transaction) => {
      await lockVerifiedUser(transaction, verifiedUser);
      return createSession({ ...dependencies, database: transaction }, verifiedUser.uid, clientType);
    });
  }

  router.post('/auth/register', async (request, response) => {
    const body = parseRequest(registerRequestSchema, request.body);
    await enforceRateLimit(dependencies, ADDRESS_LIMITS.registration, getClientAddress(request));
    await enforceRateLimit(dependencies, ACCOUNT_LIMITS.registration, body.email);
    const user = await createCitizen(dependencies, body);
    const token = await createSession(dependencies, user.uid, 'app');
    sendJson(response.status(201), sessionSchema, { token, user });
  });

  router.post('/auth/login', async (request, response) => {
    const user = await verifyAppCredentials(dependencies, parseSignInAttempt(request));
    sendJson(response, sessionSchema, { token: await startSession(user, 'app'), user });
  });

  router.post('/auth/console-login', async (request, response) => {
    const user = await verifyLocalCredentials(dependencies, parseSignInAttempt(request));
    if (user.role !== 'official') throw new RequestError('forbidden', 'The console requires role=official');
    response.cookie(SESSION_COOKIE_NAME, await startSession(user, 'console'), cookieOptions);
    sendJson(response, userSchema, user);
  });

  router.post('/auth/logout', async (request, response) => {
    await deleteSession(dependencies, requireSessionToken(request));
    response.clearCookie(SESSION_COOKIE_NAME, cookieOptions).sendStatus(204);
  });
}

function parseSignInAttempt(request: Request): SignInAttempt {
  return { ...parseRequest(signInRequestSchema, request.body), clientAddress: getClientAddress(request) };
}
