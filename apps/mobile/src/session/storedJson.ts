import type * as z from 'zod';

/** Returns undefined if `text` is absent, is not JSON or does not match `schema`. */
export function parseStoredJson<Value>(schema: z.ZodType<Value>, text: string | null | undefined): Value | undefined {
  try {
    return text ? schema.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}
