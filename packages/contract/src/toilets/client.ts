import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import {
  type ToiletComment,
  toiletCommentPageSchema,
  type ToiletCommentQuery,
  type ToiletFeedbackRequest,
  type ToiletRating,
  toiletRatingListSchema,
  toiletRatingSchema,
} from './schemas';

export function listToiletRatings(connection: Connection): Promise<Page<ToiletRating>> {
  return sendRequest(connection, { method: 'GET', path: '/toilet-ratings' }, toiletRatingListSchema);
}

export function rateToilet(
  connection: Connection,
  toiletId: string,
  body: ToiletFeedbackRequest,
): Promise<ToiletRating> {
  const path = `/toilets/${encodeURIComponent(toiletId)}/feedback`;
  return sendRequest(connection, { method: 'POST', path, body }, toiletRatingSchema);
}

export function listToiletComments(
  connection: Connection,
  query: ToiletCommentQuery = {},
): Promise<Page<ToiletComment>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/toilet-comments', query }, toiletCommentPageSchema);
}
