import { spacing } from '@civic/theme';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { goBack } from './goBack';
import { MIN_HEADER_HEIGHT, useHeaderLayoutHandler } from './headerHeight';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { MAX_BAR_FONT_SCALE, Text } from './Text';

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a pushed screen or a full-screen modal. */
export function ScreenHeader({ title, actions, onBack = goBack }: HeaderProps & { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const handleLayout = useHeaderLayoutHandler();
  return (
    <Row gap="xs" style={styles.header} onLayout={handleLayout}>
      <IconButton icon={ArrowLeftIcon} label={t('common.back')} onPress={onBack} />
      <Column isFlexible>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

/** The header of a tab or another top-level screen. */
export function LargeHeader({ title, subtitle, actions }: HeaderProps & { subtitle?: string }): ReactElement {
  const handleLayout = useHeaderLayoutHandler();
  return (
    <Row style={[styles.header, styles.largeHeader]} onLayout={handleLayout}>
      <Column isFlexible>
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_HEADER_HEIGHT, paddingHorizontal: 6, paddingVertical: spacing.xs },
  largeHeader: { paddingLeft: spacing.lg + 2, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
