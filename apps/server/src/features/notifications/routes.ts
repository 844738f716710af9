import {
  idParamsSchema,
  markReadRequestSchema,
  notificationListQuerySchema,
  notificationPageSchema,
} from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireUser } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { markNotificationsRead, selectNotifications } from './queries';

export function addNotificationRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.get('/notifications', async (request, response) => {
    const user = await requireUser(dependencies, request);
    const { language = user.language, cursor } = parseRequest(notificationListQuerySchema, request.query);
    sendJson(
      response,
      notificationPageSchema,
      await selectNotifications(database, { uid: user.uid, language, cursor }),
    );
  });

  router.post('/notifications/:id/read', async (request, response) => {
    const user = await requireUser(dependencies, request);
    const { id } = parseRequest(idParamsSchema, request.params);
    await markNotificationsRead(database, user.uid, id, parseRequest(markReadRequestSchema, request.body));
    response.sendStatus(204);
  });
}
