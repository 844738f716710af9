import { type ControllerRenderProps, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateFieldError } from '../../i18n/errorMessages';

type StringValues = Record<string, string>;

/** Binds a string field of the surrounding FormProvider, and translates its error. */
export function useStringField(
  name: string,
): ControllerRenderProps<StringValues> & { errorMessage: string | undefined } {
  const { t } = useTranslation();
  const { field, fieldState } = useController<StringValues>({ name });
  return { ...field, errorMessage: fieldState.error && translateFieldError(t, fieldState.error.message) };
}
