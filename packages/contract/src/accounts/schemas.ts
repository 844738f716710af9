import * as z from 'zod';
import { referenceCodeSchema } from '../city/schemas';
import { timestampSchema } from '../validation/primitives';
import {
  emailSchema,
  existingPasswordSchema,
  identifierSchema,
  mobileSchema,
  nameSchema,
  newPasswordSchema,
  usernameSchema,
} from './fields';

const roleSchema = z.enum(['citizen', 'official']);
const permissionSchema = z.enum(['assignComplaints', 'handleSos', 'readHealth', 'editCityData', 'manageStaff']);

export const PERMISSIONS = permissionSchema.options;

export const registerRequestSchema = z.object({
  name: nameSchema,
  mobile: mobileSchema,
  areaId: referenceCodeSchema,
  email: emailSchema,
  username: usernameSchema,
  password: newPasswordSchema,
});

export const signInRequestSchema = z.object({
  identifier: identifierSchema,
  password: existingPasswordSchema,
});

export const userSchema = z.object({
  uid: z.string(),
  username: z.string(),
  name: z.string(),
  email: z.string(),
  // Null on accounts that registration did not create.
  mobile: z.string().nullable(),
  areaId: z.string().nullable(),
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
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;

export function hasPermission(user: Pick<User, 'permissions'>, permission: Permission): boolean {
  return user.permissions.includes(permission);
}
