import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { Column } from '../layout';
import { Text } from '../Text';

/** An axis label has one line in a fixed space. */
const MAX_AXIS_LABEL_SCALE = 1.2;

export function AxisLabel({ text, style }: { text: string; style: TextStyle }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={MAX_AXIS_LABEL_SCALE}
      style={[{ flexShrink: 0, fontSize: 11 }, style]}
    >
      {text}
    </Text>
  );
}

/** The selected point of a chart. */
export function ChartReadout({ label, valueText }: { label: string; valueText: string }): ReactElement {
  return (
    <Column accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="heading">{valueText}</Text>
    </Column>
  );
}
