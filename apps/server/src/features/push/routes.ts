import { pushTokenRequestSchema } from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireSessionToken, requireUser } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { savePushToken } from './tokens';

export function addPushRoutes(router: Router, dependencies: Dependencies): void {
  router.put('/me/push-token', async (request, response) => {
    await requireUser(dependencies, request);
    const { pushToken } = parseRequest(pushTokenRequestSchema, request.body);
    await savePushToken(dependencies.database, requireSessionToken(request), pushToken);
    response.sendStatus(204);
  });
}
