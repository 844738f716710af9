import * as z from 'zod';

export const systemNameSchema = z.enum(['grievance', 'commandCentre', 'portal', 'tax', 'sensors', 'mail', 'push']);

export type SystemName = z.infer<typeof systemNameSchema>;
