import { spacing } from '@civic/theme';
import { type ReactElement, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, type ScreenProps, useScrollContentStyle } from './Screen';

/** Keeps the footer and the focused field above the keyboard. Edge-to-edge Android does not resize the window. */
export function FormScreen({ header, footer, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentStyle = useScrollContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  const stickyFooter = (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </KeyboardStickyView>
  );
  return (
    <Screen header={header} footer={stickyFooter}>
      <KeyboardAwareScrollView
        // The extra distance keeps the field's error text visible.
        bottomOffset={footerHeight - insets.bottom + spacing.section}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
