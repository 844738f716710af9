import { radius, spacing } from '@civic/theme';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { ModalWindow } from './ModalWindow';
import { ScrollDividers } from './ScrollDividers';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface SheetProps {
  title: string;
  /** Called by the close button, a tap outside, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Takes the full height and leaves scrolling to `children`, for a list. */
  isFullHeight?: boolean;
  /** A plain ActionBar. Toasts appear behind a sheet, so errors belong in this bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet that stays above the keyboard. It is open while it is mounted. */
export function Sheet({ title, onClose, isFullHeight, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = { marginTop: insets.top + spacing.xxl, paddingBottom: footer ? 0 : insets.bottom };
  return (
    <ModalWindow transparent title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.scrim}>
        <Pressable aria-hidden focusable={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Entrance
          effect="slide"
          onAccessibilityEscape={onClose}
          style={[styles.sheet, safeAreaStyle, isFullHeight && styles.fullHeight]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
          </Row>
          {isFullHeight ? (
            children
          ) : (
            <ScrollDividers hasFooter={Boolean(footer)} paddingBottom={styles.content.paddingBottom}>
              {(scrollProps) => (
                <ScrollView {...scrollProps} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              )}
            </ScrollDividers>
          )}
          {footer}
        </Entrance>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
