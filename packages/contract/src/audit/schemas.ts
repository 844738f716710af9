import * as z from 'zod';
import { userSchema } from '../accounts/schemas';
import { createPageSchema, sequenceCursorSchema } from '../http/pagination';
import { importDatasetSchema } from '../imports/datasets';
import { queueFiltersSchema } from '../staff/schemas';
import { systemNameSchema } from '../systemStatus/schemas';
import { timestampSchema, uuidSchema } from '../validation/primitives';

const { permissions } = userSchema.shape;
/** Drops whatever was recorded. */
const noDetailsSchema: z.ZodType<object, object> = z.object({});

/** Each action, with the details that the log shows. Stored entries must keep parsing, so a new field is optional. */
const auditContentSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('addOfficial'), details: z.object({ permissions }) }),
  z.object({ action: z.literal('editOfficial'), details: z.object({ fieldNames: z.array(z.string()) }) }),
  z.object({ action: z.literal('changePermissions'), details: z.object({ before: permissions, after: permissions }) }),
  z.object({ action: z.literal('changeOfficialEmail'), details: z.object({ before: z.string(), after: z.string() }) }),
  z.object({ action: z.literal('resendInvitation'), details: noDetailsSchema }),
  z.object({
    action: z.literal('deactivateOfficial'),
    details: z.object({ openTaskCount: z.number(), binCount: z.number(), successorName: z.string().nullable() }),
  }),
  z.object({ action: z.literal('reactivateOfficial'), details: noDetailsSchema }),
  z.object({ action: z.literal('issueAdministratorCode'), details: noDetailsSchema }),
  z.object({
    action: z.literal('listHealthUpdates'),
    details: z.object({ wardNo: z.number().optional(), hasSearch: z.boolean().optional() }),
  }),
  z.object({ action: z.literal('readHealthHistory'), details: noDetailsSchema }),
  z.object({
    action: z.literal('exportComplaints'),
    details: queueFiltersSchema.omit({ search: true }).extend({ hasSearch: z.boolean() }),
  }),
  z.object({
    action: z.literal(['hideFeedPhoto', 'showFeedPhoto']),
    details: z.object({ complaintUuid: z.string(), complaintId: z.string().nullable(), photoId: z.string() }),
  }),
  z.object({
    action: z.literal('saveCityRecord'),
    details: z.object({
      dataset: importDatasetSchema.or(z.literal('categories')),
      name: z.string(),
      change: z.enum(['created', 'edited', 'deactivated', 'reactivated']),
    }),
  }),
  z.object({
    action: z.literal('importCityData'),
    details: z.object({ dataset: importDatasetSchema, createdCount: z.number(), updatedCount: z.number() }),
  }),
  z.object({ action: z.literal('replaceWardBoundaries'), details: z.object({ wardCount: z.number() }) }),
  z.object({
    action: z.literal('retryDeliveries'),
    details: z.object({ system: systemNameSchema, deliveryCount: z.number() }),
  }),
]);

export const AUDIT_ACTIONS = auditContentSchema.options.flatMap(({ shape }) => [...shape.action.values]);

const auditEntrySchema = z
  .object({
    id: z.string(),
    at: timestampSchema,
    // Null for a command that ran on the server.
    actorUid: z.string().nullable(),
    actorName: z.string().nullable(),
    /** The user whose data the action read or changed. Null unless there is exactly one, whom the reader may know. */
    subjectName: z.string().nullable(),
  })
  .and(auditContentSchema);

export const auditPageSchema = createPageSchema(auditEntrySchema);

export const auditQuerySchema = z.object({
  action: z.enum(AUDIT_ACTIONS).optional(),
  /** Matches what the official did, and what was done to their account. */
  officialUid: uuidSchema.optional(),
  // The city's calendar days. Both are included.
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
  cursor: sequenceCursorSchema.optional(),
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditContent = z.infer<typeof auditContentSchema>;
export type AuditAction = AuditContent['action'];
export type AuditDetails<Action extends AuditAction> = Extract<AuditContent, { action: Action }>['details'];
export type AuditQuery = z.infer<typeof auditQuerySchema>;
