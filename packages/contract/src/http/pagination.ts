import * as z from 'zod';
import { uuidSchema } from '../validation/primitives';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({ cursor: uuidSchema.optional() });

/** For a list whose rows can be deleted between pages, where a row's `id` would no longer locate the next page. */
export const sequenceCursorSchema = z.string().regex(/^\d{1,18}$/);

export function createPageSchema<Output, Input>(
  itemSchema: z.ZodType<Output, Input>,
): z.ZodType<Page<Output>, Page<Input>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
