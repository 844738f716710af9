import {
  wardBoundariesSchema,
  wardBoundaryPreviewSchema,
  wardBoundaryRequestSchema,
  wardCountSchema,
} from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requirePermission, requireRole } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { readUpload } from '../../http/readUpload';
import { createFileError } from '../../http/RequestError';
import { sendJson } from '../../http/sendJson';
import { selectAreas } from '../city/queries';
import { IMPORT_UPLOAD } from '../imports/files/limits';
import { previewBoundaries } from './previewBoundaries';
import { replaceWardPolygons, selectWardBoundaries } from './queries';
import { readBoundaryFile } from './readBoundaryFile';
import { buildWardPolygons, getPropertyError } from './wardPolygons';

export function addWardBoundaryRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.get('/staff/ward-boundaries', async (request, response) => {
    await requireRole(dependencies, request, 'official');
    const boundaries = await selectWardBoundaries(database);
    // The boundaries hold no personal data, so browsers keep them and revalidate by ETag.
    response.setHeader('Cache-Control', 'private, no-cache');
    sendJson(response, wardBoundariesSchema, boundaries);
  });

  router.post('/staff/ward-boundaries/preview', async (request, response) => {
    await requirePermission(dependencies, request, 'editCityData');
    const upload = await readUpload(request, response, IMPORT_UPLOAD);
    const { wardProperty } = parseRequest(wardBoundaryRequestSchema.partial(), request.body);
    const file = await readBoundaryFile(upload, await selectAreas(database));
    sendJson(response, wardBoundaryPreviewSchema, await previewBoundaries(file, wardProperty));
  });

  router.put('/staff/ward-boundaries', async (request, response) => {
    const { uid } = await requirePermission(dependencies, request, 'editCityData');
    const upload = await readUpload(request, response, IMPORT_UPLOAD);
    const { wardProperty } = parseRequest(wardBoundaryRequestSchema, request.body);
    const file = await readBoundaryFile(upload, await selectAreas(database));
    const propertyError = getPropertyError(file, wardProperty);
    if (propertyError) throw createFileError(propertyError);
    const wardCount = await replaceWardPolygons(dependencies, uid, await buildWardPolygons(file, wardProperty));
    sendJson(response, wardCountSchema, { wardCount });
  });

  router.delete('/staff/ward-boundaries', async (request, response) => {
    const { uid } = await requirePermission(dependencies, request, 'editCityData');
    await replaceWardPolygons(dependencies, uid, []);
    response.sendStatus(204);
  });
}
