import * as z from 'zod';
import { coordinatesQuerySchema } from '../geo/coordinates';
import { createPageSchema, pageQuerySchema } from '../http/pagination';
import { teluguTextSchema } from '../validation/text';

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

const catalogPoiSchema = poiSchema.extend({ nameTelugu: teluguTextSchema, detailsTelugu: teluguTextSchema });

export const poiCatalogQuerySchema = z.object({ kind: poiKindSchema, knownVersion: z.string().optional() });

export const poiCatalogResponseSchema = z.object({
  version: z.string(),
  /** Null if `version` equals the request's `knownVersion`. */
  items: z.array(catalogPoiSchema).nullable(),
});

export type PoiKind = z.infer<typeof poiKindSchema>;
export type Poi = z.infer<typeof poiSchema>;
export type CatalogPoi = z.infer<typeof catalogPoiSchema>;

/** Every active point of interest of one kind. */
export interface PoiCatalog {
  version: string;
  items: CatalogPoi[];
  /** Absent from a stored copy that lacks the items' Telugu text, such as one that an earlier release stored. */
  includesTelugu?: true;
}
