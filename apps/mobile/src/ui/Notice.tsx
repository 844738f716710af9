import { radius, spacing, type Tone, tones } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useToneColors } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useIsNarrowWindow } from './windowSize';

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: Icon;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, message, icon: NoticeIcon = WarningCircleIcon, action }: NoticeProps): ReactElement {
  const { foreground, background } = useToneColors(tone);
  const isActionInline = !useIsNarrowWindow();
  const link = action && <TextLink {...action} isInline={isActionInline} color={tones[tone].foreground} />;
  // At 100% text size, the link's touch target provides this space.
  const paddingBottom = spacing.sm * Math.max(0, useWindowDimensions().fontScale - 1);
  useAnnouncement(message);
  return (
    <Row gap="sm" style={[styles.notice, { backgroundColor: background }]}>
      <NoticeIcon size={20} color={foreground} />
      <Column isFlexible>
        <Text role="alert" variant="label" color={tones[tone].foreground} style={styles.message}>
          {message}
        </Text>
        {link && !isActionInline && <Row style={[styles.actionRow, { paddingBottom }]}>{link}</Row>}
      </Column>
      {isActionInline && link}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderRadius: radius.control },
  message: { paddingVertical: spacing.md },
  actionRow: { marginTop: -spacing.md },
});
