import {
  nearbyPoiListSchema,
  nearbyPoiQuerySchema,
  poiCatalogQuerySchema,
  poiCatalogResponseSchema,
} from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireUser } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { getCatalogVersion, selectActivePois, selectNearbyPois } from './queries';

export function addPoiRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.get('/pois', async (request, response) => {
    await requireUser(dependencies, request);
    const query = parseRequest(nearbyPoiQuerySchema, request.query);
    sendJson(response, nearbyPoiListSchema, await selectNearbyPois(database, query));
  });

  router.get('/pois/catalog', async (request, response) => {
    await requireUser(dependencies, request);
    const { kind, knownVersion } = parseRequest(poiCatalogQuerySchema, request.query);
    // In this order, an edit between the two queries only causes one further download.
    const version = await getCatalogVersion(database, kind);
    const items = version === knownVersion ? null : await selectActivePois(database, kind);
    sendJson(response, poiCatalogResponseSchema, { version, items });
  });
}
