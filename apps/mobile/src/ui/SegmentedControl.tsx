import { type ColorName, MIN_TOUCH_TARGET, radius, spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OptionGroupProps } from './Chip';
import { Row } from './layout';
import { MAX_BAR_FONT_SCALE, Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 4;

type Appearance = Record<'track' | 'text' | 'selection' | 'selectedText', ColorName> & { borderRadius: number };

const APPEARANCES: Record<'surface' | 'header', Appearance> = {
  surface: {
    track: 'surface',
    text: 'text',
    selection: 'primary',
    selectedText: 'onPrimary',
    borderRadius: radius.control + SEGMENT_INSET,
  },
  header: {
    track: 'headerControl',
    text: 'onHeader',
    selection: 'onHeader',
    selectedText: 'header',
    borderRadius: radius.pill,
  },
};

export function SegmentedControl<Value extends string>(
  props: OptionGroupProps<Value> & { variant?: keyof typeof APPEARANCES },
): ReactElement {
  const { label, options, value, onChange, variant = 'surface' } = props;
  const colors = useColors();
  const { track, text, selection, selectedText, borderRadius } = APPEARANCES[variant];
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={{ backgroundColor: colors[track], borderRadius }}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const flexStyle = {
          // On a phone, a growing child makes its row take the parent's whole width.
          flexGrow: variant === 'surface' ? 1 : 0,
          // A single word has no good point at which to wrap.
          flexShrink: option.label.includes(' ') ? 1 : 0,
        };
        const segmentStyle = {
          borderRadius: borderRadius - SEGMENT_INSET,
          backgroundColor: colors[isSelected ? selection : track],
        };
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, flexStyle]}
          >
            <View style={[styles.segment, segmentStyle]}>
              <Text
                variant="label"
                align="center"
                color={isSelected ? selectedText : text}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, padding: SEGMENT_INSET },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
