import { spacing } from '@civic/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface StateMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Centres the message in the free space. Otherwise further content follows it. */
  isCentered?: boolean;
  /** Actions. */
  children?: ReactNode;
}

/** The layout of every empty, error and result state. */
export function StateMessage({ illustration, title, message, isCentered, children }: StateMessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <Column gap="xl" align="center" justify="center" style={[styles.container, isCentered && styles.centered]}>
      {illustration}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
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
  text: { alignSelf: 'stretch' },
});
