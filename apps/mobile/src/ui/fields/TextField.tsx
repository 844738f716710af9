import { countCharacters } from '@civic/contract/phone';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';
import { useScrollToInvalidField } from './useScrollToInvalidField';
import { useStringField } from './useStringField';

export interface TextFieldProps extends FieldProps, Omit<TextBoxProps, 'value' | 'ref'> {
  /** The field's name in the surrounding FormProvider. */
  name: string;
  /** The field that the return key focuses. */
  nextFieldName?: string;
  /** Shows a counter. Longer text is kept, so that pasting loses nothing, and fails validation. */
  maxCharacterCount?: number;
}

/** A validation error takes precedence over `errorMessage`. */
export function TextField({
  name,
  nextFieldName,
  maxCharacterCount,
  note,
  hint,
  errorMessage: requestErrorMessage,
  ...boxProps
}: TextFieldProps): ReactElement {
  const { setFocus } = useFormContext();
  const { ref, value, onChange, onBlur, errorMessage = requestErrorMessage } = useStringField(name);
  const { fieldRef, inputRef } = useScrollToInvalidField(errorMessage !== undefined);
  const counter = maxCharacterCount === undefined ? undefined : `${countCharacters(value)} / ${maxCharacterCount}`;
  const returnKeyProps: Partial<TextBoxProps> = nextFieldName
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextFieldName) }
    : {};
  return (
    <View ref={fieldRef} collapsable={false}>
      <Field label={boxProps.label} note={note} hint={hint} errorMessage={errorMessage} counter={counter}>
        <TextBox
          ref={(input) => {
            ref(input);
            inputRef.current = input;
          }}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          hasError={errorMessage !== undefined}
          accessibilityHint={errorMessage ?? hint}
          {...returnKeyProps}
          {...boxProps}
        />
      </Field>
    </View>
  );
}
