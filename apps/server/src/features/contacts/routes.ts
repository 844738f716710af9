import { contactListSchema } from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireUser } from '../../http/authentication';
import { sendJson } from '../../http/sendJson';

export function addContactRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/contacts', async (request, response) => {
    await requireUser(dependencies, request);
    const items = await dependencies.database
      .selectFrom('contacts')
      .selectAll()
      .where('active', '=', true)
      .orderBy('sortOrder')
      .execute();
    sendJson(response, contactListSchema, { items, nextCursor: null });
  });
}
