import type { RateLimit } from '../../http/rateLimit';

/** Each minute. A mobile carrier puts thousands of residents behind one IP address, so the tight limits are by account. */
export const MAX_ADDRESS_REQUEST_COUNT = 600;

const ADDRESS_WINDOW = { maxRequestCount: MAX_ADDRESS_REQUEST_COUNT, windowMinutes: 1 };

export const ACCOUNT_LIMITS = {
  failedSignIn: { name: 'failedSignIn', maxRequestCount: 10, windowMinutes: 15 },
  /** Separate from `failedSignIn`, so that another client's failed sign-ins cannot block the owner's password change. */
  failedPasswordCheck: { name: 'failedPasswordCheck', maxRequestCount: 10, windowMinutes: 15 },
  registration: { name: 'registration', maxRequestCount: 20, windowMinutes: 15 },
  resetRequest: { name: 'resetRequest', maxRequestCount: 5, windowMinutes: 15 },
  /** Bounds the guesses that requesting one code after another would allow. */
  dailyResetRequest: { name: 'dailyResetRequest', maxRequestCount: 20, windowMinutes: 24 * 60 },
  resetAttempt: { name: 'resetAttempt', maxRequestCount: 30, windowMinutes: 15 },
} satisfies Record<string, RateLimit>;

export const ADDRESS_LIMITS = {
  failedSignIn: { name: 'failedSignInByAddress', ...ADDRESS_WINDOW },
  registration: { name: 'registrationByAddress', ...ADDRESS_WINDOW },
  resetRequest: { name: 'resetRequestByAddress', ...ADDRESS_WINDOW },
  resetAttempt: { name: 'resetAttemptByAddress', ...ADDRESS_WINDOW },
} satisfies Record<string, RateLimit>;
