import { getAirLevel, type Pollutant, POLLUTANTS, type SensorSummary } from '@civic/contract/phone';
import { aqiBandColors, spacing } from '@civic/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { formatNumber } from '../../ui/charts/chartData';
import { Meter } from '../../ui/charts/Meter';
import { Grid } from '../../ui/Grid';
import { Column } from '../../ui/layout';
import { CardSkeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

const SYMBOLS: Record<Pollutant, string> = { pm25: 'PM2.5', pm10: 'PM10', no2: 'NO₂', so2: 'SO₂', co: 'CO', o3: 'O₃' };
const GRID_LAYOUT = { columnCount: 3, minColumnWidth: 100 };

export function PollutantGrid({ sensor }: { sensor: SensorSummary }): ReactElement {
  return (
    <Grid {...GRID_LAYOUT}>
      {POLLUTANTS.map((pollutant) => (
        <PollutantCard key={pollutant} pollutant={pollutant} value={sensor[pollutant]} />
      ))}
    </Grid>
  );
}

export function PollutantGridSkeleton(): ReactElement {
  return (
    <Grid {...GRID_LAYOUT}>
      {POLLUTANTS.map((pollutant) => (
        <CardSkeleton key={pollutant} height={128} />
      ))}
    </Grid>
  );
}

function PollutantCard({ pollutant, value }: { pollutant: Pollutant; value: number | null }): ReactElement {
  const { t } = useTranslation();
  const { band, scaleFraction } = getAirLevel(pollutant, value ?? 0);
  const unit = pollutant === 'co' ? 'mg/m³' : 'µg/m³';
  const valueText = value === null ? '–' : formatNumber(value);

  return (
    <Card accessible style={styles.card}>
      <Column>
        <Text variant="captionStrong" color="textMuted">
          {SYMBOLS[pollutant]}
        </Text>
        <Text variant="title">{valueText}</Text>
        <Text variant="caption" color="textMuted">
          {unit}
        </Text>
      </Column>
      <Meter fraction={scaleFraction} fill={aqiBandColors[band]} />
      <Text variant="caption" color="textMuted">
        {value === null ? t('airQuality.noValue') : t(`airQuality.bands.${band}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: 6, padding: spacing.md } });
