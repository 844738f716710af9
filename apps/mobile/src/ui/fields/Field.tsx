import { spacing } from '@civic/theme';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { useColors } from '../theme';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  /** Follows the label, such as "Optional". */
  note?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  errorMessage?: string;
}

/** The label above a control, and the hint, error and character counter under it. */
export function Field({
  label,
  note,
  hint,
  errorMessage,
  counter,
  children,
}: FieldProps & { counter?: string; children: ReactNode }): ReactElement {
  const hasFooter = Boolean(errorMessage ?? hint ?? counter);
  return (
    <Column style={{ gap: 6 }}>
      <Row align="baseline" canWrap style={{ columnGap: spacing.sm }}>
        <Text variant="label">{label}</Text>
        {note !== undefined && (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        )}
      </Row>
      {children}
      {hasFooter && (
        <Row gap="md" align="flex-start">
          <Column isFlexible>
            {errorMessage !== undefined && <FieldError message={errorMessage} />}
            {errorMessage === undefined && hint !== undefined && (
              <Text variant="caption" color="textMuted">
                {hint}
              </Text>
            )}
          </Column>
          {counter !== undefined && (
            <Text variant="caption" color="textMuted">
              {counter}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

function FieldError({ message }: { message: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  useAnnouncement(message);
  return (
    <Row gap="xs" align="flex-start">
      <Column style={{ paddingTop: fontScale }}>
        <WarningCircleIcon size={16 * fontScale} weight="fill" color={useColors().danger} />
      </Column>
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}
