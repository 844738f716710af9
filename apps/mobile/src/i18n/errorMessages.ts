import { ApiError, type ErrorCode, parseAppFieldErrorCode } from '@civic/contract/phone';
import type { TFunction } from 'i18next';
import { errors } from './strings';

export function translateError(t: TFunction, error: unknown): string {
  return error instanceof ApiError ? translateErrorCode(t, error.code) : t('errors.deviceError');
}

/** A code that no screen of the app expects gets the generic message. */
export function translateErrorCode(t: TFunction, code: string): string {
  return hasTranslation(code) ? t(`errors.${code}`) : t('errors.internalError');
}

export function translateFieldError(t: TFunction, code: string | undefined): string {
  return t(`fieldErrors.${parseAppFieldErrorCode(code)}`);
}

function hasTranslation(code: string): code is ErrorCode & keyof typeof errors.en {
  return code in errors.en;
}
