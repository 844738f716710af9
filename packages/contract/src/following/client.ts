import * as z from 'zod';
import { getComplaintPath } from '../complaints/client';
import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import {
  type FollowedComplaint,
  followedComplaintPageSchema,
  followedComplaintSchema,
  type SimilarComplaint,
  similarComplaintListSchema,
  type SimilarComplaintsQuery,
} from './schemas';

/** Lists the open complaints of one category within SIMILAR_RADIUS_M, nearest first. */
export function listSimilarComplaints(
  connection: Connection,
  query: SimilarComplaintsQuery,
): Promise<Page<SimilarComplaint>> {
  return sendRequest(connection, { method: 'GET', path: '/similar-complaints', query }, similarComplaintListSchema);
}

export function followComplaint(connection: Connection, id: string): Promise<void> {
  return sendRequest(connection, { method: 'PUT', path: `${getComplaintPath(id)}/follow` }, z.void());
}

export function unfollowComplaint(connection: Connection, id: string): Promise<void> {
  return sendRequest(connection, { method: 'DELETE', path: `${getComplaintPath(id)}/follow` }, z.void());
}

export function listFollowedComplaints(
  connection: Connection,
  query: { cursor?: string } = {},
): Promise<Page<FollowedComplaint>> {
  return sendRequest(connection, { method: 'GET', path: '/followed-complaints', query }, followedComplaintPageSchema);
}

export function getFollowedComplaint(connection: Connection, id: string): Promise<FollowedComplaint> {
  const path = `/followed-complaints/${encodeURIComponent(id)}`;
  return sendRequest(connection, { method: 'GET', path }, followedComplaintSchema);
}
