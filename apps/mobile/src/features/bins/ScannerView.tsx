import { darkColors, radius, spacing } from '@civic/theme';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useDeviceServices } from '../../device/deviceServices';
import { ActionBar } from '../../ui/ActionBar';
import { goBack } from '../../ui/goBack';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { LightStatusBar } from '../../ui/LightStatusBar';
import { MAX_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { TorchButton } from '../photos/TorchButton';

const FRAME_CORNERS_PATH =
  'M3 52V27A24 24 0 0 1 27 3h25M168 3h25a24 24 0 0 1 24 24v25M217 168v25a24 24 0 0 1-24 24h-25M52 217H27a24 24 0 0 1-24-24v-25';

interface ScannerViewProps {
  onScan: (code: string) => void;
  alternative: ReactNode;
}

export function ScannerView({ onScan, alternative }: ScannerViewProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useDeviceServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <Column isFlexible>
        <camera.Scanner isTorchOn={isTorchOn} onScan={onScan} onError={() => setHasFailed(true)} />
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
          <View style={[StyleSheet.absoluteFill, styles.dimming]} />
          <Svg width={220} height={220} style={styles.corners}>
            <Path
              d={FRAME_CORNERS_PATH}
              fill="none"
              stroke={darkColors.success}
              strokeWidth={5}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <Row gap="xs" style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <IconButton variant="header" icon={ArrowLeftIcon} label={t('common.back')} onPress={goBack} />
          <Column isFlexible>
            <Text role="heading" variant="heading" color="onMedia" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t('home.scanBin')}
            </Text>
          </Column>
          <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
        </Row>
      </Column>
      <View style={styles.panel}>
        <ActionBar isPlain errorMessage={hasFailed ? t('bins.scannerFailed') : undefined}>
          {!hasFailed && (
            <Text variant="bodyStrong" align="center" style={styles.hint}>
              {t('bins.scanHint')}
            </Text>
          )}
          {alternative}
        </ActionBar>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.media },
  header: { paddingLeft: 6, paddingRight: spacing.md, paddingBottom: spacing.sm },
  // Keeps the header and the frame legible on a bright scene. The scanner reads the camera, not the screen.
  dimming: { backgroundColor: colors.scrim, opacity: 0.8 },
  corners: { zIndex: 1 },
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  panel: {
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  hint: { paddingVertical: spacing.sm },
}));
