import { getAirLevel } from '@civic/contract/phone';
import { aqiBandColors, radius } from '@civic/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { FigureSkeleton, StatCard } from '../../ui/StatCard';
import { Text } from '../../ui/Text';
import { useAirQuality } from './useAirQuality';

export function AirQualityStat(): ReactElement {
  const { t } = useTranslation();

  return (
    <StatCard label={t('airQuality.title')} onPress={() => router.navigate('/air-quality')}>
      <AqiFigure />
    </StatCard>
  );
}

function AqiFigure(): ReactElement {
  const { t } = useTranslation();
  const { sensorsQuery, match } = useAirQuality();

  if (!match?.isRecent) {
    const isFirstFetch = sensorsQuery.isFetching && !sensorsQuery.isFetchedAfterMount;
    if (sensorsQuery.isPending || isFirstFetch) return <FigureSkeleton />;
    return (
      <Text variant="label" color="textMuted">
        {t(sensorsQuery.data ? 'airQuality.noRecentReading' : 'airQuality.unavailable')}
      </Text>
    );
  }

  const { band } = getAirLevel('aqi', match.sensor.aqi);
  return (
    <>
      <Text variant="title">{String(match.sensor.aqi)}</Text>
      <Row gap="xs" style={styles.band}>
        <View style={[styles.dot, { backgroundColor: aqiBandColors[band] }]} />
        <Text variant="caption">{t(`airQuality.bands.${band}`)}</Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  band: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
