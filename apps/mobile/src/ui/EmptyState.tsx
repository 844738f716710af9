import { radius, spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, type IconTileProps } from './IconTile';
import { Column, Row } from './layout';
import { StateMessage } from './StateMessage';
import { createThemedStyles } from './theme';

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
  const illustration = (
    <View aria-hidden style={styles.circle}>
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
    width: 200,
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  card: {
    width: 204,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  backCard: { transform: [{ translateX: spacing.lg }, { translateY: spacing.xs }, { rotate: '5deg' }] },
  frontCard: { transform: [{ translateX: -spacing.lg }, { translateY: -spacing.xs }, { rotate: '-4deg' }] },
  line: { height: 9, borderRadius: radius.pill, backgroundColor: colors.border },
  shortLine: { width: '60%', backgroundColor: colors.surfaceMuted },
}));
