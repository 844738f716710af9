import * as z from 'zod';
import { createPageSchema } from '../http/pagination';
import { boundsQuerySchema, queueFiltersSchema } from './schemas';

const MAX_MAP_ZOOM = 20;

export const queueMapQuerySchema = queueFiltersSchema.extend({
  ...boundsQuerySchema.shape,
  zoom: z.coerce.number().int().min(1).max(MAX_MAP_ZOOM),
});

/** The matching complaints that share one marker on the map. */
const complaintClusterSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  /** The smallest box that contains the complaints. */
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  complaintCount: z.number(),
  overdueCount: z.number(),
  /** One of the complaints. */
  sampleComplaint: z.object({ id: z.string(), complaintId: z.string().nullable(), category: z.string() }),
});

export const complaintClusterListSchema = createPageSchema(complaintClusterSchema);

export type QueueMapQuery = z.infer<typeof queueMapQuerySchema>;
export type ComplaintCluster = z.infer<typeof complaintClusterSchema>;
