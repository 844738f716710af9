import { spacing } from '@civic/theme';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { createThemedStyles, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'index', labelKey: 'navigation.home', TabIcon: HouseIcon },
  { routeName: 'complaints', labelKey: 'navigation.complaints', TabIcon: ClipboardTextIcon },
  { routeName: 'nearby', labelKey: 'navigation.nearby', TabIcon: MapPinIcon },
  { routeName: 'profile', labelKey: 'navigation.profile', TabIcon: UserCircleIcon },
] as const;

/** A label has one line in a fixed share of the screen's width. */
const MAX_LABEL_SCALE = 1.2;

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
        <Text variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {t(labelKey)}
        </Text>
      </Touchable>
    );
  });
  return (
    <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabButtons}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
}));
