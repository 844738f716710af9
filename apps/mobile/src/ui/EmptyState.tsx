import { radius, spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, type IconTileProps } from './IconTile';
import { Column, Row } from './layout';
import { StateMessage } from './StateMessage';
import { createThemedStyles } from './theme';
import { useIsShortWindow } from './windowSize';

const CIRCLE_SIZE = 200;
const COMPACT_SCALE = 0.65;

interface EmptyStateProps {
  /** The icons on the illustration's two cards: examples of what the list will hold. */
  tiles: [IconTileProps, IconTileProps];
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ tiles, ...messageProps }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const illustration = (
    <View aria-hidden style={[styles.circle, isShortWindow && styles.compactCircle]}>
      {tiles.map((tile, index) => (
        <Row key={index} gap="md" style={[styles.card, index === 0 ? styles.backCard : styles.frontCard]}>
          <IconTile {...tile} />
          <Column gap="sm" isFlexible>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </Column>
        </Row>
      ))}
    </View>
  );
  return <StateMessage isCentered illustration={illustration} {...messageProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  // A transform does not change the layout, so the margin frees the space.
  compactCircle: { transform: [{ scale: COMPACT_SCALE }], marginVertical: (CIRCLE_SIZE * (COMPACT_SCALE - 1)) / 2 },
  card: {
    width: 204,
    padding: 14,
    borderRadius: radius.card,
    // The shadow does not show in the dark theme.
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  backCard: { transform: [{ translateX: spacing.lg }, { translateY: spacing.xs }, { rotate: '5deg' }] },
  frontCard: { transform: [{ translateX: -spacing.lg }, { translateY: -spacing.xs }, { rotate: '-4deg' }] },
  line: { height: 9, borderRadius: radius.pill, backgroundColor: colors.border },
  shortLine: { width: '60%', backgroundColor: colors.surfaceMuted },
}));
