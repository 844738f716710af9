import { spacing } from '@civic/theme';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Column } from '../layout';
import { Text } from '../Text';
import { useColors } from '../theme';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useInputBoxStyle } from './useInputBoxStyle';

interface SelectFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder: string;
  /** Opens the picker. */
  onPress: () => void;
}

export function SelectField({ valueLabel, placeholder, onPress, ...fieldProps }: SelectFieldProps): ReactElement {
  const colors = useColors();
  const boxStyle = useInputBoxStyle({ isFocused: false, hasError: fieldProps.errorMessage !== undefined });
  const text = valueLabel ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        style={boxStyle}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Column isFlexible style={{ paddingVertical: spacing.sm }}>
          <Text color={valueLabel === undefined ? 'textMuted' : 'text'}>{text}</Text>
        </Column>
        <Column style={{ marginRight: spacing.md }}>
          <CaretDownIcon size={20} color={colors.text} />
        </Column>
      </Touchable>
    </Field>
  );
}
