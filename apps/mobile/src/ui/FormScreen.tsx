import { spacing } from '@civic/theme';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollToFieldContext } from './fields/useScrollToInvalidField';
import { Screen, type ScrollScreenProps, useScrollContentStyle } from './Screen';
import { ScrollDividers } from './ScrollDividers';
import { useScrollReset } from './useScrollReset';

/** With large text on a small phone, a taller footer and the keyboard would leave no room for the field. */
const MAX_RAISED_FOOTER_FRACTION = 0.25;
/** From the caret in the first line of an empty multiline input to the end of the error under that input. */
const CARET_TO_ERROR_DISTANCE = 84;

/**
 * The screen of the surrounding FormProvider. Keeps the footer and the focused field above the keyboard. Edge-to-edge
 * Android does not resize the window.
 */
export function FormScreen({
  header,
  footer,
  scrollResetKey,
  children,
}: Omit<ScrollScreenProps, 'onRefresh'>): ReactElement {
  const scrollRef = useScrollReset<KeyboardAwareScrollViewRef>(scrollResetKey);
  const contentRef = useRef<View>(null);
  const hasErrors = Object.keys(useFormState().errors).length > 0;
  const insets = useSafeAreaInsets();
  const contentStyle = useScrollContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  const raisedHeight = footerHeight - insets.bottom;
  const isFooterRaised = raisedHeight <= useWindowDimensions().height * MAX_RAISED_FOOTER_FRACTION;
  const scrollToField = useCallback(
    (field: View) => {
      if (!contentRef.current) return;
      // An animation would compete with the scrolling that follows the keyboard.
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: y - spacing.sm, animated: false }),
      );
    },
    [scrollRef],
  );
  const stickyFooter = (
    <KeyboardStickyView
      enabled={isFooterRaised}
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </KeyboardStickyView>
  );
  return (
    <Screen header={header} footer={stickyFooter}>
      <ScrollDividers hasFooter={Boolean(footer)} paddingBottom={contentStyle.paddingBottom}>
        {(scrollProps) => (
          <KeyboardAwareScrollView
            {...scrollProps}
            ref={scrollRef}
            // The extra distance keeps the field's hint or error visible.
            bottomOffset={(isFooterRaised ? raisedHeight : 0) + (hasErrors ? CARET_TO_ERROR_DISTANCE : spacing.section)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View ref={contentRef} collapsable={false} style={contentStyle}>
              <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
            </View>
          </KeyboardAwareScrollView>
        )}
      </ScrollDividers>
    </Screen>
  );
}
