import * as z from 'zod';

/** True makes that fake city system unavailable. */
export const outagesSchema = z.object({ grievance: z.boolean() }).partial();

export type Outages = z.infer<typeof outagesSchema>;
