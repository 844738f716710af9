import * as z from 'zod';

/** The codes that the phone app can receive, and translates. */
const appFieldErrorCodeSchema = z.enum([
  'required',
  'invalid',
  'tooShort',
  'tooLong',
  'invalidCharacters',
  'invalidName',
  'invalidUsername',
  'invalidEmail',
  'invalidMobile',
  'invalidAssessmentNo',
  'invalidAge',
  'invalidDate',
  'weakPassword',
  'passwordMismatch',
  'wrongPassword',
  'invalidResetCode',
  'wrongResetCode',
  'usernameTaken',
  'emailTaken',
  'unknownArea',
  'unknownCategory',
  'unknownOfficer',
  'unknownPhoto',
  'tooManyPhotos',
  'unreadablePhoto',
  'tooLarge',
]);

const fieldErrorCodeSchema = z.enum([
  ...appFieldErrorCodeSchema.options,
  'duplicateRecord',
  'immutable',
  'invalidBinId',
  'invalidWardNo',
  'invalidCoordinates',
  'swappedCoordinates',
  'outsideCity',
  'invalidPhone',
  'phoneOrEmailRequired',
  'invalidPostcode',
  'invalidDueHours',
  'invalidMonth',
  'futureMonth',
  'invalidAmount',
  'invalidCount',
]);

export type FieldErrorCode = z.infer<typeof fieldErrorCodeSchema>;
export type FieldErrors = Record<string, FieldErrorCode>;

/** Builds the zod parameters that make a check report `code` as its message. Clients translate the code. */
export function buildErrorParams(code: FieldErrorCode): { error: FieldErrorCode } {
  return { error: code };
}

/** Maps a validation message to its code. Messages of zod's own checks, and unknown codes, become `invalid`. */
export function parseFieldErrorCode(message: string | undefined): FieldErrorCode {
  return fieldErrorCodeSchema.safeParse(message).data ?? 'invalid';
}

/** Like `parseFieldErrorCode`, but the codes of the console's forms also become `invalid`. */
export function parseAppFieldErrorCode(message: string | undefined): z.infer<typeof appFieldErrorCodeSchema> {
  return appFieldErrorCodeSchema.safeParse(message).data ?? 'invalid';
}
