import { AQI_BANDS, getAirLevel } from '@civic/contract/phone';
import { aqiBandColors, spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Gauge } from '../../ui/charts/Gauge';
import { Text } from '../../ui/Text';

const SEGMENT_FILLS = AQI_BANDS.map((band) => aqiBandColors[band]);
/** The text inside the arc has a fixed space. */
const MAX_GAUGE_TEXT_SCALE = 1.2;

export function AqiGaugeCard({ aqi }: { aqi: number }): ReactElement {
  const { t } = useTranslation();
  const { band, scaleFraction } = getAirLevel('aqi', aqi);

  return (
    <Card accessible style={styles.card}>
      <Gauge segmentFills={SEGMENT_FILLS} fraction={scaleFraction}>
        <Text variant="display" maxFontSizeMultiplier={MAX_GAUGE_TEXT_SCALE} style={styles.figure}>
          {String(aqi)}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_GAUGE_TEXT_SCALE}>
          {t('airQuality.index')}
        </Text>
      </Gauge>
      <Text variant="title" align="center">
        {t(`airQuality.bands.${band}`)}
      </Text>
      <Text color="textMuted" align="center">
        {t(`airQuality.advice.${band}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xl },
  figure: { fontSize: 62, lineHeight: 68 },
});
