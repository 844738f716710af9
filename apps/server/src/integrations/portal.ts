import {
  createTextSchema,
  emailSchema,
  identifierSchema,
  MAX_NAME_LENGTH,
  mobileSchema,
  referenceCodeSchema,
  type SignInRequest,
} from '@civic/contract';
import * as z from 'zod';
import { callCitySystem, type CitySystemEndpoint } from './citySystem';

const MAX_PORTAL_USER_ID_LENGTH = 200;

/** Registration's rules for usernames and names do not apply. The app asks for an unusable mobile number or area. */
const portalUserSchema = z.object({
  id: createTextSchema(1, MAX_PORTAL_USER_ID_LENGTH),
  username: identifierSchema,
  name: createTextSchema(1, MAX_NAME_LENGTH),
  email: emailSchema,
  mobile: mobileSchema.nullable().default(null).catch(null),
  areaId: referenceCodeSchema.nullable().default(null).catch(null),
});

const verificationSchema = z.discriminatedUnion('valid', [
  z.object({ valid: z.literal(true), user: portalUserSchema }),
  z.object({ valid: z.literal(false) }),
]);

const usernameStatusSchema = z.object({ taken: z.boolean() });

export type PortalUser = z.infer<typeof portalUserSchema>;

/** The city's citizen portal. Each call rejects with `CitySystemError` if it has no answer within `timeoutMs`. */
export interface Portal {
  /** Resolves to undefined if the credentials are invalid. */
  verifyCredentials: (credentials: SignInRequest, timeoutMs: number) => Promise<PortalUser | undefined>;
  isUsernameTaken: (username: string, timeoutMs: number) => Promise<boolean>;
}

export function createPortalClient(endpoint: CitySystemEndpoint): Portal {
  return {
    async verifyCredentials(credentials, timeoutMs) {
      const request = { method: 'POST', path: '/credentials/verify', body: credentials, timeoutMs };
      const verification = await callCitySystem(endpoint, request, verificationSchema);
      return verification.valid ? verification.user : undefined;
    },
    async isUsernameTaken(username, timeoutMs) {
      const request = { method: 'GET', path: '/usernames/:username', pathParameters: { username }, timeoutMs };
      return (await callCitySystem(endpoint, request, usernameStatusSchema)).taken;
    },
  };
}
