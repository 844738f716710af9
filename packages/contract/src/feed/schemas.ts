import type * as z from 'zod';
import { complaintSummarySchema } from '../complaints/schemas';
import { complaintStatusSchema } from '../complaints/statusFlow';
import { createPageSchema, pageQuerySchema } from '../http/pagination';

export const feedQuerySchema = pageQuerySchema.extend({ status: complaintStatusSchema.optional() });

/** A sanitation complaint as neighbours see it. It has no ID and nothing that its reporter wrote. */
const feedItemSchema = complaintSummarySchema.pick({ photoUrls: true, status: true, createdAt: true });

export const feedPageSchema = createPageSchema(feedItemSchema);

export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type FeedItem = z.infer<typeof feedItemSchema>;
