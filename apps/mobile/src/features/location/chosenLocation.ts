import { coordinatesSchema } from '@civic/contract/phone';
import * as z from 'zod';

/** The position of a complaint, and how the citizen chose it. */
export const chosenLocationSchema = z.discriminatedUnion('source', [
  coordinatesSchema.extend({ source: z.literal('gps'), accuracyM: z.number().nullable() }),
  coordinatesSchema.extend({ source: z.literal('pin') }),
]);

export type ChosenLocation = z.infer<typeof chosenLocationSchema>;
