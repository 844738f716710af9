import { getPhotoUrl, idParamsSchema, MAX_UPLOAD_BYTES, uploadedPhotoSchema } from '@civic/contract';
import { type Request, type Response, type Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireUser } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { readUpload } from '../../http/readUpload';
import { sendJson } from '../../http/sendJson';
import { getReadablePhoto } from './getReadablePhoto';
import type { PhotoVariant } from './imageProcessing';
import { getPhotoPath } from './photoFiles';
import { storePhoto } from './storePhoto';

export function addPhotoRoutes(router: Router, dependencies: Dependencies): void {
  async function sendPhoto(request: Request, response: Response, variant: PhotoVariant): Promise<void> {
    const user = await requireUser(dependencies, request);
    const { id } = parseRequest(idParamsSchema, request.params);
    const photo = await getReadablePhoto(dependencies.database, user, id);
    // A browser may keep the file, but repeats the access check before each use.
    response.setHeader('Cache-Control', 'private, no-cache');
    response.sendFile(getPhotoPath(photo, variant), { root: dependencies.photoDirectory });
  }

  router.post('/photos', async (request, response) => {
    const { uid } = await requireUser(dependencies, request);
    const upload = await readUpload(request, response, { fieldName: 'photo', maxBytes: MAX_UPLOAD_BYTES });
    const { id } = parseRequest(idParamsSchema, request.body);
    await storePhoto(dependencies, { id, uid }, upload);
    sendJson(response.status(201), uploadedPhotoSchema, { id, url: getPhotoUrl(id) });
  });

  router.get('/photos/:id', (request, response) => sendPhoto(request, response, 'full'));
  router.get('/photos/:id/thumbnail', (request, response) => sendPhoto(request, response, 'thumbnail'));
}
