import { radius, spacing } from '@civic/theme';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useHeaderHeight } from './headerHeight';
import { Row } from './layout';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TOAST_CONFIG: ToastConfig = {
  success: (props) => <ToastCard {...props} />,
  error: (props) => <ToastCard {...props} />,
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
}

export function ToastHost(): ReactElement {
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  // At the bottom a toast could cover the SOS or Call button.
  const topOffset = useSafeAreaInsets().top + spacing.xs;

  return <Toast config={TOAST_CONFIG} animationConfig={animationConfig} topOffset={topOffset} />;
}

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  // The library reads `topOffset` once for each toast, which can outlast the screen that showed it.
  const marginTop = useHeaderHeight();
  const ToastIcon = type === 'error' ? WarningCircleIcon : CheckIcon;
  useAnnouncement(isVisible ? text1 : undefined);
  if (!text1) return null;
  return (
    <Row gap="md" aria-hidden={!isVisible} style={[styles.card, { marginTop }]}>
      <ToastIcon size={20} weight="bold" color={colors.background} />
      <Text variant="label" color="background">
        {text1}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px 6px ${colors.shadow}`,
  },
}));
