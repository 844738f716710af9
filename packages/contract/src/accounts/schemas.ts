import * as z from 'zod';
import { referenceCodeSchema } from '../city/schemas';
import { LANGUAGES } from '../time/cityTime';
import { timestampSchema } from '../validation/primitives';
import {
  emailSchema,
  existingPasswordSchema,
  identifierSchema,
  mobileSchema,
  nameSchema,
  newPasswordSchema,
  PASSWORD_MISMATCH_ISSUE,
  repeatedPasswordSchema,
  resetCodeSchema,
  usernameSchema,
} from './fields';

const roleSchema = z.enum(['citizen', 'official']);
const permissionSchema = z.enum(['assignComplaints', 'handleSos', 'readHealth', 'editCityData', 'manageStaff']);

export const PERMISSIONS = permissionSchema.options;

export const languageSchema = z.enum(LANGUAGES);

export const profileRequestSchema = z.object({ name: nameSchema, mobile: mobileSchema, areaId: referenceCodeSchema });

export const registerRequestSchema = profileRequestSchema.extend({
  email: emailSchema,
  username: usernameSchema,
  password: newPasswordSchema,
});

export const signInRequestSchema = z.object({
  identifier: identifierSchema,
  password: existingPasswordSchema,
});

export const forgotPasswordRequestSchema = z.object({ email: emailSchema });

export const resetPasswordRequestSchema = z.object({
  email: emailSchema,
  code: resetCodeSchema,
  newPassword: newPasswordSchema,
});

/** The Reset form of the app and of the console. */
export const resetPasswordFormSchema = resetPasswordRequestSchema
  .omit({ email: true })
  .extend({ repeatedPassword: repeatedPasswordSchema })
  .refine((values) => values.newPassword === values.repeatedPassword, PASSWORD_MISMATCH_ISSUE);

export const changePasswordRequestSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export const changePasswordFormSchema = changePasswordRequestSchema
  .extend({ repeatedPassword: repeatedPasswordSchema })
  .refine((values) => values.newPassword === values.repeatedPassword, PASSWORD_MISMATCH_ISSUE);

export const changeEmailRequestSchema = z.object({ email: emailSchema, password: existingPasswordSchema });

export const languageRequestSchema = z.object({ language: languageSchema });

export const deleteAccountRequestSchema = z.object({ password: existingPasswordSchema });

export const userSchema = z.object({
  uid: z.string(),
  username: z.string(),
  name: z.string(),
  email: z.string(),
  // Null on accounts that registration did not create.
  mobile: z.string().nullable(),
  areaId: z.string().nullable(),
  /** The language of the mail that the user gets. */
  language: languageSchema,
  role: roleSchema,
  // Null or empty for citizens.
  department: z.string().nullable(),
  designation: z.string().nullable(),
  wardNos: z.array(z.number()),
  permissions: z.array(permissionSchema),
  createdAt: timestampSchema,
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export type Role = z.infer<typeof roleSchema>;
export type Permission = z.infer<typeof permissionSchema>;
export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type ForgotPasswordRequest = z.infer<typeof forgotPasswordRequestSchema>;
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type ChangeEmailRequest = z.infer<typeof changeEmailRequestSchema>;
export type ProfileRequest = z.infer<typeof profileRequestSchema>;
export type LanguageRequest = z.infer<typeof languageRequestSchema>;
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequestSchema>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;

export function hasPermission(user: Pick<User, 'permissions'>, permission: Permission): boolean {
  return user.permissions.includes(permission);
}
