import { registerRequestSchema, sessionSchema, signInRequestSchema, userSchema } from '@civic/contract';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { getSessionCookieOptions, readSessionToken, requireUser, SESSION_COOKIE_NAME } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { RequestError } from '../../http/RequestError';
import { sendJson } from '../../http/sendJson';
import { createCitizen, verifyCredentials } from './service';
import { createSession, deleteSession } from './sessions';

export function createAccountRoutes(dependencies: Dependencies): Router {
  const router = Router();
  const cookieOptions = getSessionCookieOptions(dependencies);

  router.post('/auth/register', async (request, response) => {
    const user = await createCitizen(dependencies, parseRequest(registerRequestSchema, request.body));
    const token = await createSession(dependencies, user.uid, 'app');
    sendJson(response.status(201), sessionSchema, { token, user });
  });

  router.post('/auth/login', async (request, response) => {
    const user = await verifyCredentials(dependencies, parseRequest(signInRequestSchema, request.body));
    const token = await createSession(dependencies, user.uid, 'app');
    sendJson(response, sessionSchema, { token, user });
  });

  router.post('/auth/console-login', async (request, response) => {
    const user = await verifyCredentials(dependencies, parseRequest(signInRequestSchema, request.body));
    if (user.role !== 'official') throw new RequestError('forbidden', 'The console requires role=official');
    response.cookie(SESSION_COOKIE_NAME, await createSession(dependencies, user.uid, 'console'), cookieOptions);
    sendJson(response, userSchema, user);
  });

  router.post('/auth/logout', async (request, response) => {
    const token = readSessionToken(request);
    if (token === undefined) throw new RequestError('invalidSession', 'Session token is missing');
    await deleteSession(dependencies, token);
    response.clearCookie(SESSION_COOKIE_NAME, cookieOptions).sendStatus(204);
  });

  router.get('/me', async (request, response) => {
    sendJson(response, userSchema, await requireUser(dependencies, request));
  });

  return router;
}
