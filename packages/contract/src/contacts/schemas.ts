import * as z from 'zod';
import { createPageSchema } from '../http/pagination';
import { teluguTextSchema } from '../validation/text';

/** `phone` or `email` is empty if the office has none. */
export const contactSchema = z.object({
  id: z.string(),
  department: z.string(),
  departmentTelugu: teluguTextSchema,
  designation: z.string(),
  designationTelugu: teluguTextSchema,
  phone: z.string(),
  email: z.string(),
});

export const contactListSchema = createPageSchema(contactSchema);

export type Contact = z.infer<typeof contactSchema>;
