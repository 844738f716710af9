import { binListQuerySchema, binLookupQuerySchema, binLookupSchema, staffBinPageSchema } from '@civic/contract';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requirePermission, requireRole } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { findAddress } from '../city/geocoding';
import { findRecentBinComplaint, getBinByCode, selectBinPage } from './queries';

export function createBinRoutes(dependencies: Dependencies): Router {
  const { database, clock } = dependencies;
  const router = Router();

  router.get('/bins/lookup', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    const bin = await getBinByCode(database, parseRequest(binLookupQuerySchema, request.query).code);
    const { address = null, areaId = null } = (await findAddress(database, bin, bin.wardNo)) ?? {};
    const recentComplaint = await findRecentBinComplaint(database, { binId: bin.id, uid, now: clock.now() });
    sendJson(response, binLookupSchema, { ...bin, address, areaId, recentComplaint });
  });

  router.get('/staff/bins', async (request, response) => {
    await requirePermission(dependencies, request, 'editCityData');
    const { cursor } = parseRequest(binListQuerySchema, request.query);
    sendJson(response, staffBinPageSchema, await selectBinPage(database, cursor));
  });

  return router;
}
