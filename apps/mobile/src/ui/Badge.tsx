import { radius, spacing, type Tone, tones } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { useToneColors } from './theme';

export function Badge({ icon: BadgeIcon, tone, label }: { icon: Icon; tone: Tone; label: string }): ReactElement {
  const { foreground, background } = useToneColors(tone);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: background }]}>
      <BadgeIcon size={14} weight="bold" color={foreground} />
      <Text variant="captionStrong" color={tones[tone].foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    minHeight: 26,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
