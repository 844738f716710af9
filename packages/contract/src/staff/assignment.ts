import * as z from 'zod';
import { createPageSchema } from '../http/pagination';
import { buildErrorParams } from '../validation/fieldErrors';
import { uuidSchema } from '../validation/primitives';

export const MAX_BULK_ASSIGNMENT_COUNT = 100;

export const assignRequestSchema = z.object({
  officerUid: uuidSchema,
  /** The `assignedTo` that the supervisor saw. If present, the assignment is refused when that has changed. */
  expectedOfficerUid: uuidSchema.nullish(),
});

const assignmentSchema = assignRequestSchema.extend({
  id: uuidSchema,
  expectedOfficerUid: uuidSchema.nullable().default(null),
});

export const bulkAssignRequestSchema = z.object({
  assignments: z
    .array(assignmentSchema)
    .min(1, buildErrorParams('required'))
    .max(MAX_BULK_ASSIGNMENT_COUNT, buildErrorParams('tooLong')),
});

const assignmentResultSchema = z.object({
  id: z.string(),
  outcome: z.enum(['assigned', 'officerChanged', 'notOpen', 'unknownOfficer', 'notFound']),
  /** The complaint's officer after the request. */
  assigneeName: z.string().nullable(),
});

export const assignmentResultListSchema = createPageSchema(assignmentResultSchema);

const officerWorkloadSchema = z.object({
  uid: z.string(),
  name: z.string(),
  department: z.string().nullable(),
  designation: z.string().nullable(),
  wardNos: z.array(z.number()),
  active: z.boolean(),
  /** Whether the officer has yet to set a password. */
  isInvited: z.boolean(),
  openComplaintCount: z.number(),
});

/** An officer as a candidate for one complaint. */
const officerSchema = officerWorkloadSchema.extend({ isInWard: z.boolean(), isInDepartment: z.boolean() });

export const officerWorkloadListSchema = createPageSchema(officerWorkloadSchema);
export const officerListSchema = createPageSchema(officerSchema);

export type AssignRequest = z.infer<typeof assignRequestSchema>;
export type Assignment = z.infer<typeof assignmentSchema>;
export type AssignmentResult = z.infer<typeof assignmentResultSchema>;
export type OfficerWorkload = z.infer<typeof officerWorkloadSchema>;
export type Officer = z.infer<typeof officerSchema>;
