import * as z from 'zod';
import { coordinatesQuerySchema } from '../geo/coordinates';
import { createPageSchema, pageQuerySchema } from '../http/pagination';

export const poiKindSchema = z.enum(['wifi', 'callbox', 'toilet', 'keyLocation']);

export const poiSchema = z.object({
  id: z.string(),
  kind: poiKindSchema,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  details: z.string(),
});

export const nearbyPoiQuerySchema = coordinatesQuerySchema.extend({ kind: poiKindSchema, ...pageQuerySchema.shape });
export const nearbyPoiListSchema = createPageSchema(poiSchema.extend({ distanceM: z.number().transform(Math.round) }));

export const poiCatalogQuerySchema = z.object({ kind: poiKindSchema, knownVersion: z.string().optional() });

export const poiCatalogResponseSchema = z.object({
  version: z.string(),
  /** Null if `version` equals the request's `knownVersion`. */
  items: z.array(poiSchema).nullable(),
});

export type PoiKind = z.infer<typeof poiKindSchema>;
export type Poi = z.infer<typeof poiSchema>;

/** Every active point of interest of one kind. */
export interface PoiCatalog {
  version: string;
  items: Poi[];
}
