import { MIN_TOUCH_TARGET, radius, spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Row } from '../../ui/layout';
import { MAX_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { createThemedStyles } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

const MIN_SWIPE_DISTANCE = 16;

interface ListPanelProps {
  title: string;
  isMapVisible: boolean;
  /** Absent if there is no map to show. */
  onMapVisibilityChange?: (isMapVisible: boolean) => void;
  children: ReactNode;
}

/** The panel below the map. A swipe on its header, or the link there, hides and shows the map. */
export function ListPanel({ title, isMapVisible, onMapVisibilityChange, children }: ListPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(title);
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationY }) => onMapVisibilityChange?.(translationY > 0));

  return (
    <View style={styles.panel}>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.header}>
          {onMapVisibilityChange && <View style={styles.handle} />}
          <Row gap="sm" justify="space-between" style={{ minHeight: MIN_TOUCH_TARGET }}>
            <Text
              role="heading"
              variant="heading"
              style={{ paddingVertical: spacing.xs }}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
            {onMapVisibilityChange && (
              <TextLink
                label={t(isMapVisible ? 'nearby.hideMap' : 'nearby.showMap')}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                onPress={() => onMapVisibilityChange(!isMapVisible)}
              />
            )}
          </Row>
        </View>
      </GestureDetector>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flex: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
}));
