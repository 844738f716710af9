import { binLookupQuerySchema, binLookupSchema } from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireRole } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { findAddressInWard } from '../city/geocoding';
import { findRecentBinComplaint, getBinByCode } from './queries';

export function addBinRoutes(router: Router, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  router.get('/bins/lookup', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    const bin = await getBinByCode(database, parseRequest(binLookupQuerySchema, request.query).code);
    const { address = null, areaId = null } = (await findAddressInWard(database, bin, bin.wardNo)) ?? {};
    const recentComplaint = await findRecentBinComplaint(database, { binId: bin.id, uid, now: clock.now() });
    sendJson(response, binLookupSchema, { ...bin, address, areaId, recentComplaint });
  });
}
