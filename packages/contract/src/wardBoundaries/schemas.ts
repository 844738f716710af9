import * as z from 'zod';
import { timestampSchema } from '../validation/primitives';

/** `[lat, lng]` pairs. The last equals the first. */
const ringSchema = z.array(z.tuple([z.number(), z.number()]));

/** A ward's boundary, simplified for drawing. Each polygon is its outer ring followed by its holes. */
const wardOutlineSchema = z.object({ wardNo: z.number(), polygons: z.array(z.array(ringSchema)) });

export const wardBoundariesSchema = z.object({
  wards: z.array(wardOutlineSchema),
  /** Null if there are no boundaries. */
  updatedAt: timestampSchema.nullable(),
});

export const wardBoundaryRequestSchema = z.object({ wardProperty: z.string() });

export const wardBoundaryPreviewSchema = z.object({
  properties: z.array(z.object({ name: z.string(), samples: z.array(z.string()) })),
  /** The requested property, else the one that evidently holds ward numbers, else null. */
  wardProperty: z.string().nullable(),
  /** Why `wardProperty` cannot be used. */
  propertyError: z.string().nullable(),
  /** Empty without a usable `wardProperty`. */
  wards: z.array(wardOutlineSchema),
});

export const wardCountSchema = z.object({ wardCount: z.number() });

export type Ring = z.infer<typeof ringSchema>;
export type WardOutline = z.infer<typeof wardOutlineSchema>;
export type WardBoundaries = z.infer<typeof wardBoundariesSchema>;
export type WardBoundaryPreview = z.infer<typeof wardBoundaryPreviewSchema>;
