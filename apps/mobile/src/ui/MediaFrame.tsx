import { spacing } from '@civic/theme';
import { StatusBar } from 'expo-status-bar';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FullScreenModalProps } from './FullScreenModal';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { MAX_BAR_FONT_SCALE, Text } from './Text';
import { useColors } from './theme';

interface MediaFrameProps extends FullScreenModalProps {
  headerAction?: ReactNode;
  controls?: ReactNode;
}

/** The dark layout of the camera and the photo viewer. */
export function MediaFrame({ title, onClose, headerAction, controls, children }: MediaFrameProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Column
      isFlexible
      style={{ backgroundColor: useColors().media, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <Row gap="md" style={{ padding: spacing.md }}>
        <IconButton variant="media" icon={XIcon} label={t('common.close')} onPress={onClose} />
        <Column isFlexible>
          <Text role="heading" variant="heading" color="onMedia" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
        </Column>
        {headerAction}
      </Row>
      <Column isFlexible style={{ overflow: 'hidden' }}>
        {children}
      </Column>
      <Row gap="xxxl" justify="center" style={{ padding: spacing.xxl }}>
        {controls}
      </Row>
    </Column>
  );
}
