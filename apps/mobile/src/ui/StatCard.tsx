import { spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableCard } from './Card';
import { Row } from './layout';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { Text } from './Text';

interface StatCardProps {
  label: string;
  onPress: () => void;
  /** The figure in the `title` variant and its qualifier, or a short text if there is no figure. */
  children: ReactNode;
}

/** A headline figure, for a Grid. */
export function StatCard({ label, onPress, children }: StatCardProps): ReactElement {
  return (
    <TouchableCard onPress={onPress} style={styles.card}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Row canWrap style={styles.figure}>
        {children}
      </Row>
    </TouchableCard>
  );
}

export function FigureSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={92} height={22} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, paddingVertical: spacing.md, paddingRight: spacing.sm },
  figure: { minHeight: 32, columnGap: spacing.sm, alignContent: 'center' },
});
