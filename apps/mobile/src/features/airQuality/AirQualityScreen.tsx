import type { SensorMatch, SensorSummary, WithDistance } from '@civic/contract/phone';
import { spacing, type Tone } from '@civic/theme';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { Card } from '../../ui/Card';
import { HaloIcon } from '../../ui/HaloIcon';
import { IconTile } from '../../ui/IconTile';
import { QueryPlaceholder } from '../../ui/QueryPlaceholder';
import { RefreshButton } from '../../ui/RefreshButton';
import { ScrollScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { CardSkeleton, Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { StateMessage } from '../../ui/StateMessage';
import { TileRow } from '../../ui/TileRow';
import { DistanceOriginNotice } from '../location/DistanceOriginNotice';
import { formatDistance } from '../location/formatDistance';
import { AqiGaugeCard } from './AqiGaugeCard';
import { AqiTrendCard } from './AqiTrendCard';
import { PollutantGrid, PollutantGridSkeleton } from './PollutantGrid';
import { useAirQuality } from './useAirQuality';

export function AirQualityScreen(): ReactElement {
  const { t } = useTranslation();
  const { origin, sensorsQuery, match } = useAirQuality();

  const skeleton = (
    <Skeleton>
      <CardSkeleton height={280} />
      <CardSkeleton />
      <SkeletonBlock width={120} height={20} />
      <PollutantGridSkeleton />
    </Skeleton>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={t('airQuality.title')} />} onRefresh={sensorsQuery.refetch}>
      <QueryPlaceholder query={sensorsQuery} errorTitle={t('airQuality.loadFailed')} skeleton={skeleton}>
        <StaleDataNotice query={sensorsQuery} />
        {match && <DistanceOriginNotice origin={origin} />}
        {match && (match.isRecent ? <Reading sensor={match.sensor} /> : <StaleReading match={match} />)}
        {!match && (
          <StateMessage
            isCentered
            illustration={<HaloIcon icon={ClockIcon} tone="warning" />}
            title={t('airQuality.noRecentReading')}
            message={t('airQuality.noSensors')}
          >
            <RefreshButton onRefresh={sensorsQuery.refetch} />
          </StateMessage>
        )}
      </QueryPlaceholder>
    </ScrollScreen>
  );
}

function Reading({ sensor }: { sensor: WithDistance<SensorSummary> }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <AqiGaugeCard aqi={sensor.aqi} />
      <SensorCard sensor={sensor} tone="primary" />
      <Section title={t('airQuality.pollutants')}>
        <PollutantGrid sensor={sensor} />
      </Section>
      <Section title={t('airQuality.trend')}>
        <AqiTrendCard sensor={sensor} />
      </Section>
    </>
  );
}

function StaleReading({ match }: { match: SensorMatch<SensorSummary> }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <StateMessage
        illustration={<IconTile icon={ClockIcon} tone="warning" size={64} />}
        title={t('airQuality.noRecentReading')}
        message={t('airQuality.staleSensor')}
      />
      <SensorCard sensor={match.sensor} tone="neutral" />
      {match.alternative && (
        <Section title={t('airQuality.alternative', { name: match.alternative.name })}>
          <Reading sensor={match.alternative} />
        </Section>
      )}
    </>
  );
}

function SensorCard({ sensor, tone }: { sensor: WithDistance<SensorSummary>; tone: Tone }): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useTimeFormat();
  const description = t('airQuality.sensorDetails', {
    distance: formatDistance(t, sensor.distanceM),
    time: formatRecentTime(sensor.readAt),
  });

  return (
    <Card accessible style={{ padding: spacing.md }}>
      <TileRow
        icon={BroadcastIcon}
        tone={tone}
        title={t('airQuality.sensor', { name: sensor.name })}
        description={description}
      />
    </Card>
  );
}
