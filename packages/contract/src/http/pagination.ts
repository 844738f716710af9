import * as z from 'zod';
import { uuidSchema } from '../validation/primitives';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({ cursor: uuidSchema.optional() });

export function createPageSchema<Output, Input>(
  itemSchema: z.ZodType<Output, Input>,
): z.ZodType<Page<Output>, Page<Input>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
