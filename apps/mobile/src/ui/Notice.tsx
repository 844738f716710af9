import { radius, spacing, type Tone, tones } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useToneColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: Icon;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, message, icon: NoticeIcon = WarningCircleIcon, action }: NoticeProps): ReactElement {
  const { foreground, background } = useToneColors(tone);
  useAnnouncement(message);
  return (
    <Row gap="sm" style={[styles.notice, { backgroundColor: background }]}>
      <NoticeIcon size={20} color={foreground} />
      <Text role="alert" variant="label" color={tones[tone].foreground} style={styles.message}>
        {message}
      </Text>
      {action && <TextLink {...action} color={tones[tone].foreground} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderRadius: radius.control },
  message: { flex: 1, paddingVertical: spacing.md },
});
