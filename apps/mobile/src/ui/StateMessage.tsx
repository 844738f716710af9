import { spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsShortWindow } from './windowSize';

interface StateMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Centres the message in the free space. Otherwise further content follows it. */
  isCentered?: boolean;
  /** Reduces the spacing. By default, true in a short window. */
  isCompact?: boolean;
  /** Actions. */
  children?: ReactNode;
}

/** The layout of every empty, error and result state. */
export function StateMessage(props: StateMessageProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const { illustration, title, message, isCentered, isCompact = isShortWindow, children } = props;
  useAnnouncement(title);
  return (
    <Column
      gap={isCompact ? 'md' : 'xl'}
      align="center"
      justify="center"
      style={[styles.container, isCentered && styles.centered, isCompact && styles.compact]}
    >
      {illustration}
      <Column gap={isCompact ? 'xs' : 'sm'} style={styles.text}>
        <Text role="heading" variant={isCompact && isCentered ? 'heading' : 'title'} align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingTop: spacing.xxl, paddingBottom: spacing.md },
  centered: { flexGrow: 1, paddingBottom: spacing.section },
  compact: { paddingHorizontal: 0, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  text: { alignSelf: 'stretch' },
});
