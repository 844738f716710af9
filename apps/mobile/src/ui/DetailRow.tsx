import type { ColorName } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useColors } from './theme';

interface DetailRowProps {
  icon: Icon;
  text: string;
  label?: string;
  color?: ColorName;
}

export function DetailRow({ icon: RowIcon, text, label, color }: DetailRowProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="md" accessible>
      <RowIcon size={22} color={colors[color ?? 'textMuted']} />
      <Column isFlexible>
        {label !== undefined && (
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        )}
        <Text color={color}>{text}</Text>
      </Column>
    </Row>
  );
}
