import * as z from 'zod';
import { referenceCodeSchema } from '../city/schemas';
import { complaintEventSchema, complaintSummarySchema } from '../complaints/schemas';
import { coordinatesQuerySchema } from '../geo/coordinates';
import { createPageSchema } from '../http/pagination';

export const similarComplaintsQuerySchema = coordinatesQuerySchema.extend({ category: referenceCodeSchema });

/** Everything that a citizen may know about a complaint of another: category, locality, dates and status. */
const anonymousComplaintSchema = complaintSummarySchema
  .pick({ id: true, category: true, status: true, createdAt: true, dueAt: true, resolvedAt: true })
  .extend({ locality: z.string().nullable() });

const similarComplaintSchema = anonymousComplaintSchema.extend({
  /** See `getGridDistanceM`. */
  distanceM: z.number(),
  isOwn: z.boolean(),
  isFollowed: z.boolean(),
});

export const followedComplaintSchema = anonymousComplaintSchema.extend({
  /** Oldest first. */
  events: z.array(complaintEventSchema.pick({ at: true, toStatus: true })),
});

export const similarComplaintListSchema = createPageSchema(similarComplaintSchema);
export const followedComplaintPageSchema = createPageSchema(followedComplaintSchema);

export type SimilarComplaintsQuery = z.infer<typeof similarComplaintsQuerySchema>;
export type SimilarComplaint = z.infer<typeof similarComplaintSchema>;
export type FollowedComplaint = z.infer<typeof followedComplaintSchema>;
