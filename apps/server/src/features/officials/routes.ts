import {
  deactivationRequestSchema,
  officialEditSchema,
  officialListSchema,
  officialParamsSchema,
  officialRequestSchema,
  officialSchema,
} from '@civic/contract';
import type { Request, Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requirePermission } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { deactivateAccount, reactivateAccount } from './activation';
import type { StaffAction } from './changeOfficial';
import { repeatInvitation } from './invitations';
import { getOfficial, selectOfficials } from './queries';
import { insertOfficial, updateOfficial } from './saveOfficial';

export function addOfficialRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  async function authorizeAction(request: Request): Promise<StaffAction> {
    const actor = await requirePermission(dependencies, request, 'manageStaff');
    return { actor, uid: parseRequest(officialParamsSchema, request.params).uid };
  }

  router.get('/staff/officials', async (request, response) => {
    await requirePermission(dependencies, request, 'manageStaff');
    sendJson(response, officialListSchema, { items: await selectOfficials(database), nextCursor: null });
  });

  router.post('/staff/officials', async (request, response) => {
    const actor = await requirePermission(dependencies, request, 'manageStaff');
    const uid = await insertOfficial(dependencies, actor, parseRequest(officialRequestSchema, request.body));
    sendJson(response.status(201), officialSchema, await getOfficial(database, uid));
  });

  router.post('/staff/officials/:uid', async (request, response) => {
    const action = await authorizeAction(request);
    await updateOfficial(dependencies, action, parseRequest(officialEditSchema, request.body));
    sendJson(response, officialSchema, await getOfficial(database, action.uid));
  });

  router.post('/staff/officials/:uid/invitation', async (request, response) => {
    const action = await authorizeAction(request);
    await repeatInvitation(dependencies, action);
    sendJson(response, officialSchema, await getOfficial(database, action.uid));
  });

  router.post('/staff/officials/:uid/deactivate', async (request, response) => {
    const action = await authorizeAction(request);
    await deactivateAccount(dependencies, action, parseRequest(deactivationRequestSchema, request.body));
    sendJson(response, officialSchema, await getOfficial(database, action.uid));
  });

  router.post('/staff/officials/:uid/reactivate', async (request, response) => {
    const action = await authorizeAction(request);
    await reactivateAccount(dependencies, action);
    sendJson(response, officialSchema, await getOfficial(database, action.uid));
  });
}
