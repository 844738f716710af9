import { ApiError, type ErrorCode, type FieldErrorCode, parseFieldErrorCode } from '@civic/contract';

export const LAST_ADMINISTRATOR_MESSAGE =
  'Nobody else who can sign in can manage staff. First give “Manage staff” to another active official.';

const REQUEST_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  networkError: "Can't reach the server. Check your connection and try again.",
  serviceUnavailable: 'The server is unavailable at the moment. Try again in a minute.',
  rateLimited: 'Too many attempts. Wait a few minutes and try again.',
  forbidden: 'Your account is not allowed to do this. Ask an administrator.',
  editConflict: 'Someone else has just changed this. Check it, then try again.',
  lastAdministrator: LAST_ADMINISTRATOR_MESSAGE,
};

const FIELD_ERROR_MESSAGES: Partial<Record<FieldErrorCode, string>> = {
  invalidEmail: 'Enter an email address like name@example.com.',
  weakPassword: 'Use at least 8 characters, with a letter and a digit.',
  wrongPassword: 'This password is wrong.',
  passwordMismatch: 'The two passwords are not the same.',
  invalidResetCode: 'Enter the 8 digits from the email.',
  wrongResetCode: 'This code is wrong or no longer works. Check it, or ask for a new one.',
  tooLong: 'This is too long. Shorten it.',
  invalidCharacters: 'This has characters that cannot be saved. Type it instead of pasting.',
  unknownOfficer: 'This officer is no longer active. Choose another.',
  unknownPhoto: 'The photo has expired. Remove it and add it again.',
  unreadablePhoto: 'The photo cannot be read. Choose a JPEG, PNG or WebP picture.',
  tooLarge: 'The file is too large. Choose a smaller one.',
  duplicateRecord: 'This is already in the list.',
  invalidBinId: 'Use English letters and digits, like 18-032.',
  invalidWardNo: 'Enter a ward number, like 18.',
  invalidCoordinates: 'Enter the latitude and longitude, like 17.7431, 83.3381. A short map link does not hold them.',
  swappedCoordinates: 'The latitude and longitude are swapped. The latitude comes first.',
  outsideCity: 'This position is outside the city.',
  invalidPhone: 'Enter one phone number without an extension, like 0891 256 1234.',
  phoneOrEmailRequired: 'Enter a phone number, an email address or both.',
  invalidPostcode: 'Enter the 6 digits of the PIN code.',
  invalidDueHours: 'Enter a whole number of hours, from 1 to 8,760.',
  futureMonth: 'This month has not begun yet.',
  invalidAmount: 'Enter an amount in rupees, like 48,20,00,000 or 48.2 crore.',
  invalidCount: 'Enter a whole number, like 1,08,130.',
};

export function getErrorMessage(error: unknown): string {
  const message = error instanceof ApiError ? describeApiError(error) : undefined;
  return message ?? 'Something went wrong on our side. Try again.';
}

function describeApiError({ code, fields }: ApiError): string | undefined {
  const [fieldErrorCode] = Object.values(fields);
  return REQUEST_ERROR_MESSAGES[code] ?? (fieldErrorCode && FIELD_ERROR_MESSAGES[fieldErrorCode]);
}

/** Translates the code that a contract schema reports as `error.message`. */
export function getFieldErrorMessage(
  error: { message?: string } | undefined,
  requiredMessage = 'Fill this in.',
): string | undefined {
  if (!error) return undefined;
  const code = parseFieldErrorCode(error.message);
  return code === 'required' ? requiredMessage : (FIELD_ERROR_MESSAGES[code] ?? 'Check this entry.');
}
