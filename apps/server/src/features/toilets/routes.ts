import {
  idParamsSchema,
  toiletCommentPageSchema,
  toiletCommentQuerySchema,
  toiletFeedbackRequestSchema,
  toiletRatingListSchema,
  toiletRatingSchema,
} from '@civic/contract';
import type { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { requirePermission, requireRole, requireUser } from '../../http/authentication';
import { parseRequest } from '../../http/parseRequest';
import { sendJson } from '../../http/sendJson';
import { selectToiletComments, selectToiletRatings } from './queries';
import { submitFeedback } from './submitFeedback';

export function addToiletRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/toilet-ratings', async (request, response) => {
    await requireUser(dependencies, request);
    sendJson(response, toiletRatingListSchema, { items: await selectToiletRatings(dependencies), nextCursor: null });
  });

  router.post('/toilets/:id/feedback', async (request, response) => {
    const { uid } = await requireRole(dependencies, request, 'citizen');
    const { id: toiletId } = parseRequest(idParamsSchema, request.params);
    await submitFeedback(dependencies, { ...parseRequest(toiletFeedbackRequestSchema, request.body), toiletId, uid });
    const [rating] = await selectToiletRatings(dependencies, toiletId);
    // A repeat can arrive after the toilet has been deactivated.
    sendJson(response, toiletRatingSchema, rating ?? { toiletId, averageRating: null, ratingCount: 0 });
  });

  router.get('/staff/toilet-comments', async (request, response) => {
    await requirePermission(dependencies, request, 'editCityData');
    const query = parseRequest(toiletCommentQuerySchema, request.query);
    sendJson(response, toiletCommentPageSchema, await selectToiletComments(dependencies.database, query));
  });
}
