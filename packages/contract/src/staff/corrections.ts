import * as z from 'zod';
import { type ComplaintKind, referenceCodeSchema } from '../city/schemas';
import { timestampSchema } from '../validation/primitives';

/** An absent field stays as it is. The server checks that the ward and the category exist. */
export const correctionRequestSchema = z.object({
  wardNo: z.int32().optional(),
  category: referenceCodeSchema.optional(),
});

/** The values are the addresses, or the names of the categories, at the time of the correction. */
export const correctionSchema = z.object({
  at: timestampSchema,
  field: z.enum(['wardNo', 'category']),
  /** Null for a complaint that was outside the city. */
  fromValue: z.string().nullable(),
  toValue: z.string(),
  byName: z.string(),
  byDesignation: z.string().nullable(),
});

export type CorrectionRequest = z.infer<typeof correctionRequestSchema>;
export type Correction = z.infer<typeof correctionSchema>;

/** Whether a correction may change a category from or to one of `kind`. Only a bin's label makes a bin complaint. */
export function isCorrectableKind(kind: ComplaintKind): boolean {
  return kind !== 'bin';
}
