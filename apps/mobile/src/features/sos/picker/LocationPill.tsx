import { radius, spacing } from '@civic/theme';
import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Row } from '../../../ui/layout';
import { MAX_BAR_FONT_SCALE, Text } from '../../../ui/Text';
import { createThemedStyles, useColors } from '../../../ui/theme';
import { useSosAccount } from '../useSos';

/** Says which position an alert would have. It lies on the SOS colour. */
export function LocationPill(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { fix, isWaiting } = useStore(useSosAccount().sosSender.locator.store);
  const PillIcon = isWaiting || fix ? GpsFixIcon : GpsSlashIcon;

  function getLabel(): string {
    if (isWaiting) return t('location.locatingTitle');
    if (!fix) return t('sos.noLocation');
    if (fix.isLastKnown) return t('sos.lastKnownLocation');
    if (fix.accuracyM === null) return t('sos.locationFound');
    return t('sos.locationFoundWithAccuracy', { accuracyM: Math.ceil(fix.accuracyM) });
  }

  return (
    <Row gap="xs" style={styles.pill}>
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
      <PillIcon size={15} weight="bold" color={colors.onHeader} />
      <Text variant="captionStrong" color="onHeader" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {getLabel()}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: { flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  shade: { borderRadius: radius.pill, backgroundColor: colors.media, opacity: 0.22 },
}));
