import { type ColorName, spacing } from '@civic/theme';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View, type ViewProps } from 'react-native';
import { SosButton } from '../features/sos/button/SosButton';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { createThemedStyles, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { NARROW_WINDOW_WIDTH } from '../ui/windowSize';

const TABS = [
  { routeName: 'index', labelKey: 'navigation.home', TabIcon: HouseIcon },
  { routeName: 'complaints', labelKey: 'navigation.complaints', TabIcon: ClipboardTextIcon },
  { routeName: 'nearby', labelKey: 'navigation.nearby', TabIcon: MapPinIcon },
  { routeName: 'profile', labelKey: 'navigation.profile', TabIcon: UserCircleIcon },
] as const;

/** A label has one line in a fixed share of the screen's width. */
const MAX_LABEL_SCALE = 1.1;
/** How far the SOS button rises over the screen's content, which ends with this much padding. */
const SOS_OVERLAP = spacing.xxl;
/** iOS has no trait for `tab` or `tablist`. VoiceOver calls a control a tab if its parent is a `tabbar`. */
const BAR_ROLE_PROPS: ViewProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const tabButtons = TABS.map(({ routeName, labelKey, TabIcon }) => {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        style={styles.tab}
      >
        <TabIcon size={26} weight={isSelected ? 'fill' : 'regular'} color={colors[color]} />
        <TabLabel text={t(labelKey)} color={color} />
      </Touchable>
    );
  });
  return (
    <Row
      {...BAR_ROLE_PROPS}
      collapsable={false}
      align="flex-start"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.surface} />
      {tabButtons.slice(0, TABS.length / 2)}
      <SosButton>
        <TabLabel text={t('sos.holdLabel')} color="danger" />
      </SosButton>
      {tabButtons.slice(TABS.length / 2)}
    </Row>
  );
}

function TabLabel({ text, color }: { text: string; color: ColorName }): ReactElement {
  const fontSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 11 : 12;
  return (
    <Text
      variant="captionStrong"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={{ fontSize, marginBottom: spacing.sm }}
    >
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The bar includes a transparent strip for the raised button: Android can drop touches outside a parent's bounds.
  bar: { marginTop: -SOS_OVERLAP, pointerEvents: 'box-none' },
  surface: {
    position: 'absolute',
    top: SOS_OVERLAP,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, marginTop: SOS_OVERLAP, paddingTop: spacing.md },
}));
