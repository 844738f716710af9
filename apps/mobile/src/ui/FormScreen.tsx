import { spacing } from '@civic/theme';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, type ScrollScreenProps, useScrollContentStyle } from './Screen';
import { ScrollDividers } from './ScrollDividers';
import { useScrollReset } from './useScrollReset';

/** With large text on a small phone, a taller footer and the keyboard would leave no room for the field. */
const MAX_RAISED_FOOTER_FRACTION = 0.25;

/** Keeps the footer and the focused field above the keyboard. Edge-to-edge Android does not resize the window. */
export function FormScreen({
  header,
  footer,
  scrollResetKey,
  children,
}: Omit<ScrollScreenProps, 'onRefresh'>): ReactElement {
  const scrollRef = useScrollReset<KeyboardAwareScrollViewRef>(scrollResetKey);
  const insets = useSafeAreaInsets();
  const contentStyle = useScrollContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  const raisedHeight = footerHeight - insets.bottom;
  const isFooterRaised = raisedHeight <= useWindowDimensions().height * MAX_RAISED_FOOTER_FRACTION;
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
            // The extra distance keeps the field's error text visible.
            bottomOffset={(isFooterRaised ? raisedHeight : 0) + spacing.section}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
      </ScrollDividers>
    </Screen>
  );
}
