import * as z from 'zod';
import { emailSchema, MAX_NAME_LENGTH, mobileSchema, nameSchema, usernameSchema } from '../accounts/fields';
import { PERMISSIONS, userSchema } from '../accounts/schemas';
import { createPageSchema } from '../http/pagination';
import { uuidSchema } from '../validation/primitives';
import { createTextSchema, normalizeText } from '../validation/text';
import { normalizeWardNos, parseWardRanges } from './wardRanges';

export const INVITATION_TTL_DAYS = 3;

const blankAsNullSchema = z
  .string()
  .nullable()
  .transform((text) => normalizeText(text ?? '') || null);

const titleSchema = createTextSchema(1, MAX_NAME_LENGTH).overwrite((text) => text.replace(/\s+/g, ' '));

export const officialRequestSchema = z.object({
  name: nameSchema,
  username: usernameSchema,
  email: emailSchema,
  mobile: blankAsNullSchema.pipe(mobileSchema.nullable()),
  designation: titleSchema,
  department: blankAsNullSchema.pipe(titleSchema.nullable()),
  /** The server checks that each ward exists. */
  wardNos: z.array(z.int()).overwrite(normalizeWardNos),
  permissions: userSchema.shape.permissions.overwrite((permissions) =>
    PERMISSIONS.filter((permission) => permissions.includes(permission)),
  ),
});

/** The console's form, in which wards are typed as ranges. */
export const officialFormSchema = officialRequestSchema.extend({
  wardNos: z.string().transform(parseWardRanges).pipe(officialRequestSchema.shape.wardNos),
});

export const officialParamsSchema = z.object({ uid: uuidSchema });

export const deactivationRequestSchema = z.object({
  /** Gets the open tasks and the bins. If null, they become unassigned. */
  successorUid: uuidSchema.nullable().default(null),
});

/** An `invited` official has not set a password yet. */
export const officialStateSchema = z.enum(['active', 'invited', 'deactivated']);

export const officialSchema = userSchema
  .omit({ areaId: true, language: true })
  .extend({ state: officialStateSchema, openTaskCount: z.number(), binCount: z.number() });

export const officialListSchema = createPageSchema(officialSchema);

export type OfficialRequest = z.infer<typeof officialRequestSchema>;
export type OfficialFormValues = z.input<typeof officialFormSchema>;
export type DeactivationRequest = z.infer<typeof deactivationRequestSchema>;
export type OfficialState = z.infer<typeof officialStateSchema>;
export type Official = z.infer<typeof officialSchema>;
